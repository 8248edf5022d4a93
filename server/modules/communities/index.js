import { followAccounts } from '../accounts/lifecycle.js';
import { registerScopes, registerTarget } from '../moderation/targets.js';
import { registerAlertKinds } from '../notifications/kinds.js';
import { communityScopes } from './access.js';
import { ALERT_KINDS } from './alerts.js';
import { discardEntries } from './entries.js';
import { leaveAll } from './members.js';
import { judgedJobs, judgedThreads, reportedCommunities } from './review.js';
import { addRoutes } from './routes.js';

const memberAccounts = {
  async deleted(ctx, user) {
    await discardEntries(ctx, { authorId: user.id });
    await leaveAll(ctx, user);
  },
  exported: async (ctx, user) => ({
    memberships: await ctx.db.selectFrom('communityMembers').selectAll().where('userId', '=', user.id).execute(),
    entries: await ctx.db
      .selectFrom('communityEntries')
      .selectAll()
      .where('authorId', '=', user.id)
      .where('state', '!=', 'removed')
      .execute(),
  }),
};

export default function communities(app, ctx) {
  registerAlertKinds(ctx, 'communities', ALERT_KINDS);
  registerScopes(ctx, 'communities', communityScopes);
  registerTarget(ctx, 'community', reportedCommunities);
  registerTarget(ctx, 'thread', judgedThreads);
  registerTarget(ctx, 'job', judgedJobs);
  followAccounts(ctx, 'communities', memberAccounts);
  addRoutes(app, ctx);
}
