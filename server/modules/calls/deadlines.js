import { DAY, earlier } from '../../../domain/durations.js';
import { CALL_LIMITS } from '../../../domain/limits/calls.js';
import { changeCall } from './change.js';
import { dropMembers, inSeconds } from './rows.js';

const CHECK_EVERY_MS = 1000;

const withDeadline = (ctx) => ctx.db.selectFrom('callMembers').where('expiresAt', 'is not', null);

/** Stops the ringing that has gone on too long, and drops those who are no longer heard from. */
export async function expireMembers(ctx) {
  const isOverdue = (eb) => eb('expiresAt', '<=', ctx.clock.now());
  const calls = await withDeadline(ctx)
    .innerJoin('calls', 'calls.id', 'callMembers.callId')
    .select(['calls.id', 'conversationId'])
    .distinct()
    .where(isOverdue)
    .execute();
  for (const call of calls) await changeCall(ctx, call, (ctx) => dropMembers(ctx, call.id, 'missed', isOverdue));
}

/** The conversation keeps the call's message. */
export const forgetOldCalls = (ctx) =>
  ctx.db
    .deleteFrom('calls')
    .where('outcome', 'is not', null)
    .where('startedAt', '<', earlier(ctx.clock.now(), DAY))
    .execute();

async function noteDeviceGone(ctx, connection) {
  const seats = ctx.db
    .updateTable('callMembers')
    .where('userId', '=', connection.user.id)
    .where('status', '=', 'joined')
    .where('connectionId', '=', connection.id);
  await seats
    .set({ expiresAt: inSeconds(ctx, CALL_LIMITS.unansweredSilenceSeconds) })
    .where('callId', 'in', (eb) => eb.selectFrom('calls').select('id').where('answeredAt', 'is', null))
    .execute();
  await seats.set({ connectionId: null }).execute();
}

/**
 * The sweep comes once a minute, which is too slow for a ringing phone. So from the moment that a node has a device in
 * a call, and until no call is left, it also looks each second.
 */
export function watchDeadlines(ctx) {
  const inCalls = new WeakSet();
  const running = new Set();
  let timer, isStopped, hasNewcomer;

  function run(work) {
    if (isStopped) return;
    const done = work()
      .catch((error) => ctx.log.error({ err: error }, 'Calls could not be checked'))
      .finally(() => running.delete(done));
    running.add(done);
  }

  async function check() {
    let isNeeded = true;
    hasNewcomer = false;
    try {
      await expireMembers(ctx);
      isNeeded = Boolean(await withDeadline(ctx).select('callId').limit(1).executeTakeFirst());
    } finally {
      timer = undefined;
      if (isNeeded || hasNewcomer) schedule();
    }
  }

  const schedule = () => (timer ??= setTimeout(run, CHECK_EVERY_MS, check).unref());

  ctx.sockets.onClose((connection) => inCalls.has(connection) && run(() => noteDeviceGone(ctx, connection)));

  return {
    watch(connection) {
      inCalls.add(connection);
      hasNewcomer = true;
      schedule();
      // It may have closed while it was being seated.
      if (connection.socket.readyState !== connection.socket.OPEN) run(() => noteDeviceGone(ctx, connection));
    },
    async stop() {
      isStopped = true;
      await Promise.all(running);
    },
  };
}
