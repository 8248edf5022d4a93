export default [
  { name: 'Communities', path: 'communities', page: () => import('../../pages/communities/Communities') },
  { name: 'CommunityForm', path: 'communities/form', page: () => import('../../pages/communities/CommunityForm') },
  { name: 'Community', path: 'communities/:id', page: () => import('../../pages/communities/Community') },
  {
    name: 'CommunityMembers',
    path: 'communities/:id/members',
    page: () => import('../../pages/communities/CommunityMembers'),
  },
  {
    name: 'EntryForm',
    path: 'communities/:communityId/write',
    page: () => import('../../pages/communities/EntryForm'),
  },
  { name: 'Thread', path: 'threads/:id', page: () => import('../../pages/communities/Thread') },
  { name: 'Job', path: 'jobs/:id', page: () => import('../../pages/communities/Job') },
];
