import accounts from './accounts/index.js';
import calls from './calls/index.js';
import chat from './chat/index.js';
import communities from './communities/index.js';
import farms from './farms/index.js';
import feed from './feed/index.js';
import fireplace from './fireplace/index.js';
import market from './market/index.js';
import media from './media/index.js';
import moderation from './moderation/index.js';
import notifications from './notifications/index.js';
import orders from './orders/index.js';
import places from './places/index.js';
import ratings from './ratings/index.js';
import services from './services/index.js';
import tasks from './tasks/index.js';
import utilities from './utilities/index.js';

// A module imports only those before it.
export const MODULES = [
  media,
  accounts,
  places,
  notifications,
  moderation,
  ratings,
  chat,
  tasks,
  calls,
  market,
  orders,
  services,
  communities,
  farms,
  feed,
  fireplace,
  utilities,
];
