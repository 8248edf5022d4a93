import { CHAT_LIMITS } from '../limits/chat.js';

const { textLength } = CHAT_LIMITS;
const PIECE = new RegExp(
  `[^]{1,${textLength}}$|[^]{1,${textLength}}(?=\\n)|[^]{1,${textLength}}(?= )|[^]{1,${textLength}}`,
  'gu',
);

/** A note may be longer than a message. It is cut between lines, or failing that between words. */
export const splitIntoMessages = (text) => (text.match(PIECE) ?? []).map((piece) => piece.trim()).filter(Boolean);
