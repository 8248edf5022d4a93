import swagger from '@fastify/swagger';
import { readFileSync } from 'node:fs';
import { defineHandIn } from '../hand-ins.js';
import { packagePath } from '../package-path.js';
import { unavailable } from '../refusal.js';
import { anyObject, record, route, string } from '../schema.js';

const { name, version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8'));

const publicSettings = defineHandIn();

/** Adds a field to `GET /config`, which the app reads before anyone signs in. */
export const publishSetting = publicSettings.add;

/** Routes that describe the server itself. Register them first, so that OpenAPI sees every other route. */
export async function describeServer(app, ctx) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'African Social Commerce', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });

  const about = (summary, result) => route({ summary, access: 'public', result });

  app.get('/health', about('Whether the server is up', record({ status: string, service: string })), async () => ({
    status: 'ok',
    service: name,
  }));
  app.get('/ready', about('Whether it can reach its database', record({ status: string })), async () => {
    await ctx.pool.query('SELECT 1').catch(() => {
      throw unavailable('server_fault');
    });
    return { status: 'ok' };
  });
  app.get('/openapi.json', about('This description', null), async () => app.swagger());
  app.get('/config', about('What this server offers', anyObject), async () => ({
    mode: ctx.config.mode,
    version,
    minAppVersion: ctx.config.minAppVersion,
    appDownloadUrl: ctx.config.appDownloadUrl,
    countries: ctx.config.countries,
    countryTunings: ctx.config.countryTunings,
    ...Object.fromEntries(publicSettings.all(ctx)),
  }));
}
