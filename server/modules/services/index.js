import { isModerator } from '../../core/identity.js';
import { followAccounts } from '../accounts/lifecycle.js';
import { allowMediaReaders } from '../media/access.js';
import { registerTarget } from '../moderation/targets.js';
import { registerAlertKinds } from '../notifications/kinds.js';
import { registerRatable } from '../ratings/sources.js';
import { providerAccounts } from './accounts.js';
import { ratedBookings } from './bookings.js';
import { addBookingRoutes, addDirectoryRoutes, addProviderRoutes } from './routes.js';
import { credentialCases } from './verification.js';

export default function services(app, ctx) {
  followAccounts(ctx, 'services', providerAccounts);
  allowMediaReaders(ctx, 'credential', (ctx, user) => isModerator(user));
  registerAlertKinds(ctx, 'services', ['booking_request', 'booking_update', 'verification', 'rating']);
  registerTarget(ctx, 'provider', credentialCases);
  registerRatable(ctx, 'booking', ratedBookings);

  addDirectoryRoutes(app, ctx);
  addProviderRoutes(app, ctx);
  addBookingRoutes(app, ctx);
}
