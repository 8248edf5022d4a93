import { useTranslation } from 'react-i18next';
import { CANCEL_REASONS } from '../../../../../domain/orders/steps.js';
import { useOrderStep } from '../../../controllers/orders';
import { formatMoney } from '../../../helpers/format';
import ReasonSheet from './ReasonSheet';

const CancelSheet = ({ order, role, visible, onClose }) => {
  const { t } = useTranslation();
  const cancel = useOrderStep(order.id);
  const amount = formatMoney(order.totalMinor, order.currency);
  return (
    <ReasonSheet
      visible={visible}
      onClose={onClose}
      title={t('orders.cancel.title')}
      hint={order.paidAt && t(`orders.cancel.${order.paymentMethod}`, { amount })}
      reasons={CANCEL_REASONS[role] ?? []}
      labelOf={(reason) => t(`orders.reasons.${reason}`)}
      button={{ title: t('orders.do.cancel'), variant: 'danger' }}
      action={cancel}
      onSubmit={(reason, note) => cancel.mutate({ step: 'cancel', body: { reason, note } }, { onSuccess: onClose })}
    />
  );
};

export default CancelSheet;
