import path from 'node:path';
import envSchema from 'env-schema';
import { COUNTRY_CODES } from '../../domain/countries.js';
import { readCountryTunings } from './country-packs.js';
import { StartupError } from './startup-error.js';

const matching = (pattern) => ({ type: 'string', pattern });

const ENVIRONMENT = {
  type: 'object',
  properties: {
    PORT: { type: 'integer', minimum: 0, maximum: 65535 },
    HOST: { type: 'string', default: '0.0.0.0' },
    DATA_DIR: { type: 'string', default: '.data' },
    PUBLIC_URL: matching('^https?://[^/]+/?$'),
    TRUSTED_PROXIES: { type: 'string' },
    DATABASE_URL: matching('^postgres(ql)?://'),
    DATABASE_POOL: { type: 'integer', minimum: 1, maximum: 500, default: 16 },
    REDIS_URL: matching('^rediss?://'),
    S3_URL: matching('^https?://'),
    S3_REGION: { type: 'string', default: 'us-east-1' },
    S3_ACCESS_KEY: { type: 'string' },
    S3_SECRET_KEY: { type: 'string' },
    METRICS_PORT: { type: 'integer', minimum: 1, maximum: 65535 },
    METRICS_HOST: { type: 'string', default: '127.0.0.1' },
    UPLOAD_QUOTA_MB: { type: 'integer', minimum: 1, default: 2048 },
    MIN_APP_VERSION: { ...matching('^\\d+\\.\\d+\\.\\d+$'), default: '0.1.0' },
    APP_DOWNLOAD_URL: matching('^https://'),
    COUNTRIES: { type: 'string', default: COUNTRY_CODES.join() },
    COUNTRY_PACKS: { type: 'string' },
    SMTP_URL: matching('^smtps?://'),
    MAIL_FROM: { type: 'string' },
    SMPP_URL: matching('^s?smpp://'),
    SMS_FROM: { type: 'string', maxLength: 15 },
    CODES_PER_DAY: { type: 'integer', minimum: 1, default: 10_000 },
    PAYMENT_GATEWAY: { type: 'string' },
    TURN_PORT: { type: 'integer', minimum: 1, maximum: 65535 },
    TURN_HOST: matching('^[\\w.-]+$'),
    TURN_URLS: matching('^\\s*turns?:[^\\s,]+([\\s,]+turns?:[^\\s,]+)*[\\s,]*$'),
    TURN_SECRET: { type: 'string', minLength: 16 },
    LOG_LEVEL: { type: 'string', enum: ['silent', 'error', 'warn', 'info', 'debug'] },
    RATE_LIMITS: { type: 'string', enum: ['on', 'off'], default: 'on' },
  },
};

function readEnvironment(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  try {
    return envSchema({ schema: ENVIRONMENT, data: given, env: false });
  } catch (error) {
    throw new StartupError(`A setting is not valid: ${error.message.replaceAll('env/', '')}`);
  }
}

function readCountries(list) {
  const codes = list.toUpperCase().match(/[^\s,;]+/g) ?? [list];
  const unknown = codes.find((code) => !COUNTRY_CODES.includes(code));
  if (unknown) throw new StartupError(`COUNTRIES holds "${unknown}", which is not the ISO code of an African state.`);
  return [...new Set(codes)];
}

/** `mode` is `demo`, `serve`, or `command` for a one-off command that opens the data without listening. */
export function loadConfig({ mode, port, dataDir, lan = false }, env = process.env) {
  const settings = readEnvironment(env);
  const isDemo = mode === 'demo';
  if (settings.RATE_LIMITS === 'off' && mode === 'serve') {
    throw new StartupError('RATE_LIMITS=off is for benchmarks, and only `demo` accepts it.');
  }
  if (settings.REDIS_URL && !settings.DATABASE_URL) {
    throw new StartupError('REDIS_URL joins several nodes, which must also share a DATABASE_URL.');
  }
  if (Boolean(settings.TURN_URLS) !== Boolean(settings.TURN_SECRET)) {
    throw new StartupError('TURN_URLS and TURN_SECRET go together: they name your coturn and its static-auth-secret.');
  }
  return {
    mode,
    isDemo,
    isLoopbackOnly: isDemo && !lan,
    port: port ?? settings.PORT,
    host: isDemo ? (lan ? '0.0.0.0' : '127.0.0.1') : settings.HOST,
    dataDir: path.resolve(dataDir ?? settings.DATA_DIR),
    publicUrl: settings.PUBLIC_URL?.replace(/\/$/, ''),
    trustedProxies: isDemo ? undefined : settings.TRUSTED_PROXIES,
    database: { url: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL },
    redisUrl: settings.REDIS_URL,
    s3: {
      url: settings.S3_URL,
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY,
      secretAccessKey: settings.S3_SECRET_KEY,
    },
    metrics: settings.METRICS_PORT && { port: settings.METRICS_PORT, host: settings.METRICS_HOST },
    uploadQuotaBytes: settings.UPLOAD_QUOTA_MB * 2 ** 20,
    minAppVersion: settings.MIN_APP_VERSION,
    appDownloadUrl: settings.APP_DOWNLOAD_URL,
    countries: readCountries(settings.COUNTRIES),
    countryTunings: readCountryTunings(settings.COUNTRY_PACKS),
    mail: { url: settings.SMTP_URL, from: settings.MAIL_FROM },
    sms: { url: settings.SMPP_URL, from: settings.SMS_FROM },
    codesPerDay: settings.CODES_PER_DAY,
    paymentGateway: settings.PAYMENT_GATEWAY,
    relay: {
      port: settings.TURN_PORT,
      host: settings.TURN_HOST,
      urls: settings.TURN_URLS?.match(/[^\s,]+/g),
      secret: settings.TURN_SECRET,
    },
    logLevel: settings.LOG_LEVEL ?? (mode === 'serve' ? 'info' : 'warn'),
    hasRateLimits: settings.RATE_LIMITS === 'on',
  };
}
