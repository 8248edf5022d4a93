import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { changesTo } from '../../../../../domain/orders/cart.js';
import Button from '../../../components/Button';
import { setCartLines } from '../../../controllers/cart';
import { formatMoney } from '../../../helpers/format';

/** Leads to checkout once the buyer has agreed to whatever has changed. */
const CheckoutButton = ({ group, terms }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changes = terms ? changesTo(group.lines, terms.products) : [];
  if (changes.length > 0)
    return <Button title={t('cart.update')} onPress={() => setCartLines(changes.map(({ next }) => next))} />;
  return (
    <Button
      title={t('cart.checkout', { total: formatMoney(group.totalMinor, group.currency) })}
      onPress={() => navigation.navigate('Checkout', { stallId: group.stallId })}
    />
  );
};

export default CheckoutButton;
