import { followAccounts } from '../accounts/lifecycle.js';
import { followMembers } from '../chat/membership.js';
import { registerAlertKinds } from '../notifications/kinds.js';
import { ALERT_KINDS } from './alerts.js';
import { exportUser, forgetUser, memberJoined, memberLeft } from './people.js';
import { noteRoutes, roundRoutes, taskRoutes } from './routes.js';
import { eraseDeleted, remindOfDue, repeatRounds } from './sweeps.js';

export default function tasks(app, ctx) {
  registerAlertKinds(ctx, 'chat', ALERT_KINDS);
  followMembers(ctx, 'tasks', { joined: memberJoined, removed: memberLeft });
  followAccounts(ctx, 'tasks', { deleted: forgetUser, exported: exportUser });

  ctx.jobs.every('minute', 'repeat-rounds', repeatRounds);
  ctx.jobs.every('minute', 'remind-of-due', remindOfDue);
  ctx.jobs.every('hour', 'erase-deleted-tasks', eraseDeleted);

  taskRoutes(app, ctx);
  roundRoutes(app, ctx);
  noteRoutes(app, ctx);
}
