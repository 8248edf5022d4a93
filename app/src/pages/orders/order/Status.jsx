import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import { counterpartOf, STAGE_LOOKS, stageKeyOf } from '../wording';
import Text from '../../../components/Text';
import { formatDateTime } from '../../../helpers/format';
import Countdown from './Countdown';
import { describeCancellation } from './events';

const TONES = {
  warning: { ink: 'onWarning', fill: 'bg-warning' },
  quiet: { ink: 'body', fill: 'bg-quiet' },
  tint: { ink: 'onTint', fill: 'bg-tint' },
};

/** Where the order stands, and what happens next. */
const Status = ({ order, role }) => {
  const { t } = useTranslation();
  const stage = stageKeyOf(order);
  const key = stage === 'unpaid' && order.paymentStatus ? order.paymentStatus : stage;
  const { icon, tone } = STAGE_LOOKS[stage];
  const { ink, fill } = TONES[tone] ?? TONES.tint;
  const facts = { name: counterpartOf(order, role), due: order.dueAt && formatDateTime(order.dueAt) };
  const sentence =
    stage === 'cancelled'
      ? describeCancellation(order.timeline.find(({ step }) => step === 'cancelled'))
      : role !== 'moderator' && t(`orders.says.${role}.${role === 'seller' ? stage : key}`, facts);

  return (
    <View aria-live="polite" className={`flex-row gap-3 rounded-card p-4 ${fill}`}>
      <Icon name={icon} size={28} color={ink} />
      <View className="flex-1 gap-1">
        <Text variant="header" color={ink}>
          {t(`orders.stages.${key === 'waiting' && role === 'seller' ? 'new' : key}`)}
        </Text>
        {Boolean(sentence) && <Text color={ink}>{sentence}</Text>}
        {stage === 'unpaid' && <Countdown until={order.dueAt} color={ink} />}
      </View>
    </View>
  );
};

export default Status;
