import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { packagePath } from '../package-path.js';
import { unavailable } from '../refusal.js';

const WEB = packagePath('web');
const PICTURES = packagePath('content', 'pictures');
const HAS_CONTENT_HASH = /[.-][0-9a-f]{16,}[.@]/;
const IS_FILE = /\.[a-z0-9]{2,12}$/;

const PUBLIC_FILE = { config: { access: 'public' }, schema: { hide: true }, compress: false };

const contentSecurityPolicy = (scriptHashes = []) => ({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", ...scriptHashes],
    // React Native for the web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    mediaSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

const inlineScriptHashes = (html) =>
  [...html.matchAll(/<script(?: type="module")?>([\s\S]*?)<\/script>/g)].map(
    ([, script]) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  );

async function sendAppPage(reply) {
  const html = await readFile(path.join(WEB, 'index.html'), 'utf8').catch(() => {
    throw unavailable('web_app_not_built');
  });
  await reply.helmet({ contentSecurityPolicy: contentSecurityPolicy(inlineScriptHashes(html)) });
  return reply.header('cache-control', 'no-cache').sendFile('index.html', WEB);
}

/** Serves the web app and the bundled pictures. Only pages carry helmet's headers: on JSON they are wasted bytes. */
export async function serveWebApp(app) {
  await app.register(helmet, { global: false, contentSecurityPolicy: contentSecurityPolicy() });
  await app.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false });

  for (const url of ['/', '/app']) app.get(url, PUBLIC_FILE, (request, reply) => reply.redirect('/app/'));

  app.get('/app/*', PUBLIC_FILE, (request, reply) => {
    const file = request.params['*'];
    if (!IS_FILE.test(file) || file === 'index.html') return sendAppPage(reply);
    reply.header('cache-control', HAS_CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(file, WEB);
  });

  app.get('/pictures/*', PUBLIC_FILE, (request, reply) =>
    reply.header('cache-control', 'public, max-age=2592000').sendFile(request.params['*'], PICTURES),
  );
}
