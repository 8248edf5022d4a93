import { currentUser } from '../../repository/session';
import { api } from '../client';
import { refresh, useResource } from '../queries';
import { upload } from '../uploads';
import { takeConversation } from './actions';
import { getEngine } from './engine';

const pathOf = (id, rest = '') => `/conversations/${id}${rest}`;
const itemsOf = ({ items }) => items;

/** Longest-standing first. */
export const useMembers = (id, options) =>
  useResource(['chat', 'accounts'], id && pathOf(id, '/members'), { id, select: itemsOf, ...options });

export const useInvite = (id, options) =>
  useResource('chat', pathOf(id, '/invite'), { id, persist: false, ...options });

export const useInvitePreview = (code) =>
  useResource('chat-invite', `/invites/${encodeURIComponent(code)}`, { persist: false, staleTime: 0 });

/** Who reacted to a message, each with their `emoji`. */
export const useReactions = (message) =>
  useResource('chat-reactions', message?.seq ? `/messages/${message.id}/reactions` : null, {
    params: { rev: message?.rev },
    persist: false,
    select: itemsOf,
  });

const withPhoto = async ({ photoUri, ...fields }) => ({
  ...fields,
  photoUrl: photoUri && (await upload({ uri: photoUri, purpose: 'public' })).url,
});

const shown = async (id, request) => {
  const chat = await takeConversation(await request);
  await refresh('chat', id);
  return chat;
};

export const createGroup = async (fields) =>
  takeConversation(await api.post('/conversations', { type: 'group', ...(await withPhoto(fields)) }));

/** `photoUri: null` removes the photo. */
export const updateGroup = async (id, fields) => takeConversation(await api.patch(pathOf(id), await withPhoto(fields)));

export const addMembers = (id, userIds) => shown(id, api.post(pathOf(id, '/members'), { userIds }));

export const setAdmin = (id, userId, isAdmin) => shown(id, api.patch(pathOf(id, `/members/${userId}`), { isAdmin }));

export const removeMember = async (id, userId) => {
  await api.delete(pathOf(id, `/members/${userId}`));
  await refresh('chat', id);
};

export const leaveGroup = async (id) => {
  // An unanswered first try may have gone through.
  await api.delete(pathOf(id, `/members/${currentUser().id}`)).catch((error) => {
    if (error.code !== 'not_a_member') throw error;
  });
  await getEngine().sync();
};

const changeInvite = (method) => async (id) => {
  const invite = await api[method](pathOf(id, '/invite'));
  await refresh('chat', id);
  return invite;
};

export const createInvite = changeInvite('post');
export const revokeInvite = changeInvite('delete');

export const joinByInvite = async (code) =>
  takeConversation(await api.post(`/invites/${encodeURIComponent(code)}/join`));
