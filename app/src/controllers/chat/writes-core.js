import { isWrittenByUser } from '../../../../domain/chat/messages.js';
import { CHAT_LIMITS } from '../../../../domain/limits/chat.js';
import { ApiError } from '../../helpers/api-error.js';

export const MESSAGE = 'chat.message';
export const CHANGE = 'chat.change';
export const PIN = 'chat.pin';

const laneOf = (conversationId) => `chat/${conversationId}`;

const checkBody = (kind, body) => {
  const { textLength } = CHAT_LIMITS;
  if (kind === 'text' && !body) throw new ApiError({ code: 'message_empty', status: 400 });
  if (body.length > textLength && [...body].length > textLength) {
    throw new ApiError({ code: 'message_too_long', params: { limit: textLength }, status: 400 });
  }
};

// What the server cannot store, and a paste can bring along: NUL, and half of a surrogate pair.
const isStorable = (character) => character !== '\0' && !(character.length === 1 && /[\ud800-\udfff]/.test(character));
const tidy = (text) => [...text].filter(isStorable).join('').trim();

/** The outbox's kinds for chat. `getEngine()` gives the signed-in user's engine. */
export const createChatKinds = ({ api, socket, getEngine, getUser }) => ({
  [MESSAGE]: {
    canSend: socket.isReady,
    send: async ({ media, replyToSeq, ...draft }, { item: { id } }) => {
      const frame = { type: 'message.send', id, ...draft, durationMs: media?.durationMs };
      const answer = await socket.request(frame, 'message.status', (status) => status.id === id);
      if (answer.status === 'failed') throw new ApiError(answer.error);
      return answer;
    },
    settle: ({ type, message, ...stored }, { payload: { conversationId, kind, body } }) => {
      const { id: senderId, name } = getUser();
      const engine = getEngine();
      const named = engine.chatOf(conversationId)?.type === 'group' && { senderName: name };
      return engine.receive(message ?? { conversationId, senderId, ...named, kind, body, ...stored });
    },
  },
  [CHANGE]: {
    send: ({ messageId, action, body, mentionIds, emoji }, { signal }) => {
      const path = `/messages/${messageId}`;
      if (action === 'edit') return api.patch(path, { body, mentionIds }, { signal });
      if (action === 'react') return api.put(`${path}/reaction`, { emoji }, { signal });
      return api.delete(path, undefined, { signal });
    },
    merge: (earlier, later) =>
      earlier.messageId === later.messageId && earlier.action === later.action ? later : null,
    settle: (message) => getEngine().receive(message),
  },
  [PIN]: {
    send: ({ conversationId, isPinned }, { signal }) =>
      api.put(`/conversations/${conversationId}/pin`, { isPinned }, { signal }),
    merge: (earlier, later) => later,
    settle: () => getEngine().sync(),
  },
});

/** What a user does to messages. Each goes through the outbox, so it shows at once and works offline. */
export const createChatWrites = ({ outbox }) => {
  const sendMessage = async (conversationId, { kind = 'text', body: typed = '', uri, replyTo, media, ...rest }) => {
    const body = tidy(typed);
    checkBody(kind, body);
    const { mediaUrl = uri, mentionIds, card, isForwarded } = rest;
    const payload = {
      ...{ conversationId, kind, body, mediaUrl, card, isForwarded },
      ...(mentionIds?.length && { mentionIds: mentionIds.slice(0, CHAT_LIMITS.mentions) }),
      ...(replyTo && { replyToId: replyTo.id, replyToSeq: replyTo.seq }),
      ...(media && { media: { ...media, durationMs: media.durationMs && Math.round(media.durationMs) } }),
    };
    const files = uri ? [{ uri, purpose: 'chat' }] : [];
    return outbox.enqueue({ kind: MESSAGE, lane: laneOf(conversationId), payload, files });
  };

  // A change follows its message and any earlier change to it, and otherwise waits for no upload.
  const change = ({ id: messageId, conversationId }, fields) => {
    const earlier = outbox.items().find(({ id, payload }) => id === messageId || payload.messageId === messageId);
    const lane = earlier?.lane ?? `message/${messageId}`;
    return outbox.enqueue({ kind: CHANGE, lane, patient: true, payload: { conversationId, messageId, ...fields } });
  };

  return {
    sendMessage,
    forwardMessage: async (message, conversationIds) => {
      const { kind, body, mediaUrl, media, card, seq } = message;
      if (!isWrittenByUser(message)) throw new ApiError({ code: 'card_not_shareable', status: 400 });
      const copy = { kind, body, media, card, isForwarded: true, ...(seq ? { mediaUrl } : { uri: mediaUrl }) };
      await Promise.all(conversationIds.slice(0, CHAT_LIMITS.forwardTargets).map((id) => sendMessage(id, copy)));
    },
    editMessage: async (message, { body: typed, mentionIds }) => {
      const body = tidy(typed);
      checkBody(message.kind, body);
      await change(message, { action: 'edit', body, mentionIds });
    },
    reactTo: (message, emoji) => change(message, { action: 'react', emoji }),
    deleteMessage: async (message) => {
      const queued = outbox.items().find(({ id, status }) => id === message.id && status !== 'sent');
      if (queued) await outbox.discard(message.id);
      // One that has been tried may be on the server, its acknowledgement lost.
      const mayBeStored = !queued || (queued.tried && (!queued.error || queued.error.code === 'not_sent_in_time'));
      if (mayBeStored) await change(message, { action: 'delete', isUnsure: Boolean(queued) });
    },
    retryMessage: ({ id }) => outbox.retry(id),
    retryAll: (conversationId) =>
      outbox.retryAll(
        ({ kind, payload }) => kind === MESSAGE && (!conversationId || payload.conversationId === conversationId),
      ),
    setPinned: (conversationId, isPinned) =>
      outbox.enqueue({
        kind: PIN,
        lane: `pin/${conversationId}`,
        patient: true,
        payload: { conversationId, isPinned },
      }),
  };
};

/** Keeps the outbox clear of what needs no more trying. `onRefusal(error)` hears of a change that was rolled back. */
export const tidyOutbox = ({ outbox, engine, onRefusal }) => {
  const discard = (id) => outbox.discard(id).catch(() => {});
  const stops = [
    outbox.on('failed', ({ id, kind, payload, error }) => {
      if (kind !== CHANGE && kind !== PIN) return;
      discard(id);
      if (!payload.isUnsure) onRefusal(error);
    }),
    // Seen in the log, a message is sent, whatever became of its acknowledgement.
    engine.on('gained', (messages) => {
      const unsent = outbox.items().filter(({ kind, status }) => kind === MESSAGE && status !== 'sent');
      unsent.filter((item) => messages.some(({ id }) => id === item.id)).forEach(({ id }) => discard(id));
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
