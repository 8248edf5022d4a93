import clsx from 'clsx';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUri } from '../controllers/media';
import { bundledPicture } from '../helpers/pictures';
import Icon from './Icon';

const thumbnailOf = (url) => (url?.startsWith('/media/') ? `${url}?size=thumb` : url);

/**
 * Fills the box that `className` or `style` gives it. `url` is a server path, a queued `local:` file or any address.
 * `thumb` asks for the small copy, `isPrivate` fetches with the token, and `icon` shows when there is no picture.
 */
const Picture = ({ url, thumb, isPrivate, label, icon = 'image-outline', className, style, children, ...image }) => {
  const { uri, error } = useMediaUri(thumb ? thumbnailOf(url) : url, { isPrivate });
  const [broken, setBroken] = useState();
  const missing = !url || error || broken === uri;
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden',
        image.contentFit !== 'contain' && 'bg-quiet',
        className,
      )}
      style={style}
    >
      {missing ? (
        <Icon name={icon} size={24} color="idle" />
      ) : (
        <Image
          source={bundledPicture(url) ?? uri}
          alt={label ?? ''}
          accessibilityLabel={label ?? ''}
          accessible={Boolean(label)}
          recyclingKey={url}
          cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
          onError={() => setBroken(uri)}
          style={StyleSheet.absoluteFill}
          {...image}
        />
      )}
      {children}
    </View>
  );
};

export default Picture;
