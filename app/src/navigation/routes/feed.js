export default [
  {
    name: 'Feed',
    path: 'feed',
    page: () => import('../../pages/EmptyTab'),
    tab: { place: 3, icon: 'newspaper', label: 'tabs.feed' },
  },
];
