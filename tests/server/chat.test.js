import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { CHAT_LIMITS } from '../../domain/limits/chat.js';
import { inTransaction } from '../../server/core/database/transaction.js';
import * as s from '../../server/core/schema.js';
import { openDirectChat } from '../../server/modules/chat/conversations.js';
import { postMessage } from '../../server/modules/chat/log.js';
import { followMembers } from '../../server/modules/chat/membership.js';
import { allowSharedCard } from '../../server/modules/chat/shared-cards.js';
import { directChat, fillChat, groupChat, makePeople, messagesOf, say, sendFrame } from '../support/chat.js';
import { assertRefused } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { jpeg } from '../support/pictures.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const people = (...names) => Promise.all(names.map((name) => server.signIn({ name })));
const summaryOf = (user, chat) => user.get(`/conversations/${chat.id}`);
const seqsOf = (messages) => messages.map(({ seq }) => seq);
const linesOf = async (user, chat) => (await messagesOf(user, chat)).flatMap(({ system }) => system?.code ?? []);
const statusOfFile = async (user, url) => (await user.request('GET', url)).status;

async function pair() {
  const [ann, ben] = await people('Ann', 'Ben');
  return { ann, ben, chat: await directChat(ann, ben) };
}

async function sendPhoto(user, chat) {
  const { url } = await user.upload(await jpeg(), { purpose: 'chat' });
  return say(user, chat, 'Look', { kind: 'image', mediaUrl: url });
}

describe('the log', () => {
  test('a pair has one direct chat, even when both start it at once', async () => {
    const [ann, ben] = await people('Ann', 'Ben');
    const chats = await Promise.all([directChat(ann, ben), directChat(ben, ann), directChat(ann, ben)]);
    assert.equal(new Set(chats.map(({ id }) => id)).size, 1);
    assert.deepEqual([chats[0].peer.name, chats[0].timeZone], ['Ben', 'Africa/Nairobi']);
    await assertRefused(directChat(ann, ann), 400, 'cannot_message_self');
    await assertRefused(directChat(ann, { id: randomUUID() }), 404, 'user_not_found');
  });

  test('messages sent together get gap-free seqs in the order sent, and repeats are stored once', async () => {
    const { ann, ben, chat } = await pair();
    const [a, b] = await Promise.all([ann.connect(), ben.connect()]);
    [a, b].forEach(({ ws }) => ws.setMaxListeners(0));
    const ids = Array.from({ length: 40 }, randomUUID);
    const answers = await Promise.all([
      ...ids.map((id, at) => sendFrame(a, chat, { id, body: `a${at}` })),
      ...ids.map((_, at) => sendFrame(b, chat, { body: `b${at}` })),
      ...ids.slice(0, 3).map((id) => say(ann, chat, 'a again', { id })),
    ]);
    assert.ok(answers.every(({ status }) => status === 'sent'));
    const stored = await messagesOf(ben, chat, '?after=0&limit=500');
    assert.deepEqual(
      seqsOf(stored),
      Array.from({ length: 80 }, (_, at) => at + 1),
    );
    const fromBen = stored.filter(({ senderId }) => senderId === ben.id).map(({ body }) => body);
    assert.deepEqual(
      fromBen,
      ids.map((_, at) => `b${at}`),
    );
    assert.equal((await sendFrame(b, chat, { id: ids[0], body: 'Mine now' })).error.code, 'id_taken');
    assert.equal(b.all('message.new').length, 40);
  });

  test('pages go forwards, backwards and by revision', async () => {
    const { ann, ben, chat } = await pair();
    await fillChat(server.ctx, chat, ann, 7);
    const page = (query) => ben.get(`/conversations/${chat.id}/messages?limit=3&${query}`);
    const latest = await page('');
    assert.deepEqual(seqsOf(latest.items), [5, 6, 7]);
    assert.deepEqual(seqsOf((await page(`cursor=${latest.next}`)).items), [2, 3, 4]);
    assert.deepEqual(seqsOf((await page('before=3')).items), [1, 2]);
    const forwards = await page('after=2');
    assert.deepEqual(seqsOf((await page(`after=2&cursor=${forwards.next}`)).items), [6, 7]);
    await ben.put(`/messages/${forwards.items[0].id}/reaction`, { emoji: '👍🏿' });
    const changed = await page('since=6');
    assert.deepEqual([seqsOf(changed.items), changed.rev, changed.next], [[3, 7], 8, null]);
  });

  test('a sync names only what changed, and a cursor that is not ours gives everything', async () => {
    const { ann, ben, chat } = await pair();
    const group = await groupChat(ann, [ben]);
    const { cursor } = await ben.get('/sync');
    assert.deepEqual((await ben.get(`/sync?since=${cursor}`)).items, []);
    await say(ann, chat, 'News');
    await ann.delete(`/conversations/${group.id}/members/${ben.id}`);
    const { items, removedIds } = await ben.get(`/sync?since=${cursor}`);
    assert.deepEqual([items.map(({ id, unread }) => [id, unread]), removedIds], [[[chat.id, 1]], [group.id]]);

    const [origin] = cursor.split('.');
    for (const since of ['', '0', 'other.5:5:', `${origin}.9:3:`, `${origin}.3:9:9`, `${origin}.5:999999999999:`]) {
      const answer = await ben.get(`/sync?since=${since}`);
      assert.deepEqual([answer.isFull, answer.items.length], [true, 1], since);
    }
  });

  test('a sync does not skip a message that commits after a later one', async () => {
    const { ann, ben, chat } = await pair();
    const group = await groupChat(ann, [ben]);
    const before = await ben.get('/sync');
    let meanwhile;
    await inTransaction(server.ctx, async (ctx) => {
      await postMessage(ctx, chat.id, { senderId: ann.id, card: { type: 'slow', data: {} } });
      meanwhile = say(ann, group, 'Quick').then(() => ben.get(`/sync?since=${before.cursor}`));
      // The embedded database has one connection, so nothing can overtake a transaction there.
      if (ctx.config.database.url) await meanwhile;
    });
    const first = await meanwhile;
    const second = await ben.get(`/sync?since=${first.cursor}`);
    assert.deepEqual([...first.items, ...second.items].map(({ id }) => id).sort(), [chat.id, group.id].sort());
  });

  test('receipts go only to senders, never back, and never past the end', async () => {
    const [ann, ben, cal] = await people('Ann', 'Ben', 'Cal');
    const group = await groupChat(ann, [ben, cal]);
    const [a, b, c] = await Promise.all([ann, ben, cal].map((user) => user.connect()));
    const { seq } = await sendFrame(a, group, { body: 'Hello' });
    const receipt = (socket, status, seq) => socket.send({ type: `message.${status}`, conversationId: group.id, seq });

    receipt(b, 'read', 999);
    assert.equal((await a.next('message.status', { userId: ben.id, status: 'read' })).seq, seq);
    assert.equal((await messagesOf(ann, group)).at(-1).status, 'sent');
    receipt(b, 'delivered', 1);
    receipt(c, 'delivered', seq);
    await a.next('message.status', { userId: undefined, status: 'delivered', seq });
    receipt(c, 'read', seq);
    await a.next('message.status', { userId: undefined, status: 'read', seq });

    await Promise.all([a, b, c].map((socket) => socket.settle()));
    assert.deepEqual([a.all('message.status', { userId: ben.id }).length, c.all('message.status')], [1, []]);
    assert.equal((await messagesOf(ann, group)).at(-1).status, 'read');
    await say(ann, group, 'Later');
    assert.equal((await summaryOf(ben, group)).unread, 1);

    await ben.post(`/conversations/${group.id}/read`, { seq: seq + 1 });
    await cal.delete(`/conversations/${group.id}/members/${cal.id}`);
    await a.next('message.status', { userId: undefined, status: 'read', seq: seq + 1 });
  });

  test('replies, mentions, edits and reactions', async () => {
    const [ann, ben, cal] = await people('Ann', 'Ben', 'Cal');
    const [group, other] = [await groupChat(ann, [ben]), await directChat(ann, cal)];
    const first = await say(ann, group, 'First');
    const reply = await say(ben, group, '@Ann yes', { replyToId: first.id, mentionIds: [ann.id, cal.id] });
    assert.deepEqual([reply.replyToSeq, reply.mentionIds, reply.senderName], [first.seq, [ann.id], 'Ben']);
    await assertRefused(say(ann, other, 'Leak', { replyToId: first.id }), 400, 'message_not_found');

    const b = await ben.connect();
    await assertRefused(ben.patch(`/messages/${first.id}`, { body: 'Forged' }), 403, 'cannot_edit_message');
    await assertRefused(cal.get(`/messages/${first.id}`), 404, 'message_not_found');
    await assertRefused(ben.delete(`/messages/${first.id}`), 403, 'cannot_delete_message');
    await ann.patch(`/messages/${first.id}`, { body: 'Better' });
    const edited = await b.next('message.changed', { body: 'Better' });
    assert.ok(edited.editedAt && edited.seq === first.seq && edited.rev > reply.rev);

    const react = (user, emoji) => user.put(`/messages/${first.id}/reaction`, { emoji });
    await Promise.all([react(ann, '🇰🇪'), react(ben, ':jollof:')]);
    const reacted = await react(ben, '🇰🇪');
    assert.deepEqual([reacted.reactions, reacted.myReaction], [[{ emoji: '🇰🇪', count: 2 }], '🇰🇪']);
    await react(ben, null);
    assert.deepEqual(
      (await ben.get(`/messages/${first.id}/reactions`)).items.map(({ name }) => name),
      ['Ann'],
    );
    for (const emoji of ['buy now', '👍👍', '', ':not-ours:']) {
      await assertRefused(react(ben, emoji), 400, 'reaction_not_emoji');
    }
  });
});

describe('refusals', () => {
  test('bad frames are refused one by one, and the socket carries on', async () => {
    const { ann, chat } = await pair();
    const { chat: foreign, ben: outsider } = await pair();
    const a = await ann.connect();
    const { url } = await outsider.upload(await jpeg(), { purpose: 'chat' });
    const own = await ann.upload(await jpeg(), { purpose: 'chat' });
    for (const [target, fields, code] of [
      [chat, { body: 'x'.repeat(CHAT_LIMITS.textLength + 1) }, 'field_too_long'],
      [chat, { body: ' \n' }, 'message_empty'],
      [chat, { body: 'nul\0' }, 'field_invalid'],
      [chat, { kind: 'hologram', body: 'x' }, 'field_invalid'],
      [chat, { kind: 'system', body: 'x' }, 'field_invalid'],
      [chat, { kind: 'call' }, 'field_invalid'],
      [chat, { kind: 'card', card: { type: 'order', data: { status: 'paid' } } }, 'card_not_shareable'],
      [chat, { kind: 'sticker', body: 'no-such' }, 'unknown_expression'],
      [chat, { kind: 'image' }, 'field_missing'],
      [chat, { kind: 'image', mediaUrl: url }, 'media_not_yours'],
      [chat, { kind: 'voice', mediaUrl: own.url }, 'media_wrong_kind'],
      [foreign, { body: 'Intruding' }, 'not_a_member'],
      [{ id: randomUUID() }, { body: 'Nowhere' }, 'not_a_member'],
    ]) {
      const { status, error } = await sendFrame(a, target, fields);
      assert.deepEqual([status, error.code], ['failed', code]);
      assert.doesNotMatch(error.message, /^errors\./);
    }
    for (const type of ['typing.start', 'message.read']) {
      a.send({ type, conversationId: foreign.id, seq: 1 });
      assert.equal((await a.next('error')).error.code, 'not_a_member');
    }
    await assertRefused(messagesOf(ann, foreign), 403, 'not_a_member');

    await sendFrame(a, chat, { body: 'Paid', card: { type: 'order', data: {} }, system: { code: 'left' }, seq: 9 });
    const [plain] = await messagesOf(ann, chat);
    assert.deepEqual([plain.seq, plain.card, plain.system], [1, undefined, undefined]);
  });

  test('a flood is told to wait, and others still get through', async () => {
    const [{ ann, chat }, calm] = [await pair(), await pair()];
    const a = await ann.connect();
    for (let n = 0; n < 1500; n++)
      a.send({ type: 'message.send', id: randomUUID(), conversationId: chat.id, body: 'x' });
    assert.equal((await a.next('message.status', { status: 'failed' })).error.status, 429);
    assert.equal((await say(calm.ann, calm.chat, 'Still here')).seq, 1);
  });

  test('a personal block stops messages, typing, new chats and being added', async () => {
    const { ann, ben, chat } = await pair();
    const [cal] = await people('Cal');
    const [a, b] = await Promise.all([ann.connect(), ben.connect()]);
    await Promise.all([ben.put(`/blocks/${ann.id}`), ben.put(`/blocks/${cal.id}`)]);
    a.send({ type: 'typing.start', conversationId: chat.id });
    assert.equal((await sendFrame(a, chat, { body: 'Hey' })).error.code, 'cannot_message_person');
    await assertRefused(say(ben, chat, 'Hey'), 403, 'you_blocked_them');
    await assertRefused(directChat(cal, ben), 403, 'cannot_message_person');
    const group = await groupChat(ann, [ben, cal]);
    assert.deepEqual(group.memberIds, [ann.id, cal.id]);
    await assertRefused(ann.post(`/conversations/${group.id}/members`, { userId: ben.id }), 403, 'cannot_add_person');
    await b.settle();
    assert.deepEqual(b.all('typing'), []);
    await ben.delete(`/blocks/${ann.id}`);
    assert.equal((await sendFrame(a, chat, { body: 'Sorry' })).status, 'sent');
  });

  test('an account that a moderator blocks gets 403 on its open socket, and can still read', async () => {
    const { ann, ben, chat } = await pair();
    const [a, moderator] = [await ann.connect(), await server.signInModerator()];
    await ben.post('/reports', { targetType: 'user', targetId: ann.id, reason: 'spam' });
    const { items } = await moderator.get('/moderation/queue');
    await moderator.post(`/moderation/queue/${items.find(({ targetId }) => targetId === ann.id).id}/approve`, {});
    const { error } = await sendFrame(a, chat, { body: 'Spam' });
    assert.deepEqual([error.status, error.code], [403, 'account_blocked']);
    assert.deepEqual(await messagesOf(ann, chat), []);
  });

  test('new chats with strangers are limited, and those with fellow members are not', async () => {
    const [ann, ben] = await people('Ann', 'Ben');
    await groupChat(ben, [ann]);
    const [last, ...strangers] = await makePeople(server.ctx, CHAT_LIMITS.strangerChats.points + 1);
    const chats = [];
    for (const stranger of strangers) chats.push(await directChat(ann, stranger));
    await assertRefused(directChat(ann, last), 429, 'too_many_new_chats');
    assert.equal((await directChat(ann, ben)).type, 'direct');

    const pin = ({ id }) => ann.put(`/conversations/${id}/pin`, { isPinned: true });
    for (const chat of chats.slice(0, CHAT_LIMITS.pinnedChats)) await pin(chat);
    await assertRefused(pin(chats.at(-1)), 409, 'too_many_pins');
  });
});

describe('groups', () => {
  test('a new member sees nothing from before, and removal ends access at once', async () => {
    const [ann, ben, cal] = await people('Ann', 'Ben', 'Cal');
    const removals = [];
    followMembers(server.ctx, 'test', { removed: (ctx, { userId }) => void removals.push(userId) });
    const group = await groupChat(ann, [ben]);
    const members = `/conversations/${group.id}/members`;
    const earlier = await sendPhoto(ann, group);
    await assertRefused(ben.post(members, { userId: cal.id }), 403, 'admins_only');
    await ann.post(members, { userId: cal.id });
    const later = await sendPhoto(ann, group);
    assert.deepEqual(seqsOf(await messagesOf(cal, group, '?since=0')), [3, 4]);
    assert.deepEqual([await statusOfFile(cal, earlier.mediaUrl), await statusOfFile(cal, later.mediaUrl)], [404, 200]);

    const [a, c] = await Promise.all([ann.connect(), cal.connect()]);
    await ann.delete(`${members}/${cal.id}`);
    a.send({ type: 'typing.start', conversationId: group.id });
    await sendFrame(a, group, { body: 'Private' });
    assert.equal((await sendFrame(c, group, { body: 'Wait' })).error.code, 'not_a_member');
    assert.deepEqual([c.all('message.new'), c.all('typing'), removals], [[], [], [cal.id]]);
    assert.equal(await statusOfFile(cal, later.mediaUrl), 404);
    await assertRefused(messagesOf(cal, group), 403, 'not_a_member');
  });

  test('settings and roles leave lines, and the longest-standing member succeeds the last admin', async () => {
    const [ann, ben, cal] = await people('Ann', 'Ben', 'Cal');
    const group = await groupChat(ann, [cal]);
    const at = `/conversations/${group.id}`;
    await ann.post(`${at}/members`, { userIds: [ben.id] });
    await ann.patch(at, { title: ' Chama ', isAnnounceOnly: true });
    await assertRefused(say(ben, group, 'Me too'), 403, 'announce_only');
    await assertRefused(ben.patch(at, { title: 'Mine' }), 403, 'admins_only');
    await assertRefused(ann.patch(at, { timeZone: 'Mars/Olympus' }), 400, 'field_invalid');
    await ann.patch(`${at}/members/${ben.id}`, { isAdmin: true });
    const notice = await say(ben, group, 'Now I can');
    assert.equal((await ann.delete(`/messages/${notice.id}`)).removal, 'deleted');
    await ann.patch(`${at}/members/${ben.id}`, { isAdmin: false });
    await ann.delete(`${at}/members/${ann.id}`);

    const { adminIds, title, unread } = await summaryOf(cal, group);
    assert.deepEqual([adminIds, title, unread], [[cal.id], 'Chama', 0]);
    const lines = 'created added renamed announce_only_on promoted demoted left admin_succeeded';
    assert.deepEqual(await linesOf(cal, group), lines.split(' '));
  });

  test('an invite link works until it is revoked, but not for someone who was removed', async () => {
    const [ann, ben, cal] = await people('Ann', 'Ben', 'Cal');
    const group = await groupChat(ann, []);
    const invite = `/conversations/${group.id}/invite`;
    const { code } = await ann.post(invite);
    assert.equal((await ben.get(`/invites/${code}`)).memberCount, 1);
    await Promise.all([ben.post(`/invites/${code}/join`), ben.post(`/invites/${code}/join`)]);
    assert.deepEqual(await linesOf(ann, group), ['created', 'joined']);
    await assertRefused(ben.get(invite), 403, 'admins_only');
    await ann.delete(`/conversations/${group.id}/members/${ben.id}`);
    await assertRefused(ben.post(`/invites/${code}/join`), 403, 'removed_from_group');
    await ann.delete(invite);
    await assertRefused(cal.post(`/invites/${code}/join`), 404, 'invite_not_found');
    assert.notEqual((await ann.post(invite)).code, code);
  });

  test('a group holds 1,000, and a message to them takes no more queries than one to two', async (t) => {
    const [ann, ben, extra] = await people('Ann', 'Ben', 'Extra');
    const full = await groupChat(ann, [ben, ...(await makePeople(server.ctx, CHAT_LIMITS.groupSize - 2))]);
    const small = await groupChat(ann, [ben]);
    await assertRefused(ann.post(`/conversations/${full.id}/members`, { userId: extra.id }), 409, 'group_full');

    const [a, b] = await Promise.all([ann.connect(), ben.connect()]);
    const queries = t.mock.method(server.ctx.db.getExecutor(), 'executeQuery');
    const counts = [];
    for (const group of [small, full]) {
      queries.mock.resetCalls();
      await sendFrame(a, group, { body: 'Hello all' });
      await b.next('message.new', { conversationId: group.id, alert: true });
      counts.push(queries.mock.callCount());
    }
    assert.ok(counts[0] > 0 && counts[1] <= counts[0], `Queries: ${counts}`);
  });
});

describe('other modules', () => {
  test("a server's card alerts under its own module, and is not sent if its transaction fails", async () => {
    const { ann, ben, chat } = await pair();
    const b = await ben.connect();
    await ben.put('/notification-prefs/market', { enabled: false });
    const card = { senderId: ann.id, card: { type: 'order', data: {} }, alert: { module: 'market', kind: 'offer' } };
    const failing = inTransaction(server.ctx, async (ctx) => {
      await postMessage(ctx, chat.id, card);
      throw new Error('Sold out');
    });
    await assert.rejects(failing, /Sold out/);
    const id = await postMessage(server.ctx, chat.id, card);
    await postMessage(server.ctx, chat.id, { ...card, id });
    await say(ann, chat, 'Typed');
    await b.settle();
    assert.deepEqual(
      b.all('message.new').map(({ seq, alert }) => [seq, alert]),
      [
        [1, false],
        [2, true],
      ],
    );
    await assertRefused(ann.patch(`/messages/${id}`, { body: 'Paid' }), 403, 'cannot_edit_message');
    await assertRefused(ann.delete(`/messages/${id}`), 403, 'cannot_delete_message');
  });

  test("only a direct chat's first alert belongs to the module that opened it", async () => {
    const [ann, ben] = await people('Ann', 'Ben');
    await ben.put('/notification-prefs/farms', { enabled: false });
    const id = await openDirectChat(server.ctx, ann, ben.id, { firstAlert: { module: 'farms', kind: 'contact' } });
    const b = await ben.connect();
    await say(ann, { id }, 'Any maize?');
    await say(ann, { id }, 'Hello?');
    assert.deepEqual([(await b.next('message.new')).alert, (await b.next('message.new')).alert], [false, true]);
  });

  test('a shared card holds what its module says, not what the client claims', async () => {
    const { ann, chat } = await pair();
    allowSharedCard(server.ctx, 'recipe', {
      schema: s.object({ recipeId: s.id }),
      resolve: (ctx, user, data) => ({ ...data, title: 'Jollof' }),
    });
    const share = (data) => say(ann, chat, 'Try it', { kind: 'card', card: { type: 'recipe', data } });
    const recipeId = randomUUID();
    assert.deepEqual((await share({ recipeId, priceMinor: 1 })).card.data, { recipeId, title: 'Jollof' });
    await assertRefused(share({}), 400, 'field_missing');
  });

  test('three reports hide a message and its photo, and a dismissal brings them back', async () => {
    const [ann, ...others] = await people('Ann', 'Ben', 'Cal', 'Dan', 'Eve');
    const [eve, moderator] = [others.at(-1), await server.signInModerator()];
    const group = await groupChat(ann, others);
    const { id, mediaUrl } = await sendPhoto(ann, group);
    const report = (user) => user.post('/reports', { targetType: 'message', targetId: id, reason: 'abuse' });
    await assertRefused(report(moderator), 404);
    assert.equal(await statusOfFile(moderator, mediaUrl), 404);
    for (const user of others.slice(0, 3)) await report(user);

    const seenByEve = async () => {
      const { unread, lastMessage } = await summaryOf(eve, group);
      return [unread, lastMessage.body, lastMessage.removal, await statusOfFile(eve, mediaUrl)];
    };
    assert.deepEqual(await seenByEve(), [0, '', 'hidden', 404]);
    assert.equal(await statusOfFile(moderator, mediaUrl), 200);
    const { items } = await moderator.get('/moderation/queue');
    await moderator.post(`/moderation/queue/${items.find(({ targetId }) => targetId === id).id}/reject`, {});
    assert.deepEqual(await seenByEve(), [1, 'Look', undefined, 200]);
    assert.equal(await statusOfFile(moderator, mediaUrl), 404);
  });

  test('an export holds what the user wrote, and deleting the account leaves neither that nor their name', async () => {
    const [ann, ben] = await people('Annabel', 'Ben');
    const [group, chat] = [await groupChat(ann, [ben]), await directChat(ann, ben)];
    await say(ann, group, 'Her words');
    await ann.put(`/messages/${(await say(ben, group, 'His words')).id}/reaction`, { emoji: '👍' });
    const exported = JSON.stringify((await ann.get('/me/export')).chat);
    assert.deepEqual([exported.includes('Her words'), exported.includes('His words')], [true, false]);

    const { rev } = await summaryOf(ben, group);
    await ann.delete('/me');
    assert.doesNotMatch(JSON.stringify(await messagesOf(ben, group)), /Her words|Annabel|👍/);
    assert.deepEqual(seqsOf(await messagesOf(ben, group, `?since=${rev}`)), [2, 3, 4, 5]);
    assert.deepEqual((await summaryOf(ben, group)).adminIds, [ben.id]);
    await assertRefused(say(ben, chat, 'Anyone?'), 403, 'chat_closed');
  });
});

describe('media', () => {
  test("deleting a photo ends its chat's access, and the file goes with its last forwarded copy", async () => {
    const { ann, ben, chat } = await pair();
    const [cal] = await people('Cal');
    const { id, mediaUrl, media } = await sendPhoto(ann, chat);
    assert.deepEqual([media.width, media.height, media.placeholder.slice(0, 10)], [640, 480, 'data:image']);
    assert.equal(await statusOfFile(cal, mediaUrl), 404);
    const copy = await say(ben, await directChat(ben, cal), '', { kind: 'image', mediaUrl, isForwarded: true });

    const deleted = await ann.delete(`/messages/${id}`);
    assert.deepEqual([deleted.body, deleted.mediaUrl, await statusOfFile(cal, mediaUrl)], ['', undefined, 200]);
    await ben.delete(`/messages/${copy.id}`);
    await eventually(async () => assert.equal(await statusOfFile(ann, mediaUrl), 404));
  });

  /** A second of silence and then a second of tone. */
  async function record(name, ...options) {
    const file = path.join(server.dataDir, name);
    const sound = 'aevalsrc=gte(t\\,1)*sin(440*2*PI*t):d=2:s=48000';
    execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', sound, ...options, file]);
    return readFile(file);
  }

  test('a voice note from any recorder becomes a small MP3 with its length and waveform', async () => {
    const { ann, ben, chat } = await pair();
    for (const recording of [
      await record('chrome.webm', '-c:a', 'libopus', '-live', '1'),
      await record('firefox.ogg', '-c:a', 'libopus'),
      await record('safari.mp4', '-c:a', 'aac', '-movflags', 'frag_keyframe+empty_moov'),
      await record('phone.m4a', '-c:a', 'aac'),
    ]) {
      const { url } = await ann.upload(recording, { purpose: 'chat' });
      const { media } = await say(ann, chat, '', { kind: 'voice', mediaUrl: url, durationMs: 1 });
      assert.ok(Math.abs(media.durationMs - 2000) < 100 && media.bytes < 7000, JSON.stringify(media));
      assert.deepEqual([media.waveform.length, media.waveform[5], media.waveform[30] > 90], [40, 0, true]);
      assert.equal((await ben.request('GET', url)).headers.get('content-type'), 'audio/mpeg');
    }
  });

  test('a recording that is cut short, or is no recording, is refused', async () => {
    const [ann] = await people('Ann');
    const upload = (content) => ann.upload(content, { purpose: 'chat' }, { fileName: 'note.m4a' });
    await assertRefused(upload((await record('cut.m4a', '-c:a', 'aac')).subarray(0, 300)), 415, 'file_damaged');
    await assertRefused(upload(Buffer.from('#EXTM3U\nother.mp3\n')), 415, 'file_type_refused');
  });
});
