import { useTranslation } from 'react-i18next';
import { SECOND } from '../../../../../domain/durations.js';
import { ORDER_LIMITS } from '../../../../../domain/limits/orders.js';
import { useServerTime } from '../use-server-time';
import Text from '../../../components/Text';
import { formatDuration } from '../../../helpers/format';

const STEADY_DIGITS = { fontVariant: ['tabular-nums'] };

const Countdown = ({ until, color }) => {
  const { t } = useTranslation();
  const msLeft = Math.min(new Date(until) - useServerTime(SECOND), ORDER_LIMITS.payWithin);
  return (
    <Text bold role="timer" aria-live="off" color={color} style={STEADY_DIGITS}>
      {msLeft > 0 ? t('orders.timeLeft', { time: formatDuration(msLeft / SECOND) }) : t('errors.order_expired')}
    </Text>
  );
};

export default Countdown;
