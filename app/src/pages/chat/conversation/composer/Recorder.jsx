import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHAT_LIMITS } from '../../../../../../domain/limits/chat.js';
import IconButton from '../../../../components/IconButton';
import Text from '../../../../components/Text';
import { useLatest } from '../../../../components/use-latest';
import { useLeaveGuard } from '../../../../components/use-leave-guard';
import { formatDuration } from '../../../../helpers/format';
import { toastError } from '../../../../helpers/toast';
import { useVoiceRecording } from '../../../../helpers/voice-recorder';
import Waveform from '../Waveform';

const SHORTEST_MS = 500;
// A second under the limit, which leaves time to stop.
const LONGEST_MS = (CHAT_LIMITS.voiceSeconds - 1) * 1000;

/** Records from the moment that it shows. At the limit it stops, and waits to be sent or thrown away. */
const Recorder = ({ onDone, onClose }) => {
  const { t } = useTranslation();
  const recording = useVoiceRecording();
  const { durationMs, levels, error } = recording;
  const [finish, close] = [useLatest(recording.finish), useLatest(onClose)];
  const sent = useRef(false);
  const isFull = durationMs >= LONGEST_MS;
  useLeaveGuard(durationMs >= SHORTEST_MS);

  useEffect(() => {
    if (!error) return;
    toastError(error);
    close();
  }, [error, close]);
  useEffect(() => void (isFull && finish()), [isFull, finish]);

  const send = () => {
    if (sent.current) return;
    sent.current = true;
    finish()
      .then(onDone, () => toastError({ code: 'voice_not_recorded' }))
      .finally(close);
  };

  return (
    <View className="flex-row items-center gap-1.5 p-2">
      <IconButton icon="trash-outline" color="error" label={t('chat.discardRecording')} onPress={onClose} />
      <View className="flex-1 flex-row items-center gap-2 rounded-full bg-quiet px-4">
        {!isFull && <View className="h-2.5 w-2.5 rounded-full bg-liked" />}
        <Text variant="title" role="timer" className="min-w-10">
          {formatDuration(Math.floor(durationMs / 1000))}
        </Text>
        <Waveform levels={levels} progress={1} />
      </View>
      <IconButton
        variant="primary"
        size={20}
        icon="send"
        label={t('chat.send')}
        disabled={durationMs < SHORTEST_MS}
        onPress={send}
      />
    </View>
  );
};

export default Recorder;
