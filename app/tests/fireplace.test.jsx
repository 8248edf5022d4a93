import { account, setAppState } from './support/device';
import { act, render } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { download } from '../src/controllers/transfer';
import { installUtility, pageOf, saveProgress } from '../src/controllers/utilities';
import { sha256 } from '../src/helpers/checksum';
import { setCallOwnsSound } from '../src/helpers/sound-owner';
import { pickVideo } from '../src/helpers/videos';
import Player from '../src/pages/fireplace/player/Player';
import Sandbox from '../src/pages/utilities/Sandbox';
import { useSession } from '../src/repository/session';
import { useSavedUtilities } from '../src/repository/utilities';

jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn(),
  setVideoCacheSizeAsync: async () => {},
  VideoView: 'VideoView',
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn(async () => ({ uri: 'file:///frame.jpg' })) }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../src/helpers/photos', () => ({ shrinkPhoto: async (uri) => ({ uri }) }));
jest.mock('../src/controllers/transfer', () => ({ download: jest.fn() }));
jest.mock('@react-navigation/native', () => {
  const navigation = { isFocused: () => true, addListener: () => () => {} };
  return { useNavigation: () => navigation };
});

test('the player goes on from its place, and pauses in the background and for a call', () => {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove() {} }),
    playing: false,
    status: 'readyToPlay',
  };
  useVideoPlayer.mockReturnValue(player);
  const place = { current: { seconds: 12, isPlaying: true } };
  const screen = render(<Player uri="https://server/low.mp4" place={place} />);
  expect([player.currentTime, player.play.mock.calls.length]).toEqual([12, 1]);

  setAppState('background');
  act(() => setCallOwnsSound(true));
  expect(player.pause).toHaveBeenCalledTimes(2);
  player.currentTime = 20;
  screen.unmount();
  expect(place.current).toEqual({ seconds: 20, isPlaying: false });
});

test('a picked video gets a thumbnail, and one that is too long or large is refused before any upload', async () => {
  const pick = (asset) => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.mp4', fileSize: 900, ...asset }] });
    return pickVideo();
  };
  expect(await pick({ duration: 60_000 })).toEqual({ uri: 'file:///a.mp4', bytes: 900, thumbUri: 'file:///frame.jpg' });
  expect(getThumbnailAsync).toHaveBeenCalledWith('file:///a.mp4', { time: 1000 });
  await expect(pick({ duration: 16 * 60_000 })).rejects.toMatchObject({ code: 'video_too_long' });
  await expect(pick({ fileSize: 3e8 })).rejects.toMatchObject({ code: 'file_too_large' });
});

test('a utility is kept in the documents folder, and runs in a WebView that goes nowhere', async () => {
  const bytes = new Uint8Array(require('node:fs').readFileSync('../content/utilities/measures.zip'));
  const utility = { id: 'measures', checksum: await sha256(bytes) };
  useSession.setState(account('awa'));
  download.mockResolvedValue({ bytes });
  await installUtility(utility);
  expect([...disk.keys()]).toEqual([`file:///documents/kept/utility-${utility.checksum}.zip`]);

  const page = await pageOf(utility, false);
  expect(page).not.toContain('token-of-awa');
  const { root } = render(
    <Sandbox page={page} title="Measures" onMessage={(text) => saveProgress('measures', text)} />,
  );
  expect(root.props.source.html).toContain('<iframe sandbox="allow-scripts"');
  expect(root.props.onShouldStartLoadWithRequest({ url: 'about:srcdoc' })).toBe(true);
  expect(root.props.onShouldStartLoadWithRequest({ url: 'https://server/' })).toBe(false);
  for (const data of ['{"kind":"land"}', 'not JSON', `"${'x'.repeat(20_000)}"`])
    root.props.onMessage({ nativeEvent: { data } });
  expect(useSavedUtilities.getState().progress).toEqual({ measures: '{"kind":"land"}' });
});
