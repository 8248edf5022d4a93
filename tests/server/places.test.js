import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);
const user = await server.signIn({ country: 'KE' });

const namesAt = async (url) => (await user.get(url)).items.map(({ name }) => name);
async function importPlaces(text) {
  const file = path.join(server.dataDir, 'places.csv');
  await writeFile(file, text);
  return server.command('import places', file);
}

test('towns are found as typed, large ones first, in the country asked for', async () => {
  assert.equal((await namesAt('/places?q=na'))[0], 'Nairobi');
  assert.equal((await namesAt('/places?q=thies&country=SN'))[0], 'Thiès');
  assert.deepEqual(await namesAt('/places?q=thies'), []);
  assert.equal((await namesAt('/places?country=NG'))[0], 'Lagos');
  await assertRefused(user.get('/places?country=FR'), 400);
});

test('a pin has its nearest town, and none at sea', async () => {
  assert.equal((await namesAt('/places/nearby?lat=-0.1&lng=34.76'))[0], 'Kisumu');
  assert.deepEqual(await namesAt('/places/nearby?lat=0&lng=0'), []);
});

test('imported markets are searched and named, and importing again moves them', async () => {
  await importPlaces(
    'Nos marchés\n\nNom;Latitude;Longitude\nGikomba Market;-1,2;36,8\nMarché Sandaga;14°40′12″N;17.437 W\n',
  );
  assert.equal(await importPlaces('name,lat,lng,town\nMuthurwa,-1.2866,36.8333,Nairobi\n'), 'Places imported: 1.');
  await importPlaces('name,lat,lng,town\nMUTHURWA,-1.287,36.834,Nairobi\n');

  const { items } = await user.get('/places?q=muthurwa nai');
  assert.deepEqual(
    items.map(({ lat, area }) => [lat, area]),
    [[-1.287, 'Nairobi']],
  );
  const [sandaga] = (await user.get('/places?q=sandaga&country=SN')).items;
  assert.deepEqual([sandaga.lat.toFixed(2), sandaga.lng], ['14.67', -17.437]);
  assert.equal((await namesAt('/places/nearby?lat=-1.2&lng=36.8'))[0], 'Gikomba Market');
});

test('a bad row names its line and cause, and nothing is imported', async () => {
  const rows = [
    'name,lat,lng,country',
    'Toi Market,-1.3,36.78,Kenya',
    'Swapped,36.8,-1.28,KE',
    'Blank,,36.8,KE',
    'Split,-1,3,36,8',
  ];
  await assert.rejects(
    importPlaces(rows.join('\n')),
    /Line 3: .*swapped.*\nLine 4: .*latitude.*\nLine 5: .*more cells/,
  );
  assert.deepEqual(await namesAt('/places?q=toi market'), []);
});
