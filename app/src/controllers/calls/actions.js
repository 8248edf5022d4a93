import { isEngaged } from '../../../../domain/calls/machine.js';
import { offlineError } from '../../helpers/api-error';
import { reportCrash } from '../../helpers/crashes';
import { errorText, t } from '../../helpers/i18n';
import { newId } from '../../helpers/ids';
import { toast, toastError } from '../../helpers/toast';
import { currentCall, useCall } from '../../repository/call';
import { useConnection } from '../../repository/connection';
import { chatTitle } from '../chat/wording';
import './listen';
import { dispatch, endCall, leave } from './state';

let session;

export const showCall = () => useCall.setState({ isMinimized: false });

export const minimizeCall = () => useCall.setState({ isMinimized: true });

export const dismissCall = () => dispatch({ type: 'dismiss' });

const cancelWithNotice = (failure) => {
  const error = failure.name === 'AsyncRequireError' ? offlineError() : failure;
  if (error.name !== 'ApiError') reportCrash(error);
  endCall('failed');
  dismissCall();
  const action = error.openSettings && { label: t('calls.openSettings'), onPress: error.openSettings };
  toast(errorText(error), { failed: true, action });
};

const enter = async (action, withCamera) => {
  const { seat } = currentCall();
  const isStillWanted = () => isEngaged(currentCall()) && currentCall().seat === seat;
  try {
    const { createSession } = await import('./session');
    if (!isStillWanted()) return;
    session = createSession(isStillWanted);
    await session.open(action, withCamera);
  } catch (error) {
    if (isStillWanted()) cancelWithNotice(error);
  }
};

const dial = ({ conversationId, title, photoUrl, isGroup }, { isVideo, callId }) => {
  if (isEngaged(currentCall())) {
    return currentCall().conversationId === conversationId ? showCall() : toastError({ code: 'already_in_call' });
  }
  if (!useConnection.getState().online) return toastError(offlineError());
  const details = { id: callId ?? newId(), seat: newId(), conversationId, title, photoUrl, isGroup, isVideo };
  dispatch({ type: 'dial', details });
  return enter(callId ? 'join' : 'start', isVideo);
};

/** Calls a chat, or with `callId` joins the call that it has. */
export const startCall = (chat, options) => {
  const isGroup = chat.type === 'group';
  const { photoUrl } = (isGroup ? chat : chat.peer) ?? {};
  return dial({ conversationId: chat.id, title: chatTitle(chat), photoUrl, isGroup }, options);
};

export const callAgain = () => dial(currentCall(), { isVideo: currentCall().isVideo });

export const acceptCall = ({ withCamera }) => {
  if (currentCall()?.phase !== 'incoming') return;
  dispatch({ type: 'accept', seat: newId() });
  return enter('join', withCamera);
};

export const declineCall = () => {
  if (currentCall()?.phase !== 'incoming') return;
  leave({ callId: currentCall().id });
  dismissCall();
};

export const hangUp = () => endCall('completed');

export const toggleMute = () => session?.toggleMute();
export const toggleCamera = () => session?.toggleCamera();
export const flipCamera = () => session?.flipCamera();
export const toggleSpeaker = () => session?.toggleSpeaker();
