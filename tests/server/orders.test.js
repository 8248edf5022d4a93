import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { DAY, HOUR } from '../../domain/durations.js';
import { assertRefused } from '../support/client.js';
import { alertsOf, buy, place, reread, step, stockOf, watchGateway } from '../support/orders.js';
import { startTestServer } from '../support/server.js';
import { openStall, STALL } from '../support/stalls.js';

const server = await startTestServer({ env: { RATE_LIMITS: 'off' } });
after(server.stop);
const { money, refundsDone } = watchGateway(server);
const moderator = await server.signInModerator();
const stranger = await server.signIn();

const DIRECT = { paymentMethod: 'direct' };
const DELIVERY = { fulfilment: 'delivery', address: 'Block C, door 4' };
const passTime = (ms) => (server.clock.advance(ms), server.sweep());

async function market(stall) {
  const { products, ...opened } = await openStall(server, {
    stall: { deliveryFeeMinor: 5000, deliveryRadiusKm: 5, directDetails: 'M-Pesa 0700 111222', ...stall },
    products: [
      { title: 'Tea', priceMinor: 1250, packSize: '125 g', stock: 10 },
      { title: 'Sukuma', priceMinor: 2000, unit: 'bunch', stock: null },
    ],
  });
  return { ...opened, tea: products[0], kale: products[1], buyer: await server.signIn({ name: 'Awa' }) };
}

const cardsOf = async (user, { conversationId }) =>
  (await user.get(`/conversations/${conversationId}/messages?after=0`)).items.map(({ card }) => card);

const caseAbout = async (order) =>
  (await moderator.get('/moderation/queue?limit=100')).items.find(({ targetId }) => targetId === order.id);

describe('an order', () => {
  test('M5: keeps what was bought as it was, on one live card, from payment to completion', async () => {
    const { seller, buyer, tea } = await market();
    const id = randomUUID();
    const [order, again] = await Promise.all([place(buyer, [[tea, 3]], { id }), place(buyer, [[tea, 3]], { id })]);
    assert.deepEqual([again.id, order.status, order.totalMinor], [id, 'pending_payment', 3750]);
    await assertRefused(place(stranger, [[tea, 3]], { id }), 409, 'id_taken');
    assert.deepEqual((await seller.get('/orders?as=seller&group=new')).items, []);

    await seller.patch(`/products/${tea.id}`, { title: 'Chai', priceMinor: 9900, packSize: '1 kg' });
    const paid = await step(buyer, order, 'pay');
    for (const name of ['accept', 'ready', 'complete']) await step(seller, order, name);

    const [card, ...others] = await cardsOf(seller, paid);
    for (const { items, totalMinor, status } of [await reread(seller, order), card.data]) {
      assert.deepEqual(
        [items[0].title, items[0].qty, items[0].packSize, totalMinor, status],
        ['Tea', 3, '125 g', 3750, 'completed'],
      );
    }
    assert.deepEqual(others, []);
    assert.equal(await stockOf(seller, tea), 7);
    assert.deepEqual(await alertsOf(seller, order), ['order_new']);
    assert.deepEqual(await alertsOf(buyer, order), ['order_accepted', 'order_ready_pickup', 'order_completed']);
  });

  test('refuses bad input and changes nothing', async () => {
    const { seller, buyer, stall, tea } = await market();
    const elsewhere = await market();
    for (const qty of [0, -1, 1.5, 1000, '2', 1e30]) await assertRefused(place(buyer, [[tea, qty]]), 400);
    const one = [[tea, 1]];
    for (const [lines, fields, status, code] of [
      [[], {}, 400],
      [one, { items: undefined }, 400, 'field_missing'],
      [
        [
          [elsewhere.kale, 999],
          [elsewhere.kale, 1],
        ],
        {},
        400,
        'bad_quantity',
      ],
      [[[tea, 11]], {}, 409, 'not_enough_stock'],
      [[...one, [elsewhere.tea, 1]], {}, 400, 'mixed_stalls'],
      [one, { expectedTotalMinor: 1 }, 409, 'price_changed'],
      [one, { items: [{ productId: tea.id, qty: 1, priceMinor: 1 }] }, 409, 'price_changed'],
      [one, { ...DELIVERY, address: ' ' }, 400, 'address_needed'],
      [one, { ...DELIVERY, pin: { lat: STALL.lat + 0.1, lng: STALL.lng } }, 400, 'beyond_radius'],
    ]) {
      await assertRefused(place(buyer, lines, fields), status, code);
    }
    await assertRefused(place(seller, one), 403, 'own_stall');
    await seller.patch(`/stalls/${stall.id}`, { acceptsDirect: false, offersDelivery: false });
    await assertRefused(place(buyer, one, DIRECT), 400, 'method_not_offered');
    await assertRefused(place(buyer, one, DELIVERY), 400, 'no_delivery');
    await seller.put(`/blocks/${buyer.id}`, {});
    await assertRefused(place(buyer, one), 403, 'seller_refuses');
    await seller.patch(`/stalls/${stall.id}`, { isOpen: false });
    await assertRefused(place(buyer, one), 409, 'stall_closed');
    assert.deepEqual((await buyer.get('/orders')).items, []);
    assert.equal(await stockOf(seller, tea), 10);
  });

  test('takes each step from the right person at the right time, and a retry once', async () => {
    const { seller, buyer, tea } = await market();
    const order = await place(buyer, [[tea, 1]]);
    for (const user of [stranger, moderator]) {
      await assertRefused(reread(user, order), 404);
      for (const name of ['pay', 'accept', 'cancel']) await assertRefused(step(user, order, name), 404);
    }
    await assertRefused(step(seller, order, 'pay'), 403);
    await assertRefused(step(seller, order, 'accept'), 409, 'step_out_of_turn');
    const paid = await step(buyer, order, 'pay');
    await assertRefused(step(buyer, order, 'accept'), 403, 'not_your_step');
    await assertRefused(step(buyer, order, 'complete'), 409);
    await assertRefused(step(seller, order, 'ready'), 409);

    const id = randomUUID();
    await Promise.all([step(seller, order, 'accept', { id }), step(seller, order, 'accept', { id })]);
    await assertRefused(step(buyer, order, 'cancel'), 409);
    await step(seller, order, 'ready');
    await assertRefused(step(seller, order, 'cancel'), 409);
    const { timeline } = await step(buyer, order, 'complete');
    assert.equal(timeline.map((event) => event.step).join(' '), 'placed paid accepted ready completed');
    const forged = { kind: 'card', card: { type: 'order', data: { id: order.id, status: 'paid' } } };
    await assertRefused(buyer.post(`/conversations/${paid.conversationId}/messages`, forged), 400);
  });

  test('can be reduced and then cancelled, each refunded and restocked once', async () => {
    const { seller, buyer, tea, kale } = await market();
    const order = await buy(
      buyer,
      [
        [tea, 4],
        [kale, 2],
      ],
      DELIVERY,
    );
    const adjust = (...lines) =>
      step(seller, order, 'adjust', { items: lines.map(([{ id }, qty]) => ({ productId: id, qty })) });
    await assertRefused(adjust([tea, 5]), 400, 'order_cannot_grow');
    await assertRefused(adjust([tea, 0], [kale, 0]), 400, 'order_would_be_empty');
    await Promise.all([adjust([tea, 1]), adjust([tea, 1])]);
    assert.deepEqual([(await reread(buyer, order)).totalMinor, await stockOf(seller, tea)], [10_250, 9]);

    // Kale was not counted when it was bought, so cancelling gives none back.
    await seller.patch(`/products/${kale.id}`, { stock: 20 });
    await Promise.allSettled([step(seller, order, 'cancel', { reason: 'too_far' }), step(buyer, order, 'cancel')]);
    await refundsDone();
    const { charges, refunds } = await money(order);
    assert.deepEqual([charges, refunds.sort((a, b) => a - b)], [[14_000], [3750, 10_250]]);
    assert.deepEqual([await stockOf(seller, tea), await stockOf(seller, kale)], [10, 20]);
  });

  test('paid directly waits for the seller, who alone records the payment', async () => {
    const { seller, buyer, tea } = await market();
    const tries = await Promise.allSettled([1, 2, 3, 4].map(() => place(buyer, [[tea, 6]], DIRECT)));
    const [order, second] = tries.flatMap(({ value }) => value ?? []);
    assert.deepEqual(
      tries.flatMap(({ reason }) => reason?.code ?? []),
      ['too_many_waiting'],
    );
    await passTime(HOUR);
    assert.deepEqual([(await reread(buyer, order)).directDetails, await stockOf(seller, tea)], [null, 10]);
    await assertRefused(step(buyer, order, 'pay'), 409);

    await step(seller, order, 'accept');
    assert.deepEqual(
      [(await reread(buyer, order)).directDetails, await stockOf(seller, tea)],
      ['M-Pesa 0700 111222', 4],
    );
    await assertRefused(step(seller, second, 'accept'), 409, 'not_enough_stock');
    await assertRefused(step(buyer, order, 'record-payment'), 403);
    await assertRefused(step(buyer, order, 'complete', { isPaid: true }), 403);
    assert.equal((await step(seller, order, 'complete', { isPaid: true })).paidMinor, 7500);
    assert.deepEqual(await alertsOf(seller, order), ['order_new']);
  });

  test('is cancelled if not accepted in 24 hours, and goes to the moderators if left for 7 days', async () => {
    const { seller, buyer, tea } = await market();
    const [ignored, waiting] = [await buy(buyer, [[tea, 1]]), await place(buyer, [[tea, 1]], DIRECT)];
    const left = await step(seller, await buy(buyer, [[tea, 2]]), 'accept');
    await passTime(23 * HOUR);
    assert.equal((await reread(buyer, ignored)).status, 'paid');
    await passTime(HOUR);
    for (const order of [ignored, waiting])
      assert.equal((await reread(buyer, order)).timeline.find(({ reason }) => reason).reason, 'not_accepted');

    await passTime(6 * DAY);
    await moderator.post(`/moderation/queue/${(await caseAbout(left)).id}/approve`, {});
    await refundsDone();
    assert.deepEqual([(await money(left)).refunds, await stockOf(seller, tea)], [[2500], 10]);
  });

  test('can be undone by a moderator for 7 days after completion, without restocking', async () => {
    const { seller, buyer, tea } = await market();
    const complete = async () => step(seller, await buy(buyer, [[tea, 1]], DELIVERY), 'complete');
    const [order, old] = [await complete(), await complete()];
    const report = (user, { id }) => user.post('/reports', { targetType: 'order', targetId: id, reason: 'other' });
    await assertRefused(report(stranger, order), 404);
    await report(buyer, order);
    const seen = await reread(moderator, order);
    assert.deepEqual([seen.isUnderReview, seen.address], [true, null]);

    await step(moderator, order, 'cancel', { note: 'Never arrived' });
    await moderator.post(`/moderation/queue/${(await caseAbout(order)).id}/approve`, {});
    await refundsDone();
    assert.deepEqual([(await money(order)).refunds, await stockOf(seller, tea)], [[6250], 8]);
    server.clock.advance(7 * DAY + HOUR);
    await assertRefused(report(buyer, old), 409, 'too_late_to_dispute');
  });

  test('is cancelled and refunded when its seller is blocked', async () => {
    const { seller, buyer, tea } = await market();
    const order = await step(seller, await buy(buyer, [[tea, 1]]), 'accept');
    await moderator.post(`/moderation/users/${seller.id}/block`, {});
    await refundsDone();
    assert.deepEqual([(await reread(buyer, order)).status, (await money(order)).refunds], ['cancelled', [1250]]);
    assert.deepEqual((await buyer.get(`/checkout?productIds=${tea.id}`)).products, []);
  });

  test('is exported, and stays with the seller without the details of a buyer who has left', async () => {
    const { seller, buyer, tea } = await market({ payoutAccount: 'secret till' });
    const fields = { ...DELIVERY, note: 'Ring twice', saveAddress: true };
    const [accepted, paid] = [
      await step(seller, await buy(buyer, [[tea, 1]], fields), 'accept'),
      await buy(buyer, [[tea, 1]], fields),
    ];
    const { orders: exported } = await buyer.get('/me/export');
    assert.deepEqual([exported.orders.length, exported.addresses.length], [2, 1]);
    assert.doesNotMatch(JSON.stringify(exported), /secret till|M-Pesa/);

    await buyer.delete('/me');
    const kept = await reread(seller, accepted);
    assert.deepEqual([kept.status, kept.address, kept.note, kept.buyer.name], ['accepted', null, '', '']);
    assert.equal((await reread(seller, paid)).status, 'cancelled');
  });
});

test('a buyer’s saved addresses are their own', async () => {
  const { buyer, tea } = await market();
  await place(buyer, [[tea, 1]], { ...DELIVERY, saveAddress: true });
  await place(buyer, [[tea, 1]], { ...DELIVERY, address: 'Just this once' });
  const addressesOf = async (user) => (await user.get(`/checkout?productIds=${tea.id}`)).addresses;
  const [{ id }] = await addressesOf(buyer);
  await stranger.delete(`/addresses/${id}`);
  assert.deepEqual([(await addressesOf(buyer)).length, await addressesOf(stranger)], [1, []]);
  await buyer.delete(`/addresses/${id}`);
  assert.deepEqual(await addressesOf(buyer), []);
});

describe('an offer', () => {
  const priced = (product, priceMinor) => [{ productId: product.id, qty: 4, priceMinor }];
  const accept = (buyer, offer) => buyer.post('/orders', { offerId: offer.id, fulfilment: 'pickup' });

  test('comes out of a haggle, and makes one order at the agreed price', async () => {
    const { seller, buyer, tea } = await market();
    const asked = await buyer.post('/offers', { items: priced(tea, 900) });
    await assertRefused(accept(buyer, asked), 409, 'offer_not_open');
    await assertRefused(buyer.post(`/offers/${asked.id}/accept`), 403);
    const counter = await seller.post('/offers', { buyerId: buyer.id, replacesId: asked.id, items: priced(tea, 1100) });
    const last = await buyer.post('/offers', { replacesId: counter.id, items: priced(tea, 1000) });
    await assertRefused(accept(buyer, counter), 409, 'offer_not_open');
    await seller.post(`/offers/${last.id}/accept`);
    await assertRefused(accept(stranger, last), 404, 'offer_not_found');

    const tries = await Promise.allSettled([accept(buyer, last), accept(buyer, last)]);
    assert.deepEqual(tries.map(({ value, reason }) => value?.totalMinor ?? reason.code).sort(), [4000, 'offer_used']);
    assert.deepEqual(
      (await cardsOf(buyer, last)).map(({ data }) => data.status),
      ['countered', 'countered', 'ordered'],
    );
  });

  test('is refused when it is not the seller’s to make, has expired or was withdrawn', async () => {
    const { seller, buyer, tea } = await market();
    const offer = (user, fields) => user.post('/offers', { buyerId: buyer.id, items: priced(tea, 1000), ...fields });
    await assertRefused(offer(stranger), 403, 'stall_not_yours');
    await assertRefused(offer(seller, { buyerId: seller.id }), 403, 'own_stall');
    await assertRefused(offer(seller, { buyerId: randomUUID() }), 404);
    await assertRefused(offer(seller, { items: priced(tea, 0) }), 400);

    const [brief, withdrawn] = [await offer(seller, { hours: 1 }), await offer(seller)];
    await seller.post(`/offers/${withdrawn.id}/withdraw`);
    await assertRefused(accept(buyer, withdrawn), 409, 'offer_not_open');
    server.clock.advance(HOUR);
    await assertRefused(accept(buyer, brief), 409, 'offer_expired');
    await server.sweep();
    assert.equal((await cardsOf(buyer, brief))[0].data.status, 'expired');
    await buyer.put(`/blocks/${seller.id}`, {});
    await assertRefused(offer(seller), 403);
  });
});

test('a completed order is rated once by its buyer, and the seller replies once', async () => {
  const { seller, buyer, stall, tea, kale } = await market();
  const order = await buy(buyer, [[tea, 1]]);
  const rate = (user, fields) => user.post('/ratings', { sourceId: order.id, stars: 4, comment: 'Fresh', ...fields });
  await assertRefused(rate(buyer), 409, 'rate_when_completed');
  await step(seller, order, 'complete');
  await assertRefused(rate(seller), 403);
  await assertRefused(rate(stranger), 404);
  for (const stars of [0, 6, 4.5]) await assertRefused(rate(buyer, { stars }), 400);
  await assertRefused(rate(buyer, { products: [{ productId: kale.id, stars: 5 }] }), 400, 'rated_wrong_product');

  const fields = { id: randomUUID(), products: [{ productId: tea.id, stars: 2 }] };
  const [{ id }] = await Promise.all([rate(buyer, fields), rate(buyer, fields)]);
  await assertRefused(rate(buyer), 409, 'already_rated');
  const figures = async (path) => stranger.get(path).then(({ ratingAvg, ratingCount }) => [ratingAvg, ratingCount]);
  assert.deepEqual(
    [await figures(`/stalls/${stall.id}`), await figures(`/products/${tea.id}`)],
    [
      [4, 1],
      [2, 1],
    ],
  );

  await assertRefused(buyer.post(`/ratings/${id}/reply`, { text: 'Me again' }), 403);
  await seller.post(`/ratings/${id}/reply`, { text: 'Asante' });
  await assertRefused(seller.post(`/ratings/${id}/reply`, { text: 'And more' }), 409, 'already_replied');
  const { items, counts } = await stranger.get(`/ratings?targetType=product&targetId=${tea.id}`);
  assert.deepEqual(
    items.map(({ stars, comment, reply, sourceId }) => [stars, comment, reply, sourceId]),
    [[2, 'Fresh', 'Asante', undefined]],
  );
  assert.deepEqual(counts, [0, 1, 0, 0, 0]);
});

test('the summary counts days and weeks in the stall’s time zone', async () => {
  const { seller, buyer, tea, kale } = await market();
  server.clock.set('2030-01-06T20:59:00Z'); // Sunday, a minute to midnight in Nairobi
  await buy(buyer, [[tea, 1]]);
  server.clock.set('2030-01-06T21:00:00Z');
  await buy(buyer, [[tea, 2]]);
  server.clock.set('2030-01-07T21:00:00Z');
  const direct = await step(seller, await place(buyer, [[kale, 3]], DIRECT), 'accept');
  await step(seller, direct, 'record-payment');
  await step(buyer, await buy(buyer, [[tea, 5]]), 'cancel');
  await place(buyer, [[tea, 1]]);

  const { bestSellers, ...summary } = await seller.get('/orders/summary');
  assert.deepEqual(summary, {
    currency: 'KES',
    waiting: 2,
    open: 1,
    today: { orders: 1, takingsMinor: 6000, gatewayMinor: 0, directMinor: 6000 },
    week: { orders: 2, takingsMinor: 8500, gatewayMinor: 2500, directMinor: 6000 },
  });
  assert.deepEqual(
    bestSellers.map(({ title, qty }) => `${qty} ${title}`),
    ['3 Sukuma', '2 Tea'],
  );
});
