import { AppState } from 'react-native';
import { backOffDelay } from '../helpers/back-off';
import { watchNetwork } from '../helpers/network';
import { setOnline, useConnection } from '../repository/connection';
import { api } from './client';
import { socket } from './socket';

const PROBE_TIMEOUT_MS = 10_000;
let timer;
let failures = 0;

/** Any request sets `online`; this one is made only to find out. */
const probe = async () => {
  clearTimeout(timer);
  await api.get('/health', undefined, { timeouts: [PROBE_TIMEOUT_MS] }).catch(() => {});
  if (!useConnection.getState().online) probeLater();
};

const probeLater = () => {
  clearTimeout(timer);
  // In the background the socket's own retries are enough.
  if (useConnection.getState().foreground) timer = setTimeout(probe, backOffDelay((failures += 1)));
};

/** Keeps `useConnection` true to the network, the app's state and whether our server answers. */
export const watchConnection = () => {
  let wasConnected = true;
  watchNetwork(({ connected, cellular }) => {
    const changed = connected !== wasConnected;
    wasConnected = connected;
    if (cellular !== useConnection.getState().cellular) useConnection.setState({ cellular });
    if (!changed) return;
    failures = 0;
    if (connected) return void probe();
    setOnline(false);
    socket.reset();
  });

  const followAppState = (state) => useConnection.setState({ foreground: state !== 'background' });
  followAppState(AppState.currentState);
  AppState.addEventListener('change', followAppState);

  socket.on('ready', () => setOnline(true));
  socket.on('closed', ({ wanted, wasReady }) => wanted && !wasReady && useConnection.getState().online && probe());

  useConnection.subscribe((now, before) => {
    if (now.online) {
      clearTimeout(timer);
      if (!before.online) failures = 0;
    } else if (before.online) probeLater();
    else if (now.foreground && !before.foreground) probe();
  });
  if (!useConnection.getState().online) probeLater();
};
