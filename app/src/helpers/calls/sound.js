import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { AndroidForegroundServiceType } from 'react-native-notify-kit';
import { reportCrash } from '../crashes';
import { holdService, releaseService } from '../foreground-service';
import { t } from '../i18n';
import { renderTone } from './tones';

const isAndroid = Platform.OS === 'android';
const BUZZ_MS = [0, ...Array(20).fill([700, 1300]).flat()];

export const HAS_EARPIECE = true;

/** In the background it is the notification that rings. */
export const RINGS_IN_BACKGROUND = false;

const loop = (name) => {
  const file = new File(Paths.cache, `${name}.wav`);
  if (!file.exists) file.write(renderTone(name));
  // Otherwise the player would end the audio session, and the call with it, when it stops.
  const player = createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
  player.loop = true;
  player.play();
  return () => {
    player.remove();
    player.release();
  };
};

/** Each of these returns what stops it. */
export const ring = () => {
  if (isAndroid) {
    // Only the phone's own ringtone follows the ring volume. Ours would follow the media volume, which is often off.
    InCallManager.startRingtone('_DEFAULT_', BUZZ_MS);
    return () => InCallManager.stopRingtone();
  }
  setAudioModeAsync({ playsInSilentMode: false }).catch(reportCrash);
  Vibration.vibrate(BUZZ_MS);
  const stop = loop('ring');
  return () => {
    stop();
    Vibration.cancel();
  };
};

export const ringBack = () => {
  if (!isAndroid) return loop('ringback');
  InCallManager.startRingback('_DTMF_');
  return () => InCallManager.stopRingback();
};

/** Sets the phone up for talking, also in the background. Android allows that only once the microphone is granted. */
export const holdCallSound = () => {
  InCallManager.start({ media: 'audio' });
  if (isAndroid) {
    const type = AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;
    const name = t('calls.ongoing');
    holdService('call', { name, title: name, body: t('calls.toCall'), type, leads: true }).catch(reportCrash);
  }
  return () => {
    InCallManager.stop();
    releaseService('call').catch(reportCrash);
  };
};

/** Off is not `false`, which would force the earpiece even with a headset in. */
export const setSpeaker = (isOn) => InCallManager.setForceSpeakerphoneOn(isOn || null);

export const hasHeadset = async () => (await InCallManager.getIsWiredHeadsetPluggedIn()).isWiredHeadsetPluggedIn;
