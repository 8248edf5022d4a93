import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { after, test } from 'node:test';
import { Redis } from 'ioredis';
import { callDevice } from '../support/calls.js';
import { assertRefused, createClient, newPhone, signIn } from '../support/client.js';
import { runCommandLine, spawnServer } from '../support/command.js';
import { eventually } from '../support/eventually.js';
import { jpeg } from '../support/pictures.js';
import { startCluster } from './cluster.js';

// Only signalling is tried here, so nothing contacts this relay.
const cluster = await startCluster({ TURN_URLS: 'turn:127.0.0.1', TURN_SECRET: 'a secret of some length' });
after(cluster.stop);
const [a, b] = cluster.nodes;

const on = (node, user) => createClient(node.url, user.token);

async function chatAcrossNodes() {
  const [ama, bola] = [await signIn(a.url), await signIn(b.url)];
  const { id: conversationId } = await ama.post('/conversations', { type: 'direct', memberIds: [bola.id] });
  const [amaSocket, bolaSocket] = [await ama.connect(), await bola.connect()];
  function say(body, socket = amaSocket) {
    const id = randomUUID();
    socket.send({ type: 'message.send', id, conversationId, kind: 'text', body });
    return socket.next('message.status', { id });
  }
  return { ama, bola, amaSocket, bolaSocket, conversationId, say };
}

test('messages, typing and receipts cross between nodes', async () => {
  const { amaSocket, bolaSocket, conversationId, say } = await chatAcrossNodes();
  amaSocket.send({ type: 'typing.start', conversationId });
  await bolaSocket.next('typing', { typing: true });
  const { seq } = await say('Habari');
  await bolaSocket.next('message.new', { body: 'Habari', alert: true });
  bolaSocket.send({ type: 'message.read', conversationId, seq });
  await amaSocket.next('message.status', { status: 'read', seq });
});

test('two people who call each other at once from different nodes share one call', async () => {
  const { ama, bola, conversationId } = await chatAcrossNodes();
  const devices = await Promise.all([ama, bola].map(callDevice));
  const [first, second] = await Promise.all(devices.map((device) => device.start({ id: conversationId })));
  const callId = first.report.id;
  assert.equal(second.report.id, callId);
  await devices[0].ask('describe', { callId, to: bola.id, attempt: 1, description: { type: 'offer', sdp: 'v=0' } });
  await devices[1].socket.next('call.signal', { action: 'describe', from: ama.id });
  await devices[1].ask('leave', { callId });
  await devices[0].hears(({ outcome }) => outcome === 'completed');
});

test('a switch and a personal block set on one node are obeyed by the other', async () => {
  const { ama, bola, bolaSocket, say } = await chatAcrossNodes();
  await say('First');
  await bola.put('/notification-prefs/chat', { enabled: false });
  await eventually(async () => {
    const { seq } = await say('Quietly');
    assert.equal((await bolaSocket.next('message.new', { seq })).alert, false);
  });
  await bola.put(`/blocks/${ama.id}`, {});
  await eventually(async () => assert.equal((await say('Hello?')).status, 'failed'));
});

test('a block and a sign-out on one node reach open sockets on the other', async () => {
  const { ama, amaSocket, say } = await chatAcrossNodes();
  const moderator = await signIn(b.url);
  await runCommandLine(['grant-moderator', moderator.phone, '--data', b.dataDir], b.env);
  await moderator.post(`/moderation/users/${ama.id}/block`);
  await amaSocket.next('changed', { module: 'accounts' });
  assert.equal((await say('Still here?')).error.code, 'account_blocked');
  await on(b, ama).post('/auth/sign-out');
  assert.equal(await amaSocket.closed, 4401);
  await assertRefused(ama.get('/me'), 401);
});

test('a rate limit is shared', async () => {
  const phone = newPhone();
  const requestCode = (node) => createClient(node.url).post('/auth/request-code', { phone });
  for (const node of [a, b, a, b, a, b]) await requestCode(node);
  await assertRefused(requestCode(a), 429);
});

test('the anti-bot rules hold for posts sent to both nodes at once', async () => {
  const user = await signIn(a.url);
  async function countAccepted(texts) {
    const posts = texts.map((text, index) => on(index % 2 ? a : b, user).post('/posts', { text }));
    return (await Promise.allSettled(posts)).filter(({ status }) => status === 'fulfilled').length;
  }
  assert.equal(await countAccepted(Array(6).fill('The same words')), 1);
  assert.equal(await countAccepted(Array.from({ length: 24 }, (_, n) => `Post ${n}`)), 19);
});

test('a node hears only about its own users', async () => {
  const { ama, amaSocket } = await chatAcrossNodes();
  const redis = new Redis(cluster.redis.url);
  const listeningNodes = async () => (await redis.pubsub('NUMSUB', `user:${ama.id}`))[1];
  try {
    assert.equal(await listeningNodes(), 1);
    await amaSocket.close();
    await eventually(async () => assert.equal(await listeningNodes(), 0));
  } finally {
    redis.disconnect();
  }
});

test('what was said while Redis was away is caught up on', async () => {
  const { ama, bola, bolaSocket, conversationId, say } = await chatAcrossNodes();
  await cluster.redis.crash(async () => assert.equal((await say('In the dark')).status, 'sent'));
  await bolaSocket.closed;
  assert.equal((await bola.get(`/conversations/${conversationId}/messages?after=0`)).items.at(-1).body, 'In the dark');
  // Each node closes its sockets once more as the other returns.
  await eventually(async () => {
    const [amaAgain, bolaAgain] = [await ama.connect(), await bola.connect()];
    const heard = say('Back', amaAgain).then(() => bolaAgain.next('message.new', { body: 'Back' }));
    const closed = Promise.race([amaAgain.closed, bolaAgain.closed]).then(() => assert.fail('Closed again'));
    await Promise.race([heard, closed]);
  });
});

test('a file uploaded to one node is served by the other, and a backup brings it all to one machine', async () => {
  const user = await signIn(a.url);
  const { url } = await user.upload(await jpeg(), { purpose: 'chat' });
  const readPart = async (node) =>
    (await on(node, user).request('GET', url, undefined, { range: 'bytes=8-11' })).text();
  assert.equal(await readPart(b), 'WEBP');

  const [backup, dataDir] = ['backup.tar.gz', 'single'].map((name) => path.join(cluster.folder, name));
  assert.match((await runCommandLine(['backup', backup, '--data', a.dataDir], a.env)).output, /^Backed up/);
  assert.match((await runCommandLine(['restore', backup, '--data', dataDir])).output, /^Restored/);
  const single = await spawnServer({ dataDir });
  assert.equal(await readPart(single).finally(single.stop), 'WEBP');
});
