import PostPhoto from '../../../components/posting/PostPhoto';
import ProductCard from '../../../components/product/ProductCard';
import Text from '../../../components/Text';
import PrivateFiles from './PrivateFiles';

/** A post, thread, message or review. Its links are not live, since they may be what was reported. */
const WrittenItem = ({ item: { preview, files } }) => (
  <>
    {Boolean(preview.text) && (
      <Text variant="title" selectable>
        {preview.text}
      </Text>
    )}
    {Boolean(preview.imageUrl) && <PostPhoto url={preview.imageUrl} className="h-40 w-full" />}
    {preview.productIds?.map((id) => (
      <ProductCard key={id} productId={id} compact withChat={false} />
    ))}
    <PrivateFiles files={files} />
  </>
);

export default WrittenItem;
