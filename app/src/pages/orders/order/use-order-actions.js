import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../../domain/orders/steps.js';
import { useOrderSteps } from '../use-order-steps';
import { useOrderStep } from '../../../controllers/orders';
import { formatMoney } from '../../../helpers/format';
import { toast, toastError } from '../../../helpers/toast';
import { useOrderAgain } from '../use-order-again';
import { useStandIn } from '../use-stand-in';

const usePayButton = (order) => {
  const { t } = useTranslation();
  const standIn = useStandIn();
  const pay = useOrderStep(order.id);
  const onSuccess = ({ paymentStatus }) => paymentStatus === 'pending' && toast(t('orders.stillPending'));
  const title = { pending: 'orders.do.checkPayment', declined: 'common.retry' }[order.paymentStatus];
  return {
    choice: order.paymentStatus !== 'pending' && standIn.choice,
    button: {
      title: t(title ?? 'checkout.submit.gateway', { total: formatMoney(order.totalMinor, order.currency) }),
      loading: pay.isPending,
      onPress: () => pay.mutate({ step: 'pay', body: standIn.fields }, { onSuccess, onError: toastError }),
    },
  };
};

/** What this role can do now, from the table of steps: the `main` and `second` buttons, and a `menu` of the rest. */
export const useOrderActions = (order, role, openSheet) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { buttons, may } = useOrderSteps(order, role);
  const pay = usePayButton(order);
  const orderAgain = useOrderAgain(order);

  const inSheet = (step, look) =>
    may(step) && { title: t(`orders.do.${step}`), onPress: () => openSheet(step), ...look };
  const cancel = inSheet('cancel', { variant: 'dangerText' });
  const again = role === 'buyer' && !isOpen(order) && orderAgain;
  const [next, ...later] = buttons;
  const [main, other] = [may('pay') && pay.button, next, inSheet('rate'), again].filter(Boolean);
  const second = role === 'seller' && order.status === 'accepted' ? later[0] : cancel || other;
  const receipt = order.paidAt && {
    title: t('orders.receipt.title'),
    onPress: () => navigation.navigate('Receipt', { id: order.id }),
  };

  const menu = [
    ...later.map((button) => [button, 'checkmark-done']),
    [inSheet('adjust'), 'remove-circle-outline'],
    [receipt, 'receipt-outline'],
    [inSheet('report'), 'flag-outline'],
    [cancel, 'close-circle-outline'],
  ]
    .filter(([button]) => button && button !== second)
    .map(([button, icon]) => ({ icon, label: button.title, destructive: button === cancel, onPress: button.onPress }));

  return { main, second, menu, may, standInChoice: may('pay') && pay.choice };
};
