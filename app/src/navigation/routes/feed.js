export default [
  {
    name: 'Feed',
    path: 'feed',
    page: () => import('../../pages/feed/Feed'),
    tab: { place: 3, icon: 'newspaper', label: 'tabs.feed' },
  },
  { name: 'NewPost', path: 'posts/new', page: () => import('../../pages/feed/NewPost') },
  { name: 'Post', path: 'posts/:id', page: () => import('../../pages/feed/Post') },
];
