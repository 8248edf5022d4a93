import { test } from 'node:test';
import pg from 'pg';
import { startTraffic } from '../support/traffic.js';
import { startCluster } from './cluster.js';

const MESSAGES = Number(process.env.FAULT_MESSAGES ?? 5000);
const ORDERS = Number(process.env.FAULT_ORDERS ?? 100);
const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 1);

test('nothing acknowledged is lost or doubled while nodes, Redis and PostgreSQL are killed', async (t) => {
  const cluster = await startCluster({ RATE_LIMITS: 'off' });
  t.after(cluster.stop);
  const traffic = await startTraffic(
    cluster.nodes.map(({ url }) => url),
    { messages: MESSAGES, orders: ORDERS },
  );

  const victims = Array.from({ length: ROUNDS }, () => [...cluster.nodes, cluster.redis, cluster.postgres]).flat();
  for (const victim of victims) {
    await traffic.progress(MESSAGES / (victims.length + 1));
    await victim.crash();
  }
  t.diagnostic(JSON.stringify(await traffic.finish()));

  const client = new pg.Client(cluster.postgres.url);
  await client.connect();
  await traffic.check((query) => client.query(query)).finally(() => client.end());
});
