import { followAccounts } from '../accounts/lifecycle.js';
import { registerAlertKinds } from '../notifications/kinds.js';
import { registerDestination } from '../places/directions.js';
import { farmerAccounts } from './edit.js';
import { getFarm } from './find.js';
import { addFarmerRoutes, addFindingRoutes } from './routes.js';

export default function farms(app, ctx) {
  followAccounts(ctx, 'farms', farmerAccounts);
  registerAlertKinds(ctx, 'farms', ['contact']);
  registerDestination(ctx, 'farm', getFarm);

  addFindingRoutes(app, ctx);
  addFarmerRoutes(app, ctx);
}
