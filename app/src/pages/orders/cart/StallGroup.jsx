import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changesTo } from '../../../../../domain/orders/cart.js';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Line from '../Line';
import Row from '../../../components/Row';
import Stepper from '../../../components/Stepper';
import { removeFromCart, setCartLines } from '../../../controllers/cart';
import { toast } from '../../../helpers/toast';
import CartChanges from '../CartChanges';

/** One stall's part of the cart, which becomes one order. */
const StallGroup = ({ group: { stallId, stallName, currency, lines }, terms, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosed = terms?.stalls.find(({ id }) => id === stallId)?.isOpen === false;

  const remove = (line) => {
    removeFromCart([line]);
    toast(t('cart.removed', { title: line.title }), {
      action: { label: t('common.undo'), onPress: () => setCartLines([line]) },
    });
  };

  return (
    <View className="gap-3">
      <Row
        icon="storefront-outline"
        title={stallName}
        className="-mx-4 -mt-2 border-b border-hairline"
        onPress={() => navigation.navigate('Stall', { stallId })}
      />
      {isClosed && (
        <Notice tone="warning" icon="moon-outline" message={t('errors.stall_closed', { name: stallName })} />
      )}
      {terms && <CartChanges changes={changesTo(lines, terms.products)} />}
      {lines.map((line) => (
        <Line key={line.productId} item={line} currency={currency} size={72}>
          <View className="flex-row items-center justify-between">
            <Stepper
              label={line.title}
              value={line.qty}
              max={terms?.products.find(({ id }) => id === line.productId)?.available}
              onChange={(qty) => setCartLines([{ ...line, qty }])}
            />
            <IconButton
              icon="trash-outline"
              size={20}
              color="secondary"
              label={t('cart.remove', { title: line.title })}
              className="-me-3"
              onPress={() => remove(line)}
            />
          </View>
        </Line>
      ))}
      {children}
    </View>
  );
};

export default StallGroup;
