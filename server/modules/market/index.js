import { followAccounts } from '../accounts/lifecycle.js';
import { registerTarget } from '../moderation/targets.js';
import { registerAlertKinds } from '../notifications/kinds.js';
import { registerDestination } from '../places/directions.js';
import { addCatalogueFileRoute } from './catalogue-file-route.js';
import { startDiscovery } from './discovery/index.js';
import { addFrameLinkRoutes } from './frame-links.js';
import { alertLowStock } from './low-stock.js';
import { addPublicPages } from './public/routes.js';
import { addProductRoutes, addStallRoutes } from './routes.js';
import { getStall } from './stalls.js';
import { reportedProducts, reportedStalls, sellerAccounts } from './takedowns.js';

export default function market(app, ctx) {
  followAccounts(ctx, 'market', sellerAccounts);
  registerAlertKinds(ctx, 'market', ['low_stock', 'frame_link']);
  registerTarget(ctx, 'stall', reportedStalls);
  registerTarget(ctx, 'product', reportedProducts);
  registerDestination(ctx, 'stall', getStall);
  ctx.jobs.every('minute', 'low-stock', alertLowStock);

  addStallRoutes(app, ctx);
  addProductRoutes(app, ctx);
  addFrameLinkRoutes(app, ctx);
  addCatalogueFileRoute(app, ctx);
  addPublicPages(app, ctx);
  startDiscovery(app, ctx);
}
