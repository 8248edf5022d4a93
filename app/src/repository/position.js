import { createUserStore } from './user-store';

/** Where the user last said or was found to be, so that lists can show distances without asking again. */
export const usePositionStore = createUserStore('position', () => ({ pin: null }));
