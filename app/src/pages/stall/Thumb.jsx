import { pictureFor } from '../../../../domain/starter.js';
import ProductPicture from '../../components/product/ProductPicture';

/** Finds its own stand-in picture, since the server may not have seen the product yet. */
const Thumb = ({ product: { title, photoUrls }, className = 'h-12 w-12' }) => (
  <ProductPicture thumb url={photoUrls?.[0] ?? pictureFor(title)} className={`rounded-card ${className}`} />
);

export default Thumb;
