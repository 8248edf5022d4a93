import { defineHandIn } from '../../core/hand-ins.js';
import { badField } from '../../core/refusal.js';
import { compileForJson, validationRefusal } from '../../core/validation.js';

const shareable = defineHandIn();

/**
 * Lets users send cards of a type. What they give as `data` must match `schema`; then
 * `resolve(ctx, user, data, { member })` refuses it or returns what is stored in its place. To be forwarded, that
 * must itself match `schema`. `alert`, a `{ module, kind }`, takes the message's alert out of Chat.
 */
export const allowSharedCard = (ctx, type, { schema, resolve, alert }) =>
  shareable.add(ctx, type, { validate: compileForJson(schema), resolve, alert });

export async function resolveSharedCard(ctx, user, card, member) {
  const { validate, resolve, alert } = shareable.get(ctx, card?.type) ?? {};
  if (!resolve) throw badField('card', 'card_not_shareable');
  if (!validate(card.data)) throw validationRefusal(validate.errors);
  const data = await resolve(ctx, user, card.data, { member });
  return { card: { type: card.type, data, isShared: true }, ...(alert && { alertAs: alert }) };
}
