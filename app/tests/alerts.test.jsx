import { account, server, setAppState, setNetwork } from './support/device';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { HOUR } from '../../domain/durations.js';
import { DEFAULT_SETTINGS, withModuleChanges } from '../../domain/notifications/settings.js';
import { offerNotifications, showAlerts } from '../src/controllers/alerts';
import { setUpBackground } from '../src/controllers/background';
import { changeModule, changeSettings, mute } from '../src/controllers/notification-settings';
import { queryClient } from '../src/controllers/queries';
import { setReminders } from '../src/controllers/reminders';
import { startRuntime } from '../src/controllers/runtime';
import { beginSession, endSession } from '../src/controllers/session';
import { newId } from '../src/helpers/ids';
import { useWantedPath } from '../src/helpers/links';
import Settings from '../src/pages/notifications/Settings';
import { setOpenScreen, useAlertStage } from '../src/repository/alerts';
import { setDeviceSettings } from '../src/repository/device-settings';

const isAndroid = Platform.OS === 'android';
const pass = (ms = 200) => act(() => jest.advanceTimersByTimeAsync(ms));
const displayed = () => notifee.displayNotification.mock.calls.map(([notification]) => notification);
const inHours = (hours) => new Date(Date.now() + hours * HOUR).toISOString();
const permit = (authorizationStatus) => notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

const message = (fields) => ({
  id: newId(),
  module: 'chat',
  kind: 'message',
  link: '/chats/1',
  title: 'Otieno',
  body: 'Habari',
  ...fields,
});
const order = (number) => ({
  id: `order-${number}`,
  module: 'market',
  kind: 'new_order',
  code: 'test',
  params: {},
  link: `/orders/${number}`,
});

const showSettings = async () => {
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Settings navigation={{}} />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await pass();
};

const atLaunch = {};
let missed;

beforeAll(async () => {
  jest.useFakeTimers();
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: { link: '/orders/cold' } } });
  setUpBackground();
  await startRuntime();
  atLaunch.path = useWantedPath.getState().path;
  atLaunch.catchUp = defineTask.mock.lastCall[1];
  atLaunch.onEvents = [notifee.onForegroundEvent.mock.lastCall[0], notifee.onBackgroundEvent.mock.lastCall[0]];
  server.frames['notification.sync'] = () => ({
    type: 'notification.synced',
    now: new Date().toISOString(),
    settings: { ...DEFAULT_SETTINGS, kinds: {} },
    items: missed,
  });
});

beforeEach(async () => {
  jest.clearAllMocks();
  missed = [];
  permit(AuthorizationStatus.AUTHORIZED);
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  notifee.getPowerManagerInfo.mockResolvedValue({ manufacturer: 'TECNO', activity: 'PhoneMaster' });
  setNetwork('wifi');
  setAppState('active');
  setOpenScreen('/');
  await beginSession(account('amina'));
  await pass();
});

afterEach(() => act(endSession));

test('with the app open an alert is a banner, and there is none for the open screen', async () => {
  setOpenScreen('/chats/1?tab=messages');
  await showAlerts([message()]);
  expect(useAlertStage.getState().banner).toBeNull();
  await showAlerts([message({ link: '/chats/2' })]);
  expect(useAlertStage.getState().banner).toMatchObject({ title: 'Otieno', link: '/chats/2' });
  expect(displayed()).toEqual([]);
});

test("in the background a chat's alerts collapse into one, once each, and users' text stays text", async () => {
  setAppState('background');
  const first = message({ body: '<b>1 & 2</b>' });
  for (const alert of [first, first, message()]) await showAlerts([alert]);
  expect(displayed()).toMatchObject([
    { id: '/chats/1', body: isAndroid ? '&lt;b&gt;1 &amp; 2&lt;/b&gt;' : '<b>1 & 2</b>' },
    {
      id: '/chats/1',
      body: '2 new · Habari',
      ...(isAndroid ? { android: { channelId: 'chat' } } : { ios: { sound: 'default' } }),
    },
  ]);
});

test('settings changed offline hold at once, and reach the server in order', async () => {
  setNetwork('none');
  setAppState('background');
  await changeModule('chat', { sound: false, preview: false });
  await changeModule('market', { enabled: false });
  await mute({ id: 'group', name: 'Chama' });
  await showAlerts([
    message({ muteId: 'group', link: '/chats/group' }),
    message({ module: 'market', link: '/orders/1' }),
    message(),
  ]);
  expect(displayed()).toMatchObject([{ title: 'Chat', body: 'Open the app to see it' }]);
  if (isAndroid) expect(displayed()[0].android.channelId).toBe('chat-silent');
  else expect(displayed()[0].ios.sound).toBeUndefined();

  server.requests = [];
  setNetwork('wifi');
  await pass(2000);
  const written = server.requests.filter(({ method }) => method === 'PUT').map(({ url }) => url);
  expect(written).toEqual(['/notification-prefs/chat', '/notification-prefs/market', '/notification-mutes/group']);
});

test('a message makes no banner over the chat list, nor if it is from before signing in on this phone', async () => {
  await showAlerts([message({ sentAt: inHours(0) })]);
  setOpenScreen('/market');
  await showAlerts([message({ sentAt: inHours(-1) })]);
  expect(useAlertStage.getState().banner).toBeNull();
  await showAlerts([message({ sentAt: inHours(0) })]);
  expect(useAlertStage.getState().banner).toMatchObject({ body: 'Habari' });
});

test('messages fetched late are not replayed if Chat was off when they were sent', async () => {
  setAppState('background');
  const settings = withModuleChanges(DEFAULT_SETTINGS, 'chat', { onSince: inHours(2) });
  server.push({ type: 'notification.settings', settings });
  await showAlerts([message({ sentAt: inHours(1) }), message({ sentAt: inHours(3), body: 'After' })]);
  expect(displayed()).toMatchObject([{ body: 'After' }]);
});

test('reading on another device takes an alert down, and opening its screen reads it for the others', async () => {
  setAppState('background');
  for (const number of [1, 2]) server.push({ type: 'notification', ...order(number) });
  await pass();
  server.push({ type: 'notification.read', links: ['/orders/1'] });
  setAppState('active');
  setOpenScreen('/orders/2');
  await pass();
  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['/orders/1'], ['/orders/2']]);
  expect(server.requests.findLast(({ url }) => url === '/notifications/read').body.ids).toEqual(['order-2']);
});

test('the background task shows what was missed once, as a summary if there is much', async () => {
  const runTask = async () => (await Promise.all([atLaunch.catchUp(), pass(30_000)]))[0];
  expect(registerTaskAsync).toHaveBeenCalledWith('catch-up', { minimumInterval: 15 });
  setAppState('background');
  missed = [1, 2, 3, 4, 5].map(order);
  expect([await runTask(), await runTask()]).toEqual([1, 1]);
  expect(displayed()).toMatchObject([
    { title: 'Market', body: '5 new while you were away', data: { link: '/notifications?module=market' } },
  ]);

  setNetwork('none');
  expect(await runTask()).toBe(2);
  await act(endSession);
  expect(unregisterTaskAsync).toHaveBeenCalled();
});

test('a tap opens its link, from a cold start too', async () => {
  if (isAndroid) expect(atLaunch.path).toBe('/orders/cold');
  for (const [index, onEvent] of atLaunch.onEvents.entries()) {
    const detail = { notification: { data: { link: `/chats/${index}` } } };
    await onEvent({ type: EventType.DISMISSED, detail });
    expect(useWantedPath.getState().path).not.toBe(`/chats/${index}`);
    await onEvent({ type: EventType.PRESS, detail });
    expect(useWantedPath.getState().path).toBe(`/chats/${index}`);
  }
});

describe('a reminder', () => {
  const remind = async (id, hours) => {
    setReminders(id, [message({ id, at: Date.now() + hours * HOUR, link: `/tasks/${id}` })]);
    await pass();
  };

  test("is scheduled with the system, and the server's alert for it does not show a second time", async () => {
    await remind('rent', 1);
    expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'reminder/rent' },
      { timestamp: Date.now() + HOUR - 200 },
    ]);
    await pass(HOUR);
    server.push({ type: 'notification', ...order(1), onceKey: 'rent' });
    await pass();
    expect([useAlertStage.getState().banner, displayed()]).toEqual([null, []]);
  });

  test('obeys the settings as they will stand at its time', async () => {
    await remind('soon', 1);
    await remind('later', 3);
    notifee.getTriggerNotificationIds.mockResolvedValue(['reminder/soon', 'reminder/later']);
    await changeSettings({ pausedUntil: new Date(Date.now() + 2 * HOUR).toISOString() });
    await pass();
    expect(notifee.cancelTriggerNotifications).toHaveBeenLastCalledWith(['reminder/soon']);
  });

  test('shows in the app without the permission, unless it fell due while its module was off', async () => {
    permit(AuthorizationStatus.DENIED);
    await remind('silenced', 1);
    await remind('heard', 3);
    await changeModule('chat', { enabled: false });
    await pass(2 * HOUR);
    await changeModule('chat', { enabled: true });
    await pass();
    expect(useAlertStage.getState().banner).toBeNull();
    await pass(HOUR);
    expect(useAlertStage.getState().banner).toMatchObject({ link: '/tasks/heard' });
  });
});

test('the permission is asked for when it first matters, and once; after that the screen leads to the settings', async () => {
  await setDeviceSettings({ askedToNotify: false });
  permit(isAndroid ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  await offerNotifications();
  permit(AuthorizationStatus.DENIED);
  await offerNotifications();
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);

  await showSettings();
  expect(screen.getByText(/Notifications are off in your phone’s settings/)).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Settings'));
  expect(isAndroid ? notifee.openNotificationSettings : Linking.openSettings).toHaveBeenCalled();
});

test('Stay reachable is a foreground service with battery guidance on Android, and iOS is told what it cannot do', async () => {
  await showSettings();
  if (!isAndroid) {
    expect(screen.queryByLabelText('Stay reachable')).toBeNull();
    return expect(screen.getByText(/your iPhone decides when the app may check/)).toBeTruthy();
  }
  expect(displayed()).toEqual([]);
  fireEvent.press(screen.getByLabelText('Stay reachable'));
  await pass();
  expect(displayed()).toMatchObject([{ android: { asForegroundService: true, ongoing: true } }]);
  fireEvent.press(screen.getByText('Battery saving may stop it'));
  fireEvent.press(screen.getByText('TECNO phones close apps on their own'));
  expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalled();
  expect(notifee.openPowerManagerSettings).toHaveBeenCalled();
  await act(endSession);
  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

test("what the app hands to the notification library passes that library's own checks", async () => {
  const validate = (name) => jest.requireActual(`react-native-notify-kit/dist/validators/${name}`).default;
  setAppState('background');
  await showAlerts([message(), message({ link: '/calls/1', ringing: true, body: undefined })]);
  await changeModule('chat', { sound: false });
  setReminders('tasks', [message({ at: Date.now() + HOUR })]);
  await pass();
  const [reminder, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect([...displayed(), reminder].map(validate('validateNotification'))).toHaveLength(3);
  expect(validate('validateTrigger')(trigger).timestamp).toBe(trigger.timestamp);
  notifee.createChannel.mock.calls.forEach(([channel]) => validate('validateAndroidChannel')(channel));
});
