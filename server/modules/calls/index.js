import { followAccounts } from '../accounts/lifecycle.js';
import { followMembers } from '../chat/membership.js';
import { registerAlertKinds } from '../notifications/kinds.js';
import { expireMembers, forgetOldCalls, watchDeadlines } from './deadlines.js';
import { freeLine, leaveConversationCall } from './leave.js';
import { openRelay } from './relay/index.js';
import { handleSignals } from './signals.js';

export default async function calls(app, ctx) {
  const hangUp = (ctx, user) => freeLine(ctx, user.id);
  registerAlertKinds(ctx, 'chat', ['call', 'missed_call']);
  followAccounts(ctx, 'calls', { blocked: hangUp, deleted: hangUp });
  followMembers(ctx, 'calls', { removed: leaveConversationCall });
  ctx.jobs.every('minute', 'end abandoned calls', expireMembers);
  ctx.jobs.every('hour', 'forget old calls', forgetOldCalls);
  if (ctx.config.mode === 'command') return;

  const relay = await openRelay(ctx);
  const deadlines = watchDeadlines(ctx);
  handleSignals(ctx, deadlines);
  app.addHook('preClose', deadlines.stop);
  app.addHook('onClose', async () => relay?.close());
}
