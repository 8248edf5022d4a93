import { directChat, groupChat, say } from '../../support/chat.js';
import { listing, MEMBER, MEMBERS, on, OWNER, shared, SIGNED_IN, unblocked } from './people.js';

export const newGroup = ({ owner, member }) => groupChat(owner, [member]);
export const group = shared(newGroup);
export const message = async (cast) => say(cast.owner, await group(cast), 'Sukuma is in');
const membersMessage = async (cast) => say(cast.member, await group(cast), 'Keep me two bunches');

const direct = ({ owner, member }) => directChat(owner, member);
const outsider = shared(({ server }) => server.signIn());

async function thirdMember(cast, body) {
  const third = await outsider(cast);
  return { id: (await groupChat(cast.owner, [cast.member, third])).id, userId: third.id, body };
}

async function invite(cast) {
  const { id } = await newGroup(cast);
  return { id, code: (await cast.owner.post(`/conversations/${id}/invite`, {})).code };
}

async function announcements(cast) {
  return cast.owner.patch(`/conversations/${(await newGroup(cast)).id}`, { isAnnounceOnly: true });
}

async function messageBeforeRemoval(cast) {
  const chat = await newGroup(cast);
  const said = await say(cast.owner, chat, 'For members');
  await cast.owner.delete(`/conversations/${chat.id}/members/${cast.member.id}`);
  return said;
}

async function messageBeforeJoining(cast) {
  const chat = await newGroup(cast);
  const said = await say(cast.owner, chat, 'Before the newcomer');
  await cast.owner.post(`/conversations/${chat.id}/members`, { userId: cast.stranger.id });
  return said;
}

const inItsChat = (make) => async (cast) => {
  const { id, conversationId } = await make(cast);
  return { id: conversationId, shows: id };
};

export default {
  conversations: {
    'GET /sync': [MEMBERS, listing(group)],
    'GET /conversations': [MEMBERS, listing(group)],
    'POST /conversations': [
      unblocked(SIGNED_IN),
      async (cast) => ({ body: { type: 'direct', memberIds: [(await outsider(cast)).id] } }),
    ],
    'GET /conversations/:id': [MEMBERS, on(group)],
    'GET /conversations/:id (of two)': [MEMBERS, on(direct)],
    'PATCH /conversations/:id': [unblocked(OWNER), on(group, { body: { title: 'Gikomba traders' } })],
    'PUT /conversations/:id/pin': [MEMBERS, on(group, { body: { isPinned: true } })],
    'GET /conversations/:id/members': [MEMBERS, on(group)],
    'POST /conversations/:id/members': [
      unblocked(OWNER),
      async (cast) => ({ id: (await newGroup(cast)).id, body: { userId: (await outsider(cast)).id } }),
    ],
    'PATCH /conversations/:id/members/:userId': [unblocked(OWNER), (cast) => thirdMember(cast, { isAdmin: true })],
    'DELETE /conversations/:id/members/:userId': [unblocked(OWNER), thirdMember],
    'DELETE /conversations/:id/members/:userId (the owner leaves)': [
      OWNER,
      async (cast) => ({ id: (await newGroup(cast)).id, userId: cast.owner.id }),
    ],
    'GET /conversations/:id/invite': [unblocked(OWNER), invite],
    'POST /conversations/:id/invite': [unblocked(OWNER), on(group)],
    'DELETE /conversations/:id/invite': [unblocked(OWNER), invite],
    'GET /invites/:code': [SIGNED_IN, invite],
    'POST /invites/:code/join': [unblocked(SIGNED_IN), invite],
  },

  messages: {
    'GET /conversations/:id/messages': [MEMBERS, inItsChat(message)],
    'GET /conversations/:id/messages (the member was removed)': [OWNER, inItsChat(messageBeforeRemoval)],
    'GET /conversations/:id/messages (the stranger joined later)': [MEMBERS, inItsChat(messageBeforeJoining)],
    'POST /conversations/:id/messages': [unblocked(MEMBERS), on(group, { body: { body: 'Habari' } })],
    'POST /conversations/:id/messages (of two)': [unblocked(MEMBERS), on(direct, { body: { body: 'Habari' } })],
    'POST /conversations/:id/messages (only admins write)': [
      unblocked(OWNER),
      on(announcements, { body: { body: 'Habari' } }),
    ],
    'POST /conversations/:id/read': [MEMBERS, on(group, { body: { seq: 1 } })],
    'GET /messages/:id': [MEMBERS, on(message)],
    'GET /messages/:id (the member was removed)': [OWNER, on(messageBeforeRemoval)],
    'GET /messages/:id (the stranger joined later)': [MEMBERS, on(messageBeforeJoining)],
    'PATCH /messages/:id': [unblocked(MEMBER), on(membersMessage, { body: { body: 'Make it three' } })],
    'DELETE /messages/:id': [OWNER, on(message)],
    'DELETE /messages/:id (a member’s)': [unblocked(MEMBERS), on(membersMessage)],
    'PUT /messages/:id/reaction': [unblocked(MEMBERS), on(message, { body: { emoji: '👍' } })],
    'GET /messages/:id/reactions': [MEMBERS, on(message)],
  },
};
