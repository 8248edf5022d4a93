export default [
  {
    name: 'Market',
    path: 'market',
    page: () => import('../../pages/EmptyTab'),
    tab: { place: 2, icon: 'storefront', label: 'tabs.market' },
  },
];
