import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppModal from './AppModal';
import IconButton from './IconButton';
import ModalLayer from './ModalLayer';
import Picture from './Picture';
import Text from './Text';
import Zoomable from './Zoomable';

/** Full-screen `photos` (`{url, caption?, title?}`), starting at `index`. Render it only while it is open. */
const PhotoViewer = ({ photos, index = 0, isPrivate, actions, onClose }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [at, setAt] = useState(index);
  const photo = photos[Math.min(at, photos.length - 1)];
  const turn = (step) => setAt((now) => Math.max(0, Math.min(photos.length - 1, now + step)));
  return (
    <AppModal animationType="fade" aria-label={t('common.photo')} onRequestClose={onClose}>
      <View className="flex-1 bg-black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="min-h-[50px] flex-row items-center gap-1 px-1">
          <IconButton icon="close" color="white" label={t('common.close')} onPress={onClose} />
          <Text variant="title" color="white" numberOfLines={1} className="flex-1">
            {photo.title}
          </Text>
          {actions?.(photo)}
        </View>
        <Zoomable key={photo.url} onSwipe={turn} onSwipeDown={onClose}>
          <Picture
            url={photo.url}
            isPrivate={isPrivate}
            contentFit="contain"
            label={photo.caption || t('common.photo')}
            className="flex-1"
          />
        </Zoomable>
        {Boolean(photo.caption) && (
          <Text variant="title" color="white" numberOfLines={4} className="p-4 text-center">
            {photo.caption}
          </Text>
        )}
        {photos.length > 1 && (
          <View className="flex-row items-center justify-center gap-4 pb-2">
            <IconButton
              icon="chevron-back"
              color="white"
              label={t('common.previous')}
              disabled={at === 0}
              onPress={() => turn(-1)}
            />
            <Text color="white">{`${at + 1} / ${photos.length}`}</Text>
            <IconButton
              icon="chevron-forward"
              color="white"
              label={t('common.next')}
              disabled={at >= photos.length - 1}
              onPress={() => turn(1)}
            />
          </View>
        )}
      </View>
      <ModalLayer />
    </AppModal>
  );
};

export default PhotoViewer;
