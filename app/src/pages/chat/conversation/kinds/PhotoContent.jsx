import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../../components/Icon';
import Spinner from '../../../../components/Spinner';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { useUploadProgress } from '../../../../controllers/outbox';
import { formatBytes } from '../../../../helpers/format';
import { useChatMedia } from './use-chat-media';

const WIDTH = 248;
const [LOWEST, TALLEST] = [120, 300];
// A blur fades at its edges.
const PAST_THE_EDGES = { position: 'absolute', inset: -24 };
const PILL = 'min-h-11 flex-row items-center gap-2 rounded-full bg-black/60 px-4';

const PhotoContent = ({ message, actions }) => {
  const { t } = useTranslation();
  const { width = 4, height = 3, placeholder, bytes } = message.media ?? {};
  const { uri, isLoading, error, download } = useChatMedia(message.mediaUrl);
  const progress = useUploadProgress(message.id);
  const isUploading = message.status === 'sending' && progress > 0;

  return (
    <Touchable
      label={t(uri ? 'common.photo' : 'chat.downloadPhoto')}
      onPress={() => (uri ? actions.showPhoto(message) : download())}
      onLongPress={() => actions.showMenu(message)}
      className="items-center justify-center overflow-hidden rounded-card bg-field-border"
      style={{ width: WIDTH, height: Math.min(TALLEST, Math.max(LOWEST, (WIDTH * height) / width)) }}
    >
      {Boolean(placeholder) && <Image source={placeholder} blurRadius={8} alt="" style={PAST_THE_EDGES} />}
      {Boolean(uri) && <Image source={uri} cachePolicy="memory" alt="" style={StyleSheet.absoluteFill} />}
      {(isLoading || isUploading) && (
        <View className={PILL}>
          <Spinner color="white" />
          {isUploading && <Text color="white">{`${Math.round(progress * 100)}%`}</Text>}
        </View>
      )}
      {!uri && !isLoading && (
        <View className={PILL}>
          <Icon name={error ? 'refresh' : 'arrow-down'} size={18} color="white" />
          <Text bold color="white">
            {error || !bytes ? t('common.retry') : formatBytes(bytes)}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

export default PhotoContent;
