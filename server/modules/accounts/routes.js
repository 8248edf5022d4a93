import { TRADE_ROLES } from '../../../domain/accounts.js';
import { tidyNumberText } from '../../../domain/digits.js';
import { ACCOUNT_LIMITS } from '../../../domain/limits/accounts.js';
import { PHONE_INPUT_MAX } from '../../../domain/phone.js';
import { pageByTime } from '../../core/paging.js';
import * as s from '../../core/schema.js';
import { attachMedia } from '../media/access.js';
import { requestCode } from './codes.js';
import { deleteAccount, exportAccount } from './lifecycle.js';
import { readRecipient } from './recipient.js';
import { addRole } from './roles.js';
import { account, country, language } from './schemas.js';
import { revokeSessions } from './sessions.js';
import { addPhone, signIn } from './sign-in.js';
import { updateUser } from './users.js';

const phone = s.text(PHONE_INPUT_MAX);
const code = s.text(20);
const signInFields = {
  id: s.id,
  phone,
  email: s.text(ACCOUNT_LIMITS.emailLength),
  country,
  language: { ...language, default: 'en' },
};

const profileFields = {
  name: s.filledText(ACCOUNT_LIMITS.nameLength),
  country,
  language,
  photoUrl: s.nullable(s.mediaUrl),
  isFindable: s.boolean,
};

const device = s.record({ id: s.string, device: s.string, createdAt: s.dateTime, isCurrent: s.boolean });

const readAttempt = (body) => ({
  ...body,
  recipient: readRecipient(body),
  code: tidyNumberText(body.code).replace(/[\s-]/g, ''),
});

function addSignInRoutes(app, ctx, sender) {
  app.post(
    '/auth/request-code',
    s.route({ summary: 'Send a sign-in code', access: 'public', body: s.object({}, signInFields) }),
    async ({ body, ip }) => {
      await requestCode(ctx, sender, { ...body, recipient: readRecipient(body), ip });
      return {};
    },
  );

  app.post(
    '/auth/verify',
    s.route({
      summary: 'Trade a code for a session; a new user has an empty name',
      access: 'public',
      body: s.object({ code }, { ...signInFields, device: s.text(80) }),
      result: s.record({ token: s.string, user: account }),
    }),
    async ({ body }) => signIn(ctx, readAttempt(body)),
  );

  app.post('/auth/sign-out', s.route({ summary: 'End this session' }), async ({ user, sessionId }) => {
    await revokeSessions(ctx, user.id, sessionId);
    return {};
  });

  app.get(
    '/me/sessions',
    s.route({ summary: 'My signed-in devices', query: s.object({}, s.paging), result: s.pageOf(device) }),
    ({ user, sessionId, query }) => {
      const sessions = ctx.db
        .selectFrom('sessions')
        .select((eb) => ['id', 'device', 'createdAt', eb('id', '=', sessionId).as('isCurrent')])
        .where('userId', '=', user.id);
      return pageByTime(sessions, query, { table: 'sessions' });
    },
  );

  app.delete('/me/sessions/:id', s.route({ summary: 'Sign a device out' }), async ({ user, params }) => {
    await revokeSessions(ctx, user.id, params.id);
    return {};
  });
}

function addProfileRoutes(app, ctx) {
  app.get('/me', s.route({ summary: 'My account', result: account }), async ({ user }) => user);

  app.patch(
    '/me',
    s.route({ summary: 'Change my account', body: s.object({}, profileFields), result: account }),
    async ({ user, body }) => {
      if (Object.keys(body).length === 0) return user;
      if (body.photoUrl != null) await attachMedia(ctx, user, body.photoUrl, { purpose: 'public' });
      return updateUser(ctx, user.id, { ...body, name: body.name?.trim() });
    },
  );

  app.post(
    '/me/roles',
    s.route({
      summary: 'Add the seller, farmer or provider role',
      access: 'active',
      body: s.object({ role: s.oneOf(TRADE_ROLES) }),
      result: account,
    }),
    ({ user, body }) => addRole(ctx, user, body.role),
  );

  app.post(
    '/me/phone',
    s.route({
      summary: 'Add a phone, with a code from /auth/request-code',
      body: s.object({ phone, code }, { id: s.id, country }),
      result: account,
    }),
    async ({ user, body }) => addPhone(ctx, user, readAttempt(body)),
  );

  app.get('/me/export', s.route({ summary: 'All my data', result: null }), async ({ user }) => {
    await ctx.limit(ACCOUNT_LIMITS.exports, user.id);
    return exportAccount(ctx, user);
  });

  // A blocked account is kept, or its number could start afresh.
  app.delete('/me', s.route({ summary: 'Delete my account', access: 'active' }), async ({ user }) => {
    await deleteAccount(ctx, user);
    return {};
  });
}

export function addRoutes(app, ctx, sender) {
  addSignInRoutes(app, ctx, sender);
  addProfileRoutes(app, ctx);
}
