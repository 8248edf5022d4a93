export default [
  { name: 'Cart', path: 'cart', page: () => import('../../pages/orders/cart/Cart'), preload: true },
  { name: 'Checkout', path: 'checkout/:stallId', page: () => import('../../pages/orders/checkout/Checkout') },
  { name: 'Orders', path: 'orders', page: () => import('../../pages/orders/lists/MyOrders') },
  { name: 'IncomingOrders', path: 'incoming-orders', page: () => import('../../pages/orders/lists/IncomingOrders') },
  { name: 'Order', path: 'orders/:id', page: () => import('../../pages/orders/order/Order') },
  { name: 'Receipt', path: 'orders/:id/receipt', page: () => import('../../pages/orders/order/Receipt') },
  { name: 'MakeOffer', path: 'make-offer', page: () => import('../../pages/orders/offer/MakeOffer') },
];
