import notifee, { AndroidImportance } from 'react-native-notify-kit';
import { createLimiter } from './limiter';
import { SMALL_ICON } from './system-alerts';

// Android gives us one service. It changes its type only if its notification keeps this id.
const NOTIFICATION_ID = 'service';

const holders = new Map();
const inTurn = createLimiter(1);

const show = async () => {
  const [id, { name, title, body, link }] = [...holders].find(([, holder]) => holder.leads) ?? [...holders][0];
  const foregroundServiceTypes = [...holders.values()].map(({ type }) => type);
  await notifee.displayNotification({
    ...{ id: NOTIFICATION_ID, title, body, data: link ? { link } : {} },
    android: {
      channelId: await notifee.createChannel({ id, name, importance: AndroidImportance.LOW, badge: false }),
      asForegroundService: true,
      foregroundServiceTypes,
      ongoing: true,
      smallIcon: SMALL_ICON,
      pressAction: { id: 'default' },
    },
  });
};

/** Keeps the app running for `{name, title, body, link, type, leads}`. The notification is that of whoever `leads`. */
export const holdService = (id, holder) =>
  inTurn(() => {
    holders.set(id, holder);
    return show();
  });

/** A service that never started is not stopped: the library would start it first, with types that may not be allowed. */
export const releaseService = (id) =>
  inTurn(async () => holders.delete(id) && (holders.size > 0 ? show() : notifee.stopForegroundService()));
