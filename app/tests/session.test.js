import { account, server, setNetwork } from './support/device';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { keychain } from 'expo-secure-store';
import { createElement } from 'react';
import notifee from 'react-native-notify-kit';
import { signOut } from '../src/controllers/accounts';
import { fetchPrivateMedia } from '../src/controllers/media';
import { outbox } from '../src/controllers/outbox';
import { queryClient, useResource } from '../src/controllers/queries';
import { setReminders } from '../src/controllers/reminders';
import { startRuntime } from '../src/controllers/runtime';
import { beginSession, endSession } from '../src/controllers/session';
import { socket } from '../src/controllers/socket';
import { queueWrite } from '../src/controllers/writes';
import { SERVER_URL } from '../src/helpers/settings';
import { useDataSaver } from '../src/repository/device-settings';
import { useSession, userStorage } from '../src/repository/session';
import { createUserStore } from '../src/repository/user-store';

const useCart = createUserStore('test-cart', () => ({ lines: [] }));
const wrapper = ({ children }) => createElement(QueryClientProvider, { client: queryClient }, children);
const pass = (ms = 200) => act(() => jest.advanceTimersByTimeAsync(ms));
const requestsTo = (url) => server.requests.filter((request) => request.url === url);
const queueMessage = (fields) => queueWrite({ module: 'chat', path: '/messages', body: { body: 'Habari' }, ...fields });

const signIn = async (name) => {
  await beginSession(account(name));
  await pass();
};

beforeAll(async () => {
  jest.useFakeTimers();
  await startRuntime();
});

beforeEach(async () => {
  setNetwork('wifi');
  server.routes = {};
  await signIn('amina');
  server.requests = [];
});

afterEach(() => act(endSession));

test('the token is in the keychain only, and netinfo asks only our server', async () => {
  expect(keychain.get('session-token')).toBe('token-of-amina');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('token-of');
  expect(NetInfo.configure).toHaveBeenCalledWith(expect.objectContaining({ reachabilityUrl: `${SERVER_URL}/health` }));
});

test("A1: the next user sees nothing of the last, no reminder fires, and the last one's message is never sent", async () => {
  setNetwork('none');
  disk.set('file:///picked.jpg', 'a photo');
  useCart.setState({ lines: ['onions'] });
  await userStorage().cache.set('chats', ['secret']);
  await queueMessage({ files: [{ uri: 'file:///picked.jpg', purpose: 'chat' }] });
  setReminders('tasks', [
    { id: 'rent', at: Date.now() + 60_000, module: 'chat', kind: 'due', link: '/', title: 'Rent' },
  ]);
  await pass();
  expect(notifee.createTriggerNotification).toHaveBeenCalled();
  notifee.getTriggerNotificationIds.mockResolvedValue(['reminder/rent']);

  await signOut();
  expect(notifee.cancelTriggerNotifications).toHaveBeenLastCalledWith(['reminder/rent']);
  expect(keychain.has('session-token')).toBe(false);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('amina'))).toEqual([]);
  expect([...disk.keys()]).toEqual(['file:///picked.jpg']);

  notifee.createTriggerNotification.mockClear();
  setNetwork('wifi');
  await signIn('baraka');
  await pass(120_000);
  expect([useCart.getState().lines, outbox.items(), requestsTo('/messages'), requestsTo('/media')]).toEqual([
    [],
    [],
    [],
    [],
  ]);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  expect(requestsTo('/auth/sign-out')).toMatchObject([{ token: 'token-of-amina' }]);
  expect(keychain.has('ended-tokens')).toBe(false);
});

test.each([
  ['amina', 1, ['onions']],
  ['baraka', 0, []],
])('after a 401, what Amina left is kept for her alone: %s signs in', async (next, sent, lines) => {
  useCart.setState({ lines: ['onions'] });
  server.routes['POST /messages'] = () => Promise.reject({ status: 401, code: 'signed_out' });
  await queueMessage();
  await pass();
  expect(useSession.getState()).toMatchObject({ status: 'signedOut', expired: true, token: null });
  expect(useCart.getState().lines).toEqual([]);

  server.routes = {};
  server.requests = [];
  await signIn(next);
  expect(requestsTo('/messages')).toHaveLength(sent);
  expect(useCart.getState().lines).toEqual(lines);
});

test('a queued file outlives its original, goes up as React Native expects, and is not downloaded back', async () => {
  setNetwork('none');
  disk.set('file:///cache/voice.m4a', 'a voice note');
  await queueMessage({
    body: { mediaUrl: 'file:///cache/voice.m4a' },
    files: [{ uri: 'file:///cache/voice.m4a', purpose: 'chat' }],
  });
  disk.delete('file:///cache/voice.m4a');

  let parts;
  server.routes['POST /media'] = ({ body }) => {
    parts = body.getParts().map(({ fieldName, string, uri }) => [fieldName, string ?? disk.get(uri)]);
    return { url: '/media/1' };
  };
  setNetwork('cellular');
  await pass(2000);
  expect(parts).toEqual([
    ['purpose', 'chat'],
    ['id', expect.any(String)],
    ['file', 'a voice note'],
  ]);
  expect(requestsTo('/messages')).toMatchObject([{ body: { mediaUrl: '/media/1' } }]);
  expect(await fetchPrivateMedia('/media/1')).toMatch(/^file:\/\/\/cache\/media\/.*\.m4a$/);
  expect(requestsTo('/media/1')).toEqual([]);
  expect([...disk.keys()].filter((uri) => uri.includes('documents'))).toEqual([]);
});

test('private media is fetched once, with the token', async () => {
  server.routes['GET /media/2'] = () => ({ bytes: new Uint8Array([1, 2]).buffer, type: 'audio/mp4' });
  const uri = await fetchPrivateMedia('/media/2');
  expect([await fetchPrivateMedia('/media/2'), [...disk.get(uri)]]).toEqual([uri, [1, 2]]);
  expect(requestsTo('/media/2')).toMatchObject([{ token: 'token-of-amina' }]);
});

test('a query follows its own changes and a reconnection, and comes from the phone when offline', async () => {
  let status = 'paid';
  server.routes['GET /orders/1'] = () => ({ status });
  const showOrder = () => renderHook(() => useResource('orders', '/orders/1', { id: '1' }), { wrapper });
  const shows = (screen, expected) =>
    waitFor(() => expect(screen.result.current).toMatchObject({ data: { status: expected }, error: null }));

  const screen = showOrder();
  await shows(screen, 'paid');
  status = 'accepted';
  server.push({ type: 'changed', module: 'orders', id: '2' });
  server.push({ type: 'changed', module: 'feed', id: '1' });
  await pass();
  expect(requestsTo('/orders/1')).toHaveLength(1);
  for (let count = 0; count < 5; count++) server.push({ type: 'changed', module: 'orders', id: '1' });
  await shows(screen, 'accepted');
  expect(requestsTo('/orders/1')).toHaveLength(2);

  status = 'ready';
  server.dropSockets();
  await pass(2000);
  expect(socket.isReady()).toBe(true);
  await shows(screen, 'ready');

  screen.unmount();
  queryClient.clear();
  setNetwork('none');
  const later = showOrder();
  await pass();
  await shows(later, 'ready');

  server.routes['GET /orders/1'] = () => Promise.reject({ status: 404, code: 'not_found' });
  setNetwork('wifi');
  await pass(2000);
  expect(later.result.current).toMatchObject({ data: undefined, error: { status: 404 } });
  expect(await userStorage().cache.keys('query')).toEqual([]);
});

test('changes that come faster than answers neither starve a screen nor leave it out of date', async () => {
  let count = 0;
  server.routes['GET /busy'] = () => {
    const answer = { count };
    return new Promise((resolve) => setTimeout(resolve, 1000, answer));
  };
  const { result } = renderHook(() => useResource('feed', '/busy'), { wrapper });
  while (count < 10) {
    count += 1;
    server.push({ type: 'changed', module: 'feed' });
    await pass(300);
  }
  expect(result.current.data.count).toBeGreaterThan(0);
  await pass(2500);
  expect(result.current.data.count).toBe(10);
  expect(requestsTo('/busy').length).toBeLessThan(6);
});

test('the data saver is on by default on cellular', async () => {
  const { result } = renderHook(useDataSaver);
  expect(result.current).toBe(false);
  act(() => setNetwork('cellular'));
  expect(result.current).toBe(true);
});
