import { create } from 'zustand';
import { alertKindOf, chatLink } from '../../../../domain/chat/messages.js';
import { ApiError } from '../../helpers/api-error';
import { createEmitter } from '../../helpers/emitter';
import { newId } from '../../helpers/ids';
import { currentUser } from '../../repository/session';
import { onCatchUp } from '../catch-up';
import { api } from '../client';
import { outbox, registerKind } from '../outbox';
import { onSession } from '../session';
import { socket } from '../socket';
import { createChatEngine } from './engine-core';
import { EMPTY_STATE } from './state-core';
import { alertText, chatTitle } from './wording';
import { createChatKinds, tidyOutbox } from './writes-core';

export const useChatState = create(() => EMPTY_STATE);

const events = createEmitter();
let engine = null;

export const getEngine = () => {
  if (!engine) throw new ApiError({ code: 'session_ended', status: 401 });
  return engine;
};

/** For what may be called as a screen closes, when nobody is signed in any more. */
export const engineIfRunning = () => engine;

/** Hears of an edit, a reaction or a pin that the server refused, and that has been rolled back. */
export const onChatRefusal = (listener) => events.on('refusal', listener);

// The chat list does not wait for the code that shows alerts. If that cannot be fetched, there is no connection.
export const withAlerts = (use) => import('../later').then(use, () => {});

const toAlert = (message, userId) => {
  const chat = useChatState.getState().chats[message.conversationId];
  return {
    ...alertKindOf(message, chat.type),
    id: message.id,
    link: chatLink(chat.id),
    title: chatTitle(chat),
    body: alertText(message),
    muteId: chat.id,
    sentAt: message.sentAt,
    mentioned: message.mentionIds?.includes(userId),
  };
};

let alerting;

const run = ({ user, storage }) => {
  const started = createChatEngine({ userId: user.id, store: useChatState, api, socket, storage, newId });
  const stops = [
    started.on('alerts', (messages) => {
      const alerts = messages.map((message) => toAlert(message, user.id));
      alerting = withAlerts(({ showAlerts }) => engine === started && showAlerts(alerts));
    }),
    started.on('read', (id) => withAlerts(({ clearAlerts }) => clearAlerts(chatLink(id)))),
    tidyOutbox({ outbox, engine: started, onRefusal: (error) => events.emit('refusal', error) }),
  ];
  engine = started;
  started.start();
  return () => {
    stops.forEach((stop) => stop());
    const stopping = started.stop();
    engine = null;
    useChatState.setState(EMPTY_STATE, true);
    return stopping;
  };
};

const kinds = createChatKinds({ api, socket, getEngine, getUser: currentUser });
Object.entries(kinds).forEach(([name, kind]) => registerKind(name, kind));
onSession(run);
onCatchUp(async () => {
  await engine?.sync();
  await alerting;
});
