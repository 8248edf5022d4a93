import { useTranslation } from 'react-i18next';
import { useReport } from '../../../controllers/reports';
import { toast } from '../../../helpers/toast';
import ReasonSheet from './ReasonSheet';

const PROBLEMS = {
  buyer: ['not_received', 'not_as_described', 'money', 'other'],
  seller: ['not_collected', 'not_paid', 'other'],
};

const ProblemSheet = ({ order, role, visible, onClose }) => {
  const { t } = useTranslation();
  const report = useReport();
  const labelOf = (problem) => t(`orders.problem.kinds.${problem}`);
  const onSuccess = () => {
    onClose();
    toast(t('orders.problem.sent'));
  };
  const send = (problem, words) => {
    const note = `${labelOf(problem)}. ${words}`.trim();
    report.mutate({ targetType: 'order', targetId: order.id, reason: 'other', note }, { onSuccess });
  };
  return (
    <ReasonSheet
      visible={visible}
      onClose={onClose}
      title={t('orders.do.report')}
      hint={t('orders.problem.hint')}
      reasons={PROBLEMS[role]}
      labelOf={labelOf}
      button={{ title: t('orders.problem.send') }}
      action={report}
      onSubmit={send}
    />
  );
};

export default ProblemSheet;
