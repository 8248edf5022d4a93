import { Platform } from 'react-native';
import { emojiVersionOfAndroid } from '../../../domain/emoji.js';

/** Whether this phone has the pictures for a version of Unicode's emoji. */
export const canDrawEmoji = (version) =>
  Platform.OS !== 'android' || version <= emojiVersionOfAndroid(Platform.Version);
