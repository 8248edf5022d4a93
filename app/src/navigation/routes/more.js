export default [
  {
    name: 'More',
    path: 'more',
    page: () => import('../../pages/more/More'),
    tab: { place: 5, icon: 'grid', label: 'tabs.more' },
  },
];
