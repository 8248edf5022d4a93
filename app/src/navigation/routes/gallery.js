export default [
  { name: 'GalleryEditor', path: 'my-stall/gallery', page: () => import('../../pages/gallery/GalleryEditor') },
  { name: 'LinkedArtists', path: 'my-stall/artists', page: () => import('../../pages/gallery/LinkedArtists') },
];
