import { followAccounts } from '../accounts/lifecycle.js';
import { reportedUsers } from './accounts.js';
import { forgetOldPostings } from './posting.js';
import { forgetCasesOf } from './queue.js';
import { addRoutes } from './routes.js';
import { registerTarget } from './targets.js';

export default function moderation(app, ctx) {
  registerTarget(ctx, 'user', reportedUsers);
  followAccounts(ctx, 'reports', {
    deleted: forgetCasesOf,
    exported: (ctx, user) => ctx.db.selectFrom('reports').selectAll().where('reporterId', '=', user.id).execute(),
  });
  ctx.jobs.every('hour', 'old postings', forgetOldPostings);
  addRoutes(app, ctx);
}
