import ProductCard from '../../../components/product/ProductCard';

const SharedProduct = ({ data }) => <ProductCard compact withChat={false} productId={data.productId} />;

export default SharedProduct;
