import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';
import { createChatEngine } from '../../app/src/controllers/chat/engine-core.js';
import { EMPTY_STATE } from '../../app/src/controllers/chat/state-core.js';
import { chatsInView, isChatItem, messagesInView } from '../../app/src/controllers/chat/view.js';
import { createChatKinds, createChatWrites, tidyOutbox } from '../../app/src/controllers/chat/writes-core.js';
import { createClient } from '../../app/src/controllers/client-core.js';
import { createOutbox } from '../../app/src/controllers/outbox-core.js';
import { createSocket } from '../../app/src/controllers/socket-core.js';
import { offlineError } from '../../app/src/helpers/api-error.js';
import { systemClock } from '../../app/src/helpers/clock.js';
import { createStorage } from '../../app/src/repository/storage-core.js';
import { smallDisk } from '../../app/tests/support/small-disk.js';
import { expand } from '../../domain/short-frames.js';
import { eventually } from './eventually.js';

const QUICK = { firstMs: 10, longestMs: 80 };

/** What a process that has been killed sees of the disk: nothing more gets through. */
const untilKilled = (disk, life) => ({
  keys: disk.keys,
  read: (keys) => disk.read(keys),
  write: async (...values) => life.isAlive && disk.write(...values),
  remove: async (keys) => life.isAlive && disk.remove(keys),
});

/** A WebSocket whose frames pass through `network.up` and `network.down`, each `(frame, pass)`. */
function connectThrough(network) {
  const ws = new WebSocket(`${network.url.replace('http', 'ws')}/ws`);
  const carry = (direction, text, pass) => {
    const frame = expand(JSON.parse(text));
    if (['auth', 'ready'].includes(frame.type) || !network[direction]) pass();
    else network[direction](frame, pass);
  };
  const link = {
    send: (text) => carry('up', text, () => ws.readyState === ws.OPEN && ws.send(text)),
    close: () => ws.terminate(),
  };
  ws.on('open', () => link.onopen());
  ws.on('message', (data) => carry('down', data, () => link.onmessage({ data: String(data) })));
  ws.on('error', () => {});
  ws.on('close', (code) => link.onclose({ code }));
  if (network.isOffline) ws.terminate();
  return link;
}

/** The API client, with each call passing through `network.http(path, call)`. */
function callThrough(network, life, token) {
  const through =
    (method) =>
    async (path, ...rest) => {
      if (network.isOffline || !life.isAlive) throw offlineError();
      const client = createClient({
        baseURL: network.url,
        getToken: () => token,
        newId: randomUUID,
        onUnauthorized: () => (network.wasSignedOut = true),
      });
      const call = () => client[method](path, ...rest);
      network.requests.push(path);
      return network.http ? network.http(path, call) : call();
    };
  return Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, through(method)]));
}

function createStore() {
  let state = EMPTY_STATE;
  return { getState: () => state, setState: (changes) => void (state = { ...state, ...changes }) };
}

/** The app's real storage, client, socket, outbox and chat engine, wired as the app wires them, without screens. */
export async function openPhone(url, user, { disk = smallDisk(), network: faults, answerMs = 10_000 } = {}) {
  const network = { url, requests: [], ...faults };
  const phone = { user, disk, network, clockOffsetMs: 0, alerts: [], refusals: [], storageFailures: [] };
  const timers = new Map();
  const clock = {
    ...systemClock,
    now: () => Date.now() + phone.clockOffsetMs,
    setTimeout(run, ms) {
      const fire = () => clock.clearTimeout(timer) ?? run();
      const timer = setTimeout(fire, ms);
      timers.set(timer, { fire, ms });
      return timer;
    },
    clearTimeout: (timer) => clearTimeout(timers.delete(timer) && timer),
  };
  const newId = randomUUID;
  let store;

  async function boot() {
    const life = { isAlive: true };
    const onFailure = (error) => phone.storageFailures.push(error);
    const storage = createStorage({ backend: untilKilled(disk, life), prefix: `${user.id}/`, onFailure });
    const api = callThrough(network, life, user.token);
    const timing = { ...QUICK, answerMs };
    const socket = createSocket({ connect: () => connectThrough(network), getToken: () => user.token, timing });
    store = createStore();
    const engine = createChatEngine({ userId: user.id, store, api, socket, storage, newId, clock, backOff: QUICK });
    const kinds = new Map(
      Object.entries(createChatKinds({ api, socket, getEngine: () => engine, getUser: () => user })),
    );
    const outbox = createOutbox({ storage, kinds, newId, clock, backOff: QUICK });
    socket.on('ready', outbox.wake);
    engine.on('alerts', (messages) => phone.alerts.push(messages));
    tidyOutbox({ outbox, engine, onRefusal: (error) => phone.refusals.push(error) });

    const kill = () => {
      life.isAlive = false;
      [outbox, engine, socket].forEach((part) => part.stop());
    };
    Object.assign(phone, { api, socket, engine, outbox, kill }, createChatWrites({ outbox }));
    await Promise.all([outbox.start(), engine.start()]);
    socket.start();
  }

  const items = () => phone.outbox.items().filter(isChatItem);
  Object.assign(phone, {
    /** Fires at once the engine's and the outbox's timers that were set for `ms` or less. */
    skipWaitsUpTo: (ms) => [...timers.values()].filter((timer) => timer.ms <= ms).forEach(({ fire }) => fire()),
    state: () => store.getState(),
    chats: () => chatsInView({ chats: store.getState().chats, items: items(), userId: user.id }),
    chat: (id) => phone.engine.chatOf(id),
    /** As the conversation screen shows them, oldest first. */
    messages: (id) =>
      messagesInView({
        chat: phone.chat(id),
        stored: phone.engine.logOf(id)?.messages ?? [],
        items: items().filter(({ payload }) => payload.conversationId === id),
        userId: user.id,
      }),
    bodies: (id) => phone.messages(id).map(({ body }) => body),
    say: (id, body) => phone.sendMessage(id, { body }),
    /** Resolves once connected and caught up. */
    async caughtUp() {
      await eventually(() => phone.socket.isReady() || Promise.reject(new Error('The phone is not connected')));
      await phone.engine.sync();
    },
    goOffline() {
      network.isOffline = true;
      phone.socket.reset();
    },
    goOnline() {
      network.isOffline = false;
      phone.socket.wake();
    },
    /** Kills the app wherever it is, and opens it again. */
    restart() {
      phone.kill();
      return boot();
    },
  });
  await boot();
  if (!network.isOffline && network.url === url) await phone.caughtUp();
  return phone;
}
