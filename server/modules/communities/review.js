import { findCommunity } from './access.js';
import { advertiseJob, alert, linkTo } from './alerts.js';
import { changeEntries, discardEntries, findEntry } from './entries.js';
import { closeCommunity } from './members.js';

export const caseOf = ({ authorId, editedAt, title, text, location, closesOn }, community) => ({
  authorId,
  editedAt,
  scopeId: community.id,
  preview: { text, communityName: community.name, ...(title && { title, location, closesOn }) },
});

const communityOf = (ctx, { communityId }) =>
  ctx.db.selectFrom('communities').selectAll().where('id', '=', communityId).executeTakeFirst();

const decide =
  (state) =>
  async (ctx, id, { reason }) => {
    const [entry] = await changeEntries(ctx, { id }, { state, rejectionReason: state === 'rejected' ? reason : '' });
    if (!entry) return;
    const community = await communityOf(ctx, entry);
    const code = `${entry.kind}_${state}`;
    await alert(ctx, [entry.authorId], community, { kind: 'decision', code, params: { reason }, link: linkTo(entry) });
    if (entry.kind === 'job' && state === 'published') await advertiseJob(ctx, community, entry);
  };

const judgedEntries = (targetType) => ({
  async find(ctx, id, viewer) {
    const entry = await findEntry(ctx, viewer, targetType, id);
    // A report would show platform moderators what is pending, which is for the community's own judges.
    return entry?.isPublic ? caseOf(entry, entry.community) : undefined;
  },
  async uphold(ctx, id, { reason }) {
    const [entry] = await discardEntries(ctx, { id });
    if (!entry) return;
    await alert(ctx, [entry.authorId], await communityOf(ctx, entry), {
      kind: 'decision',
      code: 'entry_removed',
      params: { reason },
    });
  },
  approve: decide('published'),
  reject: decide('rejected'),
});

export const judgedJobs = judgedEntries('job');

export const judgedThreads = {
  ...judgedEntries('thread'),
  setHidden: (ctx, id, isHidden) => changeEntries(ctx, { id }, { isHidden }),
};

export const reportedCommunities = {
  async find(ctx, id, viewer) {
    const community = await findCommunity(ctx, viewer, id);
    if (!community) return undefined;
    const { founderId, name: title, topic: text, coverUrl: imageUrl } = community;
    return { authorId: founderId, preview: { title, text, imageUrl, link: `/communities/${id}` } };
  },
  uphold: closeCommunity,
};
