import { HOUR } from '../../domain/durations.js';
import { createSocket } from '../src/controllers/socket-core';

/** TCP, TLS and WebSocket headers for a frame and its acknowledgement. */
const FRAME_OVERHEAD_BYTES = 52 + 22 + 6 + 26;

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

let server;
let socket;

const connect = () => {
  const reply = (frame) => {
    server.bytes += JSON.stringify(frame).length + FRAME_OVERHEAD_BYTES;
    link.onmessage({ data: JSON.stringify(frame) });
  };
  const link = {
    at: Date.now() - server.start,
    close: jest.fn(),
    send: (text) => {
      server.bytes += text.length + FRAME_OVERHEAD_BYTES;
      const answer = { auth: 'ready', ping: 'pong' }[JSON.parse(text).type];
      if (answer && !link.isDead) setTimeout(() => reply({ type: answer }));
    },
  };
  server.links.push(link);
  setTimeout(() => (server.isUp ? link.onopen() : link.onclose({ code: 1006 })));
  return link;
};

const start = async (random = () => 1) => {
  socket = createSocket({ connect, getToken: () => 'token', random });
  socket.start();
  await pass(5);
};

beforeEach(() => {
  jest.useFakeTimers();
  server = { isUp: true, links: [], bytes: 0, start: Date.now() };
});

afterEach(() => {
  socket.stop();
  jest.useRealTimers();
});

test('an idle hour stays connected and costs under 20 KB', async () => {
  await start();
  await pass(HOUR);
  expect([server.links.length, socket.isReady()]).toEqual([1, true]);
  expect(server.bytes).toBeLessThan(20_000);
});

test.each([
  [1, [0, 1, 3, 7, 15, 31, 61]],
  [0, [0, 0.5, 1.5, 3.5, 7.5, 15.5, 30.5]],
])('reconnecting backs off, with jitter at %d', async (jitter, seconds) => {
  server.isUp = false;
  await start(() => jitter);
  await pass(70_000);
  expect(server.links.slice(0, 7).map(({ at }) => Math.round(at / 100) / 10)).toEqual(seconds);
});

test('waking connects at once', async () => {
  server.isUp = false;
  await start();
  await pass(40_000);
  server.isUp = true;
  socket.wake();
  await pass(5);
  expect(socket.isReady()).toBe(true);
});

test('a dead connection is noticed while idle', async () => {
  await start();
  server.links[0].isDead = true;
  await pass(82_000);
  expect(server.links[0].close).toHaveBeenCalled();
  expect([server.links.length, socket.isReady()]).toEqual([2, true]);
});

test('a request on a dead connection fails as offline within 10 s, and the socket is replaced', async () => {
  await start();
  server.links[0].isDead = true;
  const outcome = socket.request({ type: 'ping' }, 'pong').catch((error) => error);
  await pass(10_000);
  expect(await outcome).toMatchObject({ offline: true });
  await pass(1100);
  expect([server.links.length, socket.isReady()]).toEqual([2, true]);
});

test('a broken frame is ignored, and 4401 ends the retries', async () => {
  await start();
  const unauthorized = jest.fn();
  socket.on('unauthorized', unauthorized);
  for (const data of ['<html>', 'null', '{}']) server.links[0].onmessage({ data });
  expect(socket.isReady()).toBe(true);
  server.links[0].onclose({ code: 4401 });
  await pass(HOUR);
  expect([server.links.length, unauthorized.mock.calls.length]).toEqual([1, 1]);
});
