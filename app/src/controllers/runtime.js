import { reportCrash } from '../helpers/crashes';
import { languageLoaded, t } from '../helpers/i18n';
import { keepAppOffline } from '../helpers/offline-shell';
import { toast, toastError } from '../helpers/toast';
import { useConnection } from '../repository/connection';
import { loadDeviceSettings } from '../repository/device-settings';
import { pruneMedia } from '../repository/files';
import { useSession, watchSavedSession } from '../repository/session';
import { onStorageFailure } from '../repository/storage';
import { refreshMe, revokeEndedSessions } from './accounts';
import { onUnauthorized } from './client';
import { watchConnection } from './connection';
import { refresh, refreshAll } from './query-client';
import { expireSession, onSession, restoreSession } from './session';
import { socket } from './socket';

let starting;
let keepingOffline;

/** On the web they may fail to arrive, so this runs again with each return of the connection. */
const loadLaterModules = () =>
  import('./later').catch((error) => error.name === 'AsyncRequireError' || reportCrash(error));

const followChanges = () => {
  const stops = [
    socket.on('changed', ({ module, id }) => refresh(module, id)),
    socket.on('changed', ({ module }) => module === 'accounts' && refreshMe()),
    socket.on('ready', refreshAll),
  ];
  refreshMe();
  loadLaterModules();
  return () => stops.forEach((stop) => stop());
};

const onBackOnline = () => {
  revokeEndedSessions();
  // A socket that is down refreshes everything when it returns.
  const signedIn = useSession.getState().status === 'signedIn';
  if (!signedIn || socket.isReady()) refreshAll();
  if (signedIn) loadLaterModules();
};

const offerUpdate = async (reload) => {
  await languageLoaded();
  toast(t('connection.updated'), { action: { label: t('connection.reload'), onPress: reload } });
};

const start = async () => {
  onStorageFailure(toastError);
  watchConnection();
  onUnauthorized(expireSession);
  socket.on('unauthorized', expireSession);
  onSession(followChanges);
  // Signing in needs a network anyway, so a first visit is spared the service worker.
  onSession(() => void (keepingOffline ??= keepAppOffline(offerUpdate)));
  useConnection.subscribe((now, before) => now.online && !before.online && onBackOnline());
  watchSavedSession(restoreSession);
  await loadDeviceSettings();
  await restoreSession();
  revokeEndedSessions();
  pruneMedia();
  if (useSession.getState().status === 'signedIn') await loadLaterModules();
};

/** Starts everything that runs behind the screens, once. Background tasks call it too. */
export const startRuntime = () => (starting ??= start());
