import { useMutation } from '@tanstack/react-query';
import { shareFile } from '../helpers/share';
import { useSession } from '../repository/session';
import { api } from './client';
import { useAction, useList } from './queries';
import { endSession, updateSessionUser } from './session';
import { upload } from './uploads';

/** Takes a picked file's address, or null to remove the photo. */
export const useSetPhoto = (options) =>
  useMutation({
    mutationFn: async (uri) => api.patch('/me', { photoUrl: uri && (await upload({ uri, purpose: 'public' })).url }),
    onSuccess: updateSessionUser,
    ...options,
  });

/** Takes `{phone, country, code}`. */
export const useAddPhone = (onAdded) =>
  useMutation({
    mutationFn: (attempt) => api.post('/me/phone', attempt),
    onSuccess: (user) => {
      onAdded();
      return updateSessionUser(user);
    },
  });

export const useDevices = () => useList('sessions', '/me/sessions', { persist: false, staleTime: 0 });

export const useSignOutDevice = (options) => useAction('sessions', (id) => api.delete(`/me/sessions/${id}`), options);

export const useExportData = (options) =>
  useMutation({
    mutationFn: async () => {
      const content = JSON.stringify(await api.get('/me/export'), null, 2);
      await shareFile({ name: 'my-data.json', type: 'application/json', content });
    },
    ...options,
  });

export const useDeleteAccount = (options) =>
  useMutation({
    mutationFn: async () => {
      // The socket may learn first that the session is over. Naming the token keeps the answer from being dropped.
      await api.delete('/me', undefined, { token: useSession.getState().token });
      await endSession();
    },
    ...options,
  });
