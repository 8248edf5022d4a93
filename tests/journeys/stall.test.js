import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { starterList } from '../../domain/starter.js';
import { setBlocked } from '../../server/modules/accounts/lifecycle.js';
import { holdStock } from '../../server/modules/market/stock.js';
import { eventually } from '../support/eventually.js';
import { openStall } from '../support/stalls.js';
import { workbook } from '../support/workbook.js';
import { startJourneys } from './support/index.js';
import { keptOffline } from './support/kept-offline.js';

const { server, open } = await startJourneys();

const AT_THE_MARKET = { permissions: ['geolocation'], geolocation: { latitude: -1.3012, longitude: 36.7871 } };
const TEN_GOODS = starterList('KE', 'en').slice(0, 10);
const KALE = { title: 'Sukuma wiki', unit: 'bunch', priceMinor: 2000, stock: 5 };
const TOMATOES = { title: 'Tomatoes', unit: 'kg', priceMinor: 12_000 };
const PHOTO = {
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp('content/pictures/samples/basket.webp').jpeg().toBuffer(),
};

/** Counts the taps and entries made through it. */
function counting(phone) {
  const counted = { ...phone, steps: 0 };
  for (const action of ['tap', 'tab', 'fill']) {
    counted[action] = (...values) => {
      counted.steps += 1;
      return phone[action](...values);
    };
  }
  return counted;
}

const flip = (phone, name) => phone.page.getByRole('switch', { name, exact: true }).click();
const untilServerHas = (seller, read, expected) =>
  eventually(async () => assert.deepEqual(read(await seller.get('/me/stall')), expected));
const pricesOf = ({ products }) => products.map(({ title, priceMinor }) => [title, priceMinor]);

async function assertFoundUnderGrocers(name) {
  const buyer = await open(await server.signIn(), '/market');
  await buyer.tap('Grocers');
  await buyer.sees(name);
  await buyer.tap(/^Search/);
  await buyer.fill(/^Search/, name.slice(0, 5));
  await buyer.sees(name);
}

test('acceptance check 4, location allowed: live in 4 steps, and stocked from the starter list in 16', async () => {
  const seller = await server.signIn({ name: 'Wanjiku Kamau' });
  const phone = counting(await open(seller, '/market', AT_THE_MARKET));
  await phone.tap('Open a stall');
  await phone.sees('Stall name');
  await phone.shot('stall-setup');
  await phone.tap('Use my position');
  await phone.sees('Pin set');
  await phone.tap('Open my stall');
  await untilServerHas(seller, ({ stall }) => [stall?.category, stall?.lat], ['grocer', -1.3012]);
  assert.ok(phone.steps <= 4, `live in ${phone.steps} steps`);

  for (const [index, { title }] of TEN_GOODS.entries()) await phone.fill(`Price of ${title}`, String(20 + index));
  await phone.page.keyboard.press('Enter');
  const next = phone.field(`Price of ${starterList('KE', 'en')[10].title}`);
  assert.ok(await next.evaluate((box) => box.matches(':focus')), 'Enter moves on to the next good');
  await phone.shot('stall-starter');
  await phone.tap('Save 10 products');
  await phone.sees('Prices checked today');
  await untilServerHas(
    seller,
    pricesOf,
    TEN_GOODS.map(({ title }, index) => [title, 2000 + 100 * index]),
  );
  assert.ok(phone.steps <= 16, `stocked in ${phone.steps} steps`);

  await assertFoundUnderGrocers('Wanjiku’s Groceries');
});

test('acceptance check 4, location refused: the manual pin opens, and a double tap makes one stall', async () => {
  const seller = await server.signIn({ name: 'Akinyi Odhiambo' });
  const phone = await open(seller, '/my-stall');
  await phone.tap('Open my stall');
  await phone.sees('Show where your stall is.');
  await phone.tap('Use my position');
  await phone.fill('Search for a town or market', 'Kisumu');
  await phone.tap(/^Kisumu/);
  await phone.tap('Use this spot');
  await phone.button('Open my stall').evaluate((button) => [button.click(), button.click()].length);
  await untilServerHas(seller, ({ stall }) => Math.round(stall?.lng), 35);
  await phone.tap('Go to my stall');
  await phone.sees(/^Nothing on sale yet/);
  await phone.seesNo(/not saved/);
  await phone.shot('stall-empty');

  await assertFoundUnderGrocers('Akinyi’s Groceries');
});

test('acceptance check 4, starting offline: the stocked stall goes live when the signal returns', async () => {
  const seller = await server.signIn({ name: 'Halima Said' });
  const phone = await open(seller, '/market', { ...AT_THE_MARKET, serviceWorkers: 'allow' });
  await phone.sees('Open a stall');
  await phone.page.waitForLoadState('networkidle');
  await keptOffline(phone);
  await phone.setOffline(true);
  await phone.page.reload();

  await phone.tap('Open a stall');
  await phone.tap('Use my position');
  await phone.sees('Pin set');
  await phone.tap('Open my stall');
  await phone.fill('Price of Sukuma wiki', '25');
  await phone.tap('Save 1 product');
  await phone.sees(/goes live as soon as there is signal/);
  await phone.page.reload();
  await phone.sees('Sukuma wiki');
  await phone.shot('stall-offline');
  assert.equal((await seller.get('/me/stall')).stall, null);

  await phone.setOffline(false);
  await untilServerHas(seller, pricesOf, [['Sukuma wiki', 2500]]);
  await assertFoundUnderGrocers('Halima’s Groceries');
});

test('S1: the app is killed while the camera is open, and the draft comes back', async () => {
  const seller = await server.signIn();
  const phone = await open(seller, '/my-stall', AT_THE_MARKET);
  await phone.fill('Stall name', 'Kibanda cha Juma');
  await phone.tap('Food kiosk');
  await phone.tap('Use my position');
  await phone.fill(/^Landmark/, 'Opposite the stage');
  await phone.tap('Add a photo');
  await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Take a photo')]);
  await phone.page.reload();

  await phone.tap('Open my stall');
  const read = ({ stall }) => [stall?.name, stall?.category, stall?.landmark, stall?.photoUrl];
  await untilServerHas(seller, read, ['Kibanda cha Juma', 'food', 'Opposite the stage', null]);
});

test('a pasted list stocks a new stall in 8 steps, keeps its unread lines, and later updates prices', async () => {
  const seller = await server.signIn();
  const phone = counting(await open(seller, '/market', AT_THE_MARKET));
  await phone.tap('Open a stall');
  await phone.tap('Use my position');
  await phone.sees('Pin set');
  await phone.tap('Open my stall');
  await phone.tab('Paste a list');
  await phone.shot('stall-paste');
  await phone.fill('Your price list', 'Good morning 🌞\nNyanya 100/= per kg\nRice 2kg - 340\nMangoes 30-50');
  await phone.tap('Check the list');
  await phone.sees('Line 4: Give one price, not a range.');
  await phone.shot('stall-review');
  await phone.tap('Save 2 products');
  await untilServerHas(seller, ({ products }) => products.length, 2);
  assert.ok(phone.steps <= 8, `stocked in ${phone.steps} steps`);

  await phone.tap(/^Mangoes/);
  await phone.fill('Price', '40');
  await phone.shot('stall-fix');
  await phone.tap('Done');
  await phone.tap('Save 1 product');

  await phone.tap('Add a list');
  await phone.tab('Paste a list');
  await phone.fill('Your price list', 'nyanya 110\nRice 2 kg 340');
  await phone.tap('Check the list');
  await phone.sees(/^was KSh.100$/);
  await phone.tap('Save 2 products');
  await untilServerHas(seller, pricesOf, [
    ['Nyanya', 11_000],
    ['Rice 2kg', 34_000],
    ['Mangoes', 4000],
  ]);
});

test('a spreadsheet of 2,000 rows is imported with progress, a wrong file is refused, and the catalogue exports', async () => {
  const { seller } = await openStall(server);
  const phone = await open(seller, '/my-stall/stock');
  const choose = (name, buffer) =>
    phone.pickFiles(() => phone.tap('Choose a file'), { name, buffer, mimeType: 'application/octet-stream' });
  await phone.tab('File');
  await choose('photo.xlsx', PHOTO.buffer);
  await phone.sees(/^photo.xlsx: This is not a CSV or XLSX file/);
  await phone.shot('stall-file');

  const rows = Array.from({ length: 2000 }, (_, index) => [`Item ${index}`, 19.99, index]);
  await choose('stock.xlsx', workbook([['Product', 'Price', 'Stock'], ...rows]));
  await phone.button('Save 2000 products').waitFor();
  await phone.page.route('**/price-list', (route) => phone.sees(/^Sending your list/).then(() => route.continue()));
  await phone.tap('Save 2000 products');
  await untilServerHas(seller, ({ products }) => [products.length, products[1999]?.priceMinor], [2000, 1999]);

  await phone.sees('All 2000');
  await phone.tap('Share');
  await phone.shot('stall-share');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(/^Export as CSV/)]);
  const lines = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  assert.deepEqual([lines.length, lines[2]], [2001, 'Item 1,19.99,KES,,,1,']);
});

test('Today works offline, and its stock steps add to sales made meanwhile', async () => {
  const { seller, products } = await openStall(server, {
    products: [KALE, TOMATOES, { ...KALE, title: 'Managu', stock: 2 }],
  });
  const phone = await open(seller, '/my-stall');
  await phone.sees('Prices still right today?');
  await phone.shot('stall-today');
  await phone.setOffline(true);

  await phone.fill('Price of Tomatoes', '100-150');
  await phone.tap('More: Sukuma wiki');
  await phone.sees('Give one price, not a range.');
  await phone.fill('Price of Tomatoes', '135.50');
  await phone.tap('More: Sukuma wiki');
  await flip(phone, 'On sale: Managu');
  await flip(phone, 'Stall is open');
  await phone.sees('7');
  await phone.sees('Prices checked today');
  await phone.shot('stall-today-offline');

  await holdStock(server.ctx, [{ productId: products[0].id, qty: 3 }]);
  await phone.setOffline(false);
  const read = ({ stall, products: [kale, tomatoes, managu] }) => [
    stall.isOpen,
    kale.stock,
    tomatoes.priceMinor,
    managu.isSoldOut,
  ];
  await untilServerHas(seller, read, [false, 4, 13_550, true]);
  await phone.sees('4');
});

test('a refused edit is shown with its reason, and can be sent again', async () => {
  const { seller } = await openStall(server, { products: [KALE] });
  const phone = await open(seller, '/my-stall');
  await phone.sees('Sukuma wiki');
  await setBlocked(server.ctx, seller.id, true);
  await phone.tap('More: Sukuma wiki');
  await phone.tap('See why');
  await phone.sees(/blocked/);
  await phone.shot('stall-failed');
  await setBlocked(server.ctx, seller.id, false);
  await phone.tap('Try again');
  await untilServerHas(seller, ({ products }) => products[0].stock, 6);
});

test('the editor adds a product with photos, sends only what changed, promotes and archives', async () => {
  const { seller } = await openStall(server);
  const phone = await open(seller, '/my-stall');
  await phone.tap('Add one');
  await phone.tap('Save');
  await phone.sees('Give the product a name.');
  await phone.fill('Product name', 'Kiondo');
  await phone.fill('Price', '1,400');
  await phone.tap('piece');
  await phone.fill('In stock', '4');
  await phone.tap('Add a photo');
  await phone.pickFiles(() => phone.tap('Choose from gallery'), [PHOTO, PHOTO]);
  await phone.button('Photo 2').waitFor();
  await phone.tap('Save');
  const read = ({ products: [kiondo] }) => [kiondo?.priceMinor, kiondo?.unit, kiondo?.stock, kiondo?.photoUrls.length];
  await untilServerHas(seller, read, [140_000, 'piece', 4, 2]);

  await phone.tap('Edit Kiondo');
  await phone.fill('Description', 'Woven from sisal.');
  await flip(phone, 'Promote');
  await phone.sees(/^At the top of Market until/);
  await phone.shot('stall-editor');
  const [request] = await Promise.all([
    phone.page.waitForRequest((sent) => sent.method() === 'PATCH'),
    phone.tap('Save'),
  ]);
  assert.deepEqual(request.postDataJSON(), { description: 'Woven from sisal.' });
  await untilServerHas(seller, ({ products }) => Boolean(products[0].promotedUntil), true);

  await phone.tap('Edit Kiondo');
  await phone.tap(/^Archive/);
  await phone.sees('Archived 1');
  await untilServerHas(seller, ({ products }) => products[0].isArchived, true);
});

test('settings reach the public page, which leads a new buyer through sign-in to the stall', async () => {
  const { seller, stall } = await openStall(server, { products: [KALE, TOMATOES] });
  const phone = await open(seller, '/my-stall');
  await phone.tap('Stall settings');
  await flip(phone, 'Opening hours');
  await phone.tap('Sun');
  await phone.fill('Delivery fee', '80');
  await phone.tap('5 km');
  await phone.shot('stall-settings');
  await phone.fill('Mobile money number and name', 'M-Pesa 0700 000001');
  await phone.tap('Save');
  await untilServerHas(seller, ({ stall }) => [stall.deliveryRadiusKm, stall.directDetails], [5, 'M-Pesa 0700 000001']);

  const visitor = await open(null);
  await visitor.page.goto(`${server.url}/s/${stall.id}/poster`);
  await visitor.sees('Scan for today’s prices');
  await visitor.shot('stall-poster');
  await visitor.page.goto(`${server.url}/s/${stall.id}`);
  await visitor.sees(/Every day 06:00–19:00/);
  await visitor.sees(/Delivery KSh.80/);
  await visitor.shot('stall-public');
  await visitor.page.getByRole('link', { name: 'Order or message the seller' }).click();
  await visitor.fill('Phone number', '0711 222 333');
  await visitor.tap('Continue');
  await visitor.fill(/code/i, '123456');
  await visitor.fill(/name/i, 'Otieno');
  await visitor.tap('Continue');
  await visitor.sees(stall.name);
  await visitor.sees('Sukuma wiki');
});

test('the summary shows takings by payment method, best sellers and low stock', async () => {
  const { seller, products } = await openStall(server, { products: [KALE, TOMATOES] });
  const buyer = await server.signIn();
  const items = [
    { productId: products[0].id, qty: 3 },
    { productId: products[1].id, qty: 1 },
  ];
  const order = await buyer.post('/orders', { items, fulfilment: 'pickup' });
  await buyer.post(`/orders/${order.id}/pay`);

  const phone = await open(seller, '/my-stall');
  await phone.button('Orders, 1 new').waitFor();
  await phone.tap('Summary');
  for (const words of [/^KSh.180$/, '1 order', '3 sold', '2 in stock']) await phone.sees(words);
  await phone.shot('stall-summary');
});
