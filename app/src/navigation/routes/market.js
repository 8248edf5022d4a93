export default [
  {
    name: 'Market',
    path: 'market',
    page: () => import('../../pages/market/Market'),
    tab: { place: 2, icon: 'storefront', label: 'tabs.market' },
  },
  { name: 'MarketSearch', path: 'market/search', page: () => import('../../pages/market/search/MarketSearch') },
  { name: 'Stall', path: 'stalls/:stallId', page: () => import('../../pages/market/stall/Stall') },
  { name: 'Product', path: 'products/:productId', page: () => import('../../pages/market/product/Product') },
];
