import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useCartGroups } from '../../../controllers/cart';
import { useTerms } from '../../../controllers/checkout';
import { openPath } from '../../../helpers/links';
import CheckoutButton from './CheckoutButton';
import StallGroup from './StallGroup';

const Cart = ({ navigation }) => {
  const { t } = useTranslation();
  const groups = useCartGroups();
  const terms = useTerms(groups.flatMap(({ lines }) => lines)).data;
  const isOneStall = groups.length === 1;

  return (
    <Screen
      scroll
      title={t('cart.title')}
      actions={
        <IconButton icon="receipt-outline" label={t('orders.mine')} onPress={() => navigation.navigate('Orders')} />
      }
      footer={isOneStall && <CheckoutButton group={groups[0]} terms={terms} />}
    >
      {groups.length === 0 && (
        <EmptyState
          icon="cart-outline"
          title={t('cart.empty')}
          message={t('cart.emptyHint')}
          action={{ title: t('cart.browse'), onPress: () => openPath('/market') }}
        />
      )}
      {groups.length > 1 && <Text color="secondary">{t('cart.severalStalls')}</Text>}
      {groups.map((group) => (
        <StallGroup key={group.stallId} group={group} terms={terms}>
          {!isOneStall && <CheckoutButton group={group} terms={terms} />}
        </StallGroup>
      ))}
    </Screen>
  );
};

export default Cart;
