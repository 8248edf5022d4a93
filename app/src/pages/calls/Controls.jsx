import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  callAgain,
  dismissCall,
  flipCamera,
  hangUp,
  toggleCamera,
  toggleMute,
  toggleSpeaker,
} from '../../controllers/calls/actions';
import { HAS_EARPIECE } from '../../helpers/calls/sound';
import { useCall } from '../../repository/call';
import RoundControl from './RoundControl';

const WORTH_ANOTHER_TRY = ['missed', 'busy', 'declined', 'lost', 'failed'];

const Controls = () => {
  const { t } = useTranslation();
  const { call, isMuted, isSpeakerOn, preview, canFlip } = useCall();
  const toggle = (isOn) => (isOn ? 'on' : 'off');

  const duringCall = [
    HAS_EARPIECE && {
      icon: 'volume-high',
      caption: t('calls.speaker'),
      label: t(isSpeakerOn ? 'calls.speakerOff' : 'calls.speakerOn'),
      tone: toggle(isSpeakerOn),
      onPress: toggleSpeaker,
    },
    {
      icon: preview ? 'videocam' : 'videocam-off',
      caption: t('calls.camera'),
      label: t(preview ? 'calls.cameraOff' : 'calls.cameraOn'),
      tone: toggle(preview),
      onPress: toggleCamera,
    },
    preview &&
      canFlip && {
        icon: 'camera-reverse',
        caption: t('calls.flip'),
        label: t('calls.switchCamera'),
        onPress: flipCamera,
      },
    {
      icon: isMuted ? 'mic-off' : 'mic',
      caption: t(isMuted ? 'calls.unmute' : 'calls.mute'),
      tone: toggle(isMuted),
      onPress: toggleMute,
    },
    { icon: 'call', caption: t('calls.hangUp'), tone: 'end', onPress: hangUp },
  ];
  // Close lies where Hang up was, so that a late tap starts no call.
  const afterCall = [
    WORTH_ANOTHER_TRY.includes(call?.reason) && {
      icon: call.isVideo ? 'videocam' : 'call',
      caption: t('calls.again'),
      tone: 'accept',
      onPress: callAgain,
    },
    { icon: 'close', caption: t('calls.close'), onPress: dismissCall },
  ];

  return (
    <View className="w-full max-w-[420px] flex-row self-center px-2">
      {(call?.phase === 'ended' ? afterCall : duringCall).filter(Boolean).map((control) => (
        <RoundControl key={control.caption} {...control} />
      ))}
    </View>
  );
};

export default Controls;
