export default [
  { name: 'Farms', path: 'farms', page: () => import('../../pages/farms/Farms') },
  { name: 'Farm', path: 'farms/:id', page: () => import('../../pages/farms/Farm') },
  { name: 'MyFarms', path: 'my-farms', page: () => import('../../pages/farms/MyFarms') },
  { name: 'FarmEditor', path: 'my-farms/:id', page: () => import('../../pages/farms/FarmEditor') },
];
