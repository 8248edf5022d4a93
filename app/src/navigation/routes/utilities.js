export default [
  { name: 'Utilities', path: 'utilities', page: () => import('../../pages/utilities/Library') },
  { name: 'Utility', path: 'utilities/:id', page: () => import('../../pages/utilities/Utility') },
].map((route) => ({ ...route, preload: true }));
