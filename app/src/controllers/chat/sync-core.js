import { backOffDelay } from '../../helpers/back-off.js';
import { createLimiter } from '../../helpers/limiter.js';
import { withSummary } from './summary.js';

/** On a new phone, the latest chats are fetched at once so that they open offline. The rest wait to be opened. */
const FETCHED_AT_FIRST = 8;
const FILLS_AT_ONCE = 3;

const fetchChanged = async (api, since) => {
  const first = await api.get('/sync', { since });
  for (let page = first; page.next;) {
    page = await api.get('/sync', { since, cursor: page.next });
    first.items.push(...page.items);
    first.removedIds.push(...page.removedIds);
  }
  return first;
};

/** Returns `sync()`, which asks what changed and fetches it. Calls made while one runs share one more round. */
export const createSync = ({ state, logs, api, socket, clock, backOff, around }) => {
  const fewAtOnce = createLimiter(FILLS_AT_ONCE);
  let running = null;
  let following = null;
  let failures = 0;
  let retryTimer;

  const takeIn = ({ items, removedIds, isFull, cursor }) => {
    const before = state.get();
    // The server no longer knows our cursor: it was restored from a backup, and what we hold may never have happened.
    const isReset = isFull && Boolean(before.cursor);
    const known = isReset ? {} : before.chats;
    const chats = isFull ? {} : { ...known };
    const latest = [...items].sort((a, b) => b.lastMessageAt.localeCompare(a.lastMessageAt)).slice(0, FETCHED_AT_FIRST);

    for (const summary of items) {
      const chat = withSummary(known[summary.id], summary);
      const hasMoved = chat.rev !== known[chat.id]?.rev;
      const isWanted = isFull ? chat.unread > 0 || latest.includes(summary) : hasMoved;
      const isBehind = Boolean(chat.isBehind || isWanted || chat.readSeq > summary.readSeq);
      chats[chat.id] = state.counted({ ...chat, isBehind }, isReset ? undefined : state.logOf(chat.id));
      if (isReset) logs.forgetEarly(chat.id);
      if (isBehind && summary.lastMessage) logs.keep(summary.lastMessage);
    }
    removedIds.forEach((id) => delete chats[id]);
    removedIds.forEach(logs.forgetEarly);
    const droppedIds = Object.keys(before.chats).filter((id) => isReset || !chats[id]);
    state.set({ chats, cursor, error: null, ...(isReset && { logs: {} }) });
    return Promise.all(droppedIds.map(logs.drop));
  };

  const round = async () => {
    await takeIn(await fetchChanged(api, state.get().cursor));
    const wanted = Object.values(state.get().chats).filter(({ id, isBehind }) => isBehind || state.isWatched(id));
    wanted.sort((a, b) => state.isWatched(b.id) - state.isWatched(a.id));
    const fills = wanted.map(({ id }) => fewAtOnce(() => !state.isClosed() && logs.fill(id)));
    const failure = (await Promise.allSettled(fills)).find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  };

  const attempt = async () => {
    clock.clearTimeout(retryTimer);
    if (state.isClosed()) return;
    try {
      await around(round);
      failures = 0;
    } catch (error) {
      state.set({ error });
      // Without a socket there is no need: its return starts a sync.
      if (socket.isReady() && !state.isClosed()) {
        retryTimer = clock.setTimeout(sync, backOffDelay((failures += 1), backOff));
      }
    }
  };

  const sync = () => {
    if (!running) return (running = attempt().finally(() => (running = null)));
    return (following ??= running.then(() => {
      following = null;
      return sync();
    }));
  };

  return { sync, stop: () => clock.clearTimeout(retryTimer) };
};
