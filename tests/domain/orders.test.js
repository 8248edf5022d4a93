import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '../../domain/durations.js';
import { changesTo, groupByStall, withLine } from '../../domain/orders/cart.js';
import { offerStepsFor } from '../../domain/orders/offers.js';
import { stepsAhead, stepsFor } from '../../domain/orders/steps.js';
import { itemsTotal, reduceItems } from '../../domain/orders/totals.js';
import { ratingAverage } from '../../domain/ratings.js';

const SEEDED = { seed: 6 };
const line = (productId, fields) => ({ productId, stallId: 'a', currency: 'KES', priceMinor: 1250, qty: 1, ...fields });

test('M6: twenty ratings that add up to 87 stars average 4.4', () => {
  assert.equal(ratingAverage(87, 20), 4.4);
  assert.equal(ratingAverage(0, 0), 0);
});

test('an average is the nearest tenth, and a half goes up', () => {
  const ratings = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 200 });
  const isNearest = (stars) => {
    const sum = stars.reduce((total, each) => total + each);
    const twiceOff = 2 * (Math.round(ratingAverage(sum, stars.length) * 10) * stars.length - 10 * sum);
    return twiceOff > -stars.length && twiceOff <= stars.length;
  };
  fc.assert(fc.property(ratings, isNearest), SEEDED);
});

test('who may do what to an order', () => {
  const steps = (status, role, fields) =>
    stepsFor({ status, paymentMethod: 'gateway', ...fields }, role, 8 * DAY).join(' ');
  const direct = { paymentMethod: 'direct' };
  assert.equal(steps('pending_payment', 'buyer'), 'pay cancel report');
  assert.equal(steps('pending_payment', 'seller'), 'cancel report');
  assert.equal(steps('pending_payment', 'buyer', direct), 'cancel report');
  assert.equal(steps('pending_payment', 'seller', direct), 'accept adjust cancel report');
  assert.equal(steps('paid', 'seller'), 'accept complete adjust cancel report');
  assert.equal(steps('accepted', 'buyer', direct), 'complete report');
  assert.equal(steps('ready', 'seller', direct), 'complete recordPayment report');
  assert.equal(steps('completed', 'buyer', { completedAt: DAY }), 'report rate');
  assert.equal(steps('completed', 'moderator', { completedAt: DAY }), 'cancel');
  assert.equal(steps('completed', 'moderator', { completedAt: DAY - 1 }), '');
  assert.equal(steps('cancelled', 'moderator'), '');
  assert.deepEqual(stepsAhead({ status: 'pending_payment', ...direct }), ['accepted', 'ready', 'completed']);
});

test('an offer can be answered by one side at a time, until it expires', () => {
  const steps = (status, side, now = 0) => offerStepsFor({ status, expiresAt: DAY }, side, now).join(' ');
  assert.equal(steps('asked', 'seller'), 'accept counter decline');
  assert.equal(steps('asked', 'buyer'), 'withdraw');
  assert.equal(steps('open', 'buyer'), 'order counter decline');
  assert.equal(steps('open', 'buyer', DAY), '');
});

test('a cart spans stalls, but not currencies or odd quantities', () => {
  const { lines } = withLine([line(1), line(2, { stallId: 'b' })], line(1, { qty: 3 }));
  assert.deepEqual(
    groupByStall(lines).map(({ totalMinor }) => totalMinor),
    [3750, 1250],
  );
  assert.equal(withLine(lines, line(3, { currency: 'NGN' })).error, 'two_currencies');
  for (const qty of [-1, 1.5, 1000, NaN]) assert.equal(withLine(lines, line(1, { qty })).error, 'bad_quantity');
  assert.deepEqual(withLine(lines, line(1, { qty: 0 })).lines, [lines[1]]);
  const full = Array.from({ length: 50 }, (_, id) => line(id));
  assert.equal(withLine(full, line('more')).error, 'cart_full');
  assert.equal(withLine(full, line(0, { qty: 2 })).lines.length, 50);
});

test('a cart shows what has changed, and agreeing leaves nothing to show', () => {
  const lines = [line(1, { qty: 5 }), line(2), line(3), line(4)];
  const products = [
    { id: 1, priceMinor: 1500, available: 2 },
    { id: 2, priceMinor: 1250, available: 0 },
    { id: 3, priceMinor: 1250, available: 999 },
  ];
  const changes = changesTo(lines, products);
  assert.deepEqual(
    changes.map(({ kind }) => kind),
    ['fewer', 'price', 'gone', 'gone'],
  );
  const agreed = changes.reduce((cart, { next }) => withLine(cart, next).lines, lines);
  assert.deepEqual(changesTo(agreed, products), []);
  assert.equal(itemsTotal(agreed), 4250);
});

test('reducing an order moves value out of it and loses none', () => {
  const anyLines = fc.array(fc.tuple(fc.integer({ min: 1, max: 999 }), fc.nat(999), fc.integer({ min: 1, max: 1e9 })), {
    minLength: 1,
  });
  fc.assert(
    fc.property(anyLines, (drawn) => {
      const before = drawn.map(([qty, , priceMinor], id) => line(id, { qty, priceMinor }));
      const wanted = drawn.map(([qty, kept], id) => line(id, { qty: Math.min(qty, kept) }));
      const { error, items, removed } = reduceItems(before, wanted);
      if (error) return itemsTotal(wanted) === 0;
      return itemsTotal(items) + itemsTotal(removed) === itemsTotal(before);
    }),
    SEEDED,
  );
});
