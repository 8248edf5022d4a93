import { hasFfmpeg } from '../../core/ffmpeg.js';
import { publishSetting } from '../../core/http/about.js';
import { followAccounts } from '../accounts/lifecycle.js';
import { registerTarget } from '../moderation/targets.js';
import { registerAlertKinds } from '../notifications/kinds.js';
import { fireplaceAccounts } from './accounts.js';
import { reportedEvent } from './events.js';
import { startProcessing } from './processing.js';
import { addChannelRoutes, addEventRoutes, addVideoRoutes } from './routes.js';
import { reportedVideo } from './videos.js';

export default async function fireplace(app, ctx) {
  const takesVideos = await hasFfmpeg();
  if (!takesVideos && ctx.config.mode !== 'command') {
    ctx.log.warn('ffmpeg was not found, so videos cannot be uploaded. Install it and start the server again.');
  }
  publishSetting(ctx, 'takesVideos', takesVideos);

  followAccounts(ctx, 'fireplace', fireplaceAccounts);
  registerAlertKinds(ctx, 'fireplace', ['new_video', 'upload']);
  registerTarget(ctx, 'video', reportedVideo);
  registerTarget(ctx, 'event', reportedEvent);
  startProcessing(app, ctx);

  addChannelRoutes(app, ctx);
  addVideoRoutes(app, ctx);
  addEventRoutes(app, ctx);
}
