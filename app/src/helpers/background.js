import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { t } from './i18n';
import { SMALL_ICON } from './system-alerts';

const TASK = 'catch-up';
const SERVICE = 'stay-reachable';
/** The shortest that Android allows. Either system may wait much longer. */
const CATCH_UP_MINUTES = 15;

export const CAN_STAY_REACHABLE = Platform.OS === 'android';

/** Call it as the bundle loads: the system may start the app for these alone, with no screen. */
export const defineBackgroundWork = ({ start, catchUp }) => {
  TaskManager.defineTask(TASK, () =>
    catchUp().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  // The service lasts until it is stopped, and so keeps timers and the socket running.
  if (CAN_STAY_REACHABLE) notifee.registerForegroundService(() => start().then(() => new Promise(() => {})));
};

export const startCatchingUp = () => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: CATCH_UP_MINUTES });

export const stopCatchingUp = () => BackgroundTask.unregisterTaskAsync(TASK);

export const startStayingReachable = async () => {
  const name = t('notifications.reachable.title');
  await notifee.displayNotification({
    id: SERVICE,
    title: t('notifications.reachable.running'),
    body: t('notifications.reachable.runningHint'),
    data: { link: '/notifications/settings' },
    android: {
      channelId: await notifee.createChannel({ id: SERVICE, name, importance: AndroidImportance.LOW, badge: false }),
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
      ongoing: true,
      smallIcon: SMALL_ICON,
      pressAction: { id: 'default' },
    },
  });
};

export const stopStayingReachable = () => notifee.stopForegroundService();

/** What may still stop the service: Android's battery optimisation, and the maker's own power manager. */
export const readBatteryLimits = async () => {
  const [optimised, { activity, manufacturer }] = await Promise.all([
    notifee.isBatteryOptimizationEnabled(),
    notifee.getPowerManagerInfo(),
  ]);
  return { optimised, maker: activity ? manufacturer : null };
};

export const openBatterySettings = () => notifee.openBatteryOptimizationSettings();

export const openMakerSettings = () => notifee.openPowerManagerSettings();
