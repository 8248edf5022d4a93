// expo-audio's native side, as its sources describe it. Import it before anything from src/.
import * as audio from 'expo-audio';

export { audio };

jest.mock('expo-audio', () => {
  const recorder = {
    uri: 'file:///cache/recording.m4a',
    status: { durationMillis: 0, metering: -20 },
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    getStatus: () => recorder.status,
  };
  const createAudioPlayer = jest.fn(() => {
    const player = Object.fromEntries(
      ['play', 'pause', 'seekTo', 'setPlaybackRate', 'remove', 'release'].map((method) => [method, jest.fn()]),
    );
    player.addListener = (name, listener) => {
      player.report = listener;
      return { remove: () => (player.report = null) };
    };
    return player;
  });
  return {
    recorder,
    createAudioPlayer,
    RecordingPresets: jest.requireActual('expo-audio/build/RecordingConstants').RecordingPresets,
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setAudioModeAsync: jest.fn(async () => {}),
    useAudioRecorder: jest.fn(() => recorder),
  };
});
