import { useMutation, useQuery } from '@tanstack/react-query';
import { COUNTRY_CODES, tuneCountries } from '../../../domain/countries.js';
import { deviceName } from '../helpers/device-name';
import { createLimiter } from '../helpers/limiter';
import { readEndedTokens, useSession, writeEndedTokens } from '../repository/session';
import { deviceStorage } from '../repository/storage';
import { api } from './client';
import { beginSession, endSession, updateSessionUser } from './session';

export { useUnsentCount } from './outbox';

const CONFIG = 'config';
const inTurn = createLimiter(1);

const fetchConfig = async () => {
  let config = await deviceStorage.cache.get(CONFIG);
  // The last known packs serve while a slow connection answers.
  tuneCountries(config?.countryTunings);
  try {
    config = await api.get('/config');
  } catch (error) {
    return config ?? Promise.reject(error);
  }
  deviceStorage.cache.set(CONFIG, config);
  tuneCountries(config.countryTunings);
  return config;
};

/** What this server offers, such as its ways to sign in and to pay. Needs no session. */
export const useConfig = () =>
  useQuery({ queryKey: [CONFIG], queryFn: fetchConfig, staleTime: 600_000, meta: { isPublic: true } });

export const useServedCountries = () => useConfig().data?.countries ?? COUNTRY_CODES;

/** Takes `{phone, country}` or `{email}`. */
export const useRequestCode = () => useMutation({ mutationFn: (address) => api.post('/auth/request-code', address) });

/** Takes the same and `code`. Signs in, and resolves to the user. */
export const useVerifyCode = () =>
  useMutation({
    mutationFn: async (attempt) => {
      const { user, token } = await api.post('/auth/verify', { ...attempt, device: deviceName() });
      await beginSession({ user, token });
      return user;
    },
  });

export const useUpdateMe = () =>
  useMutation({ mutationFn: (changes) => api.patch('/me', changes), onSuccess: updateSessionUser });

/** Fetches the user again, as after gaining a role. The cached one stands if that fails. */
export const refreshMe = () =>
  api
    .get('/me')
    .then(updateSessionUser)
    .catch(() => {});

const revoke = async (token) => {
  await api.post('/auth/sign-out', {}, { token }).catch((error) => error.status === 401 || Promise.reject(error));
  await writeEndedTokens((await readEndedTokens()).filter((other) => other !== token));
};

/** Ends on the server the sessions that were signed out of on this phone. What fails is tried at the next connection. */
export const revokeEndedSessions = () =>
  inTurn(async () => {
    for (const token of await readEndedTokens()) await revoke(token);
  }).catch(() => {});

/** Signs out at once, even offline, and wipes the user's things. Warn first if `useUnsentCount()` is above zero. */
export const signOut = async () => {
  const { token } = useSession.getState();
  await endSession();
  if (token) await writeEndedTokens([...(await readEndedTokens()), token]);
  revokeEndedSessions();
};
