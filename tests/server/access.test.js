import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formOf } from '../support/client.js';
import { watchFrames } from '../support/frames.js';
import { listRoutes } from '../support/routes.js';
import { startTestServer } from '../support/server.js';
import { openSocket } from '../support/socket.js';
import { ACCESS_TABLE, pathOf, rowsOf } from './access-table.js';
import { createCast, leaksTo, PEOPLE } from './access-table/people.js';

const REFUSALS = { nobody: [401], blocked: [403] };
const USUAL_REFUSALS = [403, 404];
const SEATS = ['owner', 'member', 'stranger', 'moderator'];

const server = await startTestServer({ env: { RATE_LIMITS: 'off' } });
after(server.stop);
const { events, sendAndWait } = watchFrames(server);
const judge = await server.signInModerator();

async function overSocket(user, frame) {
  if (!user.socket) {
    const socket = await openSocket(server.url);
    socket.send(frame);
    return { status: (await socket.closed) - 4000, answer: JSON.stringify(socket.frames) };
  }
  const frames = await sendAndWait(user.socket, frame);
  return { status: frames.find(({ error }) => error)?.error.status ?? 200, answer: JSON.stringify(frames) };
}

async function send(user, { method, target }, request) {
  if (method === 'FRAME') return overSocket(user, { type: target, ...request.frame });
  const body = request.upload ? formOf(...request.upload) : request.body;
  const response = await user.request(method, pathOf(target, request), body);
  return { status: response.status, answer: await response.text() };
}

/** What is wrong with how `user`, standing as `person`, was answered. */
async function faultsOf(row, request, person, user) {
  const { status, answer } = await send(user, row, request);
  const { shows = '', worked = () => true } = request;
  const succeeded = status === 200 && answer.includes(shows) && Boolean(await worked());
  const isRefused = status === 200 ? !succeeded : (REFUSALS[person] ?? USUAL_REFUSALS).includes(status);
  const may = row.allowed.includes(person);
  const isRight = person in row.statuses ? status === row.statuses[person] : may ? succeeded : isRefused;
  return [
    ...(isRight ? [] : [`${person} ${may ? 'may' : 'may not'}, and got ${status} ${answer.slice(0, 160)}`]),
    ...leaksTo(user, answer).map((text) => `${person} was shown "${text}"`),
  ].map((fault) => `${row.label}: ${fault}`);
}

/** Gives a cast whose sockets are open. They add to `listeners`, so that what they heard can be checked. */
async function connectedCast(listeners) {
  const cast = await createCast(server);
  for (const seat of SEATS) listeners.push(Object.assign(cast[seat], { socket: await cast[seat].connect() }));
  return cast;
}

/** Those who may not go first. The very same request then succeeds, which shows that only access was lacking. */
async function tryAsEach(rows, listeners) {
  const cast = await connectedCast(listeners);
  const faults = [];
  for (const row of rows) {
    const mayNot = PEOPLE.filter((person) => !row.allowed.includes(person));
    let request;
    for (const person of [...mayNot, ...row.allowed].filter((person) => person !== 'blocked')) {
      request ??= await row.makeRequest(cast);
      faults.push(...(await faultsOf(row, request, person, cast[person])));
      if (row.allowed.includes(person) && row.method !== 'GET') request = undefined;
    }
  }
  return faults;
}

/** For each row, blocks someone who could have made the request a moment before, with her socket already open. */
async function tryAsBlocked(rows, listeners) {
  const seatIn = ({ allowed }) => SEATS.find((seat) => allowed.includes(seat)) ?? 'owner';
  const faults = [];
  for (const seat of new Set(rows.map(seatIn))) {
    const cast = await connectedCast(listeners);
    const tries = [];
    for (const row of rows.filter((each) => seatIn(each) === seat)) tries.push([row, await row.makeRequest(cast)]);
    await judge.post(`/moderation/users/${cast[seat].id}/block`, {});
    for (const [row, request] of tries) faults.push(...(await faultsOf(row, request, 'blocked', cast[seat])));
  }
  return faults;
}

test('the table has every route and socket event, and no others', async () => {
  const served = [
    ...(await listRoutes(server.visitor)).map(({ name }) => name),
    ...events.map(({ type }) => `FRAME ${type}`),
  ];
  const listed = Object.values(ACCESS_TABLE)
    .flatMap(rowsOf)
    .map(({ name }) => name);
  const missing = served.filter((name) => !listed.includes(name));
  assert.deepEqual({ missing, gone: listed.filter((name) => !served.includes(name)) }, { missing: [], gone: [] });
});

for (const [name, section] of Object.entries(ACCESS_TABLE)) {
  test(`access to ${name}`, async () => {
    const listeners = [];
    const faults = [
      ...(await tryAsEach(rowsOf(section), listeners)),
      ...(await tryAsBlocked(rowsOf(section), listeners)),
    ];
    for (const user of listeners) {
      await user.socket.close();
      faults.push(...leaksTo(user, JSON.stringify(user.socket.frames)).map((text) => `${user.name} heard "${text}"`));
    }
    assert.ok(faults.length === 0, faults.join('\n'));
  });
}
