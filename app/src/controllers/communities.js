import { keepPreviousData } from '@tanstack/react-query';
import { api } from './client';
import { refresh, useAction, useList, useResource } from './queries';
import { upload } from './uploads';

const MODULE = 'communities';

export const useCommunities = (params) =>
  useList(MODULE, '/communities', { params, ...(params.q && { persist: false, placeholderData: keepPreviousData }) });

export const useCommunity = (id) => useResource([MODULE, 'moderation'], id && `/communities/${id}`);
export const useCommunityMembers = (id) => useList(MODULE, `/communities/${id}/members`);

/** Starts a community or, with an `id`, changes it. `cover` is a newly picked photo. */
export const useSaveCommunity = (id) =>
  useAction(MODULE, async ({ cover, ...fields }) => {
    const body = { ...fields, ...(cover && { coverUrl: (await upload({ uri: cover, purpose: 'public' })).url }) };
    return id ? api.patch(`/communities/${id}`, body) : api.post('/communities', body);
  });

/** Its input is `join` or `leave`. */
export const useMembership = (id, options) =>
  useAction(MODULE, (step) => api.post(`/communities/${id}/${step}`), options);

export const setMemberRole = async (id, userId, role, reason) => {
  await api.put(`/communities/${id}/members/${userId}`, { role, reason });
  await refresh(MODULE);
};

// `kind` is `thread` or `job`.
export const useEntries = (kind, communityId) => useList(MODULE, `/communities/${communityId}/${kind}s`);
export const useEntry = (kind, id) => useResource(MODULE, id && `/${kind}s/${id}`, { id });
export const useSaveEntry = (kind, { id, communityId }, options) =>
  useAction(
    MODULE,
    (fields) => (id ? api.patch(`/${kind}s/${id}`, fields) : api.post(`/communities/${communityId}/${kind}s`, fields)),
    options,
  );

export const useThreadReplies = (id) => useList(MODULE, `/threads/${id}/replies`, { id });
export const useCloseJob = (id, options) => useAction(MODULE, () => api.post(`/jobs/${id}/close`), options);
