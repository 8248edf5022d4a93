import { serverUrl } from '../helpers/server-address';
import { useConnection } from '../repository/connection';
import { useSession } from '../repository/session';
import { createSocket } from './socket-core';

export const socket = createSocket({
  connect: () => new WebSocket(serverUrl('/ws').replace(/^http/, 'ws')),
  getToken: () => useSession.getState().token,
});

/** Connects while someone is signed in. In the background the socket lives for as long as the system lets the app run. */
export const runSocket = () => {
  socket.start();
  const stopWatching = useConnection.subscribe((now, before) => {
    if (now.cellular !== before.cellular) socket.reset();
    if ((now.online && !before.online && !socket.isReady()) || (now.foreground && !before.foreground)) socket.wake();
  });
  return () => {
    stopWatching();
    socket.stop();
  };
};
