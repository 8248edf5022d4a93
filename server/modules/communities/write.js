import { closingDays, isJudgeRole, needsApproval } from '../../../domain/communities.js';
import { endOfDay } from '../../../domain/dates.js';
import { createOnce } from '../../core/database/repeat-safe.js';
import { inTransaction } from '../../core/database/transaction.js';
import { isModerator } from '../../core/identity.js';
import { badField, forbidden, notFound } from '../../core/refusal.js';
import { takeDown } from '../moderation/judge.js';
import { admitPosting } from '../moderation/posting.js';
import { lockCase, queueCase, withdrawApproval } from '../moderation/queue.js';
import { checkMember, getCommunity } from './access.js';
import { advertiseJob, announceEntry, askJudges, tellOfReply } from './alerts.js';
import { changeEntries, discardEntries, getEntry, readEntry, targetTypeOf } from './entries.js';
import { caseOf } from './review.js';

const wordsOf = ({ title, text, location }) => [title, text, location].filter(Boolean).join('\n');

/** The columns for what was sent, where that differs from `before`. */
function changedColumns(ctx, community, { description, text = description, title, location, closesOn }, before = {}) {
  const sent = { text: text?.trim(), title: title?.trim(), location: location?.trim(), closesOn };
  const columns = Object.fromEntries(Object.entries(sent).filter(([name, value]) => value && value !== before[name]));
  if (!columns.closesOn) return columns;
  const { min, max } = closingDays(community.timeZone, ctx.clock.now());
  if (closesOn < min) throw badField('closesOn', 'closing_date_past');
  if (closesOn > max) throw badField('closesOn', 'closing_date_too_far');
  return { ...columns, closesAt: endOfDay(closesOn, community.timeZone) };
}

const startingState = (community, kind) =>
  kind !== 'reply' && needsApproval(community.role) ? 'pending' : 'published';

async function submit(ctx, user, community, entry) {
  if (entry.state === 'pending') {
    await queueCase(ctx, { ...caseOf(entry, community), kind: 'approval', targetType: entry.kind, targetId: entry.id });
    await askJudges(ctx, community, user, entry);
  } else if (entry.kind === 'job') await advertiseJob(ctx, community, entry);
}

async function addEntry(ctx, user, community, { id, kind, thread, ...fields }) {
  const by = { authorId: user.id, communityId: community.id, kind, threadId: thread?.id ?? null };
  const entryId = await createOnce(ctx, { table: 'communityEntries', id, by }, async (ctx, id) => {
    checkMember(community);
    const columns = changedColumns(ctx, community, fields);
    await admitPosting(ctx, user, { kind: thread ? 'reply' : 'post', text: wordsOf(columns) });
    const entry = { id, ...by, ...columns, state: startingState(community, kind), createdAt: ctx.clock.now() };
    await ctx.db.insertInto('communityEntries').values(entry).execute();
    await submit(ctx, user, community, entry);
    await announceEntry(ctx, entry);
    if (thread) await tellOfReply(ctx, community, user, thread);
  });
  return getEntry(ctx, user, targetTypeOf(by), entryId);
}

/** `kind` is `thread` or `job`. */
export const postEntry = async (ctx, user, communityId, kind, fields) =>
  addEntry(ctx, user, await getCommunity(ctx, user, communityId), { ...fields, kind });

export async function postReply(ctx, user, threadId, fields) {
  const thread = await getEntry(ctx, user, 'thread', threadId);
  if (!thread.isPublic || thread.kind !== 'thread') throw notFound('post_not_found');
  return addEntry(ctx, user, thread.community, { ...fields, kind: 'reply', thread });
}

export const editEntry = (ctx, user, targetType, id, fields) =>
  inTransaction(ctx, async (ctx) => {
    await lockCase(ctx, id);
    const { community, ...before } = await getEntry(ctx, user, targetType, id);
    if (before.authorId !== user.id) throw forbidden('not_your_post');
    checkMember(community);
    const columns = changedColumns(ctx, community, fields, before);
    if (Object.keys(columns).length === 0) return { ...before, community };

    const text = wordsOf({ ...before, ...columns });
    if (text !== wordsOf(before)) await admitPosting(ctx, user, { kind: before.threadId ? 'reply' : 'post', text });
    // A new case, so that an organizer looking at the old words cannot approve the new ones unseen.
    await withdrawApproval(ctx, targetType, id);
    const fresh = { state: startingState(community, before.kind), rejectionReason: '', editedAt: ctx.clock.now() };
    const [entry] = await changeEntries(ctx, { id }, { ...columns, ...fresh });
    await submit(ctx, user, community, entry);
    return getEntry(ctx, user, targetType, id);
  });

export const deleteEntry = (ctx, user, targetType, id) =>
  inTransaction(ctx, async (ctx) => {
    await lockCase(ctx, id);
    const entry = await readEntry(ctx, id);
    if (entry?.authorId !== user.id || targetTypeOf(entry) !== targetType) throw notFound('post_not_found');
    await discardEntries(ctx, { id });
    return {};
  });

export async function removeEntry(ctx, judge, targetType, id, { reason }) {
  const { community, authorId } = await getEntry(ctx, judge, targetType, id);
  if (!isJudgeRole(community.role) && !isModerator(judge)) throw forbidden('moderators_only');
  if (authorId === judge.id) throw forbidden('own_case');
  await takeDown(ctx, { targetType, targetId: id, scopeId: community.id, authorId }, { judge, reason });
  return {};
}

export const closeJob = (ctx, user, id) =>
  inTransaction(ctx, async (ctx) => {
    const job = await getEntry(ctx, user, 'job', id);
    if (job.authorId !== user.id) throw forbidden('not_your_post');
    if (job.status === 'open') await changeEntries(ctx, { id }, { closesAt: ctx.clock.now() });
    return getEntry(ctx, user, 'job', id);
  });
