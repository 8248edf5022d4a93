import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { HOUR, MINUTE } from '../../domain/durations.js';
import { packagePath } from '../../server/core/package-path.js';
import { describeGateway } from '../../server/modules/orders/gateway/conformance.js';
import { gatewayOf, loadGateway, useGateway } from '../../server/modules/orders/gateway/index.js';
import { assertRefused, signIn } from '../support/client.js';
import { startKillableServer } from '../support/command.js';
import { createTestData } from '../support/data-folder.js';
import { eventually } from '../support/eventually.js';
import { alertsOf, buy, place, reread, step, stockOf, watchGateway } from '../support/orders.js';
import { startTestServer } from '../support/server.js';
import { openStall } from '../support/stalls.js';

const EXAMPLE = packagePath('tests/support/example-gateway.js');

const server = await startTestServer({ env: { RATE_LIMITS: 'off' } });
after(server.stop);
const gateway = gatewayOf(server.ctx);
const { money, pendingOf, settle, refundsDone } = watchGateway(server);
const { seller, stall } = await openStall(server, { stall: { payoutAccount: 'till 4455' } });
const [buyer, rival] = [await server.signIn(), await server.signIn()];

const stocked = (stock, priceMinor = 1000) =>
  seller.post(`/stalls/${stall.id}/products`, { title: 'Eggs', priceMinor, stock });
const passTime = (ms) => (server.clock.advance(ms), server.sweep());
const outcomeOf = (call) =>
  call.then(
    ({ status }) => status,
    ({ code }) => code,
  );

async function pendingOrder(product) {
  const order = await step(buyer, await place(buyer, [[product, 1]]), 'pay', { standIn: 'pending' });
  assert.deepEqual([order.status, order.paymentStatus], ['pending_payment', 'pending']);
  return { order, charge: await pendingOf(order) };
}

describeGateway('The stand-in', gateway);

test('M1: of two buyers who pay at once for the last one, one is charged', async () => {
  const product = await stocked(1);
  const orders = [await place(buyer, [[product, 1]]), await place(rival, [[product, 1]])];
  const paying = [buyer, rival].map((user, at) => step(user, orders[at], 'pay', { standInDelayMs: 200 }));
  assert.deepEqual((await Promise.all(paying.map(outcomeOf))).sort(), ['paid', 'sold_out']);
  assert.deepEqual(await money(...orders), { charges: [1000], refunds: [] });
  assert.equal(await stockOf(seller, product), 0);
});

test('M2: a retry while the gateway is still answering makes no second charge, and gets the same reference', async (t) => {
  const order = await place(buyer, [[await stocked(5), 1]]);
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  const { charge } = gateway;
  const charged = t.mock.method(gateway, 'charge', (request) => slow.then(() => charge(request)));
  const asked = t.mock.method(gateway, 'status');

  const first = step(buyer, order, 'pay');
  await eventually(() => assert.equal(charged.mock.callCount(), 1));
  server.clock.advance(10_000);
  const retry = step(buyer, order, 'pay');
  await eventually(() => assert.equal(asked.mock.callCount(), 1));
  answer();

  const refs = [await first, await retry, await step(buyer, order, 'pay')].map(({ paymentRef }) => paymentRef);
  assert.ok(refs[0]);
  assert.deepEqual(refs, [refs[0], refs[0], refs[0]]);
  assert.equal(charged.mock.callCount(), 1);
  const { payer, payee } = charged.mock.calls[0].arguments[0];
  assert.deepEqual([payer.phone, payee.payoutAccount], [buyer.phone, 'till 4455']);
  assert.deepEqual(await alertsOf(seller, order), ['order_new']);
});

for (const isSwept of [true, false]) {
  test(`M3: success at minute 31, twice, is refunded once, ${isSwept ? 'after' : 'before'} the sweep`, async () => {
    const product = await stocked(3);
    const { order, charge } = await pendingOrder(product);
    server.clock.advance(31 * MINUTE);
    if (isSwept) await server.sweep();
    const callBack = await settle(charge, 'approved');
    for (const { status } of await Promise.all([callBack(), callBack()])) assert.equal(status, 200);
    await refundsDone();

    assert.equal((await reread(buyer, order)).status, 'cancelled');
    assert.deepEqual(await money(order), { charges: [1000], refunds: [1000] });
    assert.deepEqual((await alertsOf(buyer, order)).sort(), ['order_cancelled', 'order_refunded', 'payment_too_late']);
    assert.deepEqual(await alertsOf(seller, order), []);
    assert.equal(await stockOf(seller, product), 3);
  });
}

test('M7: a pending payment keeps the last one from a second buyer', async () => {
  const product = await stocked(1);
  const second = await place(rival, [[product, 1]]);
  const { order, charge } = await pendingOrder(product);
  await assertRefused(step(rival, second, 'pay'), 409, 'sold_out');
  await (
    await settle(charge, 'approved')
  )();
  assert.equal((await reread(buyer, order)).status, 'paid');
  assert.deepEqual(await money(order, second), { charges: [1000], refunds: [] });
});

test('a decline frees the stock and leaves 30 minutes from the first try', async () => {
  const product = await stocked(2);
  const order = await place(buyer, [[product, 2]]);
  await passTime(20 * MINUTE);
  const id = randomUUID();
  await assertRefused(step(buyer, order, 'pay', { id, standIn: 'decline' }), 402, 'payment_declined');
  await assertRefused(step(buyer, order, 'pay', { id }), 402, 'payment_declined');
  assert.equal(await stockOf(seller, product), 2);

  await passTime(29 * MINUTE);
  await assertRefused(step(buyer, order, 'pay', { standIn: 'decline' }), 402);
  server.clock.advance(MINUTE);
  await assertRefused(step(buyer, order, 'pay'), 409, 'order_expired');
  await server.sweep();
  assert.equal((await reread(buyer, order)).status, 'cancelled');
  assert.deepEqual((await money(order)).charges, []);
});

test('a charge whose answer was lost is found by asking the gateway', async (t) => {
  const order = await place(buyer, [[await stocked(1), 1]]);
  const { charge } = gateway;
  t.mock.method(gateway, 'charge', (request) => charge(request).then(() => Promise.reject(new Error('Cut off'))));
  assert.equal((await step(buyer, order, 'pay')).paymentStatus, 'pending');
  await passTime(MINUTE);
  assert.equal((await reread(buyer, order)).status, 'paid');
  assert.deepEqual(await alertsOf(buyer, order), ['payment_approved']);
});

test('a charge that never arrived is sent again on a retry, or else frees its hold', async (t) => {
  const product = await stocked(2);
  const orders = [await place(buyer, [[product, 1]]), await place(buyer, [[product, 1]])];
  t.mock.method(gateway, 'charge', async () => ({ status: 'no idea' }), { times: 2 });
  for (const order of orders) await step(buyer, order, 'pay');
  assert.equal(await stockOf(seller, product), 0);
  assert.equal((await step(buyer, orders[0], 'pay')).status, 'paid');
  await passTime(3 * MINUTE);
  assert.equal((await reread(buyer, orders[1])).paymentStatus, 'declined');
  assert.equal(await stockOf(seller, product), 1);
});

test('an attempt that succeeds after it was declined and replaced is refunded', async () => {
  const { order, charge } = await pendingOrder(await stocked(1));
  await (
    await settle(charge, 'declined')
  )();
  const { paymentRef } = await step(buyer, order, 'pay');
  await (
    await settle(charge, 'approved')
  )();
  await refundsDone();
  assert.deepEqual(await money(order), { charges: [1000, 1000], refunds: [1000] });
  assert.equal((await reread(buyer, order)).paymentRef, paymentRef);
});

test('a refund that fails, or whose answer is lost, is tried again and made once', async (t) => {
  const order = await buy(buyer, [[await stocked(1), 1]]);
  const { refund } = gateway;
  const lost = t.mock.method(gateway, 'refund', (request) => refund(request).then(() => ({ status: 'pending' })), {
    times: 1,
  });
  await step(buyer, order, 'cancel');
  await eventually(() => assert.equal(lost.mock.callCount(), 1));
  assert.equal((await reread(buyer, order)).refundedMinor, 0);
  await passTime(MINUTE);
  assert.equal((await reread(buyer, order)).refundedMinor, 1000);
  assert.deepEqual((await money(order)).refunds, [1000]);
});

test('a callback that is not signed changes nothing', async () => {
  const { order, charge } = await pendingOrder(await stocked(1));
  const callBack = await settle(charge, 'declined');
  const forged = JSON.stringify({ attemptId: charge.id, status: 'approved', ref: 'FAKE' });
  for (const body of [forged, '', '{']) assert.equal((await callBack(body)).status, 403);
  assert.equal((await reread(buyer, order)).paymentStatus, 'pending');
});

test('when 50 buyers race for 5 units, exactly 5 are charged', async () => {
  const product = await stocked(5);
  const buyers = await Promise.all(Array.from({ length: 50 }, () => server.signIn()));
  const orders = await Promise.all(buyers.map((each) => place(each, [[product, 1]])));
  const outcomes = await Promise.all(buyers.map((each, at) => outcomeOf(step(each, orders[at], 'pay'))));
  assert.deepEqual(outcomes.sort(), [...Array(5).fill('paid'), ...Array(45).fill('sold_out')]);
  assert.equal((await money(...orders)).charges.length, 5);
  assert.equal(await stockOf(seller, product), 0);
});

test('carts with the same products in opposite order do not deadlock', async (t) => {
  const lines = [await stocked(100), await stocked(100), await stocked(100)].map((product) => [product, 1]);
  const orders = await Promise.all(
    Array.from({ length: 16 }, (_, at) => place(at % 2 ? buyer : rival, at % 2 ? lines : lines.toReversed())),
  );
  // A deadlock would be retried quietly, and would show only as a transaction too many.
  const transactions = t.mock.method(server.ctx.db, 'transaction');
  await Promise.all(
    orders.map((order, at) =>
      step(at % 2 ? buyer : rival, order, 'pay', { standIn: at < 8 ? 'approve' : 'decline' }).catch(({ status }) =>
        assert.equal(status, 402),
      ),
    ),
  );
  assert.equal(transactions.mock.callCount(), 2 * orders.length);
  for (const [product] of lines) assert.equal(await stockOf(seller, product), 92);
});

test('whatever happens, stock is conserved and charges less refunds are what live orders owe', async () => {
  const STOCK = 6;
  const callBack = (status) => async (order) => {
    const charge = await pendingOf(order);
    if (!charge) return;
    const deliver = await settle(charge, status);
    await Promise.all([deliver(), deliver()]);
  };
  const MOVES = {
    approve: (order) => step(buyer, order, 'pay'),
    decline: (order) => step(buyer, order, 'pay', { standIn: 'decline' }),
    pending: (order) => step(buyer, order, 'pay', { standIn: 'pending' }),
    lateYes: callBack('approved'),
    lateNo: callBack('declined'),
    cancel: (order) => step(buyer, order, 'cancel'),
    refuse: (order) => step(seller, order, 'cancel'),
    accept: (order) => step(seller, order, 'accept'),
    complete: (order) => step(seller, order, 'complete'),
    adjust: (order) => step(seller, order, 'adjust', { items: [{ ...order.items[0], qty: order.items[0].qty - 1 }] }),
    expire: () => passTime(31 * MINUTE),
    nextDay: () => passTime(25 * HOUR),
  };
  const qty = fc.integer({ min: 1, max: 4 });
  const carts = fc.array(fc.tuple(qty, qty), { minLength: 3, maxLength: 3 });
  const names = [...Object.keys(MOVES), 'approve', 'pending', 'pending', 'lateYes', 'adjust'];
  // The moves of one round run at the same time.
  const round = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(2)), { minLength: 1, maxLength: 3 });

  async function holds(quantities, rounds) {
    const products = [await stocked(STOCK, 1250), await stocked(STOCK, 333)];
    const placed = await Promise.all(
      quantities.map((cart) =>
        place(
          buyer,
          products.map((product, at) => [product, cart[at]]),
        ),
      ),
    );
    for (const moves of rounds) {
      const refusable = (error) => assert.ok([402, 409].includes(error.status), error.message);
      await Promise.all(moves.map(([name, at]) => MOVES[name](placed[at]).catch(refusable)));
    }
    // A callback that was missed is made up for by asking, which takes a sweep.
    await server.sweep();
    await refundsDone();

    const orders = await Promise.all(placed.map((order) => reread(buyer, order)));
    const live = orders.filter(({ status }) => status !== 'cancelled');
    const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);
    const holding = live.filter(({ paymentStatus }) => ['approved', 'pending'].includes(paymentStatus));
    for (const [at, product] of products.entries()) {
      assert.equal((await stockOf(seller, product)) + sum(holding.map(({ items }) => items[at].qty)), STOCK);
    }
    const { charges, refunds } = await money(...orders);
    assert.equal(
      sum(charges) - sum(refunds),
      sum(live.filter(({ paidAt }) => paidAt).map(({ totalMinor }) => totalMinor)),
    );
  }
  const numRuns = Number(process.env.PROPERTY_RUNS ?? 15);
  await fc.assert(fc.asyncProperty(carts, fc.array(round, { minLength: 4, maxLength: 8 }), holds), {
    seed: 6,
    numRuns,
    endOnFailure: true,
  });
});

test('an operator’s module passes the conformance tests, and decides which stalls it serves', async (t) => {
  const { NODE_TEST_CONTEXT, ...env } = process.env;
  const check = packagePath('server/modules/orders/gateway/check.js');
  assert.match((await promisify(execFile)(process.execPath, [check, EXAMPLE], { env })).stdout, /pass 9/);
  await assert.rejects(loadGateway('missing.js'), /PAYMENT_GATEWAY \(missing.js\) could not be started/);

  t.after(() => useGateway(server.ctx, gateway));
  useGateway(server.ctx, await loadGateway(EXAMPLE));
  assert.match((await buy(buyer, [[await stocked(1), 1]])).paymentRef, /^EX-/);
  const { products } = await openStall(server, { products: [{ title: 'Salt', priceMinor: 100 }] });
  await assertRefused(place(buyer, [[products[0], 1]]), 400, 'method_not_offered');
});

test('with no gateway, only direct payment is offered', async (t) => {
  t.after(() => useGateway(server.ctx, gateway));
  useGateway(server.ctx, undefined);
  const product = await stocked(1);
  assert.deepEqual((await buyer.get(`/checkout?productIds=${product.id}`)).stalls[0].paymentMethods, ['direct']);
  await assertRefused(place(buyer, [[product, 1]]), 400, 'method_not_offered');
});

test('after kill -9 between the charge and its record, asking the gateway repairs the order', async (t) => {
  const data = await createTestData();
  const doomed = await startKillableServer(data);
  t.after(() => doomed.stop().then(data.remove));
  const { products } = await openStall(
    { signIn: () => signIn(doomed.url) },
    { products: [{ title: 'Eggs', priceMinor: 1000, stock: 1 }] },
  );
  const payer = await signIn(doomed.url);
  const order = await place(payer, [[products[0], 1]]);

  const cutOff = assert.rejects(step(payer, order, 'pay', { standInDelayMs: 60_000 }));
  await eventually(async () => assert.equal((await reread(payer, order)).paymentStatus, 'pending'));
  // The stand-in's write was queued before this read.
  await reread(payer, order);
  await doomed.crash();
  await cutOff;
  assert.equal(await stockOf(payer, products[0]), 0);
  // A second attempt would be declined, so only the first one's charge can pay it.
  const { status, paidMinor } = await step(payer, order, 'pay', { standIn: 'decline' });
  assert.deepEqual([status, paidMinor], ['paid', 1000]);
});
