export default [
  { name: 'Services', path: 'services', page: () => import('../../pages/services/Directory') },
  { name: 'Provider', path: 'providers/:id', page: () => import('../../pages/services/Provider') },
  { name: 'RequestService', path: 'services/:id/request', page: () => import('../../pages/services/bookings/Request') },
  { name: 'Bookings', path: 'bookings', page: () => import('../../pages/services/bookings/MyBookings') },
  { name: 'ProviderConsole', path: 'provider', page: () => import('../../pages/services/console/Console') },
  { name: 'ServiceEditor', path: 'provider/services/:id', page: () => import('../../pages/services/console/Editor') },
  { name: 'Credentials', path: 'provider/credentials', page: () => import('../../pages/services/console/Credentials') },
];
