import { ACCOUNT_LIMITS } from '../../../domain/limits/accounts.js';
import { PHONE_INPUT_MAX } from '../../../domain/phone.js';
import { pageByTime } from '../../core/paging.js';
import * as s from '../../core/schema.js';
import { lookUpPeople, setPersonalBlock } from './people.js';
import { person } from './schemas.js';
import { getUser } from './users.js';

export function addPeopleRoutes(app, ctx) {
  app.post(
    '/users/lookup',
    s.route({
      summary: 'Find people by their exact numbers',
      access: 'active',
      body: s.object({ phones: s.listOf(s.text(PHONE_INPUT_MAX), ACCOUNT_LIMITS.numbersPerLookUp, 1) }),
      result: s.pageOf(s.record({ index: s.number, user: person })),
    }),
    async ({ user, body }) => ({ items: await lookUpPeople(ctx, user, body.phones), next: null }),
  );

  app.get('/users/:id', s.route({ summary: "Someone's name and photo", result: person }), ({ params }) =>
    getUser(ctx, params.id),
  );

  app.get(
    '/blocks',
    s.route({ summary: 'People I have blocked', query: s.object({}, s.paging), result: s.pageOf(person) }),
    ({ user, query }) => {
      const people = ctx.db
        .selectFrom('users')
        .innerJoin('personalBlocks', 'personalBlocks.blockedId', 'users.id')
        .selectAll('users')
        .where('personalBlocks.userId', '=', user.id);
      return pageByTime(people, query, { table: 'users' });
    },
  );

  for (const [method, isBlocking, summary] of [
    ['put', true, 'Stop someone from messaging me, calling me or adding me to groups'],
    ['delete', false, 'Unblock someone'],
  ]) {
    app[method]('/blocks/:userId', s.route({ summary }), async ({ user, params }) => {
      await setPersonalBlock(ctx, user, params.userId, isBlocking);
      return {};
    });
  }
}
