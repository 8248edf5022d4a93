import { RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useKeepAwake } from './keep-awake';
import { useLayoutEffect, useRef, useState } from 'react';
import { ApiError } from './api-error';
import { callOwnsSound, onCallTakingSound } from './sound-owner';
import { stopVoice } from './voice-player';

const BITS_PER_SECOND = 24_000;
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: BITS_PER_SECOND,
  isMeteringEnabled: true,
  web: { mimeType: 'audio/webm', bitsPerSecond: BITS_PER_SECOND },
};
const READING_MS = 100;
const LEVELS_SHOWN = 28;
const SILENCE_DB = -55;

const levelOf = (decibels = SILENCE_DB) => Math.min(100, Math.max(0, 100 * (1 - decibels / SILENCE_DB)));

/**
 * Records for as long as it is mounted. It gives `durationMs`, the latest `levels` from 0 to 100, any `error`, and
 * `finish()`, which resolves to `{uri, durationMs}`.
 */
export const useVoiceRecording = () => {
  const recorder = useAudioRecorder(SPEECH);
  // A phone that locks its screen takes the microphone away.
  useKeepAwake();
  const [heard, setHeard] = useState({ durationMs: 0, levels: Array(LEVELS_SHOWN).fill(0) });
  const [error, setError] = useState(null);
  const finish = useRef();

  // A layout effect ends before expo-audio's own, which releases the recorder.
  useLayoutEffect(() => {
    let wanted = true;
    let timer;
    let stopping;

    const listen = () => {
      const { durationMillis, metering } = recorder.getStatus();
      setHeard(({ levels }) => ({ durationMs: durationMillis, levels: [...levels.slice(1), levelOf(metering)] }));
    };
    const stop = async () => {
      clearInterval(timer);
      const durationMs = Math.round(recorder.getStatus().durationMillis);
      // iOS plays through the earpiece for as long as recording is allowed.
      await recorder
        .stop()
        .finally(() => callOwnsSound() || setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }));
      return { uri: recorder.uri, durationMs };
    };
    finish.current = () => (stopping ??= stop());

    const start = async () => {
      if (callOwnsSound()) return setError(new ApiError({ code: 'voice_during_call' }));
      stopVoice();
      if (!(await requestRecordingPermissionsAsync()).granted)
        return setError(new ApiError({ code: 'voice_not_allowed' }));
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      timer = setInterval(listen, READING_MS);
      if (!wanted) await finish.current();
    };
    start().catch(() => setError(new ApiError({ code: 'voice_not_recorded' })));

    // What has been said is kept, and the call is not recorded.
    const stopWatching = onCallTakingSound(() => timer && finish.current().catch(() => {}));

    return () => {
      stopWatching();
      wanted = false;
      if (timer) finish.current().catch(() => {});
    };
  }, [recorder]);

  return { ...heard, error, finish: () => finish.current() };
};
