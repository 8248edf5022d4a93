import { NOTIFICATION_LIMITS } from '../../../domain/limits/notifications.js';
import { wordAlert } from '../helpers/alert-wording';
import { reportCrash } from '../helpers/crashes';
import { languageLoaded } from '../helpers/i18n';
import { cancelAllAlerts } from '../helpers/system-alerts';
import { useAlertMemory, useAlertStage, useSavedSettings } from '../repository/alerts';
import { useConnection } from '../repository/connection';
import { clearAlerts, readOpenScreen, showAlerts } from './alerts';
import { onCatchUp } from './catch-up';
import { onSession } from './session';
import { socket } from './socket';

/** A reminder that is also scheduled on the phone has its `onceKey` as id there, so only one of the two shows. */
const toAlert = (item) => ({ ...item, ...wordAlert(item), id: item.onceKey ?? item.id, inboxId: item.id });

const show = async (items) => {
  await languageLoaded();
  const { deliveredIds } = useAlertMemory.getState();
  const fresh = items.filter(({ id }) => !deliveredIds.includes(id));
  if (!fresh.length) return;
  useAlertMemory.setState({
    deliveredIds: [...deliveredIds, ...fresh.map(({ id }) => id)].slice(-2 * NOTIFICATION_LIMITS.missedAtOnce),
  });
  await showAlerts(fresh.map(toAlert));
};

let isCaughtUp = false;

const fetchMissed = async () => {
  const request = {
    type: 'notification.sync',
    after: useAlertMemory.getState().syncedAt,
    version: useSavedSettings.getState().settings?.version,
  };
  const { now, settings, items = [], readLinks = [] } = await socket.request(request, 'notification.synced');
  if (settings) useSavedSettings.setState({ settings });
  useAlertMemory.setState(({ startedAt }) => ({ syncedAt: now, startedAt: startedAt ?? now }));
  isCaughtUp = true;
  readLinks.forEach(clearAlerts);
  await show(items);
};

let syncing = null;

/** If it fails, the socket has dropped, and this runs again when that returns. */
const sync = () =>
  (syncing ??= fetchMissed()
    .catch((error) => error.offline || reportCrash(error))
    .finally(() => (syncing = null)));

onCatchUp(sync);

/** Once caught up, a live alert moves the cursor on, so that the next catch-up does not fetch it again. */
const receive = (frame) => {
  if (isCaughtUp) useAlertMemory.setState({ syncedAt: frame.createdAt });
  return show([frame]);
};

onSession(() => {
  const stops = [
    socket.on('ready', sync),
    socket.on('notification', receive),
    socket.on('closed', () => (isCaughtUp = false)),
    socket.on('notification.read', ({ links }) => links.forEach(clearAlerts)),
    socket.on('notification.settings', ({ settings }) => useSavedSettings.setState({ settings })),
    useAlertStage.subscribe((now, before) => now.screen !== before.screen && readOpenScreen()),
    useConnection.subscribe((now, before) => now.foreground && !before.foreground && readOpenScreen()),
  ];
  isCaughtUp = false;
  readOpenScreen();
  if (socket.isReady()) sync();
  return () => {
    stops.forEach((stop) => stop());
    useAlertStage.setState({ banner: null });
    return cancelAllAlerts();
  };
});
