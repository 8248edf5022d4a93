// Modules that work with no screen open: outbox kinds, socket listeners, `onSession` and `onWipe` hooks.
import './chat/engine';
