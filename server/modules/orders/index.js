import { publishSetting } from '../../core/http/about.js';
import { followAccounts } from '../accounts/lifecycle.js';
import { allowSharedCard } from '../chat/shared-cards.js';
import { registerTarget } from '../moderation/targets.js';
import { registerAlertKinds } from '../notifications/kinds.js';
import { registerRatable } from '../ratings/sources.js';
import { traderAccounts } from './accounts.js';
import { ALERT_KINDS } from './alerts.js';
import { sharedProducts } from './cards.js';
import { passDeadlines } from './deadlines.js';
import { reportedOrders } from './disputes.js';
import { CALLBACK_PATH, loadGateway, useGateway } from './gateway/index.js';
import { createStandIn } from './gateway/stand-in.js';
import { expireOffers } from './offers.js';
import { ratedOrders } from './rated.js';
import { REFUND_JOB, sendDueRefunds } from './refunds.js';
import { addRoutes } from './routes.js';
import { checkOpenAttempts, receiveCallback } from './settle.js';

async function chooseGateway(ctx) {
  const { isDemo, paymentGateway, publicUrl } = ctx.config;
  if (isDemo) return { kind: 'stand-in', gateway: createStandIn(ctx.db, (callback) => receiveCallback(ctx, callback)) };
  if (!paymentGateway) return { kind: 'none' };
  const settings = { callbackUrl: publicUrl && publicUrl + CALLBACK_PATH, log: ctx.log };
  return { kind: 'operator', gateway: await loadGateway(paymentGateway, settings) };
}

export default async function orders(app, ctx) {
  const { kind, gateway } = await chooseGateway(ctx);
  useGateway(ctx, gateway);
  publishSetting(ctx, 'gateway', kind);

  followAccounts(ctx, 'orders', traderAccounts);
  registerAlertKinds(ctx, 'market', ALERT_KINDS, { first: true });
  registerTarget(ctx, 'order', reportedOrders);
  allowSharedCard(ctx, 'product', sharedProducts);
  registerRatable(ctx, 'order', ratedOrders);

  ctx.jobs.define(REFUND_JOB, { policy: 'short', retryLimit: 0 }, sendDueRefunds);
  ctx.jobs.every('minute', 'order deadlines', passDeadlines);
  ctx.jobs.every('minute', 'offer deadlines', expireOffers);
  ctx.jobs.every('minute', 'open payments', checkOpenAttempts);
  ctx.jobs.every('minute', 'refunds', sendDueRefunds);
  await addRoutes(app, ctx);
}
