import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { isAnswer } from './index.js';

const AMOUNT = 10_000;

/** What the server relies on in a gateway. `gateway.sandbox` makes the provider's test mode answer on demand. */
export function describeGateway(name, gateway) {
  const newCharge = (outcome) => ({
    attemptId: randomUUID(),
    orderId: randomUUID(),
    amountMinor: AMOUNT,
    currency: 'KES',
    payer: { id: randomUUID(), name: 'Test Buyer', phone: '+254700000002', email: null },
    payee: { stallId: randomUUID(), name: 'Test Stall', country: 'KE', payoutAccount: '+254700000001' },
    ...gateway.sandbox.chargeFor(outcome),
  });

  async function ask(method, request, status) {
    const answer = await gateway[method](request);
    assert.ok(isAnswer(answer), `${method} gave ${JSON.stringify(answer)}`);
    assert.equal(answer.status, status);
    return answer;
  }

  async function charged(outcome, status) {
    const charge = newCharge(outcome);
    const { ref } = await ask('charge', charge, status);
    return { charge, attempt: { attemptId: charge.attemptId, ref, currency: charge.currency } };
  }

  describe(`${name} as a PaymentGateway`, () => {
    for (const [outcome, status] of Object.entries({ approve: 'approved', decline: 'declined', pending: 'pending' })) {
      it(`answers ${status}, and says so again when asked by the attempt's id alone`, async () => {
        const { attempt } = await charged(outcome, status);
        const { ref } = await ask('status', { attemptId: attempt.attemptId }, status);
        if (status === 'approved') assert.equal(ref, attempt.ref);
      });
    }

    it('charges an attempt once, however often it is sent', async () => {
      const { charge, attempt } = await charged('approve', 'approved');
      assert.equal((await ask('charge', charge, 'approved')).ref, attempt.ref);
      assert.notEqual((await charged('approve', 'approved')).attempt.ref, attempt.ref);
    });

    it('knows that it never saw an attempt', () => ask('status', { attemptId: randomUUID() }, 'not_found'));

    it('makes each refund once, in parts, and never for more than was charged', async () => {
      const { charge, attempt } = await charged('approve', 'approved');
      const half = () => ({ ...attempt, refundId: randomUUID(), amountMinor: charge.amountMinor / 2 });
      const first = half();
      await ask('refund', first, 'approved');
      await ask('refund', first, 'approved');
      await ask('refund', half(), 'approved');
      await ask('refund', half(), 'declined');
    });

    for (const status of ['approved', 'declined']) {
      it(`reads a late callback that says ${status}`, async () => {
        const { attemptId } = (await charged('pending', 'pending')).attempt;
        const callback = await gateway.sandbox.settle(attemptId, status);
        assert.equal((await ask('verifyCallback', callback, status)).attemptId, attemptId);
        await ask('status', { attemptId }, status);
      });
    }

    it('believes no callback that was altered or made up', async () => {
      const [paid, unpaid] = [await charged('pending', 'pending'), await charged('pending', 'pending')];
      const { headers, body } = await gateway.sandbox.settle(paid.attempt.attemptId, 'approved');
      const swap = (text, field) => text.replaceAll(paid.attempt[field], unpaid.attempt[field]);
      const altered = Buffer.from(['attemptId', 'ref'].reduce(swap, body.toString()));
      assert.notEqual((await gateway.verifyCallback({ headers, body: altered }))?.status, 'approved');
      assert.equal(await gateway.verifyCallback({ headers: {}, body: Buffer.from('not a callback') }), null);
    });
  });
}
