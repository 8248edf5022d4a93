import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR, later } from '../../domain/durations.js';
import { FIREPLACE_LIMITS } from '../../domain/limits/fireplace.js';
import { recordVideo } from '../../server/modules/fireplace/publish.js';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { importZip, utilityZip } from '../support/utilities.js';
import { makeVideo, postVideo, settled } from '../support/videos.js';

const server = await startTestServer();
after(server.stop);

const CLIP = makeVideo();
const people = (count) => Promise.all(Array.from({ length: count }, () => server.signIn()));
const titles = async (user, path) => (await user.get(path)).items.map(({ title }) => title);
const statusOf = async (user, path) => (await user.request('GET', path)).status;
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());
const publish = async (user, title) => settled(user, await postVideo(user, title, CLIP));

test('an upload becomes two streamed renditions, and its original and metadata stay private', async () => {
  const [owner] = await people(1);
  const noisy = makeVideo(`-f lavfi -i testsrc=s=480x270:r=10:d=6,noise=alls=60:allf=t -f lavfi -i anoisesrc=d=6
    -metadata comment=filmed-at-home`);
  const upload = await owner.upload(noisy, { purpose: 'video' });
  const body = { id: randomUUID(), title: 'Static', url: upload.url, channelName: 'Noise' };
  assert.equal((await owner.post('/videos', body)).id, (await owner.post('/videos', body)).id);
  assert.deepEqual([await statusOf(server.visitor, upload.url), await statusOf(owner, upload.url)], [401, 404]);
  await assertRefused(owner.upload(noisy), 415, 'file_type_refused');
  await assertRefused(owner.post('/videos', { title: 'Twice', url: upload.url }), 400, 'media_not_yours');

  const { status, durationSec, renditions, thumbUrl, channelName } = await settled(owner, body);
  assert.deepEqual([status, durationSec, channelName], ['visible', 6, 'Noise']);
  assert.ok(renditions.low.bytes <= FIREPLACE_LIMITS.lowBytesPerMinute / 10, `${renditions.low.bytes} bytes in 6 s`);
  assert.ok(renditions.standard.bytes > renditions.low.bytes);
  assert.equal(await statusOf(server.visitor, thumbUrl), 200);

  const whole = await bytesOf(await server.visitor.request('GET', renditions.low.url));
  assert.deepEqual([noisy.includes('filmed-at-home'), whole.includes('filmed-at-home')], [true, false]);
  const part = await server.visitor.request('GET', renditions.low.url, undefined, { range: 'bytes=100-199' });
  assert.equal(part.status, 206);
  assert.deepEqual(await bytesOf(part), whole.subarray(100, 200));
});

test('the list holds only followed channels, whose followers hear of a new video', async () => {
  const [owner, viewer] = await people(2);
  const { channelId } = await publish(owner, 'First');
  assert.deepEqual(await titles(viewer, '/videos'), []);
  await viewer.put(`/channels/${channelId}/follow`, {});
  const second = await publish(owner, 'Second');
  assert.deepEqual(await titles(viewer, '/videos'), ['Second', 'First']);
  assert.deepEqual(
    (await viewer.get('/notifications')).items.map(({ link }) => link),
    [`/videos/${second.id}`],
  );
  const channel = (await viewer.get('/channels')).items.find(({ id }) => id === channelId);
  assert.deepEqual([channel.isFollowed, channel.followerCount, channel.videoCount], [true, 1, 2]);

  await assertRefused(viewer.delete(`/videos/${second.id}`), 403, 'video_not_yours');
  await owner.delete(`/videos/${second.id}`);
  assert.deepEqual(await titles(viewer, '/videos'), ['First']);
  await owner.delete('/me');
  assert.equal((await viewer.get('/me/fireplace')).followedCount, 0);
});

test('three reports hide a video, and a moderator can still watch and restore it', async () => {
  const [owner, ...reporters] = await people(4);
  const video = await publish(owner, 'Disputed');
  for (const reporter of reporters) {
    assert.equal(await statusOf(reporter, video.url), 200);
    await reporter.post('/reports', { targetType: 'video', targetId: video.id, reason: 'false_info' });
  }
  assert.equal(await statusOf(reporters[0], video.url), 404);
  assert.ok(!(await titles(reporters[0], '/videos?scope=all')).includes('Disputed'));

  const moderator = await server.signInModerator();
  const item = (await moderator.get('/moderation/queue')).items.find(({ targetId }) => targetId === video.id);
  assert.equal(await statusOf(moderator, video.url), 200);
  await moderator.post(`/moderation/queue/${item.id}/reject`, {});
  assert.equal((await reporters[0].get(`/videos/${video.id}`)).status, 'visible');
});

test('what is not a video, or is damaged or too long, is refused or failed with the reason', async () => {
  const [owner] = await people(1);
  await assertRefused(postVideo(owner, 'Playlist', '#EXTM3U\nother.mp4'), 415, 'file_type_refused');
  const cases = [
    ['Cut short', CLIP.subarray(0, 300), 'file_damaged'],
    ['Sound only', makeVideo('-f lavfi -i sine=d=1'), 'file_damaged'],
    ['Long', makeVideo('-f lavfi -i color=s=16x16:r=1:d=1000'), 'video_too_long'],
  ];
  for (const [title, content, code] of cases) {
    const { status, failure } = await settled(owner, await postVideo(owner, title, content));
    assert.deepEqual([title, status, failure.code], [title, 'failed', code]);
  }
});

test('a video whose job was lost is converted by the sweep, or failed once its tries are used', async () => {
  const [owner] = await people(1);
  const leftBehind = async (title, tries) => {
    const { id: sourceId } = await owner.upload(CLIP, { purpose: 'video' });
    const claimedUntil = later(server.clock.now(), HOUR);
    return recordVideo(server.ctx, owner, { id: randomUUID(), title, sourceId, tries, claimedUntil });
  };
  const [lost, hopeless] = [await leftBehind('Lost', 1), await leftBehind('Hopeless', FIREPLACE_LIMITS.convertTries)];
  const interrupted = await postVideo(owner, 'Interrupted', CLIP);
  await server.restart();
  server.clock.advance(2 * HOUR);
  await server.sweep();
  assert.equal((await settled(owner, interrupted)).status, 'visible');
  assert.equal((await settled(owner, lost)).status, 'visible');
  assert.equal((await settled(owner, hopeless)).failure.code, 'video_not_converted');
});

test('events are listed soonest first, are cancelled by their organizer, and drop off', async () => {
  const [organizer, guest] = await people(2);
  const add = (title, days, more) =>
    organizer.post('/events', { title, place: 'Hall', startsAt: later(server.clock.now(), days * DAY), ...more });
  const stall = await guest.post('/stalls', { name: 'Greens', category: 'grocer', lat: -1.28, lng: 36.82 });
  await assertRefused(add('Borrowed', 1, { stallId: stall.id }), 400, 'event_stall_not_yours');
  await assertRefused(add('Gone by', -1), 400, 'event_in_past');
  const fair = await add('Fair', 5);
  await add('Class', 1);
  await assertRefused(add('Class', 1), 409, 'spam');
  assert.deepEqual(await titles(guest, '/events'), ['Class', 'Fair']);

  await assertRefused(guest.post(`/events/${fair.id}/cancel`, {}), 403, 'event_not_yours');
  assert.equal((await organizer.post(`/events/${fair.id}/cancel`, {})).isCancelled, true);
  server.clock.advance(2 * DAY);
  assert.deepEqual(await titles(guest, '/events'), ['Fair']);
});

test('the library has the bundled utilities, and an import replaces one only with a sound, newer one', async () => {
  const reader = await server.signIn({ country: 'SN', language: 'fr' });
  const find = async (wanted) => (await reader.get('/utilities')).items.find(({ id }) => id === wanted);
  assert.equal((await find('counting')).title, 'Compter et calculer');

  const zip = utilityZip();
  assert.match(await importZip(server, zip), /imported: greeting 1.0.0/);
  assert.match(await importZip(server, zip), /already/);
  await assert.rejects(importZip(server, utilityZip({ title: { en: 'Other' } })), /higher version/);
  await assert.rejects(importZip(server, utilityZip({ version: '2.0.0', checksums: {} })), /checksum of main.js/);
  assert.deepEqual(await bytesOf(await reader.request('GET', (await find('greeting')).packageUrl)), Buffer.from(zip));

  await importZip(server, utilityZip({ id: 'counting', version: '9.0.0' }));
  assert.equal((await find('counting')).version, '9.0.0');
});
