import { randomUUID } from 'node:crypto';
import { callDevice } from '../../support/calls.js';
import { group, message, newGroup } from './chat.js';
import { MEMBER, MEMBERS, OWNER, shared, SIGNED_IN, unblocked } from './people.js';

const inGroup = (fields) => async (cast) => ({ frame: { conversationId: (await group(cast)).id, ...fields } });

async function receipt(cast) {
  const { conversationId, seq } = await message(cast);
  return { frame: { conversationId, seq } };
}

const ringing = shared(async (cast) => {
  const caller = await callDevice(cast.owner);
  const callId = randomUUID();
  await caller.start(await newGroup(cast), { callId });
  return { callId, seat: caller.seat };
});

const signal = (action, fields) => async (cast) => ({ frame: { action, ...(await ringing(cast)), ...fields } });

// The member has not answered, and blocking ends a call.
const NOT_SEATED = { member: 409, blocked: 409 };

// One person takes one call at a time, so each of these has a section, and so people, of its own.
const CALL_SIGNALS = {
  start: [
    unblocked(MEMBERS),
    async (cast) => ({
      frame: { action: 'start', callId: randomUUID(), seat: randomUUID(), conversationId: (await group(cast)).id },
    }),
  ],
  join: [unblocked(MEMBERS), signal('join', { seat: randomUUID() })],
  alive: [unblocked(OWNER), signal('alive'), NOT_SEATED],
  describe: [
    unblocked(OWNER),
    signal('describe', { to: randomUUID(), attempt: 1, description: { type: 'offer', sdp: 'v=0' } }),
    NOT_SEATED,
  ],
  leave: [MEMBERS, signal('leave')],
  sync: [MEMBER, async (cast) => ({ frame: { action: 'sync', id: 'asking' }, shows: (await ringing(cast)).callId })],
};

export default {
  'the socket': {
    'FRAME ping': [SIGNED_IN],
    'FRAME notification.sync': [SIGNED_IN],
    'FRAME message.send': [unblocked(MEMBERS), inGroup({ kind: 'text', body: 'Habari' })],
    'FRAME message.delivered': [MEMBERS, receipt],
    'FRAME message.read': [MEMBERS, receipt],
    'FRAME typing.start': [unblocked(MEMBERS), inGroup()],
    'FRAME typing.stop': [unblocked(MEMBERS), inGroup()],
  },
  ...Object.fromEntries(
    Object.entries(CALL_SIGNALS).map(([action, row]) => [
      `a call’s ${action}`,
      { [`FRAME call.signal (${action})`]: row },
    ]),
  ),
};
