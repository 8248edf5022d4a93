import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { addDays, endOfDay, todayIn } from '../../domain/dates.js';
import { eventually } from '../support/eventually.js';
import { makeChat } from './support/chat.js';
import { startJourneys } from './support/index.js';

const { server, open } = await startJourneys({ env: { RATE_LIMITS: 'off' } });

const DAKAR = { locale: 'fr-SN', timezoneId: 'Africa/Dakar' };

async function newGroup(names, person, title) {
  const people = [];
  for (const name of names) people.push(await server.signIn({ name, ...person }));
  const { id } = await makeChat(people[0], people.slice(1), title);
  return { people, id, chat: `/chats/${id}`, api: `/conversations/${id}` };
}

const tickBox = (phone, name) =>
  phone.page.getByRole('checkbox', { name, exact: true }).filter({ visible: true }).last();
const itemsOf = async (user, path) => (await user.get(path)).items;
const holds = (field, text) =>
  eventually(async () => assert.equal((await field.inputValue()).replaceAll('\u00a0', ' '), text));

test('tasks are added in a line, from a list and from a message, and ticked live in the chat', async () => {
  const { people, chat, api } = await newGroup(['Njeri Kamau', 'Brian Otieno'], {}, 'Kamau shop');
  const [njeri, brian] = people;
  await brian.post(`${api}/messages`, { body: 'The scale is broken again' });
  const [phone, other] = await Promise.all([open(njeri, chat), open(brian, chat)]);

  await phone.text('The scale is broken again').click({ delay: 700 });
  await phone.tap('Make a task');
  await phone.tap('Tomorrow');
  await phone.tap('Every week');
  await phone.shot('task-form');
  await phone.tap('Add task');

  await phone.tab(/Tasks/);
  await phone.tap('Add task');
  await phone.sees('Write a title first.');
  await phone.fill('Add a task', 'Pay the water bill');
  await phone.tap('Assign');
  await phone.tap('Brian Otieno');
  await phone.tap('Today');
  await phone.shot('task-line');
  await phone.field('Add a task').press('Enter');
  await phone.sees('Today · 1');

  await tickBox(other, 'Pay the water bill').click();
  await phone.sees(/Brian Otieno · Today, \d\d:\d\d/);
  await other.sees('Brian Otieno finished “Pay the water bill”');
  await other.shot('task-cards');

  await phone.setOffline(true);
  await phone.fill('Add a task', '1. Onions\n2. Tomatoes\n3. Salt');
  await phone.shot('task-paste');
  await phone.tap('Add 3 tasks');
  await tickBox(phone, 'Onions').click();
  await phone.tap('Salt');
  await phone.tap('Delete');
  await phone.sees('Later · 2');
  await phone.tap('Undo');
  await phone.sees('Later · 3');
  await phone.shot('task-list');
  await phone.setOffline(false);
  await other.tab(/Tasks/);
  await other.sees('Done · 2');
  await other.sees('Later · 3');

  await other.tap(/^The scale is broken again/);
  await other.tap('See the message it came from');
  await other.field('Message').waitFor();

  await njeri.post(`${api}/tasks`, { title: 'Count the crates', assigneeId: brian.id, dueDate: '2026-01-05' });
  await other.go('/');
  await other.tap(/My tasks/);
  await other.sees('Overdue · 1');
  await other.shot('my-tasks');
  await tickBox(other, 'Count the crates').click();
  await phone.sees('Done · 3');
});

test('a task for someone who has left meanwhile is refused, and its text is kept', async () => {
  const { people, chat, api } = await newGroup(['Njeri', 'Brian'], {}, 'Shop');
  const [njeri, brian] = people;
  const phone = await open(njeri, `${chat}?tab=tasks`);
  await phone.sees('No tasks yet');
  await phone.shot('tasks-empty');
  await phone.fill('Add a task', 'Lock up');
  await phone.tap('Assign');
  await phone.tap('Brian');
  await brian.delete(`${api}/members/${brian.id}`);
  await phone.tap('Add task');
  await phone.sees(/“Lock up” was not saved. That person is not in this chat/);
  await phone.shot('task-refused');
  await phone.tap('Options');
  await phone.tap('Edit');
  await phone.seesNo(/was not saved/);
  await holds(phone.field('Add a task'), 'Lock up');
  await phone.tap('Add task');
  await eventually(async () => assert.equal((await itemsOf(njeri, `${api}/tasks`)).length, 1));
});

test('T1: a shared note keeps a line written offline and one written meanwhile, and is sent as a message', async () => {
  const { people, id, chat, api } = await newGroup(['Njeri', 'Brian'], {}, 'Shop');
  const [njeri, brian] = people;
  const [phone, other] = await Promise.all(people.map((person) => open(person, `${chat}?tab=notes`)));
  await phone.tap('Write a note');
  await phone.fill('Note text', 'Market list');
  await phone.sees('Saved');
  assert.deepEqual(await itemsOf(brian, `/notes?conversationId=${id}`), []);
  await phone.page.getByRole('switch', { name: 'Share with this chat' }).first().click();
  await other.tap(/Market list/);
  await other.field('Note text').waitFor();

  await other.setOffline(true);
  await other.fill('Note text', 'Market list\nSa');
  await other.sees('Saved on this phone');
  await other.fill('Note text', 'Market list\nSalt');
  await phone.fill('Note text', 'Market list\nCafé');
  await eventually(async () => assert.match((await itemsOf(njeri, `/notes?conversationId=${id}`))[0].text, /Café/));
  await other.sees('Saved on this phone');
  await other.shot('note-offline');
  await other.setOffline(false);
  for (const each of [phone, other]) await holds(each.field('Note text'), 'Market list\nCafé\nSalt');
  await phone.shot('note');

  await phone.tap('Send as a message');
  await phone.tap('Send');
  await eventually(async () =>
    assert.equal((await itemsOf(brian, `${api}/messages?after=0`)).at(-1).body, 'Market list\nCafé\nSalt'),
  );
  await phone.tap('Back');
  await phone.fill('Search notes', 'sugar');
  await phone.sees('No note has those words.');
  await phone.fill('Search notes', 'cafe');
  await phone.sees('Market list');
  await phone.shot('notes');
});

test('a note of my own is written offline from More, syncs later, and stays on the phone', async () => {
  const njeri = await server.signIn({ name: 'Njeri' });
  const phone = await open(njeri, '/more');
  await phone.tap('My notes');
  await phone.tap('Write a note');
  await phone.field('Note text').waitFor();
  await phone.setOffline(true);
  await phone.fill('Note text', 'Debts\nAmina 200');
  await phone.tap('Back');
  await phone.sees('Waiting to send');
  await phone.setOffline(false);
  await phone.seesNo('Waiting to send');
  assert.equal((await itemsOf(njeri, '/notes'))[0].text, 'Debts\nAmina 200');

  await phone.page.route(`${server.url}/notes*`, (route) => route.abort());
  await phone.page.reload();
  await phone.sees('Amina 200');
});

test('in French, an admin runs a weekly round with three members, one of them offline for part of it', async (t) => {
  const names = ['Awa Diop', 'Fatou Sarr', 'Khady Fall', '=Moussa'];
  const { people, chat, api } = await newGroup(names, { country: 'SN', language: 'fr' }, 'Tontine de Sandaga');
  const [awa, fatou, khady, moussa] = people;
  const [admin, online, offline] = await Promise.all([awa, fatou, khady].map((person) => open(person, chat, DAKAR)));

  await admin.tab(/Tâches/);
  await admin.tap('Cotisation');
  await admin.fill(/C’est pour quoi/, 'Tontine du samedi');
  await admin.fill('Montant par membre', '2 500 F');
  await admin.tap('Demain');
  await admin.tap('Chaque semaine');
  await admin.page.getByRole('switch', { name: 'Confirmer chaque coche' }).first().click();
  await admin.shot('round-form');
  await admin.tap('Lancer la cotisation');
  await admin.tap(/^J’ai payé 2\s500\sFCFA/);
  await admin.sees(/^2\s500\sFCFA sur\s10\s000\sFCFA/);
  await admin.sees(/ne garde pas d’argent/);

  await offline.sees(/3 manquants/);
  await offline.setOffline(true);
  await tickBox(offline, 'Ma part de Tontine du samedi').click();
  await offline.sees(/Votre coche attend un admin/);
  await offline.shot('round-card');

  await tickBox(online, 'Ma part de Tontine du samedi').click();
  await admin.tap('Confirmer Fatou Sarr');
  await online.sees(/^5\s000\sFCFA sur/);
  await admin.tap('Relancer 2 membres');
  await admin.sees('Relancés aujourd’hui');
  assert.equal((await itemsOf(moussa, '/notifications'))[0].code, 'round_nudge');

  await offline.setOffline(false);
  await admin.button('Confirmer Khady Fall').waitFor();
  await admin.shot('round');
  await admin.tap('Confirmer Khady Fall');
  await offline.sees(/^7\s500\sFCFA sur/);

  await admin.tap('Partager');
  const [download] = await Promise.all([admin.page.waitForEvent('download'), admin.tap('En tableau (CSV)')]);
  const [, ...rows] = parse(await readFile(await download.path()), { bom: true, delimiter: ';' });
  assert.deepEqual(
    rows.map((row) => row.slice(2, 5).join('|')),
    ['Awa Diop|Payé|2500', 'Fatou Sarr|Payé|2500', 'Khady Fall|Payé|2500', "'=Moussa|Manquant|0"],
  );

  const untilItEnds = endOfDay(addDays(todayIn(DAKAR.timezoneId, Date.now()), 1), DAKAR.timezoneId) - Date.now();
  server.clock.advance(untilItEnds);
  t.after(() => server.clock.advance(-untilItEnds));
  await server.sweep();
  await admin.sees('Tour passé');
  await admin.tap('Tous les tours');
  await admin.shot('round-history');
  await admin.tap(/^Tour 2/);
  await admin.sees('Manquant · 4');
  await online.tab(/Tâches/);
  await online.sees(/^0\sFCFA sur\s10\s000/);
  await online.shot('round-tab');
  assert.equal((await itemsOf(khady, `${api}/rounds`)).length, 2);
});

test('T3: the calculator works offline in French, and puts its working into the message', async () => {
  const { people, chat } = await newGroup(['Awa', 'Fatou'], { country: 'SN', language: 'fr' }, 'Tontine');
  const phone = await open(people[0], chat, DAKAR);
  await phone.field('Message').waitFor();
  await phone.setOffline(true);
  await phone.tap('Joindre');
  await phone.tap('Calculatrice');
  const press = async (keys) => {
    for (const key of keys) await phone.tap(key);
  };

  await press(['1', 'Divisé par', '0', 'Égal']);
  await phone.sees('On ne peut pas diviser par zéro.');
  await holds(phone.field('Calcul'), '1 ÷ 0');
  await press(['Tout effacer', '2', 'Virgule', '5', 'Fois', '2', 'Égal']);
  await phone.sees('= 5');
  await press(['Historique', '2,5 × 2 = 5', 'Tout effacer', ...'60', 'Fois', ...'2500']);
  await phone.shot('calculator');
  await phone.tap('Insérer le calcul');
  await holds(phone.field('Message'), '60 × 2 500 = 150 000');
});
