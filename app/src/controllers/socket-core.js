import { expand, shorten } from '../../../domain/short-frames.js';
import { offlineError } from '../helpers/api-error.js';
import { BACK_OFF, backOffDelay } from '../helpers/back-off.js';
import { systemClock } from '../helpers/clock.js';
import { createEmitter } from '../helpers/emitter.js';

const BAD_TOKEN = 4401;

export const SOCKET_TIMING = {
  ...BACK_OFF,
  /** Under half of the server's 150 s of patience, and about 12 KB an hour with TCP and TLS. */
  pingMs: 70_000,
  answerMs: 10_000,
  connectMs: 20_000,
  /** A connection that drops sooner than this does not reset the back-off. */
  steadyMs: 10_000,
};

const parseFrame = (text) => {
  try {
    return expand(JSON.parse(text));
  } catch {
    return null;
  }
};

/**
 * A socket that signs in and keeps itself connected. `connect()` returns a new WebSocket. Listen to frames by type,
 * `ready` among them, and to `closed` and `unauthorized`.
 */
export const createSocket = ({ connect, getToken, clock = systemClock, random = Math.random, timing: overrides }) => {
  const timing = { ...SOCKET_TIMING, ...overrides };
  const events = createEmitter();
  const timers = new Map();
  let link = null;
  let ready = false;
  let wanted = false;
  let failures = 0;

  const cancel = (name) => {
    clock.clearTimeout(timers.get(name));
    timers.delete(name);
  };

  const schedule = (name, ms, run) => {
    cancel(name);
    const fire = () => {
      timers.delete(name);
      run();
    };
    timers.set(name, clock.setTimeout(fire, ms));
  };

  const drop = () => {
    [...timers.keys()].forEach(cancel);
    const [dropped, wasReady] = [link, ready];
    link = null;
    ready = false;
    dropped?.close();
    if (wanted) schedule('reconnect', backOffDelay((failures += 1), timing, random), open);
    if (dropped) events.emit('closed', { wasReady, wanted });
  };

  const stop = () => {
    wanted = false;
    drop();
  };

  const send = (frame) => {
    if (!ready) return false;
    link.send(JSON.stringify(shorten(frame)));
    schedule('ping', timing.pingMs, probe);
    return true;
  };

  const expectAnswer = () => timers.has('answer') || schedule('answer', timing.answerMs, drop);

  const probe = () => send({ type: 'ping' }) && expectAnswer();

  const receive = (frame) => {
    if (typeof frame?.type !== 'string') return;
    cancel('answer');
    if (frame.type === 'ready') {
      ready = true;
      schedule('ping', timing.pingMs, probe);
      schedule('steady', timing.steadyMs, () => (failures = 0));
    }
    events.emit(frame.type, frame);
  };

  const open = () => {
    cancel('reconnect');
    const opened = connect();
    link = opened;
    schedule('answer', timing.connectMs, drop);
    opened.onopen = () =>
      opened === link && opened.send(JSON.stringify({ type: 'auth', token: getToken(), short: true }));
    opened.onmessage = ({ data }) => opened === link && receive(parseFrame(data));
    // A close event always follows.
    opened.onerror = () => {};
    opened.onclose = ({ code }) => {
      if (opened !== link) return;
      if (code !== BAD_TOKEN) return drop();
      stop();
      events.emit('unauthorized');
    };
  };

  /** Sends `frame` and resolves with the first frame of `type` that `matches`. Rejects as offline if none comes. */
  const request = (frame, type, matches = () => true) =>
    new Promise((resolve, reject) => {
      const finish = (settle, value) => {
        stopListening.forEach((off) => off());
        clock.clearTimeout(timer);
        settle(value);
      };
      const fail = () => finish(reject, offlineError());
      const timer = clock.setTimeout(fail, 2 * timing.answerMs);
      const stopListening = [
        events.on(type, (answer) => matches(answer) && finish(resolve, answer)),
        events.on('closed', fail),
      ];
      if (send(frame)) expectAnswer();
      else fail();
    });

  return {
    on: events.on,
    isReady: () => ready,
    /** Returns false, and sends nothing, while disconnected. */
    send,
    request,
    stop,
    start: () => {
      wanted = true;
      failures = 0;
      if (!link) open();
    },
    /** The network may have changed: connect now, or check that the connection still lives. */
    wake: () => {
      if (ready) probe();
      else if (wanted && !link) open();
    },
    /** The network under the connection has gone, so there is no point in waiting for it to time out. */
    reset: () => {
      failures = 0;
      if (link) drop();
    },
  };
};
