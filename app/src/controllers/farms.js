import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { refreshMe } from './accounts';
import { takeConversation } from './chat/actions';
import { api } from './client';
import { useAction, useList, useResource } from './queries';

export const useFarms = (params) =>
  useList('farms', '/farms', { params, persist: !params.q, placeholderData: keepPreviousData });

export const usePromotedFarms = (params) => useResource('farms', '/farms/promoted', { params }).data?.items ?? [];

export const useFarm = (id) => useResource('farms', id && `/farms/${id}`);

export const useMyFarms = () => useResource('farms', '/me/farms');

/** Adds a farm when there is no `id`. */
export const useSaveFarm = (id) =>
  useAction('farms', (fields) => (id ? api.patch(`/farms/${id}`, fields) : api.post('/farms', fields)), {
    onSuccess: refreshMe,
  });

export const useRemoveFarm = (id, onSuccess) => useAction('farms', () => api.delete(`/farms/${id}`), { onSuccess });

/** Resolves to the chat with the farmer. */
export const useContactFarmer = (id, options) =>
  useMutation({ mutationFn: async () => takeConversation(await api.post(`/farms/${id}/contact`)), ...options });
