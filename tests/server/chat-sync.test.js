import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, afterEach, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { offlineError } from '../../app/src/helpers/api-error.js';
import { DAY } from '../../domain/durations.js';
import { postMessage, reviseMessage } from '../../server/modules/chat/log.js';
import { directChat, fillChat, groupChat, messagesOf, say, sendFrame } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { openPhone } from '../support/phone.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ env: { RATE_LIMITS: 'off' } });
after(server.stop);

const phones = [];
const killPhones = () => phones.splice(0).forEach((phone) => phone.kill());
afterEach(killPhones);

async function phoneOf(user, options) {
  phones.push(await openPhone(server.url, user, options));
  return phones.at(-1);
}

async function twoPeople() {
  const [ann, ben] = await Promise.all([server.signIn({ name: 'Ann' }), server.signIn({ name: 'Ben' })]);
  const chat = await directChat(ann, ben);
  return { ann, ben, chat, id: chat.id, a: await phoneOf(ann), b: await phoneOf(ben) };
}

const becomes = (read, expected) => eventually(() => assert.deepEqual(read(), expected));
const statuses = (phone, id) => phone.messages(id).map(({ status }) => status);
const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => String(from + at));

/** Loses the first frame that `matches`, and the connection with it. */
function cutAtFirst(phone, direction, matches) {
  phone.network[direction] = (frame, pass) => {
    if (!matches(frame)) return pass();
    phone.network[direction] = undefined;
    queueMicrotask(phone.socket.reset);
  };
}

test('a message shows before the server answers, and moves to sent, delivered and read', async () => {
  const { a, b, id } = await twoPeople();
  b.goOffline();
  const sending = a.say(id, 'Habari');
  assert.deepEqual(statuses(a, id), ['sending']);
  assert.equal(a.chats()[0].lastMessage.body, 'Habari');
  await sending;
  await becomes(() => statuses(a, id), ['sent']);
  b.goOnline();
  await becomes(() => statuses(a, id), ['delivered']);

  a.goOffline();
  b.engine.markRead(id);
  assert.equal(b.chat(id).unread, 0);
  a.goOnline();
  await becomes(() => statuses(a, id), ['read']);
});

test('C1: a message whose acknowledgement is lost is stored, counted and announced once', async () => {
  const { a, b, ben, chat, id } = await twoPeople();
  let sends = 0;
  a.network.up = (frame, pass) => pass((sends += frame.type === 'message.send'));
  // Otherwise the catch-up would find the message, and spare the second try.
  a.network.http = () => Promise.reject(offlineError());
  cutAtFirst(a, 'down', ({ status }) => status === 'sent');
  await a.say(id, 'Once');

  await becomes(() => a.outbox.items(), []);
  assert.equal(sends, 2);
  assert.deepEqual(a.bodies(id), ['Once']);
  assert.match(statuses(a, id)[0], /sent|delivered/);
  await b.caughtUp();
  assert.deepEqual([b.bodies(id), b.chat(id).unread, b.alerts.flat().length], [['Once'], 1, 1]);
  assert.equal((await messagesOf(ben, chat)).length, 1);
});

test('C2: messages queued offline survive a restart and a failed first try, in order', async () => {
  const { a, b, id } = await twoPeople();
  a.goOffline();
  for (const body of ['1', '2', '3']) await a.say(id, body);
  await a.restart();
  assert.deepEqual(statuses(a, id), ['sending', 'sending', 'sending']);
  cutAtFirst(a, 'up', ({ body }) => body === '1');
  a.goOnline();
  await becomes(() => b.bodies(id), ['1', '2', '3']);
  await becomes(() => statuses(a, id), ['delivered', 'delivered', 'delivered']);
});

test('C3: a live message that overtakes the catch-up leaves no hole, and is not delivered early', async () => {
  const { a, b, ann, chat, id } = await twoPeople();
  for (const body of numbers(1, 10)) await say(ann, chat, body);
  await becomes(() => b.bodies(id), numbers(1, 10));
  b.engine.markRead(id);
  await becomes(() => a.chat(id).othersReadSeq, 10);
  b.goOffline();
  b.alerts.length = 0;
  for (const body of numbers(11, 13)) await say(ann, chat, body);

  let release;
  const held = new Promise((resolve) => (release = resolve));
  let isAnswered = false;
  b.network.http = async (path, call) => {
    const answer = await call();
    isAnswered = true;
    return held.then(() => answer);
  };
  const arrived = new Promise((resolve) => b.socket.on('message.new', resolve));
  b.goOnline();
  await becomes(() => isAnswered, true);
  await say(ann, chat, '14');
  await arrived;
  assert.equal((await ann.get(`/conversations/${id}`)).othersDeliveredSeq, 10);
  assert.deepEqual(b.bodies(id), numbers(1, 10));

  release();
  await becomes(() => [b.bodies(id), b.chat(id).unread], [numbers(1, 14), 4]);
  await becomes(() => statuses(a, id).slice(9), ['read', 'delivered', 'delivered', 'delivered', 'delivered']);
  assert.deepEqual(
    b.alerts.map((alerts) => alerts.map(({ body }) => body)),
    [numbers(11, 14)],
  );
});

test('C4: an answer from a phone whose clock is slow comes last, and outlives the correction', async () => {
  const { a, b, id } = await twoPeople();
  await a.say(id, 'Question');
  await becomes(() => b.bodies(id), ['Question']);
  b.clockOffsetMs = -2 * DAY;
  b.goOffline();
  await b.say(id, 'Answer');
  assert.deepEqual(b.bodies(id), ['Question', 'Answer']);
  b.clockOffsetMs = 0;
  await b.outbox.wake();
  assert.equal(statuses(b, id)[1], 'sending');
  b.goOnline();
  await becomes(() => [a.bodies(id), statuses(b, id)[1]], [['Question', 'Answer'], 'delivered']);
});

test('C5: hidden and erased messages leave no unread count, also after a restart', async () => {
  const { ann, ben, b, chat, id } = await twoPeople();
  const moderator = await server.signInModerator();
  const abuse = await say(ann, chat, 'Abuse');
  await say(ann, chat, 'More');
  await becomes(() => b.chat(id).unread, 2);
  await ben.post('/reports', { targetType: 'message', targetId: abuse.id, reason: 'abuse' });
  const { items } = await moderator.get('/moderation/queue');
  await moderator.post(`/moderation/queue/${items.find(({ targetId }) => targetId === abuse.id).id}/approve`, {});
  await becomes(() => b.chat(id).unread, 1);
  await ann.delete('/me');

  await becomes(() => [b.chat(id).unread, b.bodies(id), b.chat(id).peer.isDeleted], [0, ['', ''], true]);
  b.engine.markRead(id);
  await b.engine.saved();
  assert.doesNotMatch([...b.disk.values.values()].join(), /Abuse|More/);
  await b.restart();
  assert.equal(b.chat(id).unread, 0);
  await b.caughtUp();
  assert.deepEqual([b.chat(id).unread, (await ben.get(`/conversations/${id}`)).unread], [0, 0]);
});

test('C6: a typing signal ends with the message, and clears by itself when the typist drops', async () => {
  const { a, b, ann, id } = await twoPeople();
  const typists = () => b.state().typing[id]?.map(({ userId }) => userId);
  b.engine.noteTyping(id);
  await becomes(() => a.state().typing[id]?.length, 1);
  await b.say(id, 'Done');
  await becomes(() => a.state().typing[id], undefined);

  a.engine.noteTyping(id);
  await becomes(typists, [ann.id]);
  a.goOffline();
  b.skipWaitsUpTo(6000);
  assert.equal(typists(), undefined);
});

test('C7: 20,000 messages fit a small phone, which opens offline with its queue', async (t) => {
  const { ann, b, chat, id } = await twoPeople();
  await fillChat(server.ctx, chat, ann, 20_000, (n) => `${n} `.padEnd(200, 'x'));
  await b.caughtUp();
  b.engine.watch(id);
  await b.engine.loadBackTo(id, 1);
  assert.equal(b.messages(id).length, 20_000);
  b.goOffline();
  for (const body of ['1', '2', '3']) await b.say(id, body);
  await b.engine.saved();

  await b.restart();
  const read = t.mock.method(b.disk, 'read');
  await b.engine.show(id).catch(() => {});
  assert.deepEqual(statuses(b, id).slice(-4), ['sent', 'sending', 'sending', 'sending']);
  assert.equal(b.messages(id).at(-4).seq, 20_000);
  const bytesRead = (await Promise.all(read.mock.calls.map(({ result }) => result))).join().length;
  assert.ok(bytesRead < 300_000, `Opening read ${bytesRead} bytes`);
  assert.deepEqual(b.storageFailures, []);

  b.disk.bytes = 0;
  await assert.rejects(b.say(id, '4'), { code: 'storage_full' });
  assert.ok(b.storageFailures.length > 0);
  b.disk.bytes = Infinity;
  await b.restart();
  assert.deepEqual([b.chats().length, b.outbox.items().length], [1, 3]);
});

test('a log whose chunks were evicted keeps its end, and fetches the rest again', async () => {
  const { ann, b, chat, id } = await twoPeople();
  await fillChat(server.ctx, chat, ann, 160, String);
  await b.caughtUp();
  await b.engine.saved();
  b.disk.values.delete([...b.disk.values.keys()].find((key) => key.endsWith(`chat/${id}/1`)));
  b.goOffline();
  await b.restart();
  await b.engine.show(id).catch(() => {});
  assert.deepEqual(b.bodies(id), numbers(100, 160));
  b.goOnline();
  await b.engine.loadBackTo(id, 1);
  assert.deepEqual(b.bodies(id), numbers(1, 160));
});

test('A2: a Wi-Fi sign-in page costs neither the session, the chats nor the queue', async (t) => {
  const { a, b, id } = await twoPeople();
  await a.say(id, 'Before');
  await becomes(() => a.outbox.items(), []);
  let answered = 0;
  const portal = createServer((request, reply) => {
    reply.writeHead([200, 401, 403][answered++ % 3], { 'content-type': 'text/html' }).end('<h1>Sign in</h1>');
  });
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  t.after(() => portal.close());

  a.network.url = `http://127.0.0.1:${portal.address().port}`;
  a.socket.reset();
  await a.say(id, 'Behind the portal');
  await a.reactTo(a.messages(id)[0], '👍');
  for (let n = 0; n < 3; n++) await a.engine.sync();
  assert.equal(a.state().error.code, 'offline');
  assert.deepEqual([a.network.wasSignedOut, a.chats().length, a.outbox.items().length], [undefined, 1, 2]);

  a.network.url = server.url;
  await becomes(() => [b.bodies(id), b.messages(id)[0].reactions?.length], [['Before', 'Behind the portal'], 1]);
});

test('a message fails after 24 hours, or at once if refused, and a retry keeps its id', async () => {
  const { a, b, ann, ben, id } = await twoPeople();
  a.goOffline();
  const queued = [await a.say(id, '1'), await a.say(id, '2')];
  a.kill();
  a.clockOffsetMs = DAY;
  await a.restart();
  assert.deepEqual(statuses(a, id), ['failed', 'failed']);
  a.goOnline();
  await a.retryAll(id);
  await becomes(
    () => b.messages(id).map(({ id }) => id),
    queued.map(({ id }) => id),
  );

  await ben.put(`/blocks/${ann.id}`);
  await a.say(id, '3');
  await becomes(() => a.messages(id).at(-1).error?.code, 'cannot_message_person');
  await a.reactTo(a.messages(id)[0], '🙏');
  await becomes(() => [a.refusals[0]?.code, a.messages(id)[0].reactions], ['cannot_message_person', undefined]);
  await a.deleteMessage(a.messages(id).at(-1));
  assert.deepEqual(a.outbox.items(), []);
  await assert.rejects(a.say(id, 'x'.repeat(4097)), { code: 'message_too_long' });
});

test('two phones of one account share what was sent, read and pinned', async () => {
  const { a, b, ben, id } = await twoPeople();
  const other = await phoneOf(await server.signIn({ phone: ben.phone }));
  await a.say(id, 'Hello');
  await becomes(() => [b.chat(id).unread, other.chat(id).unread], [1, 1]);
  b.goOffline();
  b.engine.markRead(id);
  await b.say(id, 'Hi');
  await b.setPinned(id, true);
  assert.ok(b.chats()[0].pinnedAt);
  await b.engine.saved();
  await b.restart();
  b.goOnline();
  await becomes(
    () => [other.bodies(id), other.chat(id).unread, Boolean(other.chat(id).pinnedAt)],
    [['Hello', 'Hi'], 0, true],
  );
});

test('an edit, a deletion and a revised card reach a phone that was offline', async () => {
  const { ann, b, chat, id } = await twoPeople();
  const [first, second] = [await say(ann, chat, 'Typo'), await say(ann, chat, 'Secret')];
  const cardId = await postMessage(server.ctx, id, { senderId: ann.id, card: { type: 'order', data: { step: 1 } } });
  await becomes(() => b.messages(id).length, 3);
  b.goOffline();
  await ann.patch(`/messages/${first.id}`, { body: 'Fixed' });
  await ann.delete(`/messages/${second.id}`);
  await reviseMessage(server.ctx, cardId, { card: { type: 'order', data: { step: 2 } } });
  b.goOnline();
  await becomes(
    () => [b.bodies(id), b.messages(id)[2].card.data, b.chat(id).unread],
    [['Fixed', '', ''], { step: 2 }, 2],
  );

  b.network.requests.length = 0;
  await b.engine.sync();
  assert.deepEqual(b.network.requests, ['/sync']);
});

test('a group leaves the phone on removal, and comes back without its past', async () => {
  const { ann, ben, b } = await twoPeople();
  const group = await groupChat(ann, [ben]);
  const members = `/conversations/${group.id}/members`;
  await say(ann, group, 'For members');
  await becomes(() => b.bodies(group.id), ['', 'For members']);
  b.goOffline();
  await ann.delete(`${members}/${ben.id}`);
  await say(ann, group, 'While away');
  await ann.post(members, { userId: ben.id });
  await say(ann, group, 'Welcome back');
  b.goOnline();
  await becomes(() => b.bodies(group.id), ['', 'Welcome back']);

  await ann.delete(`${members}/${ben.id}`);
  await becomes(() => [b.chat(group.id), [...b.disk.values.values()].join().includes(group.id)], [undefined, false]);
});

test('a phone starts afresh when the server no longer knows its cursor, as after a restore', async () => {
  const { ann, b, chat, id } = await twoPeople();
  await say(ann, chat, 'Backed up');
  await becomes(() => b.bodies(id), ['Backed up']);
  const lost = { ...b.messages(id)[0], id: randomUUID(), seq: 2, rev: 2, body: 'Lost with the old server' };
  await b.engine.receive(lost);
  b.goOffline();
  b.state().cursor = 'elsewhere.1:1:';
  await say(ann, chat, 'After the restore');
  b.goOnline();
  await becomes(() => b.bodies(id), ['Backed up', 'After the restore']);
});

test('a client that stops reading is dropped, and nothing is lost', async () => {
  const [ann, ben] = await Promise.all([server.signIn(), server.signIn()]);
  const chat = await directChat(ann, ben);
  const [sender, stalled] = await Promise.all([ann.connect(), ben.connect()]);
  stalled.ws.pause();
  const body = '🥑'.repeat(4096);
  let lastSeq;
  while ([...server.ctx.sockets.connectionsOf(ben.id)].length > 0) {
    const answers = await Promise.all(Array.from({ length: 8 }, () => sendFrame(sender, chat, { body })));
    lastSeq = answers.at(-1).seq;
  }
  stalled.ws.terminate();
  const phone = await phoneOf(ben);
  assert.deepEqual(
    [phone.messages(chat.id).at(-1).seq, phone.chat(chat.id).unread],
    [lastSeq, Math.min(lastSeq, 1000)],
  );
});

/** Drops, repeats and delays frames and requests, as `dice` falls. */
function badNetwork(dice) {
  let thrown = 0;
  const roll = () => dice[thrown++ % dice.length];
  const carry = (frame, pass) => {
    const luck = roll();
    if (luck < 8) return;
    if (luck < 30) setTimeout(pass, luck);
    if (luck < 18 || luck >= 30) pass();
  };
  const http = async (path, call) => {
    const luck = roll();
    if (luck < 10) throw offlineError();
    const answer = await call();
    if (luck < 20) throw offlineError();
    return pause(luck < 45 ? luck : 0, answer);
  };
  return { up: carry, down: carry, http };
}

const step = fc.record({
  act: fc.constantFrom(
    ...'say say say say say edit react delete read show offline online online restart wait'.split(' '),
  ),
  phone: fc.nat(3),
  chat: fc.nat(1),
  pick: fc.nat(30),
});

async function play(phone, id, { act, pick }, said) {
  const messages = phone.messages(id).filter(({ kind, seq, removal }) => kind === 'text' && seq && !removal);
  const own = messages.filter(({ senderId }) => senderId === phone.user.id);
  const oneOf = (list) => list[pick % list.length];
  const acts = {
    say: async () => said.push({ phone, ...(await phone.say(id, `Message ${said.length}`)) }),
    edit: () => oneOf(own) && phone.editMessage(oneOf(own), { body: `Edit ${pick}` }),
    react: () => oneOf(messages) && phone.reactTo(oneOf(messages), oneOf(['👍', '🙏', null])),
    delete: () => oneOf(own) && phone.deleteMessage(oneOf(own)),
    read: () => phone.chat(id) && phone.engine.markRead(id),
    show: () => void phone.engine.show(id).catch(() => {}),
    offline: phone.goOffline,
    online: phone.goOnline,
    restart: phone.restart,
    wait: () => pause(pick * 3),
  };
  await acts[act]();
  await pause(pick / 3);
}

const essence = ({ id, seq, rev, senderId, body, removal, reactions, myReaction }) =>
  JSON.stringify({ id, seq, rev, senderId, body, removal, reactions, myReaction });

async function assertInStep(phone, chat, said) {
  const stored = await messagesOf(phone.user, chat, '?after=0&limit=500');
  const summary = await phone.user.get(`/conversations/${chat.id}`);
  assert.deepEqual(phone.messages(chat.id).map(essence), stored.map(essence));
  for (const field of ['unread', 'readSeq', 'lastSeq', 'rev'])
    assert.equal(phone.chat(chat.id)[field], summary[field], field);
  const ownStatuses = (messages) =>
    messages.flatMap(({ senderId, status }) => (senderId === phone.user.id ? status : []));
  assert.deepEqual(ownStatuses(phone.messages(chat.id)), ownStatuses(stored));

  const sentIds = said
    .filter((item) => item.phone === phone && item.payload.conversationId === chat.id)
    .map(({ id }) => id);
  assert.deepEqual(
    stored.map(({ id }) => id).filter((id) => sentIds.includes(id)),
    sentIds,
  );
}

test('through drops, repeats, delays and restarts, every phone ends with the same messages in order', async () => {
  const runs = Number(process.env.CHAT_SYNC_RUNS ?? 3);
  const script = fc.array(step, { minLength: 60, maxLength: 80 });
  const dice = fc.array(fc.noBias(fc.nat(99)), { minLength: 97, maxLength: 97 });
  let restartsServer = true;

  const property = fc.asyncProperty(script, dice, async (steps, dice) => {
    const [ann, ben, cal] = await Promise.all(['Ann', 'Ben', 'Cal'].map((name) => server.signIn({ name })));
    const [group, direct] = [await groupChat(ann, [ben, cal]), await directChat(ann, ben)];
    const devices = [];
    for (const user of [ann, ann, ben, cal]) devices.push(await phoneOf(user, { answerMs: 600 }));
    const chatsOf = (phone) => (phone.user === cal ? [group, group] : [group, direct]);
    const faults = badNetwork(dice);
    devices.forEach(({ network }) => Object.assign(network, faults));

    const said = [];
    for (const [at, each] of steps.entries()) {
      const phone = devices[each.phone];
      await play(phone, chatsOf(phone)[each.chat].id, each, said);
      if (at === 30 && restartsServer) await server.restart();
    }
    restartsServer = false;

    for (const phone of devices) {
      Object.assign(phone.network, { up: undefined, down: undefined, http: undefined });
      phone.goOffline();
      phone.goOnline();
    }
    await becomes(() => devices.flatMap(({ outbox }) => outbox.items()), []);
    // A frame can be lost for good only with its connection.
    for (const phone of devices) {
      phone.socket.reset();
      await phone.caughtUp();
      for (const { id } of chatsOf(phone)) await phone.engine.show(id).then(() => phone.engine.loadBackTo(id, 1));
    }
    await eventually(async () => {
      for (const phone of devices) for (const chat of chatsOf(phone)) await assertInStep(phone, chat, said);
    });
  });
  await fc.assert(property.afterEach(killPhones), { seed: 20270106, numRuns: runs, endOnFailure: true });
});
