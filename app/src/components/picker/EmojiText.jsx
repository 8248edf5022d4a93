import { useTranslation } from 'react-i18next';
import { Image, Text } from 'react-native';
import { splitEmojiText } from '../../../../domain/expressions.js';
import { emojiPicture } from '../../../../domain/pictures.js';
import { bundledPicture } from '../../helpers/pictures';
import { serverUrl } from '../../helpers/server-address';

/**
 * Text with our emoji drawn in it, in the style of the `Text` around it. React Native's own Image is used
 * because it is the one that flows with text on every platform.
 */
const EmojiText = ({ text, size = 22, ...props }) => {
  const { t } = useTranslation();
  const parts = splitEmojiText(text).map(({ text: words, emoji }, index) => {
    if (!emoji) return words;
    const path = emojiPicture(emoji);
    return (
      <Image
        key={index}
        source={bundledPicture(path) ?? { uri: serverUrl(path) }}
        accessible
        aria-label={t(`picker.emoji.${emoji}`)}
        style={{ width: size, height: size, verticalAlign: 'middle' }}
      />
    );
  });
  return <Text {...props}>{parts}</Text>;
};

export default EmojiText;
