import { followAccounts } from '../accounts/lifecycle.js';
import { serveCatchUp } from './catch-up.js';
import { inboxOf, pruneInboxes } from './inbox.js';
import { addInboxRoutes } from './routes.js';
import { addSettingsRoutes } from './settings-routes.js';
import { readSettings } from './settings.js';

export default function notifications(app, ctx) {
  followAccounts(ctx, 'notifications', {
    async deleted(ctx, user) {
      for (const table of ['notifications', 'notificationSettings']) {
        await ctx.db.deleteFrom(table).where('userId', '=', user.id).execute();
      }
    },
    exported: async (ctx, user) => ({
      settings: await readSettings(ctx, user),
      inbox: await inboxOf(ctx, user.id).select(['module', 'code', 'params', 'createdAt', 'readAt']).execute(),
    }),
  });
  ctx.jobs.every('hour', 'prune inboxes', pruneInboxes);
  serveCatchUp(ctx);
  addInboxRoutes(app, ctx);
  addSettingsRoutes(app, ctx);
}
