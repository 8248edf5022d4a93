import websocket from '@fastify/websocket';
import { CORE_LIMITS } from '../../../domain/limits/core.js';
import { expand } from '../../../domain/short-frames.js';
import { checkAccess, hashToken } from '../identity.js';
import { badRequest, Refusal, tooMany, unavailable } from '../refusal.js';
import { validationRefusal } from '../validation.js';
import { describeRefusal } from '../wording.js';
import { Connection } from './connection.js';

const SIGNED_OUT = 4401;
const TRY_AGAIN_LATER = 1013;
const CHECK_SILENCE_EVERY_MS = 10_000;

const errorFrame = (frame, error) => ({
  type: 'error',
  id: typeof frame?.id === 'string' ? frame.id : undefined,
  error,
});

function parseFrame(data) {
  try {
    const frame = expand(JSON.parse(data));
    return typeof frame?.type === 'string' ? frame : undefined;
  } catch {
    return undefined;
  }
}

async function readSession(ctx, connection) {
  const { socket } = connection;
  try {
    const session = await ctx.identity.identify(connection.tokenHash);
    if (socket.readyState !== socket.OPEN) return;
    if (!session) return socket.close(SIGNED_OUT);
    const isNew = !connection.user;
    Object.assign(connection, session);
    if (!isNew) return;
    await ctx.sockets.add(connection);
    connection.send({ type: 'ready' });
  } catch (error) {
    ctx.log.error({ err: error }, 'A socket could not be signed in');
    socket.close(TRY_AGAIN_LATER);
  }
}

function identify(ctx, connection) {
  const identifying = Promise.resolve(connection.identifying).then(async () => {
    await readSession(ctx, connection);
    if (connection.identifying === identifying) connection.identifying = undefined;
  });
  connection.identifying = identifying;
}

async function dispatch(ctx, connection, frame, isWithinRate) {
  const handler = ctx.sockets.handlerFor(frame?.type);
  try {
    if (!isWithinRate) throw tooMany('too_many_requests', 1000);
    if (!handler) throw badRequest(frame ? 'unknown_frame' : 'broken_frame');
    if (connection.identifying) await connection.identifying;
    if (connection.socket.readyState !== connection.socket.OPEN) return;
    checkAccess(handler.access, connection.user);
    if (!handler.validate(frame)) throw validationRefusal(handler.validate.errors);
    await handler.handle(frame, connection);
  } catch (error) {
    if (!(error instanceof Refusal)) ctx.log.error({ err: error, frame: frame.type }, 'A frame failed');
    const refusal = error instanceof Refusal ? error : unavailable('server_fault');
    const described = { ...describeRefusal(refusal, connection.user?.language), status: refusal.status };
    connection.send((handler?.refusalFrame ?? errorFrame)(frame, described));
  }
}

function receive(ctx, connection, data) {
  const isWithinRate = connection.admitFrame() || !ctx.config.hasRateLimits;
  const frame = parseFrame(data);
  if (connection.tokenHash) return dispatch(ctx, connection, frame, isWithinRate);
  if (frame?.type !== 'auth' || typeof frame.token !== 'string') return connection.socket.close(SIGNED_OUT);
  connection.tokenHash = hashToken(frame.token);
  connection.wantsShortFrames = frame.short === true;
  identify(ctx, connection);
}

export async function serveSocket(app, ctx) {
  const connections = new Set();

  await app.register(websocket, {
    options: { maxPayload: CORE_LIMITS.frameBytes },
    // `ws` has already begun to close with the right code, such as 1009 for a frame that is too large.
    errorHandler: (error) => ctx.log.debug({ err: error }, 'A socket broke'),
  });

  app.get('/ws', { websocket: true, config: { access: 'public' }, schema: { hide: true } }, (socket, request) => {
    const connection = new Connection(socket, request.socket);
    connections.add(connection);
    socket.on('message', (data) => receive(ctx, connection, data));
    socket.on('pong', () => connection.admitFrame());
    socket.on('close', () => {
      connections.delete(connection);
      if (connection.user) ctx.sockets.remove(connection);
    });
  });

  ctx.sockets.on('ping', { schema: {} }, (frame, connection) => connection.send({ type: 'pong' }));
  ctx.identity.onRefresh((userId) => {
    for (const connection of ctx.sockets.connectionsOf(userId)) identify(ctx, connection);
  });

  // Frames were lost between nodes, and an app that reconnects fetches what it missed.
  ctx.bus.onGap(() => connections.forEach(({ socket }) => socket.close(TRY_AGAIN_LATER)));

  // Phones vanish without closing. One that has gone quiet is pinged, which any live client answers by itself.
  const silenceCheck = setInterval(() => {
    for (const { socket, user, heardAt } of connections) {
      const silentFor = (Date.now() - heardAt) / 1000;
      if (silentFor > (user ? CORE_LIMITS.socketSilenceSeconds : CORE_LIMITS.socketSignInSeconds)) socket.terminate();
      else if (silentFor > CORE_LIMITS.socketSilenceSeconds - 30) socket.ping();
    }
  }, CHECK_SILENCE_EVERY_MS).unref();

  app.addHook('preClose', async () => {
    clearInterval(silenceCheck);
    for (const { socket } of connections) socket.terminate();
  });
}
