import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemsTotal, reduceItems } from '../../../../../domain/orders/totals.js';
import Button from '../../../components/Button';
import Amount from '../Amount';
import Line from '../Line';
import Refusal from '../../../components/Refusal';
import Sheet from '../../../components/Sheet';
import Stepper from '../../../components/Stepper';
import SwitchRow from '../../../components/SwitchRow';
import { useAdjustOrder } from '../../../controllers/orders';

/** Lets the seller reduce or drop what has run out. */
const AdjustSheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  const adjust = useAdjustOrder(order.id);
  const [qtyOf, setQtyOf] = useState({});
  const [marksSoldOut, setMarksSoldOut] = useState(true);
  const wanted = Object.entries(qtyOf).map(([productId, qty]) => ({ productId, qty }));
  const { error, removed = [] } = reduceItems(order.items, wanted);
  const soldOutIds = marksSoldOut ? removed.map(({ productId }) => productId) : [];

  return (
    <Sheet
      title={t('orders.do.adjust')}
      onClose={onClose}
      footer={
        <>
          <Refusal error={error ? { error } : adjust.error} />
          {removed.length > 0 && (
            <Amount
              isTotal
              label={t(order.paidAt ? 'orders.adjust.refund' : 'orders.adjust.less')}
              minor={itemsTotal(removed)}
              currency={order.currency}
            />
          )}
          <Button
            title={t('orders.adjust.save')}
            disabled={removed.length === 0}
            loading={adjust.isPending}
            onPress={() => adjust.mutate({ items: wanted, soldOutIds }, { onSuccess: onClose })}
          />
        </>
      }
    >
      {order.items
        .filter(({ qty }) => qty > 0)
        .map((item) => {
          const qty = qtyOf[item.productId] ?? item.qty;
          return (
            <Line key={item.productId} item={{ ...item, qty }} currency={order.currency} size={56}>
              <View className="flex-row">
                <Stepper
                  label={item.title}
                  value={qty}
                  min={0}
                  max={item.qty}
                  onChange={(value) => setQtyOf({ ...qtyOf, [item.productId]: value })}
                />
              </View>
            </Line>
          );
        })}
      <SwitchRow title={t('orders.adjust.soldOut')} className="-mx-4" value={marksSoldOut} onChange={setMarksSoldOut} />
    </Sheet>
  );
};

export default AdjustSheet;
