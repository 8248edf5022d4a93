import { refreshMe } from './accounts';
import { api } from './client';
import { useAction, useList, useResource } from './queries';
import { upload } from './uploads';

export const useDirectory = (params) => useList(['services', 'ratings'], '/services', { params });

export const usePromotedServices = (params) =>
  useResource('services', '/services/promoted', { params }).data?.items ?? [];

export const useService = (id) => useResource('services', id && `/services/${id}`);

export const useProvider = (id) => useResource(['services', 'ratings'], `/providers/${id}`);

/** The user's own profile as a provider, with its `services`. It is blank for someone who has offered nothing. */
export const useOwnProvider = () => useResource('services', '/provider');

/** Adds a service when there is no `id`. */
export const useSaveService = (id) =>
  useAction('services', (fields) => (id ? api.patch(`/services/${id}`, fields) : api.post('/services', fields)), {
    onSuccess: refreshMe,
  });

export const useRemoveService = (id, onSuccess) =>
  useAction('services', () => api.delete(`/services/${id}`), { onSuccess });

// Another try after a dropped signal sends only the files that have not arrived.
const uploadedUrls = new WeakMap();

/** Takes picked files, each `{uri}`. */
export const useSendCredentials = () =>
  useAction(
    'services',
    async (files) => {
      for (const file of files.filter((each) => !uploadedUrls.has(each))) {
        uploadedUrls.set(file, (await upload({ uri: file.uri, purpose: 'credential' })).url);
      }
      return api.post('/provider/credentials', { credentialUrls: files.map((file) => uploadedUrls.get(file)) });
    },
    { onSuccess: refreshMe },
  );
