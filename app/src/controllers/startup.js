// Modules that work with no screen open: outbox kinds, socket listeners, `onSession` hooks.
import './chat/engine';
