import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterCommit } from '../../core/database/transaction.js';
import { notFound } from '../../core/refusal.js';
import { announceChange } from '../../core/socket/hub.js';

export const findUserBy = (ctx, column, value) =>
  ctx.db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

export async function getUser(ctx, id) {
  const user = await findUserBy(ctx, 'id', id);
  if (!user || user.deletedAt) throw notFound('user_not_found');
  return user;
}

export function createUser(ctx, fields) {
  return ctx.db
    .insertInto('users')
    .values({ id: randomUUID(), authId: randomUUID(), createdAt: ctx.clock.now(), ...fields })
    .returningAll()
    .executeTakeFirst();
}

/** Every change to a user goes through here, so that open sessions and sockets see it at once. */
export async function updateUser(ctx, id, changes) {
  const user = await ctx.db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirst();
  await afterCommit(ctx, ({ identity }) => identity.refresh(id));
  await announceChange(ctx, [id], 'accounts', id);
  return user;
}

/** Selects what others may see of a user, given the column with their id: `personOf('posts.authorId').as('author')`. */
export const personOf = (column) => sql`(
  SELECT json_build_object('id', person.id, 'name', person.name, 'photoUrl', person.photo_url,
    'isDeleted', person.deleted_at IS NOT NULL)
  FROM users person WHERE person.id = ${typeof column === 'string' ? sql.ref(column) : column})`;
