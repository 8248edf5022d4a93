import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { DAY } from '../../domain/durations.js';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
const grocer = await server.signIn({ name: 'Njeri' });

const namesAt = async (url) => (await grocer.get(url)).items.map(({ name }) => name);
const addFarm = (farmer, fields) =>
  farmer.post('/farms', { name: 'Farm', lat: -1, lng: 37, produce: ['Maize'], ...fields });
const openStall = async (name, category) => {
  const owner = await server.signIn();
  return { ...owner, stall: await owner.post('/stalls', { name, category, lat: -1.3, lng: 36.8 }) };
};

test('farms are listed nearest first, and found by their produce under any name', async () => {
  const farmer = await server.signIn();
  await addFarm(farmer, { name: 'Far', lat: 0.5, produce: ['Tomatoes', 'Ẹ̀wà'] });
  const near = await addFarm(farmer, { name: 'Near', produce: [' Kale ', 'kale', '', 'Tomatoes'] });
  assert.deepEqual(near.produce, ['Kale', 'Tomatoes']);
  assert.ok((await farmer.get('/me')).roles.includes('farmer'));

  assert.deepEqual(await namesAt('/farms?lat=-1.2&lng=37'), ['Near', 'Far']);
  assert.deepEqual(await namesAt('/farms?lat=1&lng=37&q=nyanya'), ['Far', 'Near']);
  assert.deepEqual(await namesAt('/farms?q=ewa'), ['Far']);
  assert.deepEqual(await namesAt('/farms?q=%27%26'), []);

  await assertRefused(addFarm(farmer, { lat: undefined }), 400, 'field_missing');
  await assertRefused(addFarm(farmer, { lng: 181 }), 400, 'field_too_big');
  await assertRefused(grocer.get('/farms?lat=1'), 400, 'pin_needed');
  await assertRefused(grocer.patch(`/farms/${near.id}`, { name: 'Mine' }), 403, 'farm_not_yours');
  await farmer.delete('/me');
  assert.deepEqual(await namesAt('/farms'), []);
});

test('nothing that others are told changes as a farm’s pin moves within its square', async () => {
  const farmer = await server.signIn();
  const { id } = await addFarm(farmer, { promoted: true });
  await addFarm(farmer, { name: 'Neighbour', lat: -1.001, lng: 37.001 });
  const views = [];
  for (const pin of [
    { lat: -1.0049, lng: 37.0049 },
    { lat: -0.9951, lng: 36.9951 },
  ]) {
    const { lat, lng } = await farmer.patch(`/farms/${id}`, pin);
    assert.deepEqual({ lat, lng }, pin);
    const paths = ['lat=-1.0049&lng=37.0049', 'lat=-0.9&lng=36.9'].flatMap((from) => [
      `/farms?${from}`,
      `/farms/promoted?${from}`,
      `/directions?toType=farm&toId=${id}&${from}`,
    ]);
    views.push(await Promise.all([`/farms/${id}`, ...paths].map((url) => grocer.get(url))));
  }
  assert.deepEqual(views[0], views[1]);
  assert.deepEqual([views[0][0].lat, views[0][0].lng], [-1, 37]);
  await farmer.delete('/me');
});

test('one crop is promoted at a time, for a week, and only while it is listed', async () => {
  const farmer = await server.signIn();
  const promoted = async () => (await grocer.get('/farms/promoted')).items.map((farm) => farm.promotedProduce);
  const first = await addFarm(farmer, { promoted: true });
  const second = await addFarm(farmer, { produce: ['Okra', 'Yam'], promotedProduce: 'Yam' });
  await farmer.patch(`/farms/${second.id}`, { name: 'Renamed' });
  assert.deepEqual(await promoted(), ['Yam']);
  await farmer.patch(`/farms/${second.id}`, { produce: ['Okra'] });
  assert.deepEqual(await promoted(), []);
  await assertRefused(farmer.patch(`/farms/${first.id}`, { promotedProduce: 'Yam' }), 400, 'promoted_produce_unlisted');
  await farmer.patch(`/farms/${first.id}`, { promoted: true });
  server.clock.advance(8 * DAY);
  assert.deepEqual(await promoted(), []);
});

test('a farmer’s first alert of a buyer belongs to Farms, and later ones to Chat', async () => {
  const farmer = await server.signIn();
  const farm = await addFarm(farmer);
  await farmer.put('/notification-prefs/farms', { enabled: false });
  const chat = await grocer.post(`/farms/${farm.id}/contact`, {});
  const socket = await farmer.connect();
  const alerts = [];
  for (const body of ['Any maize?', 'Ten bags']) {
    await grocer.post(`/conversations/${chat.id}/messages`, { body });
    alerts.push((await socket.next('message.new')).alert);
  }
  assert.deepEqual(alerts, [false, true]);
  await assertRefused(farmer.post(`/farms/${farm.id}/contact`, {}), 400, 'cannot_message_self');
});

test('an artist links only frame makers, and either side unlinks', async () => {
  const [artist, framer, shop] = [
    await openStall('Studio', 'artist'),
    await openStall('Frames', 'frame_maker'),
    await openStall('Shop', 'grocer'),
  ];
  const pathOf = (from, to) => `/stalls/${from.stall.id}/frame-makers/${to.stall.id}`;
  const link = pathOf(artist, framer);
  const linked = async () => (await grocer.get(`/stalls/${artist.stall.id}`)).linkedFrameMakerIds;
  await assertRefused(artist.put(pathOf(artist, shop), {}), 400, 'not_a_frame_maker');
  await assertRefused(shop.put(pathOf(shop, framer), {}), 409, 'only_artists_link');
  await assertRefused(framer.put(link, {}), 403, 'stall_not_yours');

  await Promise.all([artist.put(link, {}), artist.put(link, {})]);
  assert.deepEqual(await linked(), [framer.stall.id]);
  assert.deepEqual(await namesAt(`/stalls/${framer.stall.id}/artists`), ['Studio']);
  await assertRefused(shop.delete(link), 403, 'stall_not_yours');
  await framer.delete(link);
  assert.deepEqual(await linked(), []);

  await artist.put(link, {});
  await framer.patch(`/stalls/${framer.stall.id}`, { category: 'other' });
  assert.deepEqual(await linked(), []);
});

async function importZones(text) {
  const file = path.join(server.dataDir, 'zones.csv');
  await writeFile(file, text);
  return server.command('import wifi-zones', file);
}

test('imported zones are listed by distance with their cluster, and importing again moves them', async () => {
  await importZones(
    'Zones 2027\r\n\r\nMarché;Zone;Latitude;Longitude\r\nToi;Gate;-1,5;36,8\r\nGikomba;Gate;-1,28;36,84\r\n',
  );
  assert.equal(await importZones('name,cluster,lat,lng\nGate,Toi,-1.301,36.8\n'), 'Wi-Fi zones imported: 1.');
  const { items } = await grocer.get('/wifi-zones?lat=-1.3&lng=36.8');
  assert.deepEqual(
    items.map(({ clusterName, lat }) => [clusterName, lat]),
    [
      ['Toi', -1.301],
      ['Gikomba', -1.28],
    ],
  );
  assert.equal((await grocer.get('/wifi-zones?lat=-1.3&lng=36.8&withinKm=0.5')).items.length, 1);

  await assert.rejects(importZones('name,lat,lng\nGood,-1.3,36.7\nBad,north,36.7\n'), /Line 3: .*not a latitude/);
  assert.equal((await namesAt('/wifi-zones')).length, 2);
});

test('directions give distance and bearing to a zone or a stall', async () => {
  const [zone] = (await grocer.get('/wifi-zones?lat=-1.3&lng=36.8')).items;
  const way = (toType, toId) => grocer.get(`/directions?toType=${toType}&toId=${toId}&lat=-1.3&lng=36.8`);
  const { distanceKm, bearing, compassPoint } = await way('wifi_zone', zone.id);
  assert.deepEqual([distanceKm.toFixed(3), Math.round(bearing), compassPoint], ['0.111', 180, 's']);
  assert.equal((await way('stall', (await openStall('Kiosk', 'food')).stall.id)).to.name, 'Kiosk');
  await assertRefused(way('stall', randomUUID()), 404, 'stall_not_found');
  await assertRefused(way('moon', zone.id), 400, 'destination_unknown');
});
