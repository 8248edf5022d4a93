import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';
import { holdService, releaseService } from './foreground-service';
import { t } from './i18n';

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

export const startStayingReachable = () =>
  holdService(SERVICE, {
    name: t('notifications.reachable.title'),
    title: t('notifications.reachable.running'),
    body: t('notifications.reachable.runningHint'),
    link: '/notifications/settings',
    type: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
  });

export const stopStayingReachable = () => releaseService(SERVICE);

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
