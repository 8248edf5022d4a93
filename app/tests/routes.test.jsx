// Every screen, with the real server's sample data and a phone build's styles, checked for what a browser forgives.
import './support/audio';
import './support/device';
import { answersArrive, startSamples, stopSamples } from './support/samples';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, StyleSheet } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import App from '../App';
import { beginSession, endSession } from '../src/controllers/session';
import { openPath } from '../src/helpers/links';
import { PAGES, TABS } from '../src/navigation/registry';
import { useAlertStage } from '../src/repository/alerts';

// As in metro.config.js.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-get-location', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('expo-contacts', () => ({ getPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('expo-video', () => {
  const player = { addListener: () => ({ remove() {} }), replaceAsync: async () => {}, play() {}, pause() {} };
  return { useVideoPlayer: () => player, VideoView: () => null, setVideoCacheSizeAsync: async () => {} };
});

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const START_MS = 240_000;
const FLAGS = ['aria-busy', 'aria-disabled', 'aria-expanded', 'aria-hidden', 'aria-selected', 'accessible', 'disabled'];

let samples;
let complaints;

const settle = async () => {
  for (let calm = 0; calm < 3; calm++) {
    await act(() => jest.advanceTimersByTimeAsync(200));
    if (await act(answersArrive)) calm = 0;
  }
};

const isSetButNot = (type, value) => value !== undefined && value !== null && typeof value !== type;

const faultsOf = ({ type, props, children }, isInText) => {
  const holdsText = isInText || /Text|TSpan/.test(type);
  const flags = [...FLAGS.map((name) => [name, props[name]]), ...Object.entries(props.accessibilityState ?? {})];
  return [
    props.className && `${type} ignores its classes, "${props.className}"`,
    isSetButNot('string', props['aria-label'] ?? props.accessibilityLabel) && `${type}'s label is not text`,
    ...flags.map(([name, value]) => isSetButNot('boolean', value) && `${type}'s ${name} is ${JSON.stringify(value)}`),
    ...(children ?? []).flatMap((child) =>
      typeof child === 'string' ? !holdsText && `"${child}" is outside Text` : faultsOf(child, holdsText),
    ),
  ].filter(Boolean);
};

const expectSoundScreen = async () => {
  await settle();
  expect(complaints.mock.calls).toEqual([]);
  expect([screen.toJSON()].flat().flatMap((root) => faultsOf(root))).toEqual([]);
};

const expectToOpen = async (path) => {
  complaints.mockClear();
  openPath(path);
  render(<App />);
  await expectSoundScreen();
  expect(useAlertStage.getState().screen).toBe(path);
};

const expectTabsToOpen = async () => {
  for (const at of screen.queryAllByRole('tab').keys()) {
    const tab = screen.queryAllByRole('tab')[at];
    if (!tab || tab.props.accessibilityState.selected) continue;
    fireEvent.press(tab);
    await expectSoundScreen();
  }
};

beforeAll(async () => {
  samples = await startSamples();
  injectData(samples.styles);
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  Linking.getInitialURL.mockResolvedValue(null);
  complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  await beginSession({ user: samples.user, token: 'kept-by-the-sample-server' });
}, START_MS);

afterAll(async () => {
  await endSession();
  await stopSamples();
});

test.each(TABS.map(({ path }) => `/${path}`))('%s opens', expectToOpen);

test.each(PAGES.map(({ path }) => `/${path}`))('%s opens, and so do its tabs', async (path) => {
  await expectToOpen(path.replace(/([\w-]+)\/:\w+/g, (_, kind) => `${kind}/${samples.ids[kind] ?? UNKNOWN_ID}`));
  await expectTabsToOpen();
});

test('class names become styles, and a divider is one line', async () => {
  await expectToOpen('/more');
  const bar = screen.UNSAFE_root.find(({ type, props }) => type === 'View' && props.role === 'tablist');
  const { borderWidth, borderTopWidth, borderColor } = StyleSheet.flatten(bar.props.style);
  expect([borderWidth, borderTopWidth, borderColor]).toEqual([undefined, 1, '#efefef']);
});

test('each sample chat opens, with its cards and pictures', async () => {
  for (const id of samples.chatIds) await expectToOpen(`/chats/${id}`).finally(() => screen.unmount());
});
