import { createEmitter } from '../helpers/emitter';
import { newId } from '../helpers/ids';
import { SERVER_URL } from '../helpers/settings';
import { setOnline } from '../repository/connection';
import { setDeviceSettings, useDeviceSettings } from '../repository/device-settings';
import { useSession } from '../repository/session';
import { createClient } from './client-core';

const LAG_WORTH_SAVING_MS = 60_000;
const events = createEmitter();

const noteServerTime = (serverTime) => {
  const clockLagMs = serverTime - Date.now();
  if (Math.abs(clockLagMs - useDeviceSettings.getState().clockLagMs) > LAG_WORTH_SAVING_MS)
    setDeviceSettings({ clockLagMs });
};

export const onUnauthorized = (listener) => events.on('unauthorized', listener);

export const api = createClient({
  baseURL: SERVER_URL,
  getToken: () => useSession.getState().token,
  newId,
  onReach: setOnline,
  onServerTime: noteServerTime,
  onUnauthorized: () => events.emit('unauthorized'),
});
