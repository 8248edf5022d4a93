// The whole app, as a phone runs it.
import { audio } from './support/audio';
import { account, server, setNetwork } from './support/device';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { disk } from 'expo-file-system';
import { keychain } from 'expo-secure-store';
import { Linking, Share } from 'react-native';
import App from '../App';
import { beginSession, endSession } from '../src/controllers/session';
import { openPath } from '../src/helpers/links';

jest.mock('react-native-get-location', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: jest.requireActual('../node_modules/expo-contacts/src/types/Contact.props').ContactField,
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const CameraView = ({ ref, onCameraReady }) => {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///cache/full-size.jpg' }) }));
    // eslint-disable-next-line react-hooks/exhaustive-deps
    useEffect(() => onCameraReady(), []);
    return null;
  };
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});
jest.mock('../src/helpers/photo-encoder', () => ({
  openPhoto: async () => ({
    width: 4000,
    height: 3000,
    encode: async () => ({ uri: 'file:///cache/shrunk.jpg', size: 90_000 }),
    close: () => {},
  }),
}));

jest.useFakeTimers();

const BRIAN = { id: 'brian', name: 'Brian Otieno', photoUrl: null };
const CHAT = {
  ...{ id: 'chat', type: 'direct', peer: BRIAN, memberCount: 2, lastMessageAt: new Date().toISOString() },
  ...{
    unread: 0,
    rev: 0,
    lastSeq: 0,
    joinedSeq: 0,
    readSeq: 0,
    deliveredSeq: 0,
    othersDeliveredSeq: 0,
    othersReadSeq: 0,
  },
};
const NONE = { items: [], next: null };

let sent;
const pass = (ms = 300) => act(() => jest.advanceTimersByTimeAsync(ms));
const tap = async (name) => {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await pass();
  await pass();
};
const type = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
};
const start = async () => {
  render(<App />);
  for (let step = 0; step < 4; step++) await pass();
};
const startAt = async (path) => {
  await beginSession(account('Amina', { phone: '+254700000003' }));
  openPath(path);
  await start();
};

beforeEach(() => {
  jest.clearAllMocks();
  sent = [];
  Linking.getInitialURL.mockResolvedValue(null);
  Object.assign(server.routes, {
    'GET /sync': () => ({ ...NONE, items: [CHAT], removedIds: [], isFull: true, cursor: '1' }),
    'GET /conversations/chat': () => CHAT,
    'GET /conversations/chat/messages': () => ({ ...NONE, rev: 0 }),
    'GET /blocks': () => NONE,
    'POST /media': () => ({ id: 'file', url: '/media/file' }),
  });
  server.frames['message.send'] = (frame) => {
    const seq = sent.push(frame);
    return { type: 'message.status', id: frame.id, status: 'sent', seq, rev: seq, sentAt: new Date().toISOString() };
  };
});

afterEach(endSession);

test('a link that opened the app waits through sign-in, and the token goes to the keychain', async () => {
  Linking.getInitialURL.mockResolvedValue('africansocialcommerce://app/chats/chat');
  server.routes['POST /auth/verify'] = () => account('Amina');
  await start();
  await type('Phone number', '+254 700 000 003');
  await tap('Continue');
  await type('6-digit code', '١٢٣٤٥٦');
  for (let step = 0; step < 4; step++) await pass();

  expect(server.requests.find(({ url }) => url === '/auth/verify').body).toMatchObject({
    phone: '+254700000003',
    code: '123456',
  });
  expect([...keychain.values()]).toContain('token-of-Amina');
  expect(screen.getByText('Say hello to Brian Otieno.')).toBeOnTheScreen();
});

test('a text shows at once without a signal, and goes when it returns', async () => {
  await startAt('/chats/chat');
  act(() => setNetwork('none'));
  act(() => server.dropSockets());
  await type('Message', 'Two crates');
  await tap('Send');
  expect(screen.getByText('Two crates')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sending')).toBeOnTheScreen();

  act(() => setNetwork('wifi'));
  await pass(5000);
  expect(sent).toMatchObject([{ kind: 'text', body: 'Two crates' }]);
  expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
});

test('a voice note is recorded as small mono AAC, and the microphone is let go whether it is sent or not', async () => {
  disk.set(audio.recorder.uri, 'sound');
  audio.recorder.status.durationMillis = 3200;
  await startAt('/chats/chat');
  await tap('Record a voice note');
  await tap('Discard the recording');
  expect(audio.recorder.stop).toHaveBeenCalledTimes(1);

  await tap('Record a voice note');
  expect(screen.getByText('0:03')).toBeOnTheScreen();
  await tap('Send');
  expect(audio.useAudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.m4a', numberOfChannels: 1, bitRate: 24_000 }),
  );
  expect(audio.recorder.stop).toHaveBeenCalledTimes(2);
  expect(audio.setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
  expect(sent).toMatchObject([{ kind: 'voice', mediaUrl: '/media/file', durationMs: 3200 }]);
});

test('a refused microphone or camera says what to do, and an allowed camera sends a shrunk photo', async () => {
  disk.set('file:///cache/shrunk.jpg', 'picture');
  audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  await startAt('/chats/chat');
  await tap('Record a voice note');
  expect(screen.getByText(/allow the microphone/)).toBeOnTheScreen();
  expect(audio.recorder.record).not.toHaveBeenCalled();
  await tap('Camera');
  expect(screen.getByText(/Allow the camera/)).toBeOnTheScreen();

  await tap('Camera');
  await tap('Take a photo');
  expect(screen.getByText('1 photo · 90 KB')).toBeOnTheScreen();
  await tap('Send');
  expect(sent).toMatchObject([{ kind: 'image', mediaUrl: '/media/file' }]);
});

test('contacts are asked for on a tap; only their numbers leave the phone, and the unregistered can be invited', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  server.routes['POST /users/lookup'] = () => ({ ...NONE, items: [{ index: 0, user: BRIAN }] });
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  Contact.getAllDetails.mockResolvedValue([
    { fullName: 'Brayo Boda', phones: [{ number: '0700 000 002' }, { number: '+254700000002' }] },
    { fullName: 'Mama', phones: [{ number: '0711-222-333' }] },
    { fullName: 'Balance', phones: [{ number: '*144#' }] },
    { fullName: 'Me', phones: [{ number: '0700000003' }] },
    { fullName: null, phones: null },
  ]);
  await startAt('/chats/new');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await tap(/Find people in my contacts/);
  expect(screen.getByText(/Search by phone number above/)).toBeOnTheScreen();

  await tap(/Find people in my contacts/);
  const { body } = server.requests.findLast(({ url }) => url === '/users/lookup');
  expect(body).toEqual({ id: expect.any(String), phones: ['+254700000002', '+254711222333'] });
  await tap('Invite');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('/app/') });
  await tap(/Brayo Boda/);
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});
