import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { DAY, SECOND } from '../../domain/durations.js';
import { CALL_LIMITS } from '../../domain/limits/calls.js';
import { loadConfig } from '../../server/core/config.js';
import { relayOf } from '../../server/modules/calls/relay/index.js';
import { callDevice, turnClient } from '../support/calls.js';
import { assertRefused } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const OFFER = { type: 'offer', sdp: 'v=0\r\na=candidate:1 1 udp 1 192.0.2.1 10001 typ relay\r\n' };

async function scene(size = 2) {
  const users = await Promise.all(Array.from({ length: size }, (_, at) => server.signIn({ name: `Person ${at}` })));
  const memberIds = users.slice(1).map(({ id }) => id);
  const kind = size > 2 ? { type: 'group', title: 'Traders' } : { type: 'direct' };
  const chat = await users[0].post('/conversations', { ...kind, memberIds });
  const records = async () =>
    (await users[1].get(`/conversations/${chat.id}/messages`)).items.flatMap(({ call }) => call ?? []);
  return { users, chat, records, devices: await Promise.all(users.map(callDevice)) };
}

async function talking(size) {
  const setting = await scene(size);
  const [caller, callee] = setting.devices;
  const { report, relay } = await caller.start(setting.chat);
  const answer = await callee.ask('join', { callId: report.id });
  return { ...setting, callId: report.id, relays: [relay, answer.relay] };
}

const hasEnded = ({ outcome }) => outcome;
const unreadOf = async (user, chat) => (await user.get(`/conversations/${chat.id}`)).unread;

async function pass(seconds) {
  server.clock.advance(seconds * SECOND);
  await server.sweep();
}

test('all of the callee’s devices ring until one answers, and the call leaves its length', async () => {
  const { users, chat, devices, records } = await scene();
  const [caller, phone] = devices;
  const tablet = await callDevice(users[1]);
  const { id: callId } = (await caller.start(chat, { hasCamera: true })).report;
  for (const device of [phone, tablet]) {
    const { caller, isVideo } = await device.hears(({ isRinging }) => isRinging);
    assert.deepEqual([caller.name, isVideo], ['Person 0', true]);
  }
  assert.equal((await (await callDevice(users[1])).ask('sync')).report.id, callId, 'A device that connects late rings');

  await phone.ask('join', { callId });
  await tablet.hears(({ isRinging }) => !isRinging);
  await tablet.ask('leave', { callId });
  await caller.ask('describe', { callId, to: users[1].id, attempt: 1, description: OFFER });
  assert.deepEqual((await phone.socket.next('call.signal', { action: 'describe' })).description, OFFER);
  await tablet.socket.settle();
  assert.ok(!tablet.socket.frames.some((frame) => frame.relay || frame.description));

  for (let beat = 0; beat < 3; beat++) {
    await pass(30);
    await Promise.all(devices.map((device) => device.ask('alive', { callId })));
  }
  await phone.ask('leave', { callId });
  assert.equal((await caller.hears(hasEnded)).outcome, 'completed');
  const [record, ...more] = await records();
  assert.ok(record.isVideo && record.seconds >= 90 && more.length === 0);
  assert.equal(await unreadOf(users[1], chat), 0);
});

test('declining, and not answering, each end the call in their own way', async () => {
  const { users, chat, devices, records } = await scene();
  const [caller, callee] = devices;
  await callee.ask('leave', { callId: (await caller.start(chat)).report.id });
  assert.equal((await caller.hears(hasEnded)).outcome, 'declined');

  await caller.start(chat);
  await pass(CALL_LIMITS.ringSeconds);
  assert.equal((await caller.hears(hasEnded)).outcome, 'missed');
  await callee.socket.next('notification', { kind: 'missed_call' });
  assert.deepEqual((await records()).map(hasEnded), ['declined', 'missed']);
  assert.equal(callee.socket.all('notification').length, 1);
  assert.equal(await unreadOf(users[1], chat), 1);
});

test('someone on a call is busy, and cannot start another', async () => {
  const { users, devices } = await talking();
  const third = await server.signIn();
  const chat = await third.post('/conversations', { type: 'direct', memberIds: [users[1].id] });
  const { report, relay } = await (await callDevice(third)).start(chat);
  assert.deepEqual([report.outcome, relay], ['busy', undefined]);
  await devices[1].socket.next('notification', { kind: 'missed_call' });
  await assertRefused((await callDevice(users[1])).start(chat), 409, 'already_in_call');
});

test('two people who call each other at once are put through', async () => {
  const { chat, devices } = await scene();
  const [first, second] = await Promise.all(devices.map((device) => device.start(chat)));
  assert.equal(first.report.id, second.report.id);
  for (const device of devices) await device.hears(({ people }) => people.length === 2);
});

test('a group call holds four however many answer at once, and goes on until one is left', async () => {
  const { chat, devices, records } = await scene(6);
  const { id: callId } = (await devices[0].start(chat)).report;
  assert.deepEqual(await records(), [{ id: callId, isVideo: false }]);
  const answers = await Promise.allSettled(devices.slice(1).map((device) => device.ask('join', { callId })));
  assert.deepEqual(
    answers.flatMap(({ reason }) => reason?.message ?? []),
    Array(2).fill('This call is full. It holds 4 people.'),
  );

  const inside = devices.slice(1).filter((_, at) => answers[at].value);
  const outside = devices.slice(1).find((device) => !inside.includes(device));
  await devices[0].ask('leave', { callId });
  assert.equal((await outside.ask('join', { callId })).report.people.length, 4);
  for (const device of inside) await device.ask('leave', { callId });
  assert.equal((await outside.hears(hasEnded)).outcome, 'completed');
  assert.deepEqual((await records()).map(hasEnded), ['completed']);
});

test('a block refuses the call, and Chat settings keep the phone quiet without telling the caller', async () => {
  const { users, chat, devices, records } = await scene();
  await users[1].put('/notification-prefs/chat', { enabled: false });
  const { report } = await devices[0].start(chat);
  assert.equal(report.outcome, null);
  assert.equal((await devices[1].ask('sync')).report, undefined);
  await devices[0].ask('leave', { callId: report.id });
  await devices[1].socket.settle();
  assert.deepEqual([devices[1].reports(), devices[1].socket.all('notification')], [[], []]);
  assert.deepEqual((await records()).map(hasEnded), ['missed']);

  await users[1].put(`/blocks/${users[0].id}`, {});
  for (const device of devices) await assertRefused(device.start(chat), 403);
});

test('in a group, whoever has blocked the caller is not rung, and removal ends a member’s call', async () => {
  const { users, chat, devices } = await scene(4);
  await users[3].put(`/blocks/${users[0].id}`, {});
  const { id: callId } = (await devices[0].start(chat)).report;
  for (const device of devices.slice(1, 3)) await device.ask('join', { callId });
  await users[0].delete(`/conversations/${chat.id}/members/${users[2].id}`);
  await devices[2].hears(({ people }) => people.length === 3);
  await devices[2].hears(({ people }) => people.length === 2);
  await assertRefused(devices[2].ask('join', { callId }), 403, 'not_a_member');
  assert.deepEqual(devices[3].reports(), []);
});

test('in a large announcement group only an admin starts a call, which rings nobody and can be joined', async () => {
  const { users, chat, devices } = await scene(CALL_LIMITS.groupSizeToRing + 1);
  await users[0].patch(`/conversations/${chat.id}`, { isAnnounceOnly: true });
  await assertRefused(devices[1].start(chat), 403, 'calls_for_admins');
  const { id: callId } = (await devices[0].start(chat)).report;
  assert.equal((await devices[1].ask('sync')).report, undefined);
  assert.equal((await devices[1].ask('join', { callId })).report.people.length, 2);
});

test('signals from outside, for an ended call, or past a limit are refused', async () => {
  const { users, chat, devices, callId } = await talking();
  const outsider = await callDevice(await server.signIn());
  const fields = { callId, conversationId: chat.id, to: users[1].id, attempt: 1, description: OFFER };
  for (const action of ['start', 'join', 'leave', 'alive', 'describe']) {
    await assertRefused(outsider.ask(action, fields), 403, 'not_a_member');
  }
  const describe = (sdp) => devices[0].ask('describe', { ...fields, description: { ...OFFER, sdp } });
  await assertRefused(describe('x'.repeat(CALL_LIMITS.descriptionLength + 1)), 400);
  await assertRefused(describe(OFFER.sdp.replace('relay', 'host')), 400, 'call_not_relayed');
  await assertRefused(devices[0].ask('shout'), 400);
  await assertRefused(devices[0].ask('alive', { callId, seat: randomUUID() }), 409, 'not_in_call');

  await devices[0].ask('leave', { callId });
  for (const action of ['start', 'join', 'alive', 'describe']) {
    await assertRefused(devices[0].ask(action, fields), 409, 'call_ended');
  }
  for (let sent = 0; sent < CALL_LIMITS.signals.points; sent++) {
    outsider.socket.send({ type: 'call.signal', action: 'sync' });
  }
  await assertRefused(outsider.ask('sync'), 429);
});

test('a caller who vanishes leaves no phone ringing and no allocation', async (t) => {
  const { chat, devices } = await scene();
  const { relay } = await devices[0].start(chat);
  const client = await turnClient(relay);
  t.after(client.close);
  assert.equal(relayOf(server.ctx).countAllocations(), 1);

  await devices[0].socket.close();
  // No sweep runs here: the node watches by itself.
  await eventually(() => {
    server.clock.advance(100);
    assert.equal(devices[1].reports().at(-1).outcome, 'missed');
  });
  assert.equal(relayOf(server.ctx).countAllocations(), 0);
  const late = await turnClient(relay);
  t.after(late.close);
  assert.equal(late.refusal, 401);
});

test('the relay forwards within a call, and to nothing else', async (t) => {
  const [call, otherCall] = await Promise.all([talking(), talking()]);
  const forged = { ...call.relays[0], credential: call.relays[1].credential };
  const clients = await Promise.all([...call.relays, otherCall.relays[0], forged].map(turnClient));
  const [ours, theirs, stranger, forger] = clients;
  const listener = dgram.createSocket('udp4').bind(0, '127.0.0.1');
  t.after(() => [...clients, listener].forEach((each) => each.close()));
  await once(listener, 'listening');
  const heard = [];
  listener.on('message', (data) => heard.push(String(data)));
  const outside = { ip: '127.0.0.1', port: listener.address().port };

  assert.equal(forger.refusal, 401);
  assert.deepEqual([await ours.permit(outside), await ours.bind(outside)], [403, 403]);
  for (const client of [ours, theirs, stranger]) assert.equal(await client.permit(theirs.address), undefined);
  ours.send(outside, 'to the listener');
  stranger.send(theirs.address, 'from another call');
  // Its answer shows that the relay has dealt with what the stranger sent before.
  await stranger.permit(theirs.address);
  ours.send(theirs.address, 'hello');
  await eventually(() => assert.deepEqual(theirs.received, ['hello']));

  listener.send('last', outside.port, outside.ip);
  await once(listener, 'message');
  assert.deepEqual(heard, ['last']);
});

test('a call outlives a restart, drops someone who stays silent, and is forgotten later', async () => {
  const { users, devices, callId, records } = await talking();
  await server.restart();
  const caller = await callDevice(users[0]);
  const seat = devices[0].seat;
  await pass(CALL_LIMITS.silenceSeconds / 2);
  const { report, relay } = await caller.ask('join', { callId, seat });
  assert.ok(report.people.length === 2 && relay.credential);

  await pass(CALL_LIMITS.silenceSeconds / 2 + 1);
  assert.equal((await caller.hears(hasEnded)).outcome, 'completed');
  await pass(DAY / SECOND);
  assert.deepEqual(await server.ctx.db.selectFrom('calls').select('id').execute(), []);
  assert.equal((await records()).length, 1);
});

test('coturn’s settings are checked at start-up', () => {
  const load = (env) => loadConfig({ mode: 'demo' }, env).relay;
  const TURN_SECRET = 'a secret of some length';
  assert.throws(() => load({ TURN_URLS: 'turn:127.0.0.1' }), /TURN_SECRET/);
  assert.throws(() => load({ TURN_URLS: 'stun:127.0.0.1', TURN_SECRET }), /TURN_URLS/);
  assert.deepEqual(load({ TURN_URLS: 'turn:127.0.0.1, turns:127.0.0.1:443', TURN_SECRET }).urls, [
    'turn:127.0.0.1',
    'turns:127.0.0.1:443',
  ]);
});
