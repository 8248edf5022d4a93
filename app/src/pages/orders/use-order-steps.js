import { useTranslation } from 'react-i18next';
import { mayTake } from '../../../../domain/orders/steps.js';
import { useOrderStep } from '../../controllers/orders';
import { formatMoney } from '../../helpers/format';
import { toastError } from '../../helpers/toast';
import { confirm, openMenu } from '../../components/dialogs';
import { useServerTime } from './use-server-time';

const FORWARD_STEPS = ['accept', 'ready', 'complete', 'recordPayment'];

/**
 * The steps that move an order on, as Button props, the most natural first. Those that cannot be undone ask first.
 * `may(step)` answers for any step.
 */
export const useOrderSteps = (order, role) => {
  const { t } = useTranslation();
  const now = useServerTime();
  const { mutate, isPending, variables } = useOrderStep(order.id);
  const may = (step) => mayTake(step, order, role, now);
  const take = (step, body) => mutate({ step, body }, { onError: toastError });
  const total = formatMoney(order.totalMinor, order.currency);
  const titleOf = (step) => t(`orders.do.${step === 'complete' && role === 'buyer' ? 'receive' : step}`);

  const askIfPaid = () =>
    openMenu({
      title: t('orders.ask.paid', { total }),
      items: [
        { icon: 'cash-outline', label: t('orders.ask.paidYes'), onPress: () => take('complete', { isPaid: true }) },
        { icon: 'time-outline', label: t('orders.ask.paidNo'), onPress: () => take('complete') },
      ],
    });

  const start = async (step) => {
    if (step === 'complete' && may('recordPayment')) return askIfPaid();
    const question = {
      complete: { title: t(`orders.ask.complete_${role}`) },
      recordPayment: { title: t('orders.ask.paid', { total }), message: t('orders.ask.checkFirst') },
    }[step];
    if (!question || (await confirm({ ...question, action: titleOf(step) }))) take(step);
  };

  const buttons = FORWARD_STEPS.filter(may).map((step) => ({
    title: titleOf(step),
    loading: isPending && variables.step === step,
    ...(role === 'buyer' && order.status === 'accepted' && { variant: 'tint' }),
    onPress: () => start(step),
  }));
  return { buttons, may };
};
