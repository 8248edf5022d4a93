import { create } from 'zustand';
import { createUserStore } from './user-store';

/** The account's notification settings as the server last gave them, with the kinds that it knows. */
export const useSavedSettings = createUserStore('notification-settings', () => ({ settings: null }));

/**
 * `seenIds` were shown already. `waiting` holds, by link, `{tag, count, inboxIds}` for what is shown and not yet read.
 * `syncedAt` is the server's time at the last catch-up, which may repeat the inbox items in `deliveredIds`, and
 * `startedAt` its time at the first.
 */
export const useAlertMemory = createUserStore('alerts', () => ({
  seenIds: [],
  deliveredIds: [],
  waiting: {},
  syncedAt: null,
  startedAt: null,
}));

/** `sets` holds each module's reminders. `handedOver` holds, by id, the time of those that the system will show. */
export const useReminders = createUserStore('reminders', () => ({ sets: {}, handedOver: {} }));

export const useReachability = createUserStore('reachability', () => ({ stayReachable: false, offerDismissed: false }));

/** The path of the open screen, and the banner over it. */
export const useAlertStage = create(() => ({ screen: null, banner: null }));

export const setOpenScreen = (screen) => useAlertStage.setState({ screen });
