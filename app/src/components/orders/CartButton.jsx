import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCartCount } from '../../controllers/cart';
import IconButton from '../IconButton';

const CartButton = (props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCartCount();
  return (
    <IconButton
      icon="cart-outline"
      label={count ? t('cart.withCount', { count }) : t('cart.title')}
      badge={count}
      onPress={() => navigation.navigate('Cart')}
      {...props}
    />
  );
};

export default CartButton;
