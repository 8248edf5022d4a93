import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../domain/durations.js';
import { isOpenNow } from '../../domain/opening-hours.js';
import { readCases } from '../domain/cases.js';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ env: { RATE_LIMITS: 'off' } });
after(server.stop);

// Each test has a country, and so a market, of its own.
async function openStall(country, { titles = [], stars, ...fields } = {}) {
  const seller = await server.signIn({ country });
  const stall = await seller.post('/stalls', { name: 'Stall', category: 'grocer', lat: 0, lng: 30, ...fields });
  const add = (title) => seller.post(`/stalls/${stall.id}/products`, { title, priceMinor: 5000 });
  const products = [];
  for (const title of titles) products.push(await add(title));
  if (stars) {
    const rating = { ratingSum: stars[0], ratingCount: stars[1] };
    await server.ctx.db.updateTable('stalls').set(rating).where('id', '=', stall.id).execute();
  }
  return { seller, stall, products, add };
}
const listed = async (user, path) => (await user.get(path)).items.map(({ name, title }) => name ?? title);
const found = (user, q) => listed(user, `/products?${new URLSearchParams({ q })}`);
async function allPages(user, path, cursor) {
  const { items, next } = await user.get(cursor ? `${path}&cursor=${cursor}` : path);
  return next ? [...items, ...(await allPages(user, path, next))] : items;
}

test('within a stall, goods that bear the name come before those that are only also called so', async () => {
  const { seller } = await openStall('GA', { titles: ['Plantain', 'Sweet bananas'] });
  // The second time, the server knows that the word is a rare one.
  for (let time = 0; time < 2; time++) assert.deepEqual(await found(seller, 'banana'), ['Sweet bananas', 'Plantain']);
});

test('stalls come by rating, then count, then distance, and page without gaps', async () => {
  await openStall('TZ', { name: 'New', lng: 30.001 });
  await openStall('TZ', { name: 'Far', stars: [9, 2], lng: 31 });
  await openStall('TZ', { name: 'Near', stars: [9, 2], lng: 30.1, category: 'food' });
  await openStall('TZ', { name: 'Busy', stars: [89, 20], lng: 32 });
  await openStall('TZ', { name: 'Best', stars: [5, 1], lng: 33, titles: ['Kale'] });
  const buyer = await server.signIn({ country: 'TZ' });

  const pages = await allPages(buyer, '/stalls?lat=0&lng=30&limit=2');
  assert.deepEqual(
    pages.map(({ name }) => name),
    ['Best', 'Busy', 'Near', 'Far', 'New'],
  );
  assert.deepEqual(
    [pages[0].goods[0].title, Math.round(pages[2].distanceKm), pages[0].payoutAccount],
    ['Kale', 11, undefined],
  );
  assert.deepEqual(await listed(buyer, '/stalls?sort=distance&lat=0&lng=30'), ['New', 'Near', 'Far', 'Busy', 'Best']);
  assert.deepEqual(await listed(buyer, '/stalls?category=food'), ['Near']);
  assert.deepEqual(await listed(buyer, '/stalls?country=MZ'), []);
  await assertRefused(buyer.get('/stalls?sort=distance'), 400, 'needs_pin');
  await assertRefused(buyer.get('/stalls?cursor=nonsense'), 400, 'bad_cursor');
});

test('search forgives accents, typos and plurals, and knows other names', async () => {
  const titles = ['Ripe tomatoes', 'Irish potatoes', 'Kitenge dress', 'Rice', 'Nice biscuits', 'Red onions'];
  const { seller, products } = await openStall('KE', { name: 'Mama Njéri Greens', landmark: 'Gikomba stage', titles });
  const answers = {
    'Ripe tomatoes': ['tom', 'TOMATO', 'nyanya', 'nyany', 'tomatose', 'tomtoes', 'nyanja', 'ripe nyanya', 'الطماطم'],
    'Irish potatoes': ['pommes de terre', 'viazi'],
    'Kitenge dress': ['dresses', 'dress kitenge', 'kitnege'],
    Rice: ['rice'],
  };
  for (const [title, queries] of Object.entries(answers)) {
    for (const query of queries) assert.deepEqual(await found(seller, query), [title], query);
  }
  for (const query of ['helicopter', 'red dress', '🍅', "'\\:* & !"])
    assert.deepEqual(await found(seller, query), [], query);
  for (const query of ['njeri', 'mama gre', 'gikomba', 'njerri']) {
    assert.deepEqual(await listed(seller, `/stalls?q=${query}`), ['Mama Njéri Greens'], query);
  }

  await seller.patch(`/products/${products[2].id}`, { title: 'Leather sandals' });
  await seller.patch(`/products/${products[0].id}`, { isSoldOut: true });
  await seller.patch(`/products/${products[3].id}`, { isArchived: true });
  assert.deepEqual(await found(seller, 'sandlas'), ['Leather sandals']);
  for (const query of ['dress', 'tomatoes', 'rice']) assert.deepEqual(await found(seller, query), [], query);
});

test('a common word pages in the same order as a rare one, and is not found in another country', async () => {
  const expected = [];
  for (const [name, lng] of [
    ['Near', 30.1],
    ['Far', 31],
  ]) {
    const { seller, stall } = await openStall('RW', { name, lng });
    const rows = Array.from({ length: 160 }, (_, index) => ({ title: `Basket ${name} ${index}`, priceMinor: 500 }));
    await seller.post(`/stalls/${stall.id}/price-list`, { rows });
    expected.push(...rows.map(({ title }) => title));
  }
  const buyer = await server.signIn({ country: 'RW' });
  for (const sort of ['rating', 'distance']) {
    const items = await allPages(buyer, `/products?q=basket&lat=0&lng=30&sort=${sort}&limit=50`);
    assert.deepEqual(
      items.map(({ title }) => title),
      expected,
    );
  }
  assert.deepEqual(await listed(buyer, '/products?q=basket&country=BI'), []);
});

test('the sample search cases hold through the database', async () => {
  const cases = readCases('text').filter(({ kind }) => kind === 'search');
  const { seller } = await openStall('EG', { titles: cases.map(({ context }) => context.text) });
  for (const { input, context, expected, why } of cases) {
    assert.equal((await found(seller, input)).includes(context.text), expected, why);
  }
  const answersAnything = fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 20 }), async (q) => {
    assert.ok(Array.isArray(await found(seller, q)));
  });
  await fc.assert(answersAnything, { seed: 1, numRuns: 60 });
});

test('Open now agrees with the rule that the app shows, also past midnight', async () => {
  const stalls = [
    await openStall('UG', { name: 'Day', hours: { days: [1], opens: 480, closes: 1080 } }),
    await openStall('UG', { name: 'Night', hours: { days: [7], opens: 1200, closes: 120 } }),
    await openStall('UG', { name: 'Always' }),
    await openStall('UG', { name: 'Shut', isOpen: false }),
  ].map(({ stall }) => stall);
  const buyer = await server.signIn({ country: 'UG' });
  for (let hour = 0; hour < 48; hour += 1) {
    server.clock.set(Date.parse('2027-01-10T00:00:00+03:00') + hour * HOUR);
    const open = stalls.filter((stall) => isOpenNow(stall, server.clock.now())).map(({ name }) => name);
    assert.deepEqual((await listed(buyer, '/stalls?openNow=true')).sort(), open.sort(), `hour ${hour}`);
  }
});

test('promotions take turns in five slots, leave the order alone, and end', async () => {
  const buyer = await server.signIn({ country: 'GH' });
  const sellers = [];
  for (let count = 0; count < 7; count += 1)
    sellers.push(await openStall('GH', { name: `Stall ${count}`, titles: [`Item ${count}`] }));
  const order = await listed(buyer, '/stalls');
  for (const { seller, products } of sellers) await seller.post(`/products/${products[0].id}/promote`, {});

  const first = await listed(buyer, '/promoted?lat=0&lng=30');
  server.clock.advance(10 * MINUTE);
  const second = await listed(buyer, '/promoted?lat=0&lng=30');
  assert.deepEqual([first.length, new Set([...first, ...second]).size], [5, 7]);
  assert.equal((await listed(buyer, '/promoted')).length, 5);
  assert.deepEqual(await listed(buyer, '/stalls'), order);
  server.clock.advance(7 * DAY);
  assert.deepEqual(await listed(buyer, '/promoted?lat=0&lng=30'), []);
});

test('a follower hears of new products once a day, until they stop following', async () => {
  const { seller, stall, add } = await openStall('NG', { name: 'Iya Basira', titles: ['Yam'] });
  const buyer = await server.signIn({ country: 'NG' });
  const path = `/stalls/${stall.id}/follow`;
  const alertsAfter = async (wait, ...titles) => {
    server.clock.advance(MINUTE);
    for (const title of titles) await add(title);
    server.clock.advance(wait);
    await server.sweep();
    return (await buyer.get('/notifications')).items.map(({ params }) => params.title);
  };

  await assertRefused(seller.put(path, {}), 409, 'follow_own_stall');
  await buyer.put(path, {});
  assert.deepEqual(await buyer.put(path, {}), { following: true, followerCount: 1 });
  assert.deepEqual(await listed(buyer, '/stalls?following=true'), ['Iya Basira']);
  assert.deepEqual(await alertsAfter(HOUR), []);
  assert.deepEqual(await alertsAfter(HOUR, 'Garri', 'Okra'), ['Okra']);
  assert.deepEqual(await alertsAfter(HOUR, 'Egusi'), ['Okra']);
  assert.deepEqual(await alertsAfter(DAY), ['Egusi', 'Okra']);

  await buyer.delete(path);
  assert.deepEqual(await alertsAfter(DAY, 'Beans'), ['Egusi', 'Okra']);
  assert.deepEqual(await listed(buyer, '/stalls?following=true'), []);
});

test('a deleted seller’s stall and products are not found', async () => {
  const { seller } = await openStall('ZM', { titles: ['Kapenta'] });
  const buyer = await server.signIn({ country: 'ZM' });
  assert.deepEqual(await found(buyer, 'kapenta'), ['Kapenta']);
  await seller.delete('/me');
  assert.deepEqual([await found(buyer, 'kapenta'), await listed(buyer, '/stalls')], [[], []]);
});
