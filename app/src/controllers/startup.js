// Modules that work with no screen open: outbox kinds, socket listeners, `onSession` and `onWipe` hooks.
import './alert-feed';
import './chat/engine';
import './reminders';
import './writes';

/** The same, for those that sign-in and the chat list can do without. They load once someone is signed in. */
export const LATER = [() => import('./stall-sync')];
