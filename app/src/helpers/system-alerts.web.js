export const ALERT_PLATFORM = 'web';

const ICON = '/app/icon.png';
const displayed = new Map();
let openLink = () => {};

const toPermission = (answer) => (answer === 'default' ? 'unasked' : answer);

export const readPermission = async () => (window.Notification ? toPermission(Notification.permission) : 'unsupported');

export const requestPermission = async () => toPermission(await Notification.requestPermission());

export const isChannelBlocked = async () => false;

/** A page cannot open the browser's settings. */
export const openSystemSettings = null;

const worker = async () => navigator.serviceWorker?.getRegistration();

export const displayAlert = async ({ tag, title, body, link, sound, ringing = false }) => {
  if ((await readPermission()) !== 'granted') return false;
  const options = {
    tag,
    body,
    icon: ICON,
    data: { link },
    silent: !sound,
    renotify: true,
    requireInteraction: ringing,
  };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      openLink(link);
    };
    displayed.set(tag, notification);
    return true;
  } catch {
    // Phone browsers show notifications only through the service worker.
    const registration = await worker();
    await registration?.showNotification(title, options);
    return Boolean(registration);
  }
};

const closeWhere = async (matches) => {
  for (const [tag, notification] of displayed) if (matches(tag) && displayed.delete(tag)) notification.close();
  const throughWorker = (await (await worker())?.getNotifications?.()) ?? [];
  throughWorker.filter(({ tag }) => matches(tag)).forEach((notification) => notification.close());
};

export const cancelAlert = (tag) => closeWhere((other) => other === tag);

export const cancelAllAlerts = () => closeWhere(() => true);

/** A browser cannot show anything once the tab has gone. */
export const scheduleAlerts = async () => false;

export const watchAlertTaps = (open) => {
  openLink = open;
  navigator.serviceWorker?.addEventListener('message', ({ data }) => data.open && open(data.open));
};

export const nudge = () => navigator.userActivation?.hasBeenActive && navigator.vibrate?.(80);
