import { MODERATION_LIMITS } from '../../../domain/limits/moderation.js';
import { REPORT_REASONS } from '../../../domain/moderation.js';
import { pageByTime } from '../../core/paging.js';
import * as s from '../../core/schema.js';
import { person } from '../accounts/schemas.js';
import { blockAccount } from './accounts.js';
import { judgeItem } from './judge.js';
import { listLog } from './log.js';
import { listQueue } from './queue.js';
import { fileReport, listReports } from './report.js';

const note = s.text(MODERATION_LIMITS.noteLength);
const pagingOnly = s.object({}, s.paging);
const inOneScope = s.object({}, { ...s.paging, scopeId: s.id });
export const withReason = s.object({}, { reason: note });
const aboutTarget = { id: s.string, targetType: s.string, targetId: s.string, createdAt: s.dateTime };

const report = s.record({
  ...aboutTarget,
  reporterId: s.string,
  reason: s.string,
  note: s.string,
  status: s.string,
  excerpt: s.nullable(s.string),
});

const queueItem = s.record({
  ...aboutTarget,
  kind: s.string,
  status: s.string,
  scopeId: s.nullable(s.string),
  author: s.nullable(person),
  preview: s.anyObject,
  files: s.array(s.record({ url: s.string, kind: s.string, type: s.string })),
  isHidden: s.boolean,
  reportCount: s.number,
  reports: s.array(s.record({ reason: s.string, note: s.string })),
});

const logEntry = s.record({
  ...aboutTarget,
  actor: s.nullable(person),
  author: s.nullable(person),
  action: s.string,
  reason: s.string,
});

function addReportRoutes(app, ctx) {
  app.post(
    '/reports',
    s.route({
      summary: 'Report something',
      access: 'active',
      body: s.object({ targetType: s.text(20), targetId: s.id, reason: s.oneOf(REPORT_REASONS) }, { id: s.id, note }),
      result: report,
    }),
    ({ user, body }) => fileReport(ctx, user, body),
  );

  app.get(
    '/reports',
    s.route({ summary: 'Reports I made', query: pagingOnly, result: s.pageOf(report) }),
    ({ user, query }) => listReports(ctx, user, query),
  );
}

function addQueueRoutes(app, ctx) {
  app.get(
    '/moderation/queue',
    s.route({
      summary: 'What I may judge, oldest first',
      access: 'active',
      query: inOneScope,
      result: s.pageOf(queueItem),
    }),
    ({ user, query }) => listQueue(ctx, user, query),
  );

  for (const [action, summary] of Object.entries({
    approve: 'Approve a request, or uphold a report',
    reject: 'Reject a request, or dismiss a report',
  })) {
    app.post(
      `/moderation/queue/:id/${action}`,
      s.route({ summary, access: 'active', body: withReason, result: queueItem }),
      ({ user, params, body }) => judgeItem(ctx, user, params.id, { action, ...body }),
    );
  }

  app.get(
    '/moderation/log',
    s.route({ summary: 'What moderators have done', access: 'active', query: inOneScope, result: s.pageOf(logEntry) }),
    ({ user, query }) => listLog(ctx, user, query),
  );
}

function addBlockRoutes(app, ctx) {
  app.get(
    '/moderation/blocked',
    s.route({ summary: 'Blocked accounts', access: 'moderator', query: pagingOnly, result: s.pageOf(person) }),
    ({ query }) =>
      pageByTime(ctx.db.selectFrom('users').selectAll().where('isBlocked', '=', true), query, { table: 'users' }),
  );

  for (const [action, summary] of Object.entries({ block: 'Block an account', unblock: 'Unblock an account' })) {
    app.post(
      `/moderation/users/:id/${action}`,
      s.route({ summary, access: 'moderator', body: withReason, result: person }),
      ({ user, params, body }) => blockAccount(ctx, params.id, action === 'block', { judge: user, ...body }),
    );
  }
}

export function addRoutes(app, ctx) {
  addReportRoutes(app, ctx);
  addQueueRoutes(app, ctx);
  addBlockRoutes(app, ctx);
}
