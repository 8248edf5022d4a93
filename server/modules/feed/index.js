import { followAccounts } from '../accounts/lifecycle.js';
import { registerTarget } from '../moderation/targets.js';
import { registerAlertKinds } from '../notifications/kinds.js';
import { addRoutes } from './routes.js';
import { recountLapsedTags } from './tags.js';
import { authorAccounts, reportedPosts } from './takedowns.js';

export default function feed(app, ctx) {
  registerAlertKinds(ctx, 'feed', ['reply', 'removed']);
  registerTarget(ctx, 'post', reportedPosts);
  followAccounts(ctx, 'feed', authorAccounts);
  ctx.jobs.every('minute', 'lapsed tags', recountLapsedTags);
  addRoutes(app, ctx);
}
