import { bookingSideOf, OPEN_BOOKING_STATUSES } from '../../../domain/services.js';
import { withdrawApproval } from '../moderation/queue.js';
import { selectBookings, setStatus } from './bookings.js';
import { getProviderPage } from './directory.js';
import { ARCHIVED, servicesOf } from './listings.js';
import { changeProvider } from './providers.js';

const bookingsOf = (ctx, { id }) => selectBookings(ctx).where((eb) => eb.or({ customerId: id, providerId: id }));

async function stopTrading(ctx, user) {
  const open = bookingsOf(ctx, user).where('status', 'in', OPEN_BOOKING_STATUSES).orderBy('id').forNoKeyUpdate();
  for (const booking of await open.execute())
    await setStatus(ctx, booking, 'cancelled', bookingSideOf(booking, user.id));
  await servicesOf(ctx, user.id).set({ isListed: false }).execute();
}

export const providerAccounts = {
  blocked: stopTrading,
  unblocked: (ctx, user) => servicesOf(ctx, user.id).where('isArchived', '=', false).set({ isListed: true }).execute(),

  // The rows stay, without the person's details, because other people's bookings lead to them.
  async deleted(ctx, user) {
    await stopTrading(ctx, user);
    await withdrawApproval(ctx, 'provider', user.id);
    await changeProvider(ctx, user.id, { verification: 'none', rejectionReason: '', credentialUrls: [] });
    const blank = { title: '', description: '', area: '', lat: 0, lng: 0, gridLat: 0, gridLng: 0 };
    await servicesOf(ctx, user.id)
      .set({ ...ARCHIVED, ...blank })
      .execute();
    await ctx.db.updateTable('bookings').set({ note: '' }).where('customerId', '=', user.id).execute();
  },

  exported: async (ctx, user) => ({
    provider: await getProviderPage(ctx, user, user.id),
    bookings: await bookingsOf(ctx, user).orderBy('createdAt').execute(),
  }),
};
