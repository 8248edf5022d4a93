export default [
  { name: 'Inbox', path: 'notifications', page: () => import('../../pages/notifications/Inbox') },
  {
    name: 'NotificationSettings',
    path: 'notifications/settings',
    page: () => import('../../pages/notifications/Settings'),
    preload: true,
  },
  {
    name: 'ModuleNotifications',
    path: 'notifications/settings/:module',
    page: () => import('../../pages/notifications/ModuleSettings'),
    preload: true,
  },
];
