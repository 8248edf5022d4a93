import { MEMBER_ROLES } from '../../../domain/communities.js';
import { COMMUNITY_LIMITS } from '../../../domain/limits/communities.js';
import * as s from '../../core/schema.js';
import { country } from '../accounts/schemas.js';
import { withReason } from '../moderation/routes.js';
import { describeCommunity, editCommunity, foundCommunity, listCommunities } from './communities.js';
import { getEntry, listEntries, listReplies } from './entries.js';
import { join, leave, listMembers, setRole } from './members.js';
import * as shapes from './schemas.js';
import { closeJob, deleteEntry, editEntry, postEntry, postReply, removeEntry } from './write.js';

const listRoute = (summary, item, filters) =>
  s.route({ summary, query: s.object({}, { ...s.paging, ...filters }), result: s.pageOf(item) });
const writeRoute = (summary, body, result) => s.route({ summary, access: 'active', body, result });

function addCommunityRoutes(app, ctx) {
  const { community, communityEssentials, communityOptions } = shapes;
  app.get(
    '/communities',
    listRoute('Browse or search communities', shapes.listedCommunity, {
      q: s.text(COMMUNITY_LIMITS.topicLength),
      country,
      joined: s.boolean,
    }),
    ({ user, query }) => listCommunities(ctx, user, query),
  );
  app.post(
    '/communities',
    writeRoute(
      'Start a community, as its organizer',
      s.object(communityEssentials, { id: s.id, ...communityOptions }),
      community,
    ),
    ({ user, body }) => foundCommunity(ctx, user, body),
  );
  app.get('/communities/:id', s.route({ summary: 'Read a community', result: community }), ({ user, params }) =>
    describeCommunity(ctx, user, params.id),
  );
  app.patch(
    '/communities/:id',
    writeRoute('Change a community', s.object({}, { ...communityEssentials, ...communityOptions }), community),
    ({ user, params, body }) => editCommunity(ctx, user, params.id, body),
  );
}

function addMemberRoutes(app, ctx) {
  app.post(
    '/communities/:id/join',
    writeRoute('Join a community', undefined, shapes.community),
    async ({ user, params }) => {
      await join(ctx, user, params.id);
      return describeCommunity(ctx, user, params.id);
    },
  );
  app.post('/communities/:id/leave', s.route({ summary: 'Leave a community' }), ({ user, params }) =>
    leave(ctx, user, params.id),
  );
  app.get('/communities/:id/members', listRoute('A community’s members', shapes.member), ({ user, params, query }) =>
    listMembers(ctx, user, params.id, query),
  );
  app.put(
    '/communities/:id/members/:userId',
    writeRoute(
      'Appoint, remove or readmit a member',
      s.object({ role: s.oneOf([...MEMBER_ROLES, 'removed']) }, withReason.properties),
    ),
    ({ user, params, body }) => setRole(ctx, user, params.id, params.userId, body),
  );
}

function addEntryRoutes(app, ctx, kind, input, result) {
  const [all, one] = [`/communities/:id/${kind}s`, `/${kind}s/:id`];
  app.get(all, listRoute(`A community’s ${kind}s, newest first`, result), ({ user, params, query }) =>
    listEntries(ctx, user, params.id, kind, query),
  );
  app.post(all, writeRoute(`Post a ${kind}`, s.object(input, { id: s.id }), result), ({ user, params, body }) =>
    postEntry(ctx, user, params.id, kind, body),
  );
  app.get(one, s.route({ summary: `Read a ${kind}`, result }), ({ user, params }) =>
    getEntry(ctx, user, kind, params.id),
  );
  app.patch(one, writeRoute(`Change my ${kind}`, s.object({}, input), result), ({ user, params, body }) =>
    editEntry(ctx, user, kind, params.id, body),
  );
  app.delete(one, s.route({ summary: `Delete my ${kind}` }), ({ user, params }) =>
    deleteEntry(ctx, user, kind, params.id),
  );
  app.post(`${one}/remove`, writeRoute(`Take down someone’s ${kind}`, withReason), ({ user, params, body }) =>
    removeEntry(ctx, user, kind, params.id, body),
  );
}

export function addRoutes(app, ctx) {
  const { thread, threadInput, job, jobInput } = shapes;
  addCommunityRoutes(app, ctx);
  addMemberRoutes(app, ctx);

  addEntryRoutes(app, ctx, 'thread', threadInput, thread);
  app.get('/threads/:id/replies', listRoute('A thread’s replies, oldest first', thread), ({ user, params, query }) =>
    listReplies(ctx, user, params.id, query),
  );
  app.post(
    '/threads/:id/replies',
    writeRoute('Reply to a thread', s.object(threadInput, { id: s.id }), thread),
    ({ user, params, body }) => postReply(ctx, user, params.id, body),
  );

  addEntryRoutes(app, ctx, 'job', jobInput, job);
  app.post('/jobs/:id/close', s.route({ summary: 'Close my advert early', result: job }), ({ user, params }) =>
    closeJob(ctx, user, params.id),
  );
}
