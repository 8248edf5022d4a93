import { isTimeZone } from '../../../domain/dates.js';
import { CHAT_LIMITS } from '../../../domain/limits/chat.js';
import { badField } from '../../core/refusal.js';
import * as s from '../../core/schema.js';
import { openDirectChat, setPinned } from './conversations.js';
import { addMembers, changeRole, createGroup, removeMember, updateGroup } from './groups.js';
import { createInvite, joinByInvite, previewInvite, readInvite, revokeInvite } from './invites.js';
import { listMembers, requireMember } from './members.js';
import { conversation, member } from './schemas.js';
import { getConversation, listConversations } from './summaries.js';
import { syncConversations } from './sync.js';

const title = s.filledText(CHAT_LIMITS.titleLength);
const userIds = s.listOf(s.id, CHAT_LIMITS.groupSize);
const settings = { title, photoUrl: s.nullable(s.mediaUrl), timeZone: s.text(60) };
const invite = s.record({ code: s.nullable(s.string) });

function checkTimeZone({ timeZone }) {
  if (timeZone !== undefined && !isTimeZone(timeZone))
    throw badField('timeZone', 'field_invalid', { field: 'timeZone' });
}

function startConversation(ctx, user, { type, ...fields }) {
  checkTimeZone(fields);
  const memberIds = [...new Set(fields.memberIds)].filter((id) => id !== user.id);
  if (type === 'group') return createGroup(ctx, user, { ...fields, memberIds });
  if (memberIds.length > 1) throw badField('memberIds', 'direct_needs_one_person');
  return openDirectChat(ctx, user, memberIds[0] ?? user.id, { id: fields.id, timeZone: fields.timeZone });
}

export function addConversationRoutes(app, ctx) {
  /** A route that does something to the conversation in its path, and answers with that conversation. */
  const addAction = (method, path, options, act) =>
    app[method](
      `/conversations/:id${path}`,
      s.route({ access: 'active', result: conversation, ...options }),
      async (request) => {
        await act(request);
        return getConversation(ctx, request.user.id, request.params.id);
      },
    );

  app.get(
    '/sync',
    s.route({
      summary: "My conversations that changed since a cursor, without their members. Keep the first page's `cursor`",
      query: s.object({}, { since: s.text(8000), cursor: s.paging.cursor }),
      result: s.record({
        ...s.pageOf(conversation).properties,
        removedIds: s.array(s.string),
        isFull: s.boolean,
        cursor: s.string,
      }),
    }),
    ({ user, query }) => syncConversations(ctx, user.id, query),
  );

  app.get(
    '/conversations',
    s.route({ summary: 'My chats, latest first', query: s.object({}, s.paging), result: s.pageOf(conversation) }),
    ({ user, query }) => listConversations(ctx, user.id, query),
  );

  app.post(
    '/conversations',
    s.route({
      summary: 'Make a group, or open the direct chat with someone',
      access: 'active',
      body: s.object({ type: s.oneOf(['direct', 'group']), memberIds: userIds }, { id: s.id, ...settings }),
      result: conversation,
    }),
    async ({ user, body }) => getConversation(ctx, user.id, await startConversation(ctx, user, body)),
  );

  app.get('/conversations/:id', s.route({ summary: 'One of my chats', result: conversation }), ({ user, params }) =>
    getConversation(ctx, user.id, params.id),
  );

  addAction(
    'patch',
    '',
    { summary: "Change a group's settings", body: s.object({}, { ...settings, isAnnounceOnly: s.boolean }) },
    ({ user, params, body }) => {
      checkTimeZone(body);
      return updateGroup(ctx, user, params.id, body);
    },
  );

  app.put(
    '/conversations/:id/pin',
    s.route({ summary: 'Pin or unpin a chat on all my devices', body: s.object({ isPinned: s.boolean }) }),
    ({ user, params, body }) => setPinned(ctx, user.id, params.id, body.isPinned).then(() => ({})),
  );

  app.get(
    '/conversations/:id/members',
    s.route({ summary: 'Everyone in a chat, and how far each has read', result: s.pageOf(member) }),
    async ({ user, params }) => {
      await requireMember(ctx, params.id, user.id);
      return { items: await listMembers(ctx, params.id), next: null };
    },
  );

  addAction(
    'post',
    '/members',
    { summary: 'Add one person or several to a group', body: s.object({}, { userId: s.id, userIds }) },
    ({ user, params, body }) => {
      if (!body.userId && !body.userIds) throw badField('userId', 'field_missing', { field: 'userId' });
      return addMembers(ctx, user, params.id, body.userIds ?? [body.userId]);
    },
  );

  addAction(
    'patch',
    '/members/:userId',
    { summary: 'Make a member an admin, or no longer one', body: s.object({ isAdmin: s.boolean }) },
    ({ user, params, body }) => changeRole(ctx, user, params.id, params.userId, body.isAdmin),
  );

  app.delete(
    '/conversations/:id/members/:userId',
    s.route({ summary: 'Remove a member; removing myself is leaving' }),
    ({ user, params }) => removeMember(ctx, user, params.id, params.userId).then(() => ({})),
  );

  for (const [method, act, summary] of [
    ['get', readInvite, "A group's invite code, if it has one"],
    ['post', createInvite, 'Give a group an invite code'],
    ['delete', revokeInvite, "Revoke a group's invite code"],
  ]) {
    app[method]('/conversations/:id/invite', s.route({ summary, access: 'active', result: invite }), (request) =>
      act(ctx, request.user, request.params.id),
    );
  }

  const { id, title: groupTitle, photoUrl, memberCount } = conversation.properties;
  app.get(
    '/invites/:code',
    s.route({
      summary: 'The group that an invite code leads to',
      result: s.record({ id, title: groupTitle, photoUrl, memberCount, isMember: s.boolean }),
    }),
    ({ user, params }) => previewInvite(ctx, user, params.code),
  );

  app.post(
    '/invites/:code/join',
    s.route({ summary: 'Join a group by its invite code', access: 'active', result: conversation }),
    async ({ user, params }) => getConversation(ctx, user.id, await joinByInvite(ctx, user, params.code)),
  );
}
