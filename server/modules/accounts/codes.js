import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { earlier, MINUTE } from '../../../domain/durations.js';
import { ACCOUNT_LIMITS } from '../../../domain/limits/accounts.js';
import { inTransaction, lockKey } from '../../core/database/transaction.js';
import { badField } from '../../core/refusal.js';

const GOOD_FOR = ACCOUNT_LIMITS.codeMinutes * MINUTE;
const RETRY_WITHIN = MINUTE;

const keyed = (salt, text) => createHmac('sha256', salt).update(text).digest('base64url');

const findCode = (ctx, address) =>
  ctx.db.selectFrom('signInCodes').selectAll().where('recipient', '=', address).executeTakeFirst();

async function countAgainstLimits(ctx, address, ip) {
  await ctx.limit(ACCOUNT_LIMITS.codesPerRecipient, address);
  await ctx.limit(ACCOUNT_LIMITS.codesPerRecipientDaily, address);
  if (ctx.config.isDemo) return;
  await ctx.limit(ACCOUNT_LIMITS.codesPerAddress, ip);
  await ctx.limit({ name: 'codes-per-day', points: ctx.config.codesPerDay, seconds: 86_400 }, 'all');
}

/** Sends a new code, unless this is a retry of the request that sent the last one. */
export async function requestCode(ctx, sender, { id, recipient, language, ip }) {
  const { address } = recipient;
  sender.checkRecipient(recipient);
  const code = sender.newCode();
  const salt = randomBytes(32).toString('base64url');

  const isRetry = await inTransaction(ctx, async (ctx) => {
    await lockKey(ctx, address);
    const now = ctx.clock.now();
    const last = await findCode(ctx, address);
    if (id && last?.requestId === id && now - last.createdAt < RETRY_WITHIN) return true;
    await countAgainstLimits(ctx, address, ip);
    const fresh = { salt, codeHash: keyed(salt, code), requestId: id ?? null, createdAt: now, tries: 0, usedAt: null };
    await ctx.db
      .insertInto('signInCodes')
      .values({ recipient: address, ...fresh })
      .onConflict((clash) => clash.column('recipient').doUpdateSet(fresh))
      .execute();
    return false;
  });
  if (isRetry) return;

  try {
    await sender.send(recipient, code, language);
  } catch (error) {
    // So that a retry sends again, instead of passing for the repeat of a success.
    await ctx.db.updateTable('signInCodes').set({ requestId: null }).where('recipient', '=', address).execute();
    throw error;
  }
}

function faultOf(row, { id, now }) {
  if (!row || now - row.createdAt >= GOOD_FOR) return 'code_expired';
  const isRetry = row.usedAt && now - row.usedAt < RETRY_WITHIN && row.usedByHash === keyed(row.salt, id);
  if (row.usedAt && !isRetry) return 'code_expired';
  return row.tries >= ACCOUNT_LIMITS.codeTries ? 'code_tries_used' : undefined;
}

/**
 * Uses up the code and returns what `onRight(ctx, secret)` returns. A retry with the same `id` gets the same
 * random `secret`, so that a lost answer leaves no second session behind.
 */
export async function redeemCode(ctx, { id = randomUUID(), recipient: { address }, code }, onRight) {
  // A wrong try must be committed, so it is returned from the transaction and thrown outside it.
  const { fault, result } = await inTransaction(ctx, async (ctx) => {
    await lockKey(ctx, address);
    const now = ctx.clock.now();
    const row = await findCode(ctx, address);
    const fault = faultOf(row, { id, now });
    if (fault) return { fault };

    const update = (values) => ctx.db.updateTable('signInCodes').set(values).where('recipient', '=', address).execute();
    if (keyed(row.salt, code) !== row.codeHash) {
      await update({ tries: row.tries + 1 });
      return { fault: 'code_wrong' };
    }
    await update({ usedAt: row.usedAt ?? now, usedByHash: keyed(row.salt, id) });
    return { result: await onRight(ctx, keyed(row.salt, `secret ${id}`)) };
  });
  if (fault) throw badField('code', fault);
  return result;
}

export const forgetOldCodes = (ctx) =>
  ctx.db.deleteFrom('signInCodes').where('createdAt', '<', earlier(ctx.clock.now(), GOOD_FOR)).execute();
