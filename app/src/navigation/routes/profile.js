export default [
  { name: 'Profile', path: 'profile', page: () => import('../../pages/profile/Profile') },
  { name: 'AddPhone', path: 'profile/phone', page: () => import('../../pages/profile/AddPhone') },
  { name: 'Devices', path: 'profile/devices', page: () => import('../../pages/profile/Devices') },
];
