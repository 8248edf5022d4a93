// Modules that work with no screen open: outbox kinds, socket listeners, `onSession` hooks. They load after sign-in.
import './alert-feed';
import './calls/listen';
import './chat/engine';
import './reminders';
import './stall-sync';
import './writes';

export * from './alerts';
