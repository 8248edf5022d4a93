import { characterCount, unicodePattern } from '../text.js';

const PICTURE = unicodePattern('\\p{Extended_Pictographic}|\\p{Regional_Indicator}|\\u20E3');
const SHORTCODE = /^:[a-z0-9_-]+:$/;

/** One emoji, or the shortcode of one of our own. */
export const isReaction = (text) => SHORTCODE.test(text) || (PICTURE.test(text) && characterCount(text) === 1);
