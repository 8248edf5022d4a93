import { inTransaction } from '../../core/database/transaction.js';
import { forbidden } from '../../core/refusal.js';
import { setBlocked } from '../accounts/lifecycle.js';
import { findUserBy, getUser } from '../accounts/users.js';
import { logModeration } from './log.js';

export const blockAccount = (ctx, userId, isBlocked, { judge, reason }) =>
  inTransaction(ctx, async (ctx) => {
    if (userId === judge.id) throw forbidden('own_case');
    const action = isBlocked ? 'block' : 'unblock';
    if ((await getUser(ctx, userId)).isBlocked !== isBlocked) {
      await logModeration(ctx, {
        actorId: judge.id,
        action,
        targetType: 'user',
        targetId: userId,
        authorId: userId,
        reason,
      });
    }
    return setBlocked(ctx, userId, isBlocked);
  });

async function find(ctx, id) {
  const user = await findUserBy(ctx, 'id', id);
  if (!user || user.deletedAt) return undefined;
  return { authorId: id, preview: { title: user.name, imageUrl: user.photoUrl } };
}

export const reportedUsers = {
  find,
  uphold: async (ctx, id, verdict) => (await find(ctx, id)) && blockAccount(ctx, id, true, verdict),
};
