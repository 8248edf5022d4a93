import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { callOwnsSound, onCallTakingSound } from './sound-owner';

const SPEEDS = [1, 1.5, 2];
const IDLE = { id: null, playing: false, seconds: 0 };

/** The one voice note that is loaded. Rows share a single player, so two never speak at once. */
export const useVoicePlayer = create(() => ({ ...IDLE, speed: 1 }));

let player = null;
const listeners = [];

const applySpeed = () => player?.setPlaybackRate(useVoicePlayer.getState().speed, 'high');

export const stopVoice = () => {
  listeners.splice(0).forEach((listener) => listener.remove());
  player?.remove();
  player?.release();
  player = null;
  useVoicePlayer.setState(IDLE);
};

onCallTakingSound(stopVoice);

export const pauseVoice = () => {
  player?.pause();
  useVoicePlayer.setState({ playing: false });
};

const load = (id, uri, onError) => {
  stopVoice();
  if (!callOwnsSound()) setAudioModeAsync({ playsInSilentMode: true });
  player = createAudioPlayer({ uri }, { updateInterval: 100, keepAudioSessionActive: callOwnsSound() });
  listeners.push(
    player.addListener('playbackStatusUpdate', ({ didJustFinish, error, playing, isBuffering, currentTime }) => {
      if (error) onError();
      if (didJustFinish || error) stopVoice();
      else useVoicePlayer.setState({ seconds: currentTime, playing: playing || Boolean(isBuffering) });
    }),
    AppState.addEventListener('change', (state) => state === 'background' && pauseVoice()),
  );
  useVoicePlayer.setState({ id });
  applySpeed();
};

/** Plays a note from where it was paused, or from `seconds`. */
export const playVoice = ({ id, uri, seconds, onError }) => {
  if (useVoicePlayer.getState().id !== id) load(id, uri, onError);
  if (seconds !== undefined) player.seekTo(seconds);
  player.play();
  useVoicePlayer.setState((state) => ({ playing: true, seconds: seconds ?? state.seconds }));
};

export const changeVoiceSpeed = () => {
  useVoicePlayer.setState(({ speed }) => ({ speed: SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length] }));
  applySpeed();
};
