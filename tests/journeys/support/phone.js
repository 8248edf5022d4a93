import path from 'node:path';

const SCREENSHOTS = path.join(import.meta.dirname, '../screenshots');
const SHEETS_SETTLE_MS = 300;

const exactly = (name) => (typeof name === 'string' ? { name, exact: true } : { name });

/** What a person does with the app. Each finds things as a screen reader would, and waits for them to be there. */
export function holdPhone(page, url) {
  const shown = (locator) => locator.filter({ visible: true });
  const text = (words) => shown(page.getByText(words, { exact: typeof words === 'string' })).first();
  const button = (name) => shown(page.getByRole('button', exactly(name))).last();
  const field = (label) => shown(page.getByRole('textbox', exactly(label))).last();

  return {
    page,
    text,
    button,
    field,
    go: (to) => page.goto(`${url}/app${to}`),
    tap: (name, options) => button(name).click(options),
    tab: (name) => shown(page.getByRole('tab', { name })).last().click(),
    fill: (label, value) => field(label).fill(value),
    sees: (words, options) => text(words).waitFor(options),
    seesNo: (words, options) => text(words).waitFor({ ...options, state: 'hidden' }),
    setOffline: (offline) => page.context().setOffline(offline),

    /** Answers the file picker that `open` brings up. A file is a path, or `{name, mimeType, buffer}`. */
    async pickFiles(open, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
      await chooser.setFiles(files);
    },

    /** Saves a picture to tests/journeys/screenshots/, when SCREENSHOTS is set. */
    async shot(name, { always } = {}) {
      if (!process.env.SCREENSHOTS && !always) return;
      await page.waitForTimeout(SHEETS_SETTLE_MS);
      await page.screenshot({ path: path.join(SCREENSHOTS, `${name}.png`) });
    },
  };
}
