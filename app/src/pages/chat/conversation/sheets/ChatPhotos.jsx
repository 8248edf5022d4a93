import { useTranslation } from 'react-i18next';
import IconButton from '../../../../components/IconButton';
import PhotoViewer from '../../../../components/PhotoViewer';
import { fetchPrivateMedia } from '../../../../controllers/media';
import { formatDateTime } from '../../../../helpers/format';
import { shareFile } from '../../../../helpers/share';
import { toastError } from '../../../../helpers/toast';
import { authorOf } from '../author';

const share = async ({ id, url }) =>
  shareFile({ name: `${id}.webp`, type: 'image/webp', uri: await fetchPrivateMedia(url) });

/** The chat's photos, oldest first, open at `first`. */
const ChatPhotos = ({ chat, messages, first, onClose }) => {
  const { t } = useTranslation();
  const photos = messages
    .filter(({ kind, removal }) => kind === 'image' && !removal)
    .reverse()
    .map((message) => ({
      id: message.id,
      url: message.mediaUrl,
      isStored: Boolean(message.seq),
      caption: message.body,
      title: `${authorOf(message, chat.peer?.name)} · ${formatDateTime(message.sentAt)}`,
    }));
  return (
    <PhotoViewer
      isPrivate
      photos={photos}
      index={photos.findIndex(({ id }) => id === first.id)}
      actions={(photo) =>
        photo.isStored && (
          <IconButton
            icon="share-social-outline"
            color="white"
            label={t('common.share')}
            onPress={() => share(photo).catch(toastError)}
          />
        )
      }
      onClose={onClose}
    />
  );
};

export default ChatPhotos;
