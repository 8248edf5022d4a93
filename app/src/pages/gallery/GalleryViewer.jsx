import PhotoViewer from '../../components/PhotoViewer';

/** An artist's works full screen, from `first` onwards and back. */
const GalleryViewer = ({ products, first, onClose }) => {
  const works = products.filter(({ isArtwork, pictureUrl }) => isArtwork && pictureUrl);
  const photos = works.map(({ pictureUrl, title, description }) => ({ url: pictureUrl, title, caption: description }));
  return <PhotoViewer photos={photos} index={works.findIndex(({ id }) => id === first.id)} onClose={onClose} />;
};

export default GalleryViewer;
