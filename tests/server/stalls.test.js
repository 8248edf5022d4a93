import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { DAY, MINUTE } from '../../domain/durations.js';
import { MARKET_LIMITS } from '../../domain/limits/market.js';
import { parsePrice } from '../../domain/money.js';
import { setBlocked } from '../../server/modules/accounts/lifecycle.js';
import { holdStock, releaseStock } from '../../server/modules/market/stock.js';
import { assertRefused } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { STALL, openStall } from '../support/stalls.js';

const server = await startTestServer();
after(server.stop);

const buyer = await server.signIn();
const KALE = { title: 'Sukuma wiki', priceMinor: 2000, stock: 5 };
const stockOf = async ({ id }) => (await buyer.get(`/products/${id}`)).stock;

describe('a stall', () => {
  test('a name, a category and a pin list it, and make its owner a seller', async () => {
    const { seller, stall } = await openStall(server, { person: { country: 'SN' } });
    const seen = await buyer.get(`/stalls/${stall.id}`);
    assert.deepEqual([seen.ownerId, seen.currency, seen.ratingCount], [seller.id, 'XOF', 0]);
    assert.ok((await seller.get('/me')).roles.includes('seller'));

    await seller.patch('/me', { country: 'KE' });
    assert.equal((await seller.patch(`/stalls/${stall.id}`, { country: 'KE', name: 'Chez Awa' })).currency, 'XOF');
  });

  test('a double tap makes one stall, and an account has only one', async () => {
    const seller = await server.signIn();
    const body = { ...STALL, id: randomUUID() };
    const [first, second] = await Promise.all([seller.post('/stalls', body), seller.post('/stalls', body)]);
    assert.equal(first.id, second.id);
    await assertRefused(seller.post('/stalls', STALL), 409, 'stall_exists');
    await assertRefused(buyer.post('/stalls', body), 409, 'id_taken');

    const hasty = await server.signIn();
    const results = await Promise.allSettled([hasty.post('/stalls', STALL), hasty.post('/stalls', STALL)]);
    assert.deepEqual(results.map(({ reason }) => reason?.status).sort(), [409, undefined]);
  });

  test('bad fields are refused by name', async () => {
    const bad = { name: '  ', category: 'casino', lat: 91, lng: undefined, deliveryFeeMinor: -1 };
    for (const [field, value] of Object.entries(bad)) {
      const { fields } = await assertRefused(buyer.post('/stalls', { ...STALL, [field]: value }), 400);
      assert.deepEqual(Object.keys(fields), [field]);
    }
    const neither = { ...STALL, offersPickup: false, offersDelivery: false };
    await assertRefused(buyer.post('/stalls', neither), 400, 'stall_needs_handover');
    await assertRefused(
      buyer.post('/stalls', { ...STALL, photoUrl: `/media/${randomUUID()}` }),
      400,
      'media_not_yours',
    );
  });

  test('only its owner changes it or reads its payment details', async () => {
    const { seller, stall, products } = await openStall(server, { products: [KALE] });
    const hours = { days: [1, 2, 6], opens: 300, closes: 1140 };
    await seller.patch(`/stalls/${stall.id}`, { directDetails: 'Till 556677', payoutAccount: 'ACC-998877', hours });
    const own = await seller.patch(`/stalls/${stall.id}`, { isOpen: false });
    assert.deepEqual([own.directDetails, own.hours, own.name], ['Till 556677', hours, STALL.name]);

    for (const path of [`/stalls/${stall.id}`, `/products/${products[0].id}`]) {
      assert.doesNotMatch(JSON.stringify(await buyer.get(path)), /Till 556677|ACC-998877/);
    }
    const product = `/products/${products[0].id}`;
    for (const attempt of [
      () => buyer.patch(`/stalls/${stall.id}`, { name: 'Mine' }),
      () => buyer.post(`/stalls/${stall.id}/products`, KALE),
      () => buyer.post(`/stalls/${stall.id}/price-list`, { rows: [KALE] }),
      () => buyer.patch(product, { priceMinor: 1 }),
      () => buyer.post(`${product}/stock`, { by: -1 }),
      () => buyer.post(`${product}/promote`),
    ]) {
      await assertRefused(attempt(), 403, 'stall_not_yours');
    }
  });

  test('blocking its owner delists it until she is unblocked, and deleting the account erases it', async () => {
    const { seller, stall, products } = await openStall(server, { products: [KALE] });
    await setBlocked(server.ctx, seller.id, true);
    await assertRefused(buyer.get(`/stalls/${stall.id}`), 404, 'stall_not_found');
    await assertRefused(buyer.get(`/products/${products[0].id}`), 404, 'product_not_found');
    await assertRefused(seller.post(`/stalls/${stall.id}/products`, KALE), 403, 'account_blocked');
    await setBlocked(server.ctx, seller.id, false);
    assert.equal((await buyer.get(`/stalls/${stall.id}`)).name, STALL.name);

    assert.equal((await seller.get('/me/export')).market.products[0].title, KALE.title);
    await seller.delete('/me');
    await assertRefused(buyer.get(`/stalls/${stall.id}`), 404, 'stall_not_found');
  });

  test('what a moderator removes stays removed', async () => {
    const moderator = await server.signInModerator();
    const { seller, stall, products } = await openStall(server, { products: [KALE] });
    async function uphold(targetType, targetId) {
      await buyer.post('/reports', { targetType, targetId, reason: 'other' });
      const { items } = await moderator.get('/moderation/queue');
      await moderator.post(`/moderation/queue/${items.find((item) => item.targetId === targetId).id}/approve`);
    }

    await uphold('product', products[0].id);
    await assertRefused(seller.patch(`/products/${products[0].id}`, { isArchived: false }), 403, 'product_removed');
    await seller.post(`/stalls/${stall.id}/price-list`, { rows: [KALE] });
    assert.deepEqual((await buyer.get(`/stalls/${stall.id}/products`)).items, []);

    await uphold('stall', stall.id);
    await assertRefused(buyer.get(`/stalls/${stall.id}`), 404, 'stall_not_found');
    assert.equal((await seller.get('/me/stall')).stall.isListed, false);
  });
});

describe('products', () => {
  test('M4: prices keep their currency’s minor units', async () => {
    for (const [country, typed, currency, priceMinor] of [
      ['UG', '5000', 'UGX', 5000],
      ['SN', '1500', 'XOF', 1500],
      ['KE', '19.99', 'KES', 1999],
      ['TN', '1.250', 'TND', 1250],
      ['NG', '25,000,000', 'NGN', 2_500_000_000],
    ]) {
      const { minor } = parsePrice(typed, { country, language: 'en' });
      const { products } = await openStall(server, { person: { country }, products: [{ ...KALE, priceMinor: minor }] });
      const seen = await buyer.get(`/products/${products[0].id}`);
      assert.deepEqual([seen.currency, seen.priceMinor], [currency, priceMinor]);
    }
  });

  test('a price is a whole number above zero, and stock is a count or nothing', async () => {
    const { seller, stall } = await openStall(server);
    const bad = [0, -5, 1.5, 1e30, '20'].map((priceMinor) => ({ priceMinor }));
    for (const fields of [...bad, { stock: -1 }, { stock: 0.5 }, { title: '' }, { title: 'a\0b' }]) {
      await assertRefused(seller.post(`/stalls/${stall.id}/products`, { ...KALE, ...fields }), 400);
    }
    const product = await seller.post(`/stalls/${stall.id}/products`, { ...KALE, stock: null });
    assert.equal(product.stock, null);
    assert.match(product.pictureUrl, /^\/pictures\/produce\//);
  });

  test('they page in the order they were added, without the archived ones', async () => {
    const titles = ['A', 'B', 'C', 'D'];
    const { seller, stall, products } = await openStall(server, {
      products: titles.map((title) => ({ ...KALE, title })),
    });
    await seller.patch(`/products/${products[1].id}`, { isArchived: true });
    const first = await buyer.get(`/stalls/${stall.id}/products?limit=2`);
    const second = await buyer.get(`/stalls/${stall.id}/products?limit=2&cursor=${first.next}`);
    assert.deepEqual(
      [...[...first.items, ...second.items].map(({ title }) => title), second.next],
      ['A', 'C', 'D', null],
    );
    assert.equal((await buyer.get(`/products/${products[1].id}`)).isArchived, true);
  });

  test('a stock step counts once, on top of sales made meanwhile, and stops at zero', async () => {
    const { seller, products } = await openStall(server, { products: [KALE] });
    const path = `/products/${products[0].id}/stock`;
    await holdStock(server.ctx, [{ productId: products[0].id, qty: 2 }]);
    const step = { id: randomUUID(), by: 4 };
    await Promise.all([seller.post(path, step), seller.post(path, step)]);
    assert.equal(await stockOf(products[0]), 7);
    assert.equal((await seller.post(path, { by: -20 })).stock, 0);
  });

  test('one product is promoted at a time, for seven days', async () => {
    const { seller, products } = await openStall(server, { products: [KALE, KALE, { ...KALE, stock: 0 }] });
    const promote = ({ id }) => seller.post(`/products/${id}/promote`);
    await promote(products[0]);
    const { promotedUntil } = await promote(products[1]);
    assert.equal(Math.round((Date.parse(promotedUntil) - server.clock.now()) / DAY), 7);
    assert.equal((await promote(products[1])).promotedUntil, promotedUntil);
    assert.equal((await buyer.get(`/products/${products[0].id}`)).promotedUntil, null);
    await assertRefused(promote(products[2]), 409, 'promotion_needs_stock');
    assert.equal((await seller.delete(`/products/${products[1].id}/promote`)).promotedUntil, null);
  });

  test('the seller’s phone fetches only what changed', async () => {
    const { seller, products } = await openStall(server, { products: [KALE, { ...KALE, title: 'Mchicha' }] });
    server.clock.advance(5 * MINUTE);
    const { since } = await seller.get('/me/stall');
    await holdStock(server.ctx, [{ productId: products[1].id, qty: 1 }]);
    const changed = (await seller.get(`/me/stall?since=${since}`)).products;
    assert.deepEqual(
      changed.map(({ title, stock }) => [title, stock]),
      [['Mchicha', 4]],
    );
  });
});

describe('a price list', () => {
  test('sent again, it updates prices instead of adding twins', async () => {
    const { seller, stall } = await openStall(server);
    const send = (rows) => seller.post(`/stalls/${stall.id}/price-list`, { rows });
    await send([
      { title: 'Rice 5kg', priceMinor: 80_000, stock: 9 },
      { title: 'Nyanya', unit: 'kg', priceMinor: 9000 },
    ]);
    await send([
      { title: 'RICE 5 kg', priceMinor: 85_000 },
      { title: 'nyanya', unit: 'piece', priceMinor: 1000 },
      { title: 'nyanya', priceMinor: 9500, stock: 4 },
    ]);
    const { items } = await buyer.get(`/stalls/${stall.id}/products`);
    assert.deepEqual(
      items.map(({ title, unit, priceMinor, stock }) => [title, unit, priceMinor, stock]),
      [
        ['Rice 5kg', null, 85_000, 9],
        ['Nyanya', 'kg', 9500, 4],
        ['nyanya', 'piece', 1000, null],
      ],
    );
    assert.ok((await buyer.get(`/stalls/${stall.id}`)).pricesCheckedAt);
  });

  test('it cannot reach another stall’s product by id, nor overfill the stall', async () => {
    const other = await openStall(server, { products: [KALE] });
    const { seller, stall } = await openStall(server);
    const send = (rows) => seller.post(`/stalls/${stall.id}/price-list`, { rows });
    await assertRefused(send([{ ...KALE, id: other.products[0].id }]), 409, 'id_taken');

    const { productsPerStall, rowsPerRequest: length } = MARKET_LIMITS;
    for (let start = 0; start < productsPerStall; start += length) {
      await send(Array.from({ length }, (_, index) => ({ title: `Item ${start + index}`, priceMinor: 100 })));
    }
    await assertRefused(send([KALE]), 409, 'stall_full');
    await assertRefused(seller.post(`/stalls/${stall.id}/products`, KALE), 409, 'stall_full');
    await send([{ title: 'Item 7', priceMinor: 200 }]);
  });
});

describe('stock for sales', () => {
  test('carts in opposite order take all their lines or none, and never more than there is', async () => {
    const { products } = await openStall(server, { products: [KALE, { ...KALE, stock: 9 }, { ...KALE, stock: null }] });
    const lines = products.map(({ id }) => ({ productId: id, qty: 1 }));
    const carts = Array.from({ length: 12 }, (_, index) => (index % 2 ? lines : lines.toReversed()));
    const results = await Promise.allSettled(carts.map((cart) => holdStock(server.ctx, cart)));
    assert.deepEqual(
      results.filter(({ reason }) => reason).map(({ reason }) => reason.code),
      Array(7).fill('sold_out'),
    );
    assert.deepEqual(await Promise.all(products.map(stockOf)), [0, 4, null]);

    await releaseStock(server.ctx, results.find(({ value }) => value).value);
    assert.deepEqual(await Promise.all(products.map(stockOf)), [1, 5, null]);
  });

  test('the seller hears once of what has run low, and not of a hold that came back', async () => {
    const { seller, products } = await openStall(server, { products: [KALE, { ...KALE, title: 'Mchicha' }] });
    const [, declined] = await Promise.all(
      products.map(({ id }) => holdStock(server.ctx, [{ productId: id, qty: 3 }])),
    );
    await releaseStock(server.ctx, declined);
    server.clock.advance(11 * MINUTE);
    await server.sweep();
    await server.sweep();
    const { items } = await seller.get('/notifications');
    assert.deepEqual(
      items.map(({ kind, params }) => [kind, params.titles]),
      [['low_stock', KALE.title]],
    );
  });
});
