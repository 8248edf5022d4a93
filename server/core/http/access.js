import { CORE_LIMITS } from '../../../domain/limits/core.js';
import { checkAccess, hashToken } from '../identity.js';

/** Sets `request.user` from the token, and applies each route's `access` before its body is read. */
export function guardRoutes(app, ctx) {
  app.decorateRequest('user', undefined);
  app.decorateRequest('sessionId', undefined);
  app.addHook('onRequest', async (request) => {
    const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    Object.assign(request, token && (await ctx.identity.identify(hashToken(token))));
    if (request.user) await ctx.limit(CORE_LIMITS.requestsPerUser, request.user.id);
    else if (!ctx.config.isDemo) await ctx.limit(CORE_LIMITS.requestsPerAddress, request.ip);
    if (!request.is404) checkAccess(request.routeOptions.config.access ?? 'user', request.user);
  });
}
