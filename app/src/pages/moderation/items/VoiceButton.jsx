import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { fetchPrivateMedia } from '../../../controllers/media';
import { toastError } from '../../../helpers/toast';
import { pauseVoice, playVoice, stopVoice, useVoicePlayer } from '../../../helpers/voice-player';

const onError = () => toastError({ code: 'voice_not_played' });

const VoiceButton = ({ url }) => {
  const { t } = useTranslation();
  const isPlaying = useVoicePlayer(({ id, playing }) => id === url && playing);
  const play = useMutation({
    mutationFn: async () => playVoice({ id: url, uri: await fetchPrivateMedia(url), onError }),
    onError: toastError,
  });
  useEffect(() => stopVoice, []);
  return (
    <Button
      small
      variant="tint"
      icon={isPlaying ? 'pause' : 'play'}
      title={t(isPlaying ? 'chat.pause' : 'chat.play')}
      loading={play.isPending}
      onPress={isPlaying ? pauseVoice : play.mutate}
    />
  );
};

export default VoiceButton;
