import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CHAT_LIMITS } from '../../../../../../domain/limits/chat.js';
import Button from '../../../../components/Button';
import IconButton from '../../../../components/IconButton';
import Picture from '../../../../components/Picture';
import Sheet from '../../../../components/Sheet';
import TextField from '../../../../components/TextField';
import { formatBytes } from '../../../../helpers/format';

const HEIGHT = 240;
const WIDEST = 328;

/** The chosen photos, with what they will cost to send, and a caption. */
const PhotoPreview = ({ photos: picked, caption: typed, onSend, onClose }) => {
  const { t } = useTranslation();
  const [photos, setPhotos] = useState(picked);
  const [caption, setCaption] = useState(typed);
  const size = formatBytes(photos.reduce((sum, photo) => sum + photo.size, 0));
  const send = () => {
    onClose();
    onSend(photos, caption.trim());
  };

  return (
    <Sheet
      title={t('chat.photos', { count: photos.length, size })}
      onClose={onClose}
      footer={<Button icon="send" title={t('chat.send')} onPress={send} />}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-2"
      >
        {photos.map((photo) => (
          <Picture
            key={photo.uri}
            url={photo.uri}
            className="rounded-card"
            style={{ height: HEIGHT, width: Math.min(WIDEST, (HEIGHT * photo.width) / photo.height) }}
          >
            {photos.length > 1 && (
              <IconButton
                icon="close"
                variant="overlay"
                label={t('common.remove')}
                className="absolute end-1 top-1"
                onPress={() => setPhotos(photos.filter((other) => other !== photo))}
              />
            )}
          </Picture>
        ))}
      </ScrollView>
      <TextField
        label={t('chat.caption')}
        value={caption}
        onChangeText={setCaption}
        maxLength={CHAT_LIMITS.textLength}
        onSubmitEditing={send}
      />
    </Sheet>
  );
};

export default PhotoPreview;
