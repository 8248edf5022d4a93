import ProductPicture from '../../components/product/ProductPicture';
import Row from '../../components/Row';
import { formatMoney } from '../../helpers/format';

const ProductLine = ({ product: { title, pictureUrl, priceMinor, currency, stallName }, ...row }) => (
  <Row
    start={<ProductPicture thumb url={pictureUrl} className="h-12 w-12 rounded-field" />}
    title={title}
    subtitle={`${formatMoney(priceMinor, currency)} · ${stallName}`}
    {...row}
  />
);

export default ProductLine;
