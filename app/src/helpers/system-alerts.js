import { Linking, Platform, Vibration } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { t } from './i18n';

const RING_MS = 45_000;
const NUDGE_MS = 80;
const isAndroid = Platform.OS === 'android';

/** What alerts can do here while the app is closed: `android`, `ios` or `web`. */
export const ALERT_PLATFORM = Platform.OS;
export const SMALL_ICON = 'notification_icon';

// Android reads a notification's words as HTML.
const asText = (words) =>
  isAndroid ? words.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;') : words;

const toPermission = ({ authorizationStatus }) => {
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  return authorizationStatus === AuthorizationStatus.NOT_DETERMINED ? 'unasked' : 'denied';
};

/** `granted`, `denied`, `unasked` or `unsupported`. Android says `denied` before asking too, hence `wasAsked`. */
export const readPermission = async (wasAsked) => {
  const permission = toPermission(await notifee.getNotificationSettings());
  return isAndroid && permission === 'denied' && !wasAsked ? 'unasked' : permission;
};

export const requestPermission = async () => toPermission(await notifee.requestPermission());

// A channel's sound cannot be changed once it exists, so a module has a second, silent one.
const channelIdOf = ({ module, sound }) => (sound ? module : `${module}-silent`);

export const isChannelBlocked = async (channel) => isAndroid && notifee.isChannelBlocked(channelIdOf(channel));

export const openSystemSettings = (channel) =>
  isAndroid ? notifee.openNotificationSettings(channel && channelIdOf(channel)) : Linking.openSettings();

const createChannel = ({ module, sound }) => {
  const name = t(`notifications.modules.${module}`);
  return notifee.createChannel({
    id: channelIdOf({ module, sound }),
    name: sound ? name : t('notifications.silentChannel', { name }),
    importance: sound ? AndroidImportance.HIGH : AndroidImportance.LOW,
    vibration: sound,
    ...(sound && { sound: 'default' }),
  });
};

const describe = async ({ tag, module, title, body, link, sound, ringing }) => {
  const common = { id: tag, title: asText(title), body: asText(body), data: { link } };
  if (!isAndroid) return { ...common, ios: { threadId: module, ...(sound && { sound: 'default' }) } };
  return {
    ...common,
    android: {
      channelId: await createChannel({ module, sound }),
      smallIcon: SMALL_ICON,
      pressAction: { id: 'default' },
      showTimestamp: true,
      visibility: AndroidVisibility.PRIVATE,
      ...(ringing && { category: AndroidCategory.CALL, loopSound: sound, lightUpScreen: true, timeoutAfter: RING_MS }),
    },
  };
};

/** Shows `{tag, module, title, body, link, sound, ringing}` in place of any with that tag, if the system allows. */
export const displayAlert = async (alert) => {
  if ((await readPermission()) !== 'granted') return false;
  await notifee.displayNotification(await describe(alert));
  return true;
};

export const cancelAlert = (tag) => notifee.cancelDisplayedNotification(tag);

export const cancelAllAlerts = () => notifee.cancelAllNotifications();

/** Makes these the alerts that the system will show, each at its time `at`. Resolves to whether it will. */
export const scheduleAlerts = async (alerts) => {
  // One whose time has just passed may still be waiting for the phone to wake, so only unlisted ones are cancelled.
  const unwanted = (await notifee.getTriggerNotificationIds()).filter((id) => !alerts.some(({ tag }) => tag === id));
  if (unwanted.length) await notifee.cancelTriggerNotifications(unwanted);
  if ((await readPermission()) !== 'granted') return false;
  for (const alert of alerts) {
    const notification = await describe(alert);
    if (alert.at <= Date.now()) continue;
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: alert.at,
      // Exact alarms need a special permission, and a reminder can be a few minutes late.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
  return true;
};

/** Calls `open(link)` for each tapped alert, the one that started the app included. Call it once, at start-up. */
export const watchAlertTaps = (open) => {
  const openLinkOf = (notification) => notification?.data?.link && open(notification.data.link);
  const onEvent = async ({ type, detail }) => type === EventType.PRESS && openLinkOf(detail.notification);
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // On iOS the tap that started the app arrives as a foreground event.
  if (isAndroid) notifee.getInitialNotification().then((initial) => openLinkOf(initial?.notification));
};

/** Goes with a banner. */
export const nudge = () => Vibration.vibrate(NUDGE_MS);
