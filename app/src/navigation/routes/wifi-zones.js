// It is most wanted by someone who has run out of data.
export default [
  { name: 'WifiZones', path: 'wifi-zones', page: () => import('../../pages/wifi-zones/WifiZones'), preload: true },
];
