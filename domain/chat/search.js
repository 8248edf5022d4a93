import { foldForSearch } from '../text.js';

const folded = new WeakMap();

function foldedBodyOf(message) {
  if (!folded.has(message)) folded.set(message, foldForSearch(message.body));
  return folded.get(message);
}

/** The messages that hold every word of `query`, whatever the case or accents. An emoji is looked for as it is. */
export function searchMessages(messages, query) {
  const typed = query.trim();
  if (!typed) return [];
  const words = foldForSearch(typed).split(' ').filter(Boolean);
  const matches = (message) =>
    words.length > 0 ? words.every((word) => foldedBodyOf(message).includes(word)) : message.body.includes(typed);
  return messages.filter((message) => message.body && !['sticker', 'gif'].includes(message.kind) && matches(message));
}
