import { NOTIFICATION_MODULES } from '../../../domain/notifications/modules.js';
import { pageByTime } from '../../core/paging.js';
import { badField } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { announceChange } from '../../core/socket/hub.js';

const pref = s.record({ userId: s.string, module: s.string, enabled: s.boolean });

const notification = s.record({
  id: s.string,
  module: s.string,
  kind: s.string,
  code: s.string,
  params: s.anyObject,
  link: s.string,
  silencedBy: s.nullable(s.string),
  createdAt: s.dateTime,
});

export function addRoutes(app, ctx) {
  app.get('/notification-prefs', s.route({ summary: 'My switches', result: s.pageOf(pref) }), async ({ user }) => {
    const stored = await ctx.db.selectFrom('notificationPrefs').selectAll().where('userId', '=', user.id).execute();
    const prefOf = (module) =>
      stored.find((row) => row.module === module) ?? { userId: user.id, module, enabled: true };
    return { items: NOTIFICATION_MODULES.map(prefOf), next: null };
  });

  app.put(
    '/notification-prefs/:module',
    s.route({ summary: 'Turn a module on or off', body: s.object({ enabled: s.boolean }), result: pref }),
    async ({ user, params: { module }, body: { enabled } }) => {
      if (!NOTIFICATION_MODULES.includes(module)) throw badField('module', 'field_invalid', { field: 'module' });
      const row = { userId: user.id, module, enabled };
      await ctx.db
        .insertInto('notificationPrefs')
        .values(row)
        .onConflict((clash) => clash.columns(['userId', 'module']).doUpdateSet({ enabled }))
        .execute();
      await announceChange(ctx, [user.id], 'notifications', module);
      return row;
    },
  );

  app.get(
    '/notifications',
    s.route({ summary: 'My inbox', query: s.object({}, s.paging), result: s.pageOf(notification) }),
    ({ user, query }) => {
      const inbox = ctx.db.selectFrom('notifications').selectAll().where('userId', '=', user.id);
      return pageByTime(inbox, query, { table: 'notifications' });
    },
  );
}
