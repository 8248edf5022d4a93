import { randomUUID } from 'node:crypto';
import { rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY, later } from '../../domain/durations.js';

const REMOVED_PER_SWEEP = 2000;

const setRemoval = (ctx, keys, removeAfter) =>
  ctx.db
    .updateTable('storedFiles')
    .set({ removeAfter })
    .where((eb) => eb('key', '=', eb.fn.any(eb.val(keys))))
    .execute();

/**
 * Stores `content`, a Buffer or a file's path, and gives `{ key, bytes }`. Call it outside a transaction, then call
 * `keepFiles` in the one that records the key: a file that is never kept is removed, so a crash leaves no orphan.
 */
export async function stageFile(ctx, content, key = randomUUID()) {
  const bytes = Buffer.isBuffer(content) ? content.length : (await stat(content)).size;
  await ctx.db
    .insertInto('storedFiles')
    .values({ key, bytes, removeAfter: later(ctx.clock.now(), DAY) })
    .execute();
  await ctx.files.put(key, content);
  return { key, bytes };
}

export const keepFiles = (ctx, keys) => setRemoval(ctx, keys, null);

/** The files go at the next sweep, and stay if the transaction rolls back. */
export const discardFiles = (ctx, keys) => setRemoval(ctx, keys, ctx.clock.now());

/** A backup copies files after it has read the rows that name them, so none may go meanwhile. */
export async function whileFilesAreHeld(ctx, work) {
  const name = `hold on files ${randomUUID()}`;
  const value = later(ctx.clock.now(), DAY).toISOString();
  await ctx.db.insertInto('serverFacts').values({ name, value }).execute();
  try {
    return await work();
  } finally {
    await ctx.db.deleteFrom('serverFacts').where('name', '=', name).execute();
  }
}

export async function removeDiscardedFiles(ctx) {
  const now = ctx.clock.now();
  const holds = ctx.db.selectFrom('serverFacts').select('name').where('name', 'like', 'hold on files %');
  const due = await ctx.db
    .selectFrom('storedFiles')
    .select('key')
    .where('removeAfter', '<=', now)
    .where(({ not, exists }) => not(exists(holds.where('value', '>', now.toISOString()))))
    .limit(REMOVED_PER_SWEEP)
    .execute();
  for (const { key } of due) {
    await ctx.files.remove(key);
    await ctx.db.deleteFrom('storedFiles').where('key', '=', key).execute();
  }
}

/** Gives `work` a path to write to, and removes whatever is there afterwards. */
export async function withScratchPath(ctx, work) {
  const file = path.join(ctx.folder.scratch, randomUUID());
  try {
    return await work(file);
  } finally {
    await rm(file, { recursive: true, force: true });
  }
}
