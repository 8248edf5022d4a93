// Like startup.js, for what sign-in and the chat list can do without. It loads once someone is signed in.
// Import this file only with `import()`: the web build gives no chunk of its own to one that pages also import.
import './alert-feed';
import './calls/listen';
import './reminders';
import './stall-sync';
import './writes';

export * from './alerts';
