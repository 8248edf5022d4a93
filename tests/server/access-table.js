import accounts from './access-table/accounts.js';
import chat from './access-table/chat.js';
import communities from './access-table/communities.js';
import feed from './access-table/feed.js';
import fireplace from './access-table/fireplace.js';
import market from './access-table/market.js';
import moderation from './access-table/moderation.js';
import orders from './access-table/orders.js';
import services from './access-table/services.js';
import socket from './access-table/socket.js';
import tasks from './access-table/tasks.js';

/**
 * Who may use each route and socket event. Rows are in sections, and each section has people of its own.
 *
 *     'PATCH /stalls/:id (an optional note)': [who may, makeRequest, { someone: 409 }]
 *
 * Everyone else must be refused: nobody with 401, the blocked user with 403, the rest with 403 or 404. The last item
 * names those who rightly get another status. The people are described in access-table/people.js.
 *
 * `makeRequest(cast)` sets the scene and gives the path's parameters, with any of these:
 *
 * | `query`, `body`, `frame`, `upload` | What to send. An `upload` is `[content, fields]`                   |
 * | `shows`                            | Text that only those who may can find in the answer               |
 * | `worked()`                         | Whether it had its effect, where a refusal is silent              |
 */
export const ACCESS_TABLE = {
  ...accounts,
  ...moderation,
  ...chat,
  ...socket,
  ...tasks,
  ...market,
  ...orders,
  ...services,
  ...communities,
  ...feed,
  ...fireplace,
};

export const rowsOf = (section) =>
  Object.entries(section).map(([label, [allowed, makeRequest = () => ({}), statuses = {}]]) => {
    const [method, target] = label.split(' ');
    return { label, method, target, name: `${method} ${target}`, allowed, makeRequest, statuses };
  });

export const pathOf = (target, request) =>
  `${target.replace(/:(\w+)/g, (_, name) => request[name])}?${new URLSearchParams(request.query)}`;
