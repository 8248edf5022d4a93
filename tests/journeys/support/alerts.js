/** Runs in the page: records what goes to the browser's notification API, and lets a test hide the tab. */
function recordNotifications() {
  window.shownNotifications = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.shownNotifications.push(this);
    }
    close() {
      this.isClosed = true;
      super.close();
    }
  };
}

function setVisibility(state) {
  Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Opens a phone that may show notifications, and watches both its socket and the notification API. */
export async function openWatched(open, user, path, settings) {
  const phone = await open(user, '/manifest.json', { permissions: ['notifications'], ...settings });
  const { page } = phone;
  const frames = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(JSON.parse(payload))));
  await page.addInitScript(recordNotifications);
  await phone.go(path);
  return {
    ...phone,
    frames: (type) => frames.filter((frame) => frame.type === type),
    notifications: () =>
      page.evaluate(() =>
        window.shownNotifications.map(({ title, body, tag, isClosed = false }) => ({ title, body, tag, isClosed })),
      ),
    tapNotification: () => page.evaluate(() => window.shownNotifications.at(-1).onclick()),
    hide: () => page.evaluate(setVisibility, 'hidden'),
    show: () => page.evaluate(setVisibility, 'visible'),
  };
}

export const switchOf = ({ page }, name, options) => page.getByRole('switch', { name, exact: true, ...options });
