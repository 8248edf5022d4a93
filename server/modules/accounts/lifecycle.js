import { inTransaction } from '../../core/database/transaction.js';
import { defineHandIn } from '../../core/hand-ins.js';
import { deleteMedia } from '../media/store.js';
import { revokeSessions } from './sessions.js';
import { getUser, updateUser } from './users.js';

const followers = defineHandIn();

/**
 * Says what a module does as an account changes: `{ blocked, unblocked, deleted, exported }`, each optional and called
 * with `(ctx, user)`. The first three run inside the transaction; `exported` returns the user's data in that module.
 */
export const followAccounts = followers.add;

// Later modules go first, so that what they rest on is still there.
async function tellModules(ctx, event, user) {
  for (const [, module] of followers.all(ctx).reverse()) await module[event]?.(ctx, user);
}

export const setBlocked = (ctx, userId, isBlocked) =>
  inTransaction(ctx, async (ctx) => {
    const before = await getUser(ctx, userId);
    if (before.isBlocked === isBlocked) return before;
    const user = await updateUser(ctx, userId, { isBlocked });
    await tellModules(ctx, isBlocked ? 'blocked' : 'unblocked', user);
    return user;
  });

export async function exportAccount(ctx, user) {
  const uploads = await ctx.db.selectFrom('media').select(['id', 'purpose']).where('ownerId', '=', user.id).execute();
  const data = { account: user, media: uploads.map(({ id, purpose }) => ({ url: `/media/${id}`, purpose })) };
  for (const [name, module] of followers.all(ctx)) data[name] = await module.exported?.(ctx, user);
  return data;
}

/** The row stays, empty, so that other people's orders and chats still have someone on the other side. */
export const deleteAccount = (ctx, user) =>
  inTransaction(ctx, async (ctx) => {
    await tellModules(ctx, 'deleted', user);
    await ctx.db.deleteFrom('personalBlocks').where('userId', '=', user.id).execute();
    await deleteMedia(ctx, (query) => query.where('ownerId', '=', user.id));
    await revokeSessions(ctx, user.id);
    await updateUser(ctx, user.id, {
      name: '',
      phone: null,
      email: null,
      photoUrl: null,
      roles: [],
      deletedAt: ctx.clock.now(),
    });
  });
