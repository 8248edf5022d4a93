import { MEMBER_ROLES } from '../../../domain/communities.js';
import { announceChange } from '../../core/socket/hub.js';
import { whoBlocks } from '../accounts/people.js';
import { notify } from '../notifications/notify.js';
import { communityScopes, idsWithRole } from './access.js';

export const ALERT_KINDS = ['reply', 'job', 'decision', 'review'];

export const linkTo = ({ id, kind, threadId }) => (kind === 'job' ? `/jobs/${id}` : `/threads/${threadId ?? id}`);

export const alert = (ctx, userIds, community, { params: { reason = '', ...params } = {}, ...rest }) =>
  notify(ctx, userIds, {
    module: 'communities',
    link: `/communities/${community.id}`,
    muteId: community.id,
    params: { community: community.name, reason, ...params },
    ...rest,
  });

export async function announceEntry(ctx, { communityId, authorId }) {
  const judgeIds = await communityScopes.judgesOf(ctx, communityId);
  await announceChange(ctx, [...new Set([authorId, ...judgeIds])], 'communities');
}

export async function askJudges(ctx, community, author, { kind }) {
  const judgeIds = (await communityScopes.judgesOf(ctx, community.id)).filter((id) => id !== author.id);
  const link = `/moderation?scopeId=${community.id}`;
  await alert(ctx, judgeIds, community, {
    kind: 'review',
    code: `${kind}_awaits_review`,
    params: { name: author.name },
    link,
  });
}

/** Once for each advert, however often it is edited and approved again. */
export async function advertiseJob(ctx, community, job) {
  if (job.closesAt <= ctx.clock.now()) return;
  const memberIds = (await idsWithRole(ctx, community.id, MEMBER_ROLES)).filter((id) => id !== job.authorId);
  const about = { params: { title: job.title }, link: linkTo(job), onceKey: `job:${job.id}` };
  await alert(ctx, memberIds, community, { kind: 'job', code: 'job_advertised', ...about });
  await announceChange(ctx, memberIds, 'communities');
}

export async function tellOfReply(ctx, community, author, thread) {
  const userIds = [thread.authorId];
  if (thread.authorId === author.id || (await whoBlocks(ctx, author.id, userIds)).length > 0) return;
  await alert(ctx, userIds, community, {
    kind: 'reply',
    code: 'thread_reply',
    params: { name: author.name },
    link: linkTo(thread),
  });
  await announceChange(ctx, userIds, 'communities', thread.id);
}
