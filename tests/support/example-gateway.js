import { createHmac } from 'node:crypto';

const STATUSES = { approve: 'approved', decline: 'declined', pending: 'pending' };

const sign = (body) => createHmac('sha256', 'a secret shared with the provider').update(body).digest('hex');

/** An operator's module in miniature, with maps where theirs calls a provider. Its callbacks are forms. */
export default function createGateway() {
  const charges = new Map();
  const answer = (attemptId) => ({ status: charges.get(attemptId)?.status ?? 'not_found', ref: `EX-${attemptId}` });

  return {
    supports: ({ payee }) => Boolean(payee.payoutAccount),

    async charge({ attemptId, amountMinor, outcome = 'approve' }) {
      if (!charges.has(attemptId))
        charges.set(attemptId, { status: STATUSES[outcome], left: amountMinor, refundIds: new Set() });
      return answer(attemptId);
    },

    status: async ({ attemptId }) => answer(attemptId),

    async refund({ refundId, attemptId, amountMinor }) {
      const charge = charges.get(attemptId);
      if (!charge.refundIds.has(refundId)) {
        if (amountMinor > charge.left) return { status: 'declined' };
        charge.left -= amountMinor;
        charge.refundIds.add(refundId);
      }
      return { status: 'approved', ref: `EX-${refundId}` };
    },

    verifyCallback: async ({ headers, body }) =>
      headers['x-signature'] === sign(body) ? Object.fromEntries(new URLSearchParams(body.toString())) : null,

    sandbox: {
      chargeFor: (outcome) => ({ outcome }),
      async settle(attemptId, status) {
        charges.get(attemptId).status = status;
        const body = Buffer.from(new URLSearchParams({ attemptId, ...answer(attemptId) }).toString());
        return { headers: { 'content-type': 'application/x-www-form-urlencoded', 'x-signature': sign(body) }, body };
      },
    },
  };
}
