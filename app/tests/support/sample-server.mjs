// A child process of routes.test.jsx: the real server with the demo's data, and the styles of a phone build.
import { createRequire } from 'node:module';
import { sql } from 'kysely';
import { PEOPLE } from '../../../server/demo/people.js';
import { startTestServer } from '../../../tests/support/server.js';

const require = createRequire(import.meta.url);

const compileStyles = async () => {
  const tailwind = require('tailwindcss')(require('../../tailwind.config.js'));
  const { css } = await require('postcss')([tailwind]).process('@tailwind base; @tailwind utilities;', {
    from: undefined,
  });
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
};

const server = await startTestServer({ samples: true, env: { RATE_LIMITS: 'off' } });
process.on('disconnect', server.stop);
await server.command('grant-moderator', PEOPLE.njeri.phone);
const [seller, buyer] = [await server.signIn(PEOPLE.njeri), await server.signIn(PEOPLE.otieno)];

const first = async (table, where = sql`true`, column = 'id') =>
  (await server.ctx.db.selectFrom(table).select(`${column} as id`).where(where).executeTakeFirstOrThrow()).id;

const chat = await seller.post('/conversations', { type: 'group', title: 'Chama', memberIds: [buyer.id] });
const addToChat = async (what, body) => (await seller.post(`/conversations/${chat.id}/${what}`, body)).id;
const stall = await first('stalls', sql`owner_id = ${seller.id}`);
const farm = await first('farms');

/** A real id for each path parameter, by the segment before it. */
const ids = {
  chats: chat.id,
  messages: await addToChat('messages', { body: 'See *this* at https://example.com :matatu:' }),
  tasks: await addToChat('tasks', { title: 'Pay the rent', assigneeId: seller.id }),
  rounds: await addToChat('rounds', { title: 'Savings', amountMinor: 50_000 }),
  notes: (await seller.post('/notes', { text: 'Rice' })).id,
  settings: 'chat',
  stalls: stall,
  checkout: stall,
  products: await first('products', sql`stall_id = ${stall}`),
  orders: await first('orders', sql`stall_id = ${stall}`),
  providers: await first('providers', sql`true`, 'userId'),
  services: await first('services'),
  communities: await first('communities'),
  threads: await first('communityEntries', sql`kind = 'thread' AND state NOT IN ('pending', 'removed')`),
  jobs: await first('communityEntries', sql`kind = 'job' AND state NOT IN ('pending', 'removed')`),
  farms: farm,
  'my-farms': 'new',
  posts: await first('posts'),
  videos: await first('videos'),
};

process.on('message', async ({ id, method, path, body }) => {
  const response = await seller.request(method, path, body);
  process.send({
    id,
    status: response.status,
    type: response.headers.get('content-type'),
    data: await response.text(),
  });
});

const chatIds = (await seller.get('/conversations')).items.map(({ id }) => id);
process.send({ id: 'ready', user: await seller.get('/me'), ids, chatIds, styles: await compileStyles() });
