export default [
  { name: 'Moderation', path: 'moderation', page: () => import('../../pages/moderation/Moderation') },
  { name: 'MyReports', path: 'reports', page: () => import('../../pages/moderation/MyReports') },
];
