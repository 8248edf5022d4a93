/** The tiles at the top of Market. `label` is a string's key. */
export const QUICK_LINKS = [
  { route: 'Orders', icon: 'receipt-outline', label: 'discovery.links.orders' },
  { route: 'MyStall', icon: 'storefront-outline', label: 'discovery.links.myStall' },
];
