export default [
  {
    name: 'Chats',
    path: '',
    page: () => import('../../pages/EmptyTab'),
    tab: { place: 1, icon: 'chatbubbles', label: 'tabs.chats' },
  },
];
