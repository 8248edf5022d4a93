export const SERVICE_LIMITS = {
  titleLength: 80,
  descriptionLength: 500,
  servicesPerProvider: 20,
  credentials: 5,
  noteLength: 500,
  daysAhead: 365,
  requests: { name: 'booking-requests', points: 30, seconds: 3600 },
};
