import { followAccounts } from '../accounts/lifecycle.js';
import { registerTarget } from '../moderation/targets.js';
import { getRating } from './reviews.js';
import { addRoutes } from './routes.js';

// Words can be taken down. Stars stay, because a real transaction earned them.
const erase = (ctx, words, column, value) =>
  ctx.db.updateTable('ratings').set(words).where(column, '=', value).execute();

export default function ratings(app, ctx) {
  registerTarget(ctx, 'rating', {
    async find(ctx, id) {
      const rating = await getRating(ctx, id);
      return rating && { authorId: rating.raterId, partyIds: [rating.ownerId], preview: { text: rating.comment } };
    },
    uphold: (ctx, id) => erase(ctx, { comment: '' }, 'id', id),
  });
  followAccounts(ctx, 'ratings', {
    async deleted(ctx, user) {
      await erase(ctx, { comment: '' }, 'raterId', user.id);
      await erase(ctx, { reply: null }, 'ownerId', user.id);
    },
    exported: (ctx, user) => ctx.db.selectFrom('ratings').selectAll().where('raterId', '=', user.id).execute(),
  });
  addRoutes(app, ctx);
}
