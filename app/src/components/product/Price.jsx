import { formatMoney } from '../../helpers/format';
import { measureLabel } from '../../helpers/product-label';
import Text from '../Text';

/** The bold price, and what it buys. */
const Price = ({ product, variant = 'title' }) => (
  <Text variant={variant} bold color="primary">
    {formatMoney(product.priceMinor, product.currency)}
    {Boolean(measureLabel(product)) && <Text color="secondary">{` / ${measureLabel(product)}`}</Text>}
  </Text>
);

export default Price;
