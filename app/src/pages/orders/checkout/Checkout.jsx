import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Resource from '../../../components/Resource';
import Screen from '../../../components/Screen';
import Spinner from '../../../components/Spinner';
import { useGoBack } from '../../../components/use-go-back';
import { useStallCart } from '../../../controllers/cart';
import { usePlaceOrder, useTerms } from '../../../controllers/checkout';
import { useOffer } from '../../../controllers/offers';
import CheckoutForm from './CheckoutForm';

/** Checks out one stall's part of the cart or, with `offerId`, an offer at its agreed prices. */
const Checkout = ({ route, navigation }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { stallId, offerId } = route.params;
  const offer = useOffer(offerId);
  const cart = useStallCart(stallId);
  const wholeCart = useStallCart();
  const lines = offerId ? (offer.data?.items ?? []) : cart.lines;
  const terms = useTerms(offerId ? lines : wholeCart.lines);
  const place = usePlaceOrder();

  const frame = (content) => <Screen title={t('checkout.title')}>{content}</Screen>;
  const deadEnd = (message, action = { title: t('common.back'), onPress: goBack }) =>
    frame(<EmptyState icon="cart-outline" message={message} action={action} />);

  if (place.isPlaced) {
    return frame(
      <EmptyState icon="phone-portrait-outline" title={t('checkout.paying')} message={t('checkout.payingHint')}>
        <Spinner className="mt-3" />
      </EmptyState>,
    );
  }
  if (offerId && !offer.data) return frame(<Resource query={offer} />);
  if (offerId && offer.data.status !== 'open' && !place.isPending) {
    const { status, orderId: id } = offer.data;
    if (id)
      return deadEnd(t('errors.offer_used'), {
        title: t('orders.view'),
        onPress: () => navigation.replace('Order', { id }),
      });
    return deadEnd(t(status === 'expired' ? 'errors.offer_expired' : 'errors.offer_not_open'));
  }
  if (lines.length === 0) return deadEnd(t('cart.empty'));
  if (!terms.data) return frame(<Resource query={terms} />);
  const stall = terms.data.stalls.find(({ id }) => id === stallId);
  if (!stall) return deadEnd(t('errors.stall_not_found'));
  if (stall.paymentMethods.length === 0) return deadEnd(t('checkout.noMethod'));
  return <CheckoutForm stall={stall} lines={lines} offerId={offerId} terms={terms.data} place={place} />;
};

export default Checkout;
