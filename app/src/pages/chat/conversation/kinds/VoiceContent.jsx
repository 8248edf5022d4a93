import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHAT_LIMITS } from '../../../../../../domain/limits/chat.js';
import IconButton from '../../../../components/IconButton';
import Spinner from '../../../../components/Spinner';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { formatDecimal, formatDuration } from '../../../../helpers/format';
import { toastError } from '../../../../helpers/toast';
import { changeVoiceSpeed, pauseVoice, playVoice, useVoicePlayer } from '../../../../helpers/voice-player';
import Waveform from '../Waveform';
import { useChatMedia } from './use-chat-media';

const FLAT = Array(CHAT_LIMITS.waveformBars).fill(12);
const SKIP_SECONDS = 5;
const SKIPS = [{ name: 'increment' }, { name: 'decrement' }];
const onError = () => toastError({ code: 'voice_not_played' });

const VoiceContent = ({ message: { id, mediaUrl, media } }) => {
  const { t } = useTranslation();
  const { uri, isLoading, error, download } = useChatMedia(mediaUrl);
  const loaded = useVoicePlayer((player) => (player.id === id ? player : null));
  const [wanted, setWanted] = useState(null);
  const width = useRef(1);
  const length = (media?.durationMs ?? 0) / 1000;
  const seconds = loaded?.seconds ?? 0;

  useEffect(() => {
    if (!wanted || isLoading || !(uri || error)) return;
    setWanted(null);
    if (uri) playVoice({ id, uri, onError, ...wanted });
    else toastError(error);
  }, [id, uri, isLoading, error, wanted]);

  const play = (from) => {
    if (!uri) download();
    setWanted({ seconds: from && Math.min(length, Math.max(0, from)) });
  };

  return (
    <View className="w-[248px] max-w-full">
      <View className="flex-row items-center gap-2 p-1 pb-0 pe-2">
        {wanted && isLoading ? (
          <Spinner className="h-11 w-11" />
        ) : (
          <IconButton
            variant="primary"
            size={20}
            icon={loaded?.playing ? 'pause' : 'play'}
            label={t(loaded?.playing ? 'chat.pause' : 'chat.play')}
            onPress={() => (loaded?.playing ? pauseVoice() : play())}
          />
        )}
        <View
          accessible
          role="slider"
          aria-label={t('chat.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(length)}
          aria-valuenow={Math.round(seconds)}
          accessibilityActions={SKIPS}
          onAccessibilityAction={({ nativeEvent }) =>
            play(seconds + (nativeEvent.actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS))
          }
          onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => play((length * nativeEvent.locationX) / width.current)}
          onClick={(event) => event.stopPropagation()}
          className="flex-1"
        >
          <Waveform levels={media?.waveform ?? FLAT} progress={length && seconds / length} />
        </View>
        {loaded && (
          <Touchable
            label={t('chat.speed')}
            onPress={changeVoiceSpeed}
            className="h-11 w-11 items-center justify-center rounded-full bg-surface"
          >
            <Text bold color="primary">{`${formatDecimal(loaded.speed, loaded.speed % 1 ? 1 : 0)}×`}</Text>
          </Touchable>
        )}
      </View>
      <Text variant="meta" className="absolute -bottom-[18px] start-14">
        {formatDuration(loaded ? seconds : length)}
      </Text>
    </View>
  );
};

export default VoiceContent;
