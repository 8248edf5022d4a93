import { FEED_LIMITS } from './limits/feed.js';
import { characterCount, foldForSpam } from './text.js';

export const charactersLeft = (text) => FEED_LIMITS.characters - characterCount(text.trim());

/** Why a post or reply cannot be sent, as `{error, params}`, or nothing. A picture or a product needs no words. */
export const problemWithPost = ({ text, imageUrl, productIds = [] }) => {
  if (charactersLeft(text) < 0) return { error: 'post_too_long', params: { limit: FEED_LIMITS.characters } };
  if (!foldForSpam(text) && !imageUrl && productIds.length === 0) return { error: 'post_empty' };
  return undefined;
};

/** What #Mboga, #mboga and mboga have in common. */
export const tagKey = (tag) => foldForSpam(tag).replace(/^#/, '');
