import { account, server, setAppState, setNetwork } from './support/device';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { Camera } from 'expo-camera';
import { disk } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import InCallManager from 'react-native-incall-manager';
import notifee, { AndroidForegroundServiceType, AuthorizationStatus } from 'react-native-notify-kit';
import { startCall } from '../src/controllers/calls/actions';
import { startRuntime } from '../src/controllers/runtime';
import { beginSession, endSession } from '../src/controllers/session';
import { startStayingReachable, stopStayingReachable } from '../src/helpers/background';
import CallLayer from '../src/pages/calls/CallLayer';
import { connections, tracks } from './support/webrtc';

jest.mock('react-native-webrtc', () => require('./support/webrtc'));
jest.mock('react-native-incall-manager');
jest.mock('react-native-flash-message', () => ({ showMessage: jest.fn() }));
jest.mock('expo-camera', () => ({
  Camera: { requestMicrophonePermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const { FOREGROUND_SERVICE_TYPE_MICROPHONE, FOREGROUND_SERVICE_TYPE_SPECIAL_USE } = AndroidForegroundServiceType;
const ZURI = { id: 'zuri', name: 'Zuri', seat: 'hers' };
const CHAT = { id: 'chat', type: 'direct', peer: ZURI };

let signals, report, players;

const pass = (ms = 300) => act(() => jest.advanceTimersByTimeAsync(ms));
const sent = (action) => signals.filter((signal) => signal.action === action);
const push = (frame) => act(async () => server.push({ type: 'call.signal', ...frame }));
const held = () => tracks.filter(({ release }) => release.mock.calls.length === 0).map(({ kind }) => kind);
const notification = () => notifee.displayNotification.mock.calls.at(-1)[0];
const isRinging = () =>
  isAndroid
    ? InCallManager.startRingtone.mock.calls.length > InCallManager.stopRingtone.mock.calls.length
    : players.some(({ loop, release }) => loop && release.mock.calls.length === 0);

const tap = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
};

const change = (changes) => (report = { ...report, rev: report.rev + 1, ...changes });

const reply = (frame) => {
  signals.push(frame);
  const answer = { type: 'call.signal', action: 'reply', id: frame.id, rev: report.rev };
  if (frame.action !== 'start' && frame.action !== 'join') return answer;
  change({ id: frame.callId, isRinging: false, people: [ZURI, { id: 'amina', seat: frame.seat }] });
  return { ...answer, report, relay: { port: 3478, username: 'name', credential: 'secret' } };
};

const ring = async (more) => {
  await push({ action: 'report', report: change({ isRinging: true, people: [ZURI], ...more }) });
  await pass();
};

const connect = async () => {
  const { attempt, description } = sent('describe').at(-1);
  await push({
    action: 'describe',
    from: ZURI.id,
    seat: ZURI.seat,
    attempt,
    description: { ...description, type: 'answer' },
  });
  act(() => connections.at(-1).become('connected'));
  await pass();
  return connections.at(-1);
};

const talk = async (isVideo) => {
  await act(async () => void startCall(CHAT, { isVideo }));
  await pass();
  return connect();
};

beforeAll(async () => {
  jest.useFakeTimers();
  await startRuntime();
});

beforeEach(async () => {
  jest.clearAllMocks();
  [signals, players, tracks.length, connections.length] = [[], [], 0, 0];
  report = { id: 'call', rev: 0, conversationId: CHAT.id, caller: ZURI };
  server.frames['call.signal'] = reply;
  for (const ask of Object.values(Camera)) ask.mockResolvedValue({ granted: true });
  InCallManager.getIsWiredHeadsetPluggedIn.mockResolvedValue({ isWiredHeadsetPluggedIn: false });
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
  createAudioPlayer.mockImplementation(() => {
    players.push({ play: jest.fn(), remove: jest.fn(), release: jest.fn() });
    return players.at(-1);
  });
  setAppState('active');
  setNetwork('wifi');
  await beginSession(account('amina'));
  render(<CallLayer />);
  await pass(2000);
});

afterEach(() => act(endSession));

test('a call rings, is answered at the ear, moves to the speaker, and gives everything back', async () => {
  await ring();
  expect(isRinging()).toBe(true);
  if (!isAndroid) expect(String.fromCharCode(...disk.get('file:///cache/ring.wav').slice(0, 4))).toBe('RIFF');
  await tap('Accept');
  expect([isRinging(), held()]).toEqual([false, ['audio']]);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  const connection = await connect();
  expect(connection.configuration).toMatchObject({
    iceTransportPolicy: 'relay',
    iceServers: [{ urls: ['turn:127.0.0.1:3478?transport=udp'], credential: 'secret' }],
  });
  expect(connection.remoteDescription.sdp).toContain('usedtx=1');
  expect(connection.transceivers[0].sender.track).toBe(tracks[0]);
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(null);
  await tap('Turn speaker on');
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(true);
  await tap('Mute');
  expect([tracks[0].enabled, sent('join').at(-1).isMuted]).toEqual([false, true]);

  await tap('Hang up');
  expect([held(), connection.connectionState, sent('leave').length]).toEqual([[], 'closed', 1]);
  expect(InCallManager.stop).toHaveBeenCalled();
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('in the background a notification rings, and goes when the caller gives up', async () => {
  setAppState('background');
  await ring();
  expect(notification()).toMatchObject({ title: 'Zuri', body: 'Incoming voice call' });
  expect(isRinging()).toBe(false);
  await ring({ isRinging: false, outcome: 'missed' });
  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(notification().id);
});

test('a phone that loses its signal stops ringing by itself, and a refusal made offline is sent later', async () => {
  await ring();
  await pass(41_000);
  expect([isRinging(), screen.queryByText('Incoming voice call')]).toEqual([false, null]);

  await ring({ id: 'next' });
  act(() => server.dropSockets());
  await tap('Decline');
  await pass(3000);
  expect(sent('leave')).toMatchObject([{ callId: 'next' }]);
});

if (isAndroid) {
  test('a call holds the microphone service, and hands it back to Stay reachable', async () => {
    await startStayingReachable();
    const { id } = notification();
    await talk(false);
    expect(notification()).toMatchObject({ id, title: 'Call in progress', android: { asForegroundService: true } });
    expect(notification().android.foregroundServiceTypes).toContain(FOREGROUND_SERVICE_TYPE_MICROPHONE);
    await tap('Hang up');
    expect(notification().android.foregroundServiceTypes).toEqual([FOREGROUND_SERVICE_TYPE_SPECIAL_USE]);
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
    await stopStayingReachable();
  });
}

test('a refused camera cancels the call before anyone is rung, and offers the settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await act(() => startCall(CHAT, { isVideo: true }));
  expect([sent('start'), held(), screen.queryByText('Zuri')]).toEqual([[], [], null]);
  const [{ message, action }] = showMessage.mock.calls.at(-1);
  expect(message).toMatch(/^Video needs the camera/);
  action.onPress();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('hanging up while the system asks for permission leaves no microphone open', async () => {
  let grant;
  Camera.requestMicrophonePermissionsAsync.mockReturnValue(new Promise((resolve) => (grant = resolve)));
  await act(async () => void startCall(CHAT, { isVideo: false }));
  await tap('Hang up');
  grant({ granted: true });
  await pass();
  expect([tracks.length, held(), sent('start')]).toEqual([1, [], []]);
});

test('video uses the speaker, switches camera, shrinks on cellular and gives way on a poor link', async () => {
  const connection = await talk(true);
  const { sender } = connection.transceivers[1];
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(true);
  expect(screen.UNSAFE_getByType('RTCView').props).toMatchObject({ mirror: true, zOrder: 1 });
  await tap('Switch camera');
  expect([sender.track.constraints.facingMode, held()]).toEqual(['environment', ['audio', 'video']]);

  act(() => setNetwork('cellular'));
  await pass(3000);
  expect(sender.encoding).toMatchObject({ active: true, scaleResolutionDownBy: 2 });
  expect(sent('join').at(-1).isSaving).toBe(true);

  connection.stats = [{ type: 'remote-inbound-rtp', kind: 'audio', fractionLost: 0.3 }];
  await pass(5000);
  expect(sender.encoding.active).toBe(false);
  screen.getByText(/^Weak signal/);
});

test('a dropped link is made again, and one that stays down ends the call', async () => {
  const first = await talk(false);
  act(() => first.become('disconnected'));
  screen.getByText('Reconnecting…');
  await pass(6000);
  const second = await connect();
  expect([first.connectionState, sent('describe').at(-1).attempt]).toEqual(['closed', 2]);
  screen.getByText('0:06');

  act(() => second.become('failed'));
  await pass(48_000);
  screen.getByText('The connection was lost');
  expect(held()).toEqual([]);
});

test('signing out hangs up', async () => {
  await talk(true);
  await act(endSession);
  expect(held()).toEqual([]);
});
