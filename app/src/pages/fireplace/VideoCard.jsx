import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../components/Avatar';
import { openMenu } from '../../components/dialogs';
import IconButton from '../../components/IconButton';
import Picture from '../../components/Picture';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useUsualQuality } from '../../controllers/fireplace';
import { formatAgo, formatBytes, formatDuration } from '../../helpers/format';
import { useVideoAction } from './use-video-action';
import VideoStatus from './VideoStatus';

const VideoCard = ({ video, openSheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quality = useUsualQuality();
  const action = useVideoAction(video, { openSheet });
  const { id, title, channelName } = video;
  const rendition = video.renditions[quality];
  const cost = rendition && `${formatDuration(video.durationSec)} · ${formatBytes(rendition.bytes)}`;
  const open = () => navigation.navigate('Video', { id });

  return (
    <View className="gap-2 px-4 pb-4 pt-1">
      <Touchable label={cost ? `${title}, ${cost}` : title} onPress={open}>
        <Picture
          url={video.thumbUrl}
          thumb={quality === 'low'}
          icon="videocam-outline"
          className="aspect-video rounded-card"
        >
          {Boolean(cost) && (
            <View className="absolute end-2 top-2 rounded-full bg-black/70 px-2 py-0.5">
              <Text variant="meta" bold color="white">
                {cost}
              </Text>
            </View>
          )}
        </Picture>
      </Touchable>
      <View className="flex-row items-center gap-3">
        <Avatar name={channelName} size={36} />
        <Touchable onPress={open} className="min-h-11 flex-1 justify-center">
          <Text variant="title" bold numberOfLines={2}>
            {title}
          </Text>
          <Text variant="meta" numberOfLines={1}>{`${channelName} · ${formatAgo(video.createdAt)}`}</Text>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color="secondary"
          label={t('fireplace.optionsFor', { title })}
          onPress={() => openMenu({ title, items: [action] })}
        />
      </View>
      <VideoStatus video={video} />
    </View>
  );
};

export default memo(VideoCard);
