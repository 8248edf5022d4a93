import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { stepsAhead } from '../../../../../domain/orders/steps.js';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { formatDateTime, formatMoney } from '../../../helpers/format';

const SETBACKS = ['declined', 'cancelled', 'stalled'];

const dotOf = ({ step, at }) => {
  if (!at) return { name: 'ellipse-outline', color: 'idle' };
  return SETBACKS.includes(step)
    ? { name: 'alert-circle', color: 'error' }
    : { name: 'checkmark-circle', color: 'primary' };
};

/** What has happened to the order, then what is still to come. */
const Timeline = ({ order }) => {
  const { t } = useTranslation();
  const events = [...order.timeline, ...stepsAhead(order).map((step) => ({ step }))];
  return (
    <View role="list">
      {events.map((event, index) => {
        const next = events[index + 1];
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <Icon size={20} {...dotOf(event)} />
              {next && <View className={clsx('w-0.5 flex-1', next.at ? 'bg-primary' : 'bg-field-border')} />}
            </View>
            <View className={clsx('flex-1 flex-row justify-between gap-2', next && 'pb-4')}>
              <Text color={event.at ? 'heading' : 'secondary'} className="shrink">
                {t(`orders.events.${event.step}`, { amount: formatMoney(event.amountMinor ?? 0, order.currency) })}
              </Text>
              {Boolean(event.at) && (
                <Text variant="meta" className="pt-0.5">
                  {formatDateTime(event.at)}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
};

export default Timeline;
