import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { userStorage } from '../repository/session';

const PAGES_KEPT = 3;
const GATHER_MS = 100;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are always tried, because trying is how the app learns that the server is back.
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 1 && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

const cache = queryClient.getQueryCache();

const firstPages = (data) =>
  data?.pageParams
    ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
    : data;

/** Each query has its own key in the user's evictable cache, and is read only when a screen asks for it. */
export const persister = createQueryPersister({
  prefix: 'query',
  maxAge: Infinity,
  refetchOnRestore: 'always',
  serialize: (saved) => ({ ...saved, state: { ...saved.state, error: null, data: firstPages(saved.state.data) } }),
  deserialize: (saved) => saved,
  storage: {
    getItem: (key) => userStorage()?.cache.get(key),
    setItem: (key, saved) => userStorage()?.cache.set(key, saved),
    removeItem: (key) => userStorage()?.cache.remove(key),
  },
});

export const isGone = (error) => error?.status === 403 || error?.status === 404;

cache.subscribe(({ query, action }) => {
  if (!query.options.persister) return;
  if (action?.type === 'success' && action.manual) persister.persistQuery(query);
  if (action?.type === 'error' && isGone(action.error)) userStorage()?.cache.remove(`query-${query.queryHash}`);
});

const isOnScreen = (query) => query.observers.some(({ options }) => options.isOnScreen?.() ?? true);

const untilIdle = (query) =>
  new Promise((resolve) => {
    const check = () => {
      if (query.state.fetchStatus !== 'idle' && cache.get(query.queryHash) === query) return;
      stop();
      resolve();
    };
    const stop = cache.subscribe(check);
    check();
  });

/**
 * A request under way may have been answered before the change, so another follows it. Cancelling it instead would
 * show nothing at all on a link where changes come faster than answers.
 */
const refetchWhere = (predicate) =>
  Promise.all(
    cache.findAll({ predicate }).map(async (query) => {
      await untilIdle(query);
      query.invalidate();
      if (isOnScreen(query)) await refetchIfOutdated(query.queryKey);
    }),
  );

let gathering = null;

const isAffected = ({ meta }, changes) =>
  changes.some(
    ({ modules, id }) =>
      modules.some((module) => meta?.modules?.includes(module)) && (!id || !meta.id || meta.id === id),
  );

/**
 * Refetches a module's queries that are on screen and marks the rest stale. Queries tied to another `id` are spared.
 * Calls that come close together share one round of requests.
 */
export const refresh = (module, id) => {
  if (!gathering) {
    const changes = [];
    const done = new Promise((resolve) => setTimeout(resolve, GATHER_MS)).then(() => {
      gathering = null;
      return refetchWhere((query) => isAffected(query, changes));
    });
    gathering = { changes, done };
  }
  gathering.changes.push({ modules: [module].flat(), id });
  return gathering.done;
};

/** While there is no socket, anything may change unannounced. */
export const refreshAll = () =>
  refetchWhere(({ meta, state }) => meta?.modules?.length > 0 || state.status === 'error');

/** For a screen that comes back to the front: fetches what changed while it was covered. */
export const refetchIfOutdated = (queryKey) =>
  queryClient.refetchQueries(
    { queryKey, exact: true, type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
