import { NavigationContext } from '@react-navigation/native';
import { hashKey, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useMemo } from 'react';
import { api } from './client';
import { isGone, persister, queryClient, refetchIfOutdated, refresh } from './query-client';

export { queryClient, refresh };

/** For `queryClient.setQueryData` and the like. A list's key has `'list'` after these. */
export const queryKey = (module, path, params = {}) => [[module].flat()[0], path, params];

/** Screens stay mounted under others and in other tabs, where refetching at each change would only spend data. */
const useOptions = (key, module, { id, persist = true, enabled = true, ...options }) => {
  const navigation = useContext(NavigationContext);
  const hash = hashKey(key);
  useEffect(() => navigation?.addListener('focus', () => refetchIfOutdated(JSON.parse(hash))), [navigation, hash]);
  return {
    queryKey: key,
    meta: { modules: [module].flat(), id },
    persister: persist ? persister.persisterFn : undefined,
    enabled: enabled && !!key[1],
    isOnScreen: () => navigation?.isFocused() ?? true,
    ...options,
  };
};

/** What is cached outranks a failure to refresh it, unless the server says that it is gone or forbidden. */
const preferCached = (query) => {
  if (isGone(query.error)) return { ...query, data: undefined };
  return query.data === undefined ? query : { ...query, error: null, isError: false };
};

/**
 * One object from `GET path`, kept for offline use and refreshed when `module` (a name or a list of them) changes.
 * Options: `params`, `id` (refresh only for changes to that id), `persist: false`, and react-query's own.
 */
export const useResource = (module, path, { params, ...options } = {}) =>
  preferCached(
    useQuery({
      queryFn: () => api.get(path, params),
      ...useOptions(queryKey(module, path, params), module, options),
    }),
  );

const itemsOf = (data) => {
  const seen = new Set();
  // A row can come on two pages when the list moves between requests.
  return (data?.pages ?? []).flatMap((page) => page.items).filter(({ id }) => !id || (!seen.has(id) && seen.add(id)));
};

/** A `{items, next}` list, with `useResource`'s options. Adds `items`, and `loadMore` for `onEndReached`. */
export const useList = (module, path, { params, ...options } = {}) => {
  const query = preferCached(
    useInfiniteQuery({
      queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam ?? undefined }),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
      ...useOptions([...queryKey(module, path, params), 'list'], module, options),
    }),
  );
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return { ...query, items, loadMore };
};

/** A write that needs a connection. It stays pending until `module`'s queries on screen show its result. */
export const useAction = (module, run, { onSuccess, ...options } = {}) =>
  useMutation({
    mutationFn: (input) => run(input),
    onSuccess: async (...values) => {
      await onSuccess?.(...values);
      await refresh(module);
    },
    ...options,
  });
