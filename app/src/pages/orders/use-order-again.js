import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addOrderToCart } from '../../controllers/cart';

/** A Button's props. */
export const useOrderAgain = (order) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { title: t('orders.do.again'), onPress: () => addOrderToCart(order) && navigation.navigate('Cart') };
};
