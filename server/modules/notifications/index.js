import { followAccounts } from '../accounts/lifecycle.js';
import { addRoutes } from './routes.js';

export default function notifications(app, ctx) {
  followAccounts(ctx, 'notifications', {
    async deleted(ctx, user) {
      for (const table of ['notifications', 'notificationPrefs']) {
        await ctx.db.deleteFrom(table).where('userId', '=', user.id).execute();
      }
    },
  });
  addRoutes(app, ctx);
}
