// What More leads to. An entry is `{icon, label, route, params?, show?(me)}`, and `label` is a string's key.

/** Places to go, as a grid. */
export const TILES = [
  { icon: 'storefront-outline', label: 'myStall.title', route: 'MyStall' },
  { icon: 'document-text-outline', label: 'notes.mine', route: 'Notes' },
  { icon: 'people-outline', label: 'communities.title', route: 'Communities' },
  { icon: 'school-outline', label: 'utilities.title', route: 'Utilities' },
  { icon: 'wifi-outline', label: 'wifiZones.title', route: 'WifiZones' },
];

/** Settings and the like, as rows. */
export const ROWS = [
  { icon: 'receipt-outline', label: 'orders.mine', route: 'Orders' },
  { icon: 'calendar-outline', label: 'bookings.mine', route: 'Bookings' },
  { icon: 'notifications-outline', label: 'notifications.title', route: 'NotificationSettings' },
  { icon: 'ban-outline', label: 'chat.blockedPeople', route: 'BlockedPeople' },
  { icon: 'flag-outline', label: 'myReports.title', route: 'MyReports' },
  {
    icon: 'shield-checkmark-outline',
    label: 'moderation.title',
    route: 'Moderation',
    show: (me) => me.roles.includes('moderator'),
  },
];
