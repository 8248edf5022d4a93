import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { lockKey } from '../../core/database/transaction.js';
import { pageByTime } from '../../core/paging.js';
import { personOf } from '../accounts/users.js';
import { findMedia } from '../media/store.js';
import { announceToJudges, judgeFilter } from './targets.js';

const NOTES_SHOWN = 10;

/** Makes reports, verdicts and edits of one thing take turns. */
export const lockCase = (ctx, targetId) => lockKey(ctx, `case ${targetId}`);

/**
 * Puts a case in the queue, or returns the item that is already open for it. `kind` is `report` or `approval`.
 * An approval shows the latest text. A report keeps the first, so that an edit cannot hide what was reported.
 */
export async function queueCase(ctx, { kind, targetType, targetId, authorId, partyIds = [], scopeId, preview }) {
  const item = await ctx.db
    .insertInto('moderationItems')
    .values({
      id: randomUUID(),
      kind,
      targetType,
      targetId,
      scopeId,
      partyIds: [authorId, ...partyIds].filter(Boolean),
      preview,
      createdAt: ctx.clock.now(),
    })
    .onConflict((clash) =>
      clash
        .columns(['targetType', 'targetId', 'kind'])
        .where(sql`status = 'open'`)
        .doUpdateSet(kind === 'approval' ? { preview } : { kind }),
    )
    .returningAll()
    .executeTakeFirst();
  await announceToJudges(ctx, item);
  return item;
}

async function withdraw(ctx, which) {
  const items = await ctx.db
    .updateTable('moderationItems')
    .set({ status: 'withdrawn', preview: {}, decidedAt: ctx.clock.now() })
    .where((eb) => eb.and({ kind: 'approval', status: 'open' }))
    .where(which)
    .returningAll()
    .execute();
  for (const item of items) await announceToJudges(ctx, item);
}

/** Takes a request for approval out of the queue, as when its author deletes the thing. */
export const withdrawApproval = (ctx, targetType, targetId) => withdraw(ctx, (eb) => eb.and({ targetType, targetId }));

/** An open report keeps its copy of the content, or deleting the account would destroy the evidence. */
export async function forgetCasesOf(ctx, user) {
  const isTheirs = sql`party_ids[1] = ${user.id}`;
  await withdraw(ctx, isTheirs);
  await ctx.db
    .updateTable('moderationItems')
    .set({ preview: {} })
    .where(isTheirs)
    .where('status', '!=', 'open')
    .execute();
}

// A picture is shown in place and anything else is opened, so the app must know which each file is.
async function describeFile(ctx, url) {
  const media = url.startsWith('/media/') ? await findMedia(ctx, url.split('/').at(-1)) : undefined;
  return { url, kind: media?.kind ?? 'picture', type: media?.contentType };
}

export async function listQueue(ctx, user, { scopeId, ...paging }) {
  const items = ctx.db
    .selectFrom('moderationItems')
    .selectAll()
    .select([
      personOf(sql`moderation_items.party_ids[1]`).as('author'),
      sql`(SELECT count(*) FROM reports WHERE item_id = moderation_items.id)`.as('reportCount'),
      sql`(SELECT coalesce(json_agg(shown), '[]') FROM (
        SELECT reason, note FROM reports WHERE item_id = moderation_items.id ORDER BY created_at LIMIT ${NOTES_SHOWN}
      ) shown)`.as('reports'),
    ])
    .where('status', '=', 'open')
    .where(await judgeFilter(ctx, user))
    .$if(Boolean(scopeId), (query) => query.where('scopeId', '=', scopeId))
    .where(sql`${user.id} <> ALL (party_ids)`);
  const page = await pageByTime(items, paging, { table: 'moderationItems', order: 'asc' });
  for (const item of page.items) {
    item.files = await Promise.all((item.preview.fileUrls ?? []).map((url) => describeFile(ctx, url)));
  }
  return page;
}
