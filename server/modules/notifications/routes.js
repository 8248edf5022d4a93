import { NOTIFICATION_LIMITS } from '../../../domain/limits/notifications.js';
import { TEST_KIND } from '../../../domain/notifications/modules.js';
import { badField } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { countUnread, inboxOf, listInbox, readInbox } from './inbox.js';
import { notify } from './notify.js';
import * as schemas from './schemas.js';

async function sendTest(ctx, user, { id, module }) {
  await ctx.limit(NOTIFICATION_LIMITS.tests, user.id);
  const onceKey = id && `test:${id}`;
  const [added] = await notify(ctx, [user.id], { module, kind: TEST_KIND, link: '/notifications', onceKey });
  const { silencedBy } =
    added ??
    (await inboxOf(ctx, user.id).select('silencedBy').where('onceKey', '=', onceKey).executeTakeFirstOrThrow());
  return { alert: !silencedBy, silencedBy };
}

export function addInboxRoutes(app, ctx) {
  app.get(
    '/notifications',
    s.route({
      summary: 'My inbox',
      query: s.object({}, { ...s.paging, module: schemas.module }),
      result: s.pageOf(schemas.notification),
    }),
    ({ user, query }) => listInbox(ctx, user, query),
  );

  app.get('/notifications/unread', s.route({ summary: 'How many are unread', result: schemas.unread }), ({ user }) =>
    countUnread(ctx, user),
  );

  app.post(
    '/notifications/read',
    s.route({ summary: 'Mark `ids` as read, or everything `upTo` a time', body: schemas.whatWasRead }),
    async ({ user, body: { ids, upTo, module } }) => {
      if (!ids && !upTo) throw badField('ids', 'field_missing', { field: 'ids' });
      await readInbox(ctx, user, { ids, module, upTo: upTo && schemas.readTime('upTo', upTo) });
      return {};
    },
  );

  app.post(
    '/notifications/test',
    s.route({
      summary: 'Send myself a test, and learn what silenced it if anything did',
      body: s.object({ module: schemas.module }, { id: s.id }),
      result: s.record({ alert: s.boolean, silencedBy: s.nullable(s.string) }),
    }),
    ({ user, body }) => sendTest(ctx, user, body),
  );
}
