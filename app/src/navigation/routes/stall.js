// A seller may first open any of these with no signal. The summary needs one anyway.
export default [
  { name: 'MyStall', path: 'my-stall', page: () => import('../../pages/stall/MyStall'), preload: true },
  { name: 'StockStall', path: 'my-stall/stock', page: () => import('../../pages/stall/stock/Stock'), preload: true },
  {
    name: 'ProductEditor',
    path: 'my-stall/products/:productId',
    page: () => import('../../pages/stall/editor/ProductEditor'),
    preload: true,
  },
  {
    name: 'StallSettings',
    path: 'my-stall/settings',
    page: () => import('../../pages/stall/settings/StallSettings'),
    preload: true,
  },
  { name: 'StallSummary', path: 'my-stall/summary', page: () => import('../../pages/stall/summary/Summary') },
];
