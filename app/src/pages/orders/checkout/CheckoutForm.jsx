import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ORDER_LIMITS } from '../../../../../domain/limits/orders.js';
import { isOpenNow } from '../../../../../domain/opening-hours.js';
import { changesTo } from '../../../../../domain/orders/cart.js';
import { deliveryFee, itemsTotal } from '../../../../../domain/orders/totals.js';
import Button from '../../../components/Button';
import ChoiceRow from '../../../components/ChoiceRow';
import FormField from '../../../components/FormField';
import Notice from '../../../components/Notice';
import Refusal from '../../../components/Refusal';
import Screen from '../../../components/Screen';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { offerNotifications } from '../../../controllers/alerts';
import { setCartLines } from '../../../controllers/cart';
import { formatMoney } from '../../../helpers/format';
import { toastError } from '../../../helpers/toast';
import Bill from '../Bill';
import CartChanges from '../CartChanges';
import Section from '../Section';
import { useStandIn } from '../use-stand-in';
import Handover from './Handover';
import { useCheckoutForm } from './use-checkout-form';

const METHOD_ICONS = { gateway: 'card-outline', direct: 'cash-outline' };

const CheckoutForm = ({ stall, lines, offerId, terms, place }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standIn = useStandIn();
  const totalFor = (fulfilment) => itemsTotal(lines) + deliveryFee(stall, fulfilment);

  const onSuccess = ({ order, payError }) => {
    // The order's own page says that it was declined.
    if (payError && payError.status !== 402) toastError(payError);
    if (navigation.isFocused()) navigation.replace('Order', { id: order.id });
    offerNotifications();
  };
  const form = useCheckoutForm(stall, terms.addresses, ({ addressId, ...values }) => {
    const goods = offerId ? { offerId } : { items: lines.map(({ productId, qty }) => ({ productId, qty })) };
    const saveAddress = values.fulfilment === 'delivery' && (values.saveAddress || Boolean(addressId));
    const request = { ...values, ...goods, saveAddress, expectedTotalMinor: totalFor(values.fulfilment) };
    place.mutate({ request, standIn: standIn.fields }, { onSuccess });
  });
  const { fulfilment, paymentMethod, note, address, addressId } = form.values;
  useLeaveGuard(Boolean(note || (address && !addressId)));

  const changes = offerId ? [] : changesTo(lines, terms.products);
  const total = formatMoney(totalFor(fulfilment), stall.currency);
  const formError = form.submitCount > 0 && Object.values(form.errors)[0];
  const footer =
    changes.length > 0 ? (
      <>
        <CartChanges changes={changes} />
        <Button
          title={t('cart.update')}
          onPress={() => setCartLines(changes.map(({ next }) => next)) && place.reset()}
        />
      </>
    ) : (
      <>
        <Refusal
          error={
            formError ? { code: formError.replace('errors.', ''), params: { km: stall.deliveryRadiusKm } } : place.error
          }
        />
        <Button
          title={t(`checkout.submit.${paymentMethod}`, { total })}
          disabled={!stall.isOpen}
          loading={place.isPending}
          onPress={form.submitForm}
        />
      </>
    );

  return (
    <Screen scroll title={t('checkout.title')} subtitle={stall.name} footer={footer}>
      {!isOpenNow(stall, new Date()) && (
        <Notice
          tone="warning"
          icon="moon-outline"
          message={t(stall.isOpen ? 'checkout.outsideHours' : 'errors.stall_closed', { name: stall.name })}
        />
      )}
      <Handover form={form} stall={stall} addresses={terms.addresses} />
      <Section title={t('checkout.payment')}>
        <View role="radiogroup" className="-mx-4 -mt-2">
          {stall.paymentMethods.map((method) => (
            <ChoiceRow
              key={method}
              icon={METHOD_ICONS[method]}
              title={t(`checkout.methods.${method}`)}
              subtitle={t(`checkout.methods.${method}Hint`)}
              checked={method === paymentMethod}
              onPress={() => form.setFieldValue('paymentMethod', method)}
            />
          ))}
        </View>
        {paymentMethod === 'gateway' && standIn.choice}
      </Section>
      <Section title={t(offerId ? 'checkout.agreed' : 'checkout.yourOrder')}>
        <Bill
          items={lines}
          currency={stall.currency}
          fulfilment={fulfilment}
          deliveryFeeMinor={deliveryFee(stall, fulfilment)}
        />
        <FormField
          form={form}
          name="note"
          label={t('checkout.note')}
          placeholder={t('checkout.noteExample')}
          maxLength={ORDER_LIMITS.noteLength}
        />
      </Section>
    </Screen>
  );
};

export default CheckoutForm;
