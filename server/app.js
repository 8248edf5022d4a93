import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { CORE_LIMITS } from '../domain/limits/core.js';
import { backUp } from './backup/backup.js';
import { defineCommand } from './core/commands.js';
import { describeServer } from './core/http/about.js';
import { guardRoutes } from './core/http/access.js';
import { guardDemo } from './core/http/demo-guard.js';
import { replyWithError } from './core/http/errors.js';
import { serveMetrics } from './core/http/metrics.js';
import { readRequests } from './core/http/requests.js';
import { guardCountries } from './core/http/served-countries.js';
import { serveWebApp } from './core/http/web-app.js';
import { notFound } from './core/refusal.js';
import { serveSocket } from './core/socket/endpoint.js';
import { MODULES } from './modules/index.js';

// Longer than a phone's pauses, because a new TLS handshake costs its owner several kilobytes.
const KEEP_ALIVE_MS = 120_000;
// Up to this size, setting up a stream costs more than compressing does.
const COMPRESS_AT_ONCE_BYTES = 48 * 1024;

/** Builds the Fastify app on an open context. Listening is left to the caller. */
export async function buildApp(ctx) {
  const app = Fastify({
    loggerInstance: ctx.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: CORE_LIMITS.bodyBytes,
    trustProxy: ctx.config.trustedProxies,
    keepAliveTimeout: KEEP_ALIVE_MS,
    frameworkErrors: replyWithError,
  });

  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(notFound(), request, reply));
  if (ctx.log.isLevelEnabled('info')) {
    app.addHook('onResponse', async (request, reply) => {
      request.log.info({ req: request, res: reply, ms: Math.round(reply.elapsedTime) });
    });
  }
  if (ctx.config.metrics && ctx.config.mode !== 'command') await serveMetrics(app, ctx);
  await readRequests(app);

  await serveSocket(app, ctx);
  if (ctx.config.isDemo) await guardDemo(app, ctx.config);
  guardRoutes(app, ctx);
  guardCountries(app, ctx);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    syncThreshold: COMPRESS_AT_ONCE_BYTES,
  });
  await describeServer(app, ctx);
  await serveWebApp(app);

  defineCommand(ctx, 'backup', backUp);
  for (const startModule of MODULES) await app.register(async (scope) => startModule(scope, ctx));
  return app;
}
