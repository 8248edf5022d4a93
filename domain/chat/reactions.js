import { CUSTOM_EMOJI, shortcode } from '../expressions.js';
import { characterCount, unicodePattern } from '../text.js';

const PICTURE = unicodePattern('\\p{Extended_Pictographic}|\\p{Regional_Indicator}|\\u20E3');

/** One emoji, or the shortcode of one of our own. */
export const isReaction = (text) =>
  CUSTOM_EMOJI.some(({ id }) => shortcode(id) === text) || (PICTURE.test(text) && characterCount(text) === 1);
