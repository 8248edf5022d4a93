import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { CALL_COLORS } from './look';
import Video from './Video';

/** One of the people in a group call. Without a `stream` it shows their picture, and any `note`. */
const PersonTile = ({ person: { name, photoUrl, isMuted }, caption = name, stream, isMirrored, note }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-2 overflow-hidden rounded-card bg-white/10">
      {stream ? <Video stream={stream} isMirrored={isMirrored} /> : <Avatar name={name} url={photoUrl} size={72} />}
      {Boolean(note) && (
        <Text variant="meta" color={CALL_COLORS.soft}>
          {note}
        </Text>
      )}
      <View className="absolute bottom-2 end-2 start-2 items-start">
        <View className="max-w-full flex-row items-center gap-1 rounded-full bg-black/60 px-2.5 py-1">
          {isMuted && (
            <View role="img" aria-label={t('calls.muted', { name })}>
              <Icon name="mic-off" size={14} color="white" />
            </View>
          )}
          <Text variant="meta" color="white" numberOfLines={1} className="shrink">
            {caption}
          </Text>
        </View>
      </View>
    </View>
  );
};

export default PersonTile;
