import { SERVICE_LIMITS } from '../../../domain/limits/services.js';
import { BOOKING_STEPS } from '../../../domain/services.js';
import * as s from '../../core/schema.js';
import { whereabouts, withinKm } from '../places/nearest.js';
import { getBooking, listBookings, requestBooking, takeStep } from './bookings.js';
import { getProviderPage, getService, listPromotedServices, listServices } from './directory.js';
import { addService, archiveService, updateService } from './listings.js';
import { booking, category, directory, essentials, options, ownProvider, providerPage, service } from './schemas.js';
import { submitCredentials } from './verification.js';

const write = (summary, body, result) => s.route({ summary, access: 'active', body, result });

export function addDirectoryRoutes(app, ctx) {
  const filters = { ...whereabouts, withinKm, category };

  app.get(
    '/services',
    s.route({
      summary: 'The directory: verified providers first, then by rating, then by distance',
      query: s.object({}, { ...filters, ...s.paging }),
      result: directory,
    }),
    ({ user, query }) => listServices(ctx, user, query),
  );

  app.get(
    '/services/promoted',
    s.route({ summary: 'Nearby promoted services whose turn it is', query: s.object({}, filters), result: directory }),
    ({ user, query }) => listPromotedServices(ctx, user, query),
  );

  app.get('/services/:id', s.route({ summary: 'Read a service', result: service }), ({ user, params }) =>
    getService(ctx, user, params.id),
  );

  app.get('/providers/:id', s.route({ summary: 'A provider, by user id', result: providerPage }), ({ user, params }) =>
    getProviderPage(ctx, user, params.id),
  );
}

export function addProviderRoutes(app, ctx) {
  app.get('/provider', s.route({ summary: 'My provider profile', result: ownProvider }), ({ user }) =>
    getProviderPage(ctx, user, user.id),
  );

  app.post(
    '/provider/credentials',
    write(
      'Ask to be verified',
      s.object({ credentialUrls: s.listOf(s.mediaUrl, SERVICE_LIMITS.credentials, 1) }),
      ownProvider,
    ),
    async ({ user, body }) => {
      await submitCredentials(ctx, user, body.credentialUrls);
      return getProviderPage(ctx, user, user.id);
    },
  );

  app.post(
    '/services',
    write('Offer a service, which makes me a provider', s.object(essentials, { ...options, id: s.id }), service),
    ({ user, body }) => addService(ctx, user, body),
  );

  app.patch(
    '/services/:id',
    write('Change or promote my service', s.object({}, { ...essentials, ...options }), service),
    ({ user, params, body }) => updateService(ctx, user, params.id, body),
  );

  app.delete('/services/:id', s.route({ summary: 'Stop offering a service' }), async ({ user, params }) => {
    await archiveService(ctx, user, params.id);
    return {};
  });
}

export function addBookingRoutes(app, ctx) {
  const request = s.object(
    { serviceId: s.id, scheduledAt: s.dateTime },
    { id: s.id, note: s.text(SERVICE_LIMITS.noteLength) },
  );
  app.post('/bookings', write('Request a service', request, booking), ({ user, body }) =>
    requestBooking(ctx, user, body),
  );

  const as = { ...s.oneOf(['customer', 'provider']), default: 'customer' };
  app.get(
    '/bookings',
    s.route({
      summary: 'My bookings',
      query: s.object({}, { as, open: s.boolean, ...s.paging }),
      result: s.pageOf(booking),
    }),
    ({ user, query }) => listBookings(ctx, user, query),
  );

  app.get('/bookings/:id', s.route({ summary: 'A booking of mine', result: booking }), ({ user, params }) =>
    getBooking(ctx, user, params.id),
  );

  for (const [step, { to }] of Object.entries(BOOKING_STEPS)) {
    app.post(`/bookings/:id/${step}`, write(`Mark a booking ${to}`, undefined, booking), ({ user, params }) =>
      takeStep(ctx, user, params.id, step),
    );
  }
}
