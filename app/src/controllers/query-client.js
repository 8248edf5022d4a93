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

queryClient.getQueryCache().subscribe(({ query, action }) => {
  if (!query.options.persister) return;
  if (action?.type === 'success' && action.manual) persister.persistQuery(query);
  if (action?.type === 'error' && isGone(action.error)) userStorage()?.cache.remove(`query-${query.queryHash}`);
});

const isOnScreen = (query) => query.observers.some(({ options }) => options.isOnScreen?.() ?? true);

const refetchWhere = async (predicate) => {
  const shown = { type: 'active', predicate: (query) => predicate(query) && isOnScreen(query) };
  // A first load that is under way may have been answered before the change, and refetching would let it stand.
  await queryClient.cancelQueries(shown);
  await queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  await queryClient.refetchQueries(shown);
};

let gathering = null;

const isAffected = ({ meta }, changes) =>
  changes.some(
    ({ modules, id }) =>
      modules.some((module) => meta?.modules.includes(module)) && (!id || !meta.id || meta.id === id),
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

/** After a gap in the connection, anything may have changed unannounced. */
export const refreshAll = () => refetchWhere(({ meta, state }) => meta?.modules.length > 0 || state.status === 'error');

/** For a screen that comes back to the front: fetches what changed while it was covered. */
export const refetchIfOutdated = (queryKey) =>
  queryClient.refetchQueries(
    { queryKey, exact: true, type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
