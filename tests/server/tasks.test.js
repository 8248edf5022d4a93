import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';
import { DAY } from '../../domain/durations.js';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ env: { RATE_LIMITS: 'off' } });
after(server.stop);
beforeEach(() => server.clock.set('2027-03-01T09:00:00Z'));

/** A group of three in Nairobi whose first member is its admin, and someone who is not in it. */
async function newGroup() {
  const [admin, ben, cara, outsider] = await Promise.all(
    ['Admin', 'Ben', 'Cara', 'Outsider'].map((name) => server.signIn({ name })),
  );
  const { id } = await admin.post('/conversations', { type: 'group', title: 'Chama', memberIds: [ben.id, cara.id] });
  const chat = `/conversations/${id}`;
  return { admin, ben, cara, outsider, id, chat, tasks: `${chat}/tasks`, rounds: `${chat}/rounds` };
}

const list = async (user, path) => (await user.get(path)).items;
const titles = async (user, path) => (await list(user, path)).map(({ title }) => title);
const alertCodes = async (user) => (await list(user, '/notifications')).map(({ code }) => code).sort();
const logOf = async (user, chat) =>
  (await list(user, `${chat}/messages?after=1`))
    .map(({ card, system }) => card?.type ?? system?.code)
    .filter((code) => code !== 'added');
const sweepAt = (time) => {
  server.clock.set(time);
  return server.sweep();
};

for (const type of ['task', 'round']) {
  test(`a deleted ${type}'s card loses its title, and an undo brings it back`, async () => {
    const { admin, ben, chat } = await newGroup();
    const { id } = await admin.post(`${chat}/${type}s`, { title: 'Surprise party' });
    const cardData = async () => (await list(ben, `${chat}/messages?after=1`)).find(({ card }) => card).card.data;
    await admin.delete(`/${type}s/${id}`);
    assert.deepEqual(await cardData(), { id, goneCode: `${type}_gone` });
    await admin.post(`/${type}s/${id}/restore`, {});
    assert.deepEqual(await cardData(), { id, title: 'Surprise party' });
  });
}

describe('tasks', () => {
  test('a repeated create or tick leaves one task, one card, one line and one alert', async () => {
    const { admin, ben, chat, tasks } = await newGroup();
    const body = { id: randomUUID(), title: '  Buy\n rice ', assigneeId: ben.id };
    await Promise.all([admin.post(tasks, body), admin.post(tasks, body)]);
    await assertRefused(ben.post(tasks, body), 409, 'id_taken');
    await ben.patch(`/tasks/${body.id}`, { done: true });
    const task = await admin.patch(`/tasks/${body.id}`, { done: true });

    assert.deepEqual([task.title, task.doneBy.name, task.doneAt], ['Buy rice', 'Ben', '2027-03-01T09:00:00.000Z']);
    assert.deepEqual(await logOf(ben, chat), ['task', 'task_done']);
    assert.deepEqual([await alertCodes(ben), await alertCodes(admin)], [['task_assigned'], ['task_done']]);
  });

  test('bad input is refused with its cause, beside its field', async () => {
    const { admin, outsider, tasks } = await newGroup();
    const cases = [
      [{ title: ' \u200b' }, 'title', 'task_title_empty'],
      [{ title: 'x'.repeat(201) }, 'title', 'task_title_too_long'],
      [{ dueDate: '2027-02-30' }, 'dueDate', 'task_date_impossible'],
      [{ dueDate: '0000-01-01' }, 'dueDate', 'task_date_impossible'],
      [{ repeat: 'weekly' }, 'dueDate', 'task_repeat_needs_date'],
      [{ assigneeId: outsider.id }, 'assigneeId', 'assignee_not_member'],
    ];
    const { id } = await admin.post(tasks, { title: 'Kept' });
    for (const [fields, field, code] of cases) {
      const error = await assertRefused(admin.post(tasks, { title: 'Rice', ...fields }), 400, code);
      assert.deepEqual(error.fields, { [field]: code });
      await assertRefused(admin.patch(`/tasks/${id}`, fields), 400, code);
    }
    assert.deepEqual(await titles(admin, tasks), ['Kept']);
  });

  test('who may read, tick and delete', async () => {
    const { admin, ben, cara, outsider, tasks } = await newGroup();
    const assigned = `/tasks/${(await ben.post(tasks, { title: 'A', assigneeId: admin.id })).id}`;
    const anyones = `/tasks/${(await ben.post(tasks, { title: 'B' })).id}`;
    for (const call of [
      () => outsider.get(tasks),
      () => outsider.patch(anyones, { done: true }),
      () => outsider.delete(anyones),
    ]) {
      await assertRefused(call(), 403, 'not_a_member');
    }
    await assertRefused(cara.patch(assigned, { done: true }), 403, 'task_not_yours');
    await assertRefused(cara.patch(assigned, { assigneeId: null }), 403, 'task_not_yours');
    await assertRefused(cara.delete(anyones), 403, 'task_creator_only');
    assert.ok((await cara.patch(anyones, { done: true })).done);
    assert.ok((await ben.patch(assigned, { done: true })).done);
    await admin.delete(anyones);
    assert.deepEqual(await titles(cara, tasks), ['A']);
    await admin.post(`${anyones}/restore`, {});
    assert.deepEqual(await titles(cara, tasks), ['A', 'B']);

    await admin.delete(anyones);
    await sweepAt(Date.parse('2027-03-01T09:00:00Z') + 8 * DAY);
    await assertRefused(admin.post(`${anyones}/restore`, {}), 409, 'undo_too_late');
  });

  test('a block in a direct chat also stops tasks and shared notes', async () => {
    const { ben, cara } = await newGroup();
    const { id } = await ben.post('/conversations', { type: 'direct', memberIds: [cara.id] });
    await cara.put(`/blocks/${ben.id}`);
    await assertRefused(ben.post(`/conversations/${id}/tasks`, { title: 'Hi' }), 403, 'cannot_message_person');
    await assertRefused(
      ben.post('/notes', { conversationId: id, text: 'Hi', shared: true }),
      403,
      'cannot_message_person',
    );
  });

  test('edits at the same moment merge field by field', async () => {
    const { admin, ben, tasks } = await newGroup();
    const path = `/tasks/${(await ben.post(tasks, { title: 'Rice' })).id}`;
    await Promise.all([
      admin.patch(path, { title: 'Brown rice' }),
      ben.patch(path, { dueDate: '2027-03-05', done: true }),
    ]);
    const [{ title, dueDate, done }] = await list(ben, tasks);
    assert.deepEqual([title, dueDate, done], ['Brown rice', '2027-03-05', true]);
  });

  test('a pasted list leaves one line, and a tick among its tasks travels alone', async () => {
    const { admin, ben, id, chat, tasks } = await newGroup();
    const batch = {
      id: randomUUID(),
      tasks: Array.from({ length: 100 }, (_, at) => ({ id: randomUUID(), title: `${at}` })),
    };
    await admin.post(`${tasks}/batch`, batch);
    assert.equal((await admin.post(`${tasks}/batch`, batch)).items[99].title, '99');
    assert.deepEqual(await logOf(ben, chat), ['tasks_added']);

    const first = await ben.get(`${tasks}?since=0&limit=60`);
    const rest = await ben.get(`${tasks}?since=0&limit=60&cursor=${first.next}`);
    assert.equal(new Set([...first.items, ...rest.items].map((task) => task.id)).size, 100);

    const socket = await ben.connect();
    const [ticked, deleted] = batch.tasks.map((task) => task.id);
    await admin.patch(`/tasks/${ticked}`, { done: true });
    await socket.settle();
    assert.deepEqual(socket.all('changed', { module: 'tasks' }), [{ type: 'changed', module: 'tasks', id }]);
    await admin.delete(`/tasks/${deleted}`);
    const changes = await list(ben, `${tasks}?since=${rest.items.at(-1).rev}`);
    assert.deepEqual(
      changes.map((task) => [task.id, task.done, task.title]),
      [
        [ticked, true, '0'],
        [deleted, undefined, undefined],
      ],
    );
    await socket.close();
  });

  test('a task links only to a message of its own chat', async () => {
    const { admin, ben, chat, tasks } = await newGroup();
    const message = await ben.post(`${chat}/messages`, { body: 'We need chairs' });
    const task = await admin.post(tasks, { title: 'Chairs', messageId: message.id });
    assert.deepEqual([task.messageId, task.messageSeq], [message.id, message.seq]);
    const other = await admin.post('/conversations', { type: 'direct', memberIds: [ben.id] });
    await assertRefused(admin.post(`/conversations/${other.id}/tasks`, { title: 'X', messageId: message.id }), 404);
  });

  test('T2: 5 March in Nairobi is 5 March in Dakar and Praia, and reminds once that Nairobi morning', async () => {
    const { admin, chat, tasks } = await newGroup();
    const [dakar, praia] = await Promise.all(['SN', 'CV'].map((country) => server.signIn({ country })));
    for (const { id: userId } of [dakar, praia]) await admin.post(`${chat}/members`, { userId });
    await admin.post(tasks, { title: 'Report', assigneeId: dakar.id, dueDate: '2027-03-05' });
    for (const user of [admin, dakar, praia]) assert.equal((await list(user, tasks))[0].dueDate, '2027-03-05');
    const [mine] = (await dakar.get('/me/tasks')).tasks;
    assert.deepEqual([mine.dueDate, mine.timeZone, mine.conversationTitle], ['2027-03-05', 'Africa/Nairobi', 'Chama']);

    const reminders = async () => (await alertCodes(dakar)).filter((code) => code === 'task_due').length;
    for (const [time, count] of [
      ['04:59', 0],
      ['05:00', 1],
      ['05:01', 1],
    ]) {
      await sweepAt(`2027-03-05T${time}:00Z`);
      assert.equal(await reminders(), count, time);
    }
  });

  test('a monthly task goes from the 31st to the 30th and back, and unticking takes the next one away', async () => {
    const { admin, tasks } = await newGroup();
    const openTasks = async () => (await list(admin, tasks)).filter(({ done }) => !done);
    const openDates = async () => (await openTasks()).map(({ dueDate }) => dueDate);
    const { id } = await admin.post(tasks, { title: 'Rent', dueDate: '2027-03-31', repeat: 'monthly' });
    for (const [done, dueDate] of [
      [true, '2027-04-30'],
      [false, '2027-03-31'],
      [true, '2027-04-30'],
    ]) {
      await admin.patch(`/tasks/${id}`, { done });
      assert.deepEqual(await openDates(), [dueDate]);
    }
    await admin.patch(`/tasks/${(await openTasks())[0].id}`, { done: true });
    assert.deepEqual(await openDates(), ['2027-05-31']);
  });

  test('a newcomer sees open tasks only, and removal ends access and unassigns', async () => {
    const { admin, ben, outsider, chat, tasks } = await newGroup();
    const old = await admin.post(tasks, { title: 'Old', done: true });
    await admin.post(tasks, { title: 'Open', assigneeId: ben.id });
    await admin.post(`${chat}/members`, { userId: outsider.id });
    assert.deepEqual(await titles(outsider, tasks), ['Open']);
    await assertRefused(outsider.patch(`/tasks/${old.id}`, {}), 404, 'task_gone');

    await admin.delete(`${chat}/members/${ben.id}`);
    await assertRefused(ben.get(tasks), 403);
    assert.deepEqual((await ben.get('/me/tasks')).tasks, []);
    assert.equal((await list(outsider, tasks))[0].assigneeId, null);
  });
});

describe('contribution rounds', () => {
  const WEEKLY = { title: 'Saturday', amountMinor: 250_000, dueDate: '2027-03-06', repeat: 'weekly' };
  const tick = (by, round, member, done = true) => by.put(`/rounds/${round.id}/shares/${member.id}`, { done });
  const counts = ({ missingCount, waitingCount, paidCount }) => [missingCount, waitingCount, paidCount];

  test('a tick waits for an admin, and once confirmed only an admin removes it', async () => {
    const { admin, ben, cara, outsider, rounds } = await newGroup();
    await assertRefused(ben.post(rounds, { ...WEEKLY, needsConfirmation: true }), 403, 'round_admin_only');
    await assertRefused(admin.post(rounds, { ...WEEKLY, dueDate: '2027-02-28' }), 400, 'round_date_past');
    const round = await admin.post(rounds, { ...WEEKLY, needsConfirmation: true });
    await assertRefused(outsider.get(`/rounds/${round.id}/shares`), 403);
    await assertRefused(tick(ben, round, cara), 403, 'round_admin_only');
    await assertRefused(tick(admin, round, outsider), 404, 'round_no_share');

    await Promise.all([tick(ben, round, ben), tick(ben, round, ben), tick(cara, round, cara)]);
    const confirmed = await tick(admin, round, ben);
    assert.deepEqual([counts(confirmed.round), confirmed.share.confirmedBy.name], [[1, 1, 1], 'Admin']);
    assert.equal((await tick(ben, round, ben)).share.status, 'paid');
    await assertRefused(tick(ben, round, ben, false), 403, 'round_tick_confirmed');
    await assertRefused(admin.patch(`/rounds/${round.id}`, { amountMinor: 1 }), 400, 'round_amount_fixed');
    assert.deepEqual(counts(await admin.patch(`/rounds/${round.id}`, { needsConfirmation: false })), [1, 0, 2]);
  });

  test('a nudge reaches only those missing, once a day', async () => {
    const { admin, ben, cara, rounds } = await newGroup();
    const round = await admin.post(rounds, WEEKLY);
    const nudge = (by, id = randomUUID()) => by.post(`/rounds/${round.id}/nudge`, { id });
    const nudgesOf = async (user) => (await alertCodes(user)).filter((code) => code === 'round_nudge').length;
    await tick(ben, round, ben);
    await assertRefused(nudge(ben), 403, 'round_admin_only');
    const id = randomUUID();
    await nudge(admin, id);
    await nudge(admin, id);
    await assertRefused(nudge(admin), 409, 'round_nudged_today');
    server.clock.set('2027-03-01T21:00:00Z');
    await nudge(admin);
    assert.deepEqual(await Promise.all([admin, ben, cara].map(nudgesOf)), [0, 0, 2]);
  });

  test('it repeats when its day ends, keeps the past round, and takes a late tick there', async () => {
    const { admin, ben, cara, rounds } = await newGroup();
    const first = await admin.post(rounds, WEEKLY);
    await tick(ben, first, ben);
    await sweepAt('2027-03-06T20:59:59Z');
    assert.equal((await list(ben, rounds)).length, 1);
    assert.deepEqual(
      [await alertCodes(ben), await alertCodes(cara)],
      [['round_started'], ['round_started', 'task_due']],
    );

    await sweepAt('2027-03-06T21:00:00Z');
    await server.sweep();
    await tick(cara, first, cara);
    const summary = (await list(ben, rounds)).map((round) => [
      round.number,
      round.dueDate,
      round.closed,
      round.paidCount,
    ]);
    assert.deepEqual(summary.sort(), [
      [1, '2027-03-06', true, 2],
      [2, '2027-03-13', false, 0],
    ]);

    const [second] = (await admin.get('/me/tasks')).rounds;
    assert.deepEqual(second.me, { id: admin.id, isAdmin: true, isDirect: false });
    await admin.patch(`/rounds/${second.id}`, { closed: true });
    await sweepAt('2027-03-20T09:00:00Z');
    assert.equal((await list(ben, rounds)).length, 2);
  });

  test('it expects newcomers, stops waiting for leavers, and keeps what they paid', async () => {
    const { admin, ben, cara, outsider, chat, rounds } = await newGroup();
    const round = await admin.post(rounds, { title: 'Gift' });
    await tick(ben, round, ben);
    await admin.post(`${chat}/members`, { userId: outsider.id });
    for (const { id } of [ben, cara]) await admin.delete(`${chat}/members/${id}`);
    const shares = await list(admin, `/rounds/${round.id}/shares`);
    assert.deepEqual(shares.map(({ person, status }) => `${person.name} ${status}`).sort(), [
      'Admin missing',
      'Ben paid',
      'Outsider missing',
    ]);

    await tick(admin, round, outsider);
    assert.ok((await tick(admin, round, admin)).round.closed);
    assert.equal((await logOf(admin, chat)).at(-1), 'round_complete');
    assert.ok(!(await tick(admin, round, admin, false)).round.closed);
  });
});

describe('notes', () => {
  const texts = async (user, path) => (await list(user, path)).map(({ text }) => text);

  test('a note is private until shared, and disappears from other phones when unshared', async () => {
    const { admin, ben, outsider, id } = await newGroup();
    const notes = `/notes?conversationId=${id}`;
    const note = `/notes/${(await ben.post('/notes', { conversationId: id, text: 'Secret' })).id}`;
    assert.deepEqual(await list(admin, `${notes}&since=0`), []);
    await assertRefused(admin.post(`${note}/edits`, { baseText: '', text: 'x' }), 404, 'note_gone');
    await assertRefused(admin.delete(note), 404, 'note_gone');

    await ben.patch(note, { shared: true });
    assert.deepEqual(await texts(admin, notes), ['Secret']);
    await assertRefused(outsider.patch(note, {}), 403);
    await assertRefused(admin.patch(note, { shared: false }), 403, 'note_owner_only');
    await ben.patch(note, { shared: false });
    assert.deepEqual(Object.keys((await list(admin, `${notes}&since=0`))[0]).sort(), ['deleted', 'id', 'rev']);
  });

  test('T1: a line added offline joins one added meanwhile, once', async () => {
    const { ben, cara, id } = await newGroup();
    const note = await ben.post('/notes', { conversationId: id, text: 'Rice', shared: true });
    const edits = `/notes/${note.id}/edits`;
    await ben.post(edits, { baseText: 'Rice', text: 'Rice\nOil' });
    const queued = { id: randomUUID(), baseText: 'Rice', text: 'Rice\nSalt' };
    assert.equal((await cara.post(edits, queued)).text, 'Rice\nOil\nSalt');
    await ben.post(edits, { baseText: 'Rice\nOil\nSalt', text: 'Rice\nOil\nSalt 2' });
    assert.equal((await cara.post(edits, queued)).text, 'Rice\nOil\nSalt 2');

    const clash = await cara.post(edits, { baseText: 'Rice\nOil\nSalt', text: 'Rice\nOil\nSalt 3' });
    assert.deepEqual([clash.text, clash.conflicted], ['Rice\nOil\nSalt 2\nSalt 3', true]);
  });

  test('private notes leave with their owner, and shared ones stay', async () => {
    const { admin, ben, id, chat } = await newGroup();
    await ben.post('/notes', { conversationId: id, text: 'Mine' });
    await ben.post('/notes', { conversationId: id, text: 'Ours', shared: true });
    await ben.delete(`${chat}/members/${ben.id}`);
    assert.deepEqual(
      [await texts(ben, '/notes'), await texts(admin, `/notes?conversationId=${id}`)],
      [['Mine'], ['Ours']],
    );
  });
});

test('an export holds the user’s things, and deleting the account erases their notes and name', async () => {
  const { admin, ben, id, tasks, rounds } = await newGroup();
  await ben.post(tasks, { title: 'Chairs', done: true });
  const round = await ben.post(rounds, { title: 'Gift' });
  const ticked = await ben.put(`/rounds/${round.id}/shares/${ben.id}`, { done: true });
  await ben.post('/notes', { text: 'Diary' });
  await ben.post('/notes', { conversationId: id, text: 'Alone', shared: true });
  const joint = await ben.post('/notes', { conversationId: id, text: 'Joint', shared: true });
  await admin.post(`/notes/${joint.id}/edits`, { baseText: 'Joint', text: 'Joint work' });
  const { tasks: exported } = await ben.get('/me/export');
  assert.deepEqual(
    Object.values(exported).map(({ length }) => length),
    [1, 1, 3],
  );

  await ben.delete('/me');
  const since = `since=${ticked.share.rev}`;
  const kept = await server.ctx.db.selectFrom('notes').select('text').where('ownerId', '=', ben.id).execute();
  assert.deepEqual(kept.map(({ text }) => text).sort(), ['', '', 'Joint work']);
  assert.equal((await list(admin, `${tasks}?${since}`))[0].doneBy.name, '');
  const [share] = await list(admin, `/rounds/${round.id}/shares?${since}`);
  assert.deepEqual([share.status, share.person.name], ['paid', '']);
});
