import { audio } from './support/audio';
import { setAppState } from './support/device';
import { changeVoiceSpeed, playVoice, stopVoice, useVoicePlayer } from '../src/helpers/voice-player';

const play = (id, more) => {
  playVoice({ id, uri: `file:///${id}.mp3`, ...more });
  return audio.createAudioPlayer.mock.results.at(-1).value;
};

afterEach(stopVoice);

test('a second note frees the first, and keeps the chosen speed', () => {
  const first = play('one');
  changeVoiceSpeed();
  const second = play('two', { seconds: 4 });
  expect(first.release).toHaveBeenCalled();
  expect(second.setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
  expect(second.seekTo).toHaveBeenCalledWith(4);
  expect(useVoicePlayer.getState()).toMatchObject({ id: 'two', playing: true, seconds: 4 });
});

test('leaving the app pauses a note, and it goes on from there', () => {
  const player = play('one');
  player.report({ playing: true, currentTime: 7 });
  setAppState('background');
  expect(player.pause).toHaveBeenCalled();
  expect(play('one')).toBe(player);
  expect(useVoicePlayer.getState()).toMatchObject({ playing: true, seconds: 7 });
});

test('a note that cannot be played says so and lets go of the player', () => {
  const onError = jest.fn();
  const player = play('one', { onError });
  player.report({ error: 'Source error' });
  expect(onError).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
  expect(useVoicePlayer.getState().id).toBeNull();
});
