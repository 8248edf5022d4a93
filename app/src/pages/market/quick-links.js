/** The tiles at the top of Market. `label` is a string's key, and so is `withoutStall`, for those who have none. */
export const QUICK_LINKS = [
  { route: 'Services', icon: 'construct-outline', label: 'services.title' },
  { route: 'Farms', icon: 'leaf-outline', label: 'farms.title' },
  { route: 'Orders', icon: 'receipt-outline', label: 'discovery.links.orders' },
  { route: 'MyStall', icon: 'storefront-outline', label: 'myStall.title', withoutStall: 'myStall.open' },
];
