// Modules that work with no screen open: outbox kinds, socket listeners, `onSession` and `onWipe` hooks.
import './chat/engine';

/** The same, for those that sign-in and the chat list can do without. They load once someone is signed in. */
export const LATER = [
  () => import('./alert-feed'),
  () => import('./reminders'),
  () => import('./writes'),
  () => import('./stall-sync'),
];
