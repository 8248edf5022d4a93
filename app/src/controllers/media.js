import { useQuery } from '@tanstack/react-query';
import { createLimiter } from '../helpers/limiter';
import { serverUrl } from '../helpers/server-address';
import { isKeptFile, keptFileUri, savedMediaUri, saveMedia } from '../repository/files';
import { download } from './transfer';

const fewAtOnce = createLimiter(3);

/** A private file's address on the phone. It is downloaded, with the token, the first time only. */
export const fetchPrivateMedia = async (url, options) =>
  (await savedMediaUri(url)) ?? fewAtOnce(async () => saveMedia(url, await download(url, options)));

/**
 * Turns a server path or a `local:` file into an address that an image or a player can open. With `enabled: false`,
 * as under the data saver, a private file is shown only if it is already on the phone.
 */
export const useMediaUri = (url, { isPrivate = false, enabled = true } = {}) => {
  const isPath = typeof url === 'string' && url.startsWith('/');
  const needsLookUp = isKeptFile(url) || (isPath && isPrivate);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['media', url, enabled],
    queryFn: ({ signal }) => {
      if (isKeptFile(url)) return keptFileUri(url);
      return enabled ? fetchPrivateMedia(url, { signal }) : savedMediaUri(url);
    },
    enabled: needsLookUp,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
  if (!needsLookUp)
    return { uri: isPath ? serverUrl(url) : (url ?? null), isLoading: false, error: null, retry: refetch };
  return { uri: data ?? null, isLoading: isFetching && !data, error, retry: refetch };
};
