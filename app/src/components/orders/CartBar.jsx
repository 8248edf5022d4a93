import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStallCart } from '../../controllers/cart';
import { formatMoney } from '../../helpers/format';
import Button from '../Button';

/** The way to the cart, once it holds something of this stall. */
const CartBar = ({ stallId, className }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count, totalMinor, currency } = useStallCart(stallId);
  if (count === 0) return null;
  return (
    <Button
      icon="cart"
      title={t('cart.view', { count, total: formatMoney(totalMinor, currency) })}
      className={className}
      onPress={() => navigation.navigate('Cart')}
    />
  );
};

export default CartBar;
