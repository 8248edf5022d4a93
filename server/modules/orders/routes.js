import { ORDER_LIMITS } from '../../../domain/limits/orders.js';
import { CANCEL_REASONS, ORDER_GROUPS } from '../../../domain/orders/steps.js';
import * as s from '../../core/schema.js';
import { forgetAddress } from './addresses.js';
import { checkoutTerms } from './checkout.js';
import { CALLBACK_PATH } from './gateway/index.js';
import { STAND_IN_OUTCOMES } from './gateway/stand-in.js';
import { answerOffer, getOffer, makeOffer } from './offers.js';
import { payOrder } from './pay.js';
import { placeOrder } from './place.js';
import { getOrder, listOrders, presentOrder } from './read.js';
import * as shapes from './schemas.js';
import { receiveCallback } from './settle.js';
import { takeStep } from './steps.js';
import { summarizeTrade } from './summary.js';

const MAX_STAND_IN_DELAY_MS = 60_000;

const STEP_ROUTES = {
  accept: { summary: 'Accept an order' },
  ready: { summary: 'Say that an order is ready' },
  complete: { summary: 'Complete an order, or confirm that it arrived', optional: { isPaid: s.boolean } },
  recordPayment: { summary: 'Record a direct payment', path: 'record-payment' },
  adjust: { summary: 'Reduce or drop lines, refunding the difference', required: { items: shapes.reducedLines } },
  cancel: {
    summary: 'Cancel an order',
    optional: { reason: s.oneOf(new Set(Object.values(CANCEL_REASONS).flat())), note: shapes.note },
  },
};

function addOrderRoutes(app, ctx) {
  const change = (path, summary, body, run) =>
    app.post(path, s.route({ summary, access: 'active', body, result: shapes.order }), async ({ user, params, body }) =>
      presentOrder(await run(user, body, params.id), user),
    );

  change('/orders', 'Order from one stall, or accept an offer', shapes.newOrder, (user, body) =>
    placeOrder(ctx, user, body),
  );

  const standIn = {
    standIn: s.oneOf(Object.keys(STAND_IN_OUTCOMES)),
    standInDelayMs: s.integer(0, MAX_STAND_IN_DELAY_MS),
  };
  change('/orders/:id/pay', 'Pay through the gateway', s.object({}, { id: s.id, ...standIn }), (user, body, id) =>
    payOrder(ctx, user, id, body),
  );

  for (const [step, { summary, path = step, required = {}, optional }] of Object.entries(STEP_ROUTES)) {
    change(`/orders/:id/${path}`, summary, s.object(required, { id: s.id, ...optional }), (user, body, id) =>
      takeStep(ctx, user, id, step, body),
    );
  }

  const filters = {
    as: { ...s.oneOf(['buyer', 'seller']), default: 'buyer' },
    group: s.oneOf(Object.keys(ORDER_GROUPS)),
    stallId: s.id,
    unrated: s.boolean,
  };
  app.get(
    '/orders',
    s.route({ summary: 'My orders', query: s.object({}, { ...filters, ...s.paging }), result: s.pageOf(shapes.order) }),
    ({ user, query }) => listOrders(ctx, user, query),
  );
  app.get('/orders/summary', s.route({ summary: 'My stall’s trade', result: shapes.summary }), ({ user }) =>
    summarizeTrade(ctx, user),
  );
  app.get('/orders/:id', s.route({ summary: 'Read an order', result: shapes.order }), ({ user, params }) =>
    getOrder(ctx, user, params.id),
  );
}

function addCheckoutRoutes(app, ctx) {
  app.get(
    '/checkout',
    s.route({
      summary: 'Today’s prices, stock and terms for a cart, and my saved addresses',
      query: s.object({ productIds: s.listOf(s.id, ORDER_LIMITS.linesPerCart, 1) }),
      result: shapes.terms,
    }),
    ({ user, query }) => checkoutTerms(ctx, user, query.productIds),
  );
  app.delete('/addresses/:id', s.route({ summary: 'Forget a saved address' }), ({ user, params }) =>
    forgetAddress(ctx, user, params.id),
  );
}

function addOfferRoutes(app, ctx) {
  const result = shapes.offer;
  app.post(
    '/offers',
    s.route({ summary: 'Name a price, or make an offer to a buyer', access: 'active', body: shapes.newOffer, result }),
    ({ user, body }) => makeOffer(ctx, user, body),
  );
  app.get('/offers/:id', s.route({ summary: 'Read an offer', result }), ({ user, params }) =>
    getOffer(ctx, user, params.id),
  );
  for (const [step, summary] of Object.entries({
    accept: 'Agree to the price that a buyer named',
    decline: 'Turn down the other side’s price',
    withdraw: 'Take back my own price',
  })) {
    app.post(`/offers/:id/${step}`, s.route({ summary, access: 'active', result }), ({ user, params }) =>
      answerOffer(ctx, user, params.id, step),
    );
  }
}

// A signature covers the exact bytes, so this route takes its body unparsed, in any format.
function addCallbackRoute(app, ctx) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) => done(null, body));
  app.post(
    CALLBACK_PATH,
    s.route({ summary: 'A late answer from the payment gateway', access: 'public' }),
    ({ headers, query, body }) =>
      receiveCallback(ctx, { headers, query, body: Buffer.isBuffer(body) ? body : Buffer.alloc(0) }),
  );
}

export async function addRoutes(app, ctx) {
  addOrderRoutes(app, ctx);
  addCheckoutRoutes(app, ctx);
  addOfferRoutes(app, ctx);
  await app.register(async (scope) => addCallbackRoute(scope, ctx));
}
