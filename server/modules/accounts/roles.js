import { sql } from 'kysely';
import { notFound } from '../../core/refusal.js';
import { readRecipient } from './recipient.js';
import { findUserBy, updateUser } from './users.js';

export async function addRole(ctx, user, role) {
  if (user.roles.includes(role)) return user;
  return updateUser(ctx, user.id, { roles: sql`array_append(array_remove(roles, ${role}), ${role})` });
}

export async function grantModerator(ctx, phoneOrEmail) {
  const { channel, address } = readRecipient({ [phoneOrEmail.includes('@') ? 'email' : 'phone']: phoneOrEmail });
  const user = await findUserBy(ctx, channel, address);
  if (!user) throw notFound('no_such_account', { address });
  await addRole(ctx, user, 'moderator');
  return `${user.name || address} is now a platform moderator.`;
}
