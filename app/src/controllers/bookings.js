import { api } from './client';
import { useAction, useList } from './queries';

/** `as` is `customer` or `provider`. */
export const useBookings = (as, open) => useList('bookings', '/bookings', { params: { as, open } });

export const useRequestBooking = () => useAction('bookings', (request) => api.post('/bookings', request));

/** Takes `accept`, `complete` or `cancel`. */
export const useBookingStep = (id, options) =>
  useAction('bookings', (step) => api.post(`/bookings/${id}/${step}`), options);
