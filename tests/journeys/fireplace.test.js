import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { makeVideo } from '../support/videos.js';
import { startJourneys } from './support/index.js';
import { keptOffline } from './support/kept-offline.js';

const { server, open } = await startJourneys({ samples: true });

const onCellular = () => Object.defineProperty(navigator.connection, 'type', { value: 'cellular' });

const playback = ({ page }) =>
  page.locator('video').evaluate(({ src, currentTime, paused }) => ({ src, currentTime, paused }));

const plays = (phone, quality, pastSeconds = 0) =>
  eventually(async () => {
    const { src, currentTime } = await playback(phone);
    assert.ok(src.endsWith(`/${quality}.mp4`) && currentTime > pastSeconds, `${src} is at ${currentTime}`);
  });

test('a new viewer picks channels, sees only their videos, and still sees the list offline', async () => {
  const phone = await open(await server.signIn(), '/fireplace', { serviceWorkers: 'allow' });
  await phone.tap('Follow Shamba Tips');
  await phone.button('Unfollow Shamba Tips').waitFor();
  await phone.shot('fireplace-picker');
  await phone.tap('Show videos');
  await phone.sees('Keep tomatoes fresh for longer');
  await phone.sees(/^0:12 · \d+ KB$/);
  await phone.seesNo('Party jollof in three steps');
  await phone.shot('fireplace-videos');

  await keptOffline(phone);
  await phone.setOffline(true);
  await phone.page.reload();
  await phone.sees('Keep tomatoes fresh for longer');
  await phone.sees('You’re offline');
});

test('an uploaded video plays, and on cellular waits for a tap and plays the low rendition', async () => {
  const maker = await server.signIn({ name: 'Wanjiku' });
  const phone = await open(maker, '/fireplace');
  await phone.tap('Upload a video');
  const choose = () => phone.tap('Choose a video');
  await phone.pickFiles(choose, { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') });
  await phone.sees(/not a video/);
  const buffer = makeVideo('-f lavfi -i testsrc=s=160x90:r=15:d=30');
  await phone.pickFiles(choose, { name: 'clip.mp4', mimeType: 'video/mp4', buffer });
  await phone.sees(/Uploading uses about/);
  await phone.fill('Title', 'Weaving a kiondo');
  await phone.shot('fireplace-upload');
  await phone.setOffline(true);
  await phone.tap('Upload');
  await phone.sees(/will upload when you are back online/);
  await phone.shot('fireplace-unsent');
  await phone.setOffline(false);
  await phone.tap(/^Weaving a kiondo, 0:30/, { timeout: 60_000 });
  await plays(phone, 'standard');

  const [{ id }] = (await maker.get('/videos?scope=mine')).items;
  const viewer = await open(await server.signIn(), `/videos/${id}`, { script: onCellular });
  await viewer.button(/^Play/).waitFor();
  await viewer.shot('fireplace-waiting');
  assert.equal(await viewer.page.locator('video').count(), 0);
  await viewer.tap(/^Play/);
  await plays(viewer, 'low');
  await viewer.page.locator('video').evaluate((video) => (video.currentTime = 15));
  await viewer.shot('fireplace-player');
  await viewer.tap('Quality');
  await viewer.page.getByText('Standard', { exact: true }).click();
  await viewer.page.locator('video[src$="standard.mp4"]').waitFor();
  const { currentTime } = await playback(viewer);
  assert.ok(currentTime >= 15, 'It goes on from the same place');
  await plays(viewer, 'standard', currentTime);

  await viewer.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  assert.equal((await playback(viewer)).paused, true);
});

test('three reports hide a video', async () => {
  const [first, second, third] = [await server.signIn(), await server.signIn(), await server.signIn()];
  const { id, title } = (await first.get('/videos?scope=all')).items[0];
  for (const user of [first, second])
    await user.post('/reports', { targetType: 'video', targetId: id, reason: 'spam' });

  const phone = await open(third, '/fireplace?scope=all');
  await phone.tap(`Options for ${title}`);
  await phone.tap('Report');
  await phone.page.getByRole('radio').first().click();
  await phone.tap(/^Send/);
  await phone.seesNo(title);
});

test('a seller adds an event with her stall, and cancels it', async () => {
  const phone = await open(await server.signIn({ phone: '+254700000001' }), '/fireplace?tab=events');
  await phone.sees('Weekend art fair');
  await phone.shot('fireplace-events');
  await phone.tap('Add an event');
  await phone.fill('Title', 'Mango tasting');
  await phone.fill('Place', 'Gikomba, gate 2');
  await phone.page.getByRole('switch', { name: 'Link my stall' }).click();
  await phone.shot('fireplace-new-event');
  await phone.tap('Publish event');
  await phone.tap('Options for Mango tasting');
  await phone.tap('Cancel event');
  await phone.sees('Cancel this event?');
  await phone.tap('Cancel event');
  await phone.sees('Cancelled');
});
