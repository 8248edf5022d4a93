const REPEAT_MS = 3000;
const IDLE_MS = 4000;
/** Outlasts one repeat on a slow link, and clears soon when the typist's signal drops. */
const SHOWN_MS = 5500;

/** Typing signals, both ways. The state's `typing` lists `{userId, name?}` by conversation. */
export const createTyping = ({ state, socket, clock }) => {
  const expiries = new Map();
  let mine = null;

  const setTypists = (id, edit) => {
    const { [id]: before = [], ...others } = state.get().typing;
    const typists = edit(before);
    if (typists.length !== before.length) state.set({ typing: typists.length ? { ...others, [id]: typists } : others });
  };

  const hide = (conversationId, userId) => {
    clock.clearTimeout(expiries.get(conversationId + userId));
    expiries.delete(conversationId + userId);
    setTypists(conversationId, (typists) => typists.filter((typist) => typist.userId !== userId));
  };

  const receive = ({ conversationId, userId, name, typing }) => {
    if (!typing) return hide(conversationId, userId);
    const key = conversationId + userId;
    if (expiries.has(key)) clock.clearTimeout(expiries.get(key));
    else setTypists(conversationId, (typists) => [...typists, { userId, name }]);
    expiries.set(
      key,
      clock.setTimeout(() => hide(conversationId, userId), SHOWN_MS),
    );
  };

  /** A message ends its sender's signal by itself, so `isSilent` spares a frame. */
  const stop = (conversationId, { isSilent = false } = {}) => {
    if (mine?.conversationId !== conversationId) return;
    clock.clearTimeout(mine.timer);
    mine = null;
    if (!isSilent) socket.send({ type: 'typing.stop', conversationId });
  };

  const note = (conversationId) => {
    if (mine && mine.conversationId !== conversationId) stop(mine.conversationId);
    clock.clearTimeout(mine?.timer);
    const isDue = !mine || clock.elapsed() - mine.sentAt >= REPEAT_MS;
    if (isDue) socket.send({ type: 'typing.start', conversationId });
    const timer = clock.setTimeout(() => stop(conversationId), IDLE_MS);
    mine = { conversationId, timer, sentAt: isDue ? clock.elapsed() : mine.sentAt };
  };

  const clear = () => {
    if (mine) stop(mine.conversationId, { isSilent: true });
    expiries.forEach((timer) => clock.clearTimeout(timer));
    expiries.clear();
    state.set({ typing: {} });
  };

  return { receive, hide, note, stop, clear };
};
