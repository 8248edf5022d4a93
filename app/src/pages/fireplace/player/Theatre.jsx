import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import { openMenu } from '../../../components/dialogs';
import IconButton from '../../../components/IconButton';
import OfflineBanner from '../../../components/OfflineBanner';
import Picture from '../../../components/Picture';
import Spinner from '../../../components/Spinner';
import Text from '../../../components/Text';
import { useGoBack } from '../../../components/use-go-back';
import { useSheet } from '../../../components/use-sheet';
import { useUsualQuality } from '../../../controllers/fireplace';
import { useMediaUri } from '../../../controllers/media';
import { formatBytes, formatDuration } from '../../../helpers/format';
import { useConnection } from '../../../repository/connection';
import FollowButton from '../FollowButton';
import { useVideoAction } from '../use-video-action';
import VideoStatus from '../VideoStatus';
import Player from './Player';
import RailButton from './RailButton';

/** The black screen. Where data costs money, no byte of the video is fetched until Play is tapped. */
const Theatre = ({ video }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const [sheet, openSheet] = useSheet();
  const action = useVideoAction(video, { openSheet, onDeleted: goBack });

  const isCellular = useConnection(({ cellular }) => cellular);
  const usual = useUsualQuality();
  const [chosen, choose] = useState();
  const [stage, setStage] = useState(isCellular || usual === 'low' ? 'waiting' : 'playing');
  const place = useRef({ seconds: 0, isPlaying: true });

  const quality = chosen ?? usual;
  const { url, bytes } = video.renditions[quality];
  const source = useMediaUri(url, { isPrivate: !video.isPublic, enabled: stage === 'playing' });
  const hasFailed = stage === 'failed' || Boolean(source.error);

  const play = () => {
    place.current.isPlaying = true;
    if (source.error) source.retry();
    setStage('playing');
  };
  const qualityItem = ([name, rendition]) => ({
    label: t(`fireplace.qualities.${name}`),
    hint: formatBytes(rendition.bytes),
    selected: name === quality,
    onPress: () => choose(name),
  });
  const chooseQuality = () =>
    openMenu({ title: t('fireplace.quality'), items: Object.entries(video.renditions).map(qualityItem) });

  return (
    <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
      {isFocused && <StatusBar style="light" />}
      <View className="min-h-[50px] flex-row items-center px-1">
        <IconButton icon="arrow-back" color="white" label={t('common.back')} onPress={goBack} />
      </View>
      <OfflineBanner />
      <View className="flex-1">
        {stage === 'playing' && source.uri ? (
          <Player key={source.uri} uri={source.uri} place={place} onError={() => setStage('failed')} />
        ) : (
          <Picture url={video.thumbUrl} thumb={usual === 'low'} contentFit="contain" className="flex-1">
            <View className="absolute inset-0 items-center justify-center gap-3 bg-black/60 px-16">
              {hasFailed && (
                <Text role="alert" color="white" className="text-center">
                  {t('fireplace.cannotPlay')}
                </Text>
              )}
              {source.isLoading ? (
                <Spinner color="white" />
              ) : (
                <Button
                  variant="tint"
                  icon="play"
                  title={t('fireplace.play', { size: formatBytes(bytes) })}
                  onPress={play}
                />
              )}
            </View>
          </Picture>
        )}
        <View className="absolute bottom-24 end-1 gap-3">
          <RailButton
            icon="options-outline"
            label={t('fireplace.quality')}
            caption={t(`fireplace.qualities.${quality}`)}
            onPress={chooseQuality}
          />
          <RailButton icon={action.icon} label={action.label} onPress={action.onPress} />
        </View>
      </View>
      <View className="gap-3 p-4">
        <VideoStatus video={video} />
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="title" bold color="white" role="heading" numberOfLines={3}>
              {video.title}
            </Text>
            <Text color="silver">{`${video.channelName} · ${formatDuration(video.durationSec)}`}</Text>
          </View>
          <FollowButton id={video.channelId} name={video.channelName} isFollowed={video.isFollowed} />
        </View>
      </View>
      {sheet}
    </View>
  );
};

export default Theatre;
