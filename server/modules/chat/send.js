import { randomUUID } from 'node:crypto';
import { isGif, isSticker } from '../../../domain/expressions.js';
import { badField } from '../../core/refusal.js';
import { attachMedia } from '../media/access.js';
import { createBatcher } from '../../core/batcher.js';
import { deliverNew } from './deliver.js';
import { appendMessages } from './log.js';
import { refusalOf, requireMember } from './members.js';
import { findMessage, findVisibleMessage, presentMessage } from './message-rows.js';
import { rosterOf } from './rosters.js';
import { resolveSharedCard } from './shared-cards.js';
import { perServer } from './state.js';

const MEDIA_KINDS = { image: 'picture', voice: 'audio' };
const IS_EXPRESSION = { sticker: isSticker, gif: isGif };

// Two stages, so that the database takes the next batch while this one is passed on.
const storeOf = perServer((ctx) => createBatcher((rows) => appendMessages(ctx, rows, { isFromUsers: true })));
const deliverOf = perServer((ctx) =>
  createBatcher((stored) =>
    // They are stored whatever happens here, and those who miss them live will fetch them.
    deliverNew(ctx, stored).catch((error) => void ctx.log.error({ err: error }, 'Messages could not be passed on')),
  ),
);

function checkBody({ kind, body }) {
  if (kind === 'text' && !body.trim()) throw badField('body', 'message_empty');
  if (IS_EXPRESSION[kind]?.(body) === false) throw badField('body', 'unknown_expression');
}

async function mediaDetails(ctx, user, { kind, mediaUrl, durationMs }) {
  if (!mediaUrl) throw badField('mediaUrl', 'field_missing', { field: 'mediaUrl' });
  const attached = await attachMedia(ctx, user, mediaUrl, { purpose: 'chat', kinds: [MEDIA_KINDS[kind]] });
  const { id, url, kind: mediaKind, ...media } = attached;
  // The sender's own figure counts only where the server has no ffmpeg to measure with.
  return { mediaUrl: url, media: { durationMs, ...media } };
}

async function replyDetails(ctx, user, { conversationId, replyToId }) {
  const quoted = await findVisibleMessage(ctx, user.id, replyToId);
  if (quoted?.row.conversationId !== conversationId) throw badField('replyToId', 'message_not_found');
  return { replyToId, replyToSeq: quoted.row.seq };
}

/** Drops those who are not in the conversation: one may have left while the message waited on the phone. */
async function mentionsAmongMembers(ctx, conversationId, mentionIds) {
  const { members } = await rosterOf(ctx, conversationId);
  return members.map(({ userId }) => userId).filter((userId) => mentionIds.includes(userId));
}

const hasDetails = ({ kind, replyToId, mentionIds, isForwarded }) =>
  kind in MEDIA_KINDS || kind === 'card' || replyToId || mentionIds?.length > 0 || isForwarded;

async function detailsOf(ctx, user, draft) {
  const { conversationId, kind, mentionIds } = draft;
  const member = await requireMember(ctx, conversationId, user.id);
  return {
    ...(draft.replyToId && (await replyDetails(ctx, user, draft))),
    ...(kind in MEDIA_KINDS && (await mediaDetails(ctx, user, draft))),
    ...(kind === 'card' && (await resolveSharedCard(ctx, user, draft.card, member))),
    ...(mentionIds?.length > 0 && { mentionIds: await mentionsAmongMembers(ctx, conversationId, mentionIds) }),
    ...(draft.isForwarded && { isForwarded: true }),
  };
}

/** Checks what a user sent, and gives the row to store. Plain text needs no query. */
export async function prepareMessage(ctx, user, draft) {
  const { id = randomUUID(), conversationId, kind, body } = draft;
  checkBody(draft);
  const row = { id, conversationId, senderId: user.id, senderName: user.name, kind, body };
  // A repeat must succeed even if its file or its product has gone since the first try.
  if (hasDetails(draft) && !(await findMessage(ctx, id))) row.details = await detailsOf(ctx, user, draft);
  return row;
}

/** Stores a prepared row and passes it on. Resolves to `{ row, isRepeat }` once it is committed. */
export async function storeMessage(ctx, row, { except } = {}) {
  const { refusal, isRepeat, seq, rev, sentAt, membersRev, alertAs } = await storeOf(ctx)(row);
  if (refusal) throw refusalOf(refusal);
  if (isRepeat) return { row: await findMessage(ctx, row.id), isRepeat };

  Object.assign(row, { seq, rev, sentAt }, alertAs && { details: { ...row.details, alertAs } });
  await deliverOf(ctx)({ row, membersRev, except });
  return { row, isRepeat };
}

export async function presentToSender(ctx, row) {
  const { type } = await rosterOf(ctx, row.conversationId);
  return presentMessage(row, { viewerId: row.senderId, type });
}
