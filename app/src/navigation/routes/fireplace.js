export default [
  {
    name: 'Fireplace',
    path: 'fireplace',
    page: () => import('../../pages/fireplace/Fireplace'),
    tab: { place: 4, icon: 'flame', label: 'tabs.fireplace' },
  },
  { name: 'Channels', path: 'fireplace/channels', page: () => import('../../pages/fireplace/Channels') },
  { name: 'UploadVideo', path: 'fireplace/upload', page: () => import('../../pages/fireplace/upload/UploadVideo') },
  { name: 'NewEvent', path: 'fireplace/new-event', page: () => import('../../pages/fireplace/events/NewEvent') },
  { name: 'Video', path: 'videos/:id', page: () => import('../../pages/fireplace/player/Video') },
];
