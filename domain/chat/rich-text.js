import { splitEmojiText } from '../expressions.js';
import { characterCount, unicodePattern } from '../text.js';

const LINK = String.raw`\b(?:https?://|www\.)[^\s<>]*[^\s<>.,;:!?'"”»)\]*]`;
const BOLD = String.raw`(?<![\w*])\*[^\s*](?:[^*\n]{0,200}[^\s*])?\*(?![\w*])`;
const NOT_EMOJI = unicodePattern(String.raw`[^\p{Extended_Pictographic}\p{Emoji_Component}\s]|[#*0-9]`);
const MOST_SHOWN_LARGE = 3;

const literally = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

export const mentionOf = (name) => `@${name}`;

/** A message's text in order, as `{text}` parts that may also have a `url`, or be a mention or `*bold*`. */
export const splitRichText = (text, mentionedNames = []) => {
  const mentions = mentionedNames.map(mentionOf).sort((one, other) => other.length - one.length);
  const marked = new RegExp(`(${[LINK, BOLD, ...mentions.map(literally)].join('|')})`, 'i');
  return text.split(marked).flatMap((part, index) => {
    if (index % 2 === 0) return part ? { text: part } : [];
    if (part.startsWith('@')) return { text: part, isMention: true };
    if (part.startsWith('*'))
      return splitRichText(part.slice(1, -1), mentionedNames).map((inner) => ({ ...inner, isBold: true }));
    return { text: part, url: /^www/i.test(part) ? `https://${part}` : part };
  });
};

/** Whether a text is only a few emoji, which are then shown large. */
export const isOnlyEmoji = (text) => {
  const plain = splitEmojiText(text)
    .map((part) => part.text ?? '🙂')
    .join('');
  return !NOT_EMOJI.test(plain) && characterCount(plain.replace(/\s/g, '')) <= MOST_SHOWN_LARGE;
};

/** The `@na` being typed just before the cursor, as `{start, query}`, or null. */
export const mentionBeingTyped = (text, cursor) => {
  const query = text.slice(0, cursor).match(/(?:^|\s)@([^\s@]{0,30})$/)?.[1];
  return query === undefined ? null : { start: cursor - query.length - 1, query };
};
