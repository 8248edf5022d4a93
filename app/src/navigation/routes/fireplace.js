export default [
  {
    name: 'Fireplace',
    path: 'fireplace',
    page: () => import('../../pages/EmptyTab'),
    tab: { place: 4, icon: 'flame', label: 'tabs.fireplace' },
  },
];
