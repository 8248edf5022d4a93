import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { SECOND } from '../../domain/durations.js';
import { CALL_LIMITS } from '../../domain/limits/calls.js';
import { startCoturn } from '../../scripts/services/coturn.js';
import { requirePrograms } from '../../scripts/setup/programs.js';
import { packagePath } from '../../server/core/package-path.js';
import { relayOf } from '../../server/modules/calls/relay/index.js';
import { eventually } from '../support/eventually.js';
import { ALLOWED, isSounding, joinCellular, openDevices, receives, watchMedia } from './support/calls.js';
import { makeChat, write } from './support/chat.js';
import { startJourneys } from './support/index.js';

// This file also runs by itself, without the set-up that `npm test` does.
await requirePrograms(['chromium', 'coturn']);
if (!existsSync(packagePath('web/index.html'))) await import('../../scripts/setup.js');
const env = {};
const { server, open } = await startJourneys({ env });

const NAMES = ['Njeri Wambui', 'Otieno Odhiambo', 'Amina Hassan'];
const TIMER = /^\d+:\d\d$/;

const hold = (user, chat, settings) =>
  open(user, `/chats/${chat.id}`, { ...ALLOWED, script: `(${watchMedia})(); (${joinCellular})();`, ...settings });

async function scene(size = 2) {
  const users = await Promise.all(NAMES.slice(0, size).map((name) => server.signIn({ name })));
  const chat = await makeChat(users[0], users.slice(1), size > 2 ? 'Gikomba traders' : undefined);
  const phones = await Promise.all(users.map((user) => hold(user, chat)));
  await Promise.all(phones.map((phone) => phone.field('Message').waitFor()));
  return { users, chat, phones };
}

const becomes = (read, expected) => eventually(async () => assert.deepEqual(await read(), expected));
const fallsIdle = (phone) => becomes(async () => [await openDevices(phone), await isSounding(phone)], [[], false]);

async function seeEachOther([caller, callee]) {
  await caller.tap('Video call');
  await callee.sees('Incoming video call');
  await callee.shot('call-incoming-video');
  await caller.shot('call-calling-video');
  await callee.tap('Accept');
  return Promise.all([caller, callee].map((phone) => receives(phone, { video: true })));
}

test('two people see and hear each other, chat meanwhile, and hang up', async () => {
  const { phones } = await scene();
  const [caller, callee] = phones;
  const [[{ width }]] = await seeEachOther(phones);
  assert.ok(width <= 320, 'Video starts small on cellular');
  await caller.sees(/B used$/);

  await callee.tap('Mute');
  await caller.sees('Otieno Odhiambo is muted');
  assert.deepEqual(await openDevices(callee), ['video']);
  await caller.shot('call-video');
  await callee.tap('Unmute');
  await callee.tap('Turn camera off');
  await becomes(() => openDevices(callee), ['audio']);
  await becomes(() => caller.page.locator('video').count(), 1);

  await caller.tap('Back to the chat');
  await write(caller, 'The till number is 552211');
  await receives(caller);
  await caller.shot('call-bar');
  await caller.tap('Return to the call');
  await caller.tap('Hang up');
  await callee.sees('Call ended');
  await Promise.all(phones.map(fallsIdle));
  await callee.seesNo('Call ended');
  await callee.button(/^Video call\s*\d+:\d\d$/).waitFor();
  await becomes(relayOf(server.ctx).countAllocations, 0);
});

test('a voice call rings on both devices, gains a camera, and outlives a restart of the server', async () => {
  const { users, chat, phones } = await scene();
  const [caller, callee] = phones;
  await caller.tap('Voice call');
  const tablet = await hold(users[1], chat);
  for (const phone of [callee, tablet]) {
    await phone.sees('Incoming voice call');
    await becomes(() => isSounding(phone), true);
  }
  await callee.shot('call-incoming');
  await callee.tap('Accept');
  await tablet.seesNo('Incoming voice call');
  await fallsIdle(tablet);
  await tablet.page.close();
  await Promise.all(phones.map((phone) => receives(phone)));
  assert.deepEqual([await openDevices(caller), await isSounding(caller)], [['audio'], false]);
  await caller.sees(/KB used$/);
  await caller.shot('call-voice');

  await server.restart(() => Promise.all(phones.map((phone) => phone.sees('Reconnecting…'))));
  await Promise.all(phones.map((phone) => receives(phone)));
  await caller.seesNo('Reconnecting…');
  await caller.tap('Turn camera on');
  await receives(callee, { video: true });

  await caller.page.goto('about:blank');
  await callee.sees('Call ended');
  await fallsIdle(callee);
});

test('three people talk, one of them joining from the chat', async () => {
  const { phones } = await scene(3);
  const [caller, second, third] = phones;
  await caller.tap('Video call');
  await second.sees('Njeri Wambui is calling the group');
  await second.tap('Accept');
  await third.tap('Decline');
  await third.button('Join').waitFor();
  await third.shot('call-join');
  await third.tap('Join');
  await Promise.all(phones.map((phone) => receives(phone, { peers: 2, video: true })));
  await third.tap('Turn camera off');
  await third.tap('Mute');
  await caller.page.getByRole('img', { name: 'Amina Hassan is muted' }).waitFor();
  await caller.shot('call-group');

  await caller.tap('Hang up');
  await receives(third, { video: true });
  await third.sees(TIMER);
  await second.tap('Hang up');
  await Promise.all(phones.map(fallsIdle));
});

test('a call is declined, and the next goes unanswered', async () => {
  const { phones } = await scene();
  const [caller, callee] = phones;
  await caller.tap('Voice call');
  await callee.tap('Decline');
  await caller.sees('Call declined');

  await caller.tap('Call again');
  await callee.sees('Incoming voice call');
  server.clock.advance(CALL_LIMITS.ringSeconds * SECOND);
  await caller.button('Call again').waitFor();
  await caller.sees('No answer');
  await caller.shot('call-no-answer');
  await callee.seesNo('Incoming voice call');
  await callee.sees('Missed voice call');
  await Promise.all(phones.map(fallsIdle));
  await callee.shot('call-missed');
});

test('without the microphone the call is cancelled with a notice, and nobody is rung', async () => {
  const [user, friend] = await Promise.all([server.signIn(), server.signIn()]);
  const chat = await makeChat(user, [friend]);
  const [phone, socket] = await Promise.all([hold(user, chat, { permissions: [] }), friend.connect()]);
  await phone.tap('Voice call');
  await phone.sees(/^Calls need the microphone/);
  await phone.shot('call-refused');
  await phone.tap('Video call');
  await phone.sees(/^Video needs the camera/);
  await socket.settle();
  assert.deepEqual(socket.all('call.signal'), []);
  assert.deepEqual((await friend.get(`/conversations/${chat.id}/messages`)).items, []);
});

test('two people see and hear each other through coturn', async (t) => {
  const coturn = await startCoturn();
  t.after(coturn.stop);
  await server.restart(() => Object.assign(env, coturn.env));
  for (const [{ relayUrl }] of await seeEachOther((await scene()).phones)) assert.equal(relayUrl, env.TURN_URLS);
});
