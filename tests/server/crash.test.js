import { test } from 'node:test';
import { startKillableServer } from '../support/command.js';
import { createTestData, withContextOn } from '../support/data-folder.js';
import { startTraffic } from '../support/traffic.js';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

test(`after ${ROUNDS} rounds of kill -9 in the middle of writes, every acknowledged message and order is there`, async (t) => {
  const data = await createTestData();
  const server = await startKillableServer({ ...data, env: { ...data.env, RATE_LIMITS: 'off' } });
  t.after(() => server.stop().then(data.remove));

  const traffic = await startTraffic([server.url]);
  for (let round = 0; round < ROUNDS; round++) {
    await traffic.progress(200);
    await server.crash();
  }
  t.diagnostic(JSON.stringify(await traffic.finish()));
  await server.stop('SIGKILL');
  await withContextOn(data, ({ pool }) => traffic.check((query) => pool.query(query)));
});
