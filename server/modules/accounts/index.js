import { defineCommand } from '../../core/commands.js';
import { createCodeSender } from './code-delivery/index.js';
import { forgetOldCodes } from './codes.js';
import { grantModerator } from './roles.js';
import { addPeopleRoutes } from './people-routes.js';
import { addRoutes } from './routes.js';
import { findSession } from './sessions.js';

export default function accounts(app, ctx) {
  const sender = createCodeSender(ctx);
  app.addHook('onClose', sender.close);
  ctx.identity.useLookUp((tokenHash) => findSession(ctx, tokenHash));
  ctx.jobs.every('hour', 'forget old sign-in codes', forgetOldCodes);
  defineCommand(ctx, 'grant-moderator', grantModerator);
  addRoutes(app, ctx, sender);
  addPeopleRoutes(app, ctx);
}
