// Takes the pictures in docs/screenshots/ from the running app and its sample data.
import { test } from 'node:test';
import sharp from 'sharp';
import { packagePath } from '../server/core/package-path.js';
import { PEOPLE } from '../server/demo/people.js';
import { startJourneys } from '../tests/journeys/support/index.js';

const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP] = [360 * SCALE, 740 * SCALE, 24];

/** Each screen is who looks at it, its path, and what they then tap. */
const PICTURES = {
  overview: [
    ['otieno', '/market'],
    ['otieno', '/chats', /Njeri Kamau/],
    ['njeri', '/my-stall'],
    ['awa', '/chats', /Tontine/],
  ],
  chat: [
    ['njeri', '/chats'],
    ['njeri', '/chats', /Wakulima/],
    ['awa', '/tasks'],
    ['njeri', '/notifications/settings'],
  ],
  trade: [
    ['otieno', '/market', /^Mama Njeri/],
    ['grace', '/my-stall'],
    ['otieno', '/orders'],
    ['otieno', '/services'],
  ],
  community: [
    ['otieno', '/feed'],
    ['otieno', '/communities'],
    ['njeri', '/farms'],
    ['otieno', '/fireplace'],
  ],
};

const { server, open } = await startJourneys({ samples: true, env: { RATE_LIMITS: 'off' } });

async function capture([who, path, ...taps]) {
  const phone = await open(await server.signIn(PEOPLE[who]), path, { deviceScaleFactor: SCALE });
  for (const name of taps) await phone.tap(name);
  await phone.page.waitForLoadState('networkidle');
  await phone.page.waitForTimeout(1500);
  return phone.page.screenshot();
}

for (const [name, screens] of Object.entries(PICTURES)) {
  test(name, async () => {
    const layers = [];
    for (const screen of screens) {
      layers.push({ input: await capture(screen), left: GAP + layers.length * (WIDTH + GAP), top: GAP });
    }
    const size = { width: GAP + layers.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
    await sharp({ create: { ...size, channels: 3, background: '#0C3F44' } })
      .composite(layers)
      .webp({ quality: 80 })
      .toFile(packagePath('docs/screenshots', `${name}.webp`));
  });
}
