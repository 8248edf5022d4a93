import { createUserStore } from './user-store';

/** What the buyer last chose in Market. A `country` of null means her own. */
export const useMarketStore = createUserStore('market', () => ({ country: null, nearMe: false, recentSearches: [] }));
