import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BOOKING_STEPS, bookingSideOf, stepProblem } from '../../../../../domain/services.js';
import Button from '../../../components/Button';
import { confirm } from '../../../components/dialogs';
import Icon from '../../../components/Icon';
import RateSheet from '../../../components/ratings/RateSheet';
import Stars from '../../../components/Stars';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import { useBookingStep } from '../../../controllers/bookings';
import { formatDateTime } from '../../../helpers/format';
import { toastError } from '../../../helpers/toast';
import { useMe } from '../../../repository/session';
import { useServerTime } from '../../orders/use-server-time';

const TONES = { requested: 'warning', accepted: 'tint', completed: 'success', cancelled: 'quiet' };

/** A booking with the steps that its reader may take: the card in a chat, and the body of a list's row. */
const Booking = ({ data: booking, className = 'p-3' }) => {
  const { t } = useTranslation();
  const side = bookingSideOf(booking, useMe().id);
  const now = new Date(useServerTime());
  const step = useBookingStep(booking.id, { onError: toastError });
  const [isRating, setRating] = useState(false);

  const steps = Object.keys(BOOKING_STEPS).filter((name) => !stepProblem(name, booking, side, now));
  const mayRate = side === 'customer' && booking.status === 'completed' && !booking.stars;
  const take = async (name) => {
    const question = { title: t('bookings.cancelTitle'), action: t('bookings.do.cancel'), destructive: true };
    if (name !== 'cancel' || (await confirm(question))) step.mutate(name);
  };

  return (
    <View className={`gap-2 ${className}`}>
      <Tag tone={TONES[booking.status]} label={t(`bookings.status.${booking.status}`)} />
      <Text variant="title" bold>
        {booking.title}
      </Text>
      <View className="flex-row items-center gap-2">
        <Icon name="calendar-outline" size={16} color="secondary" />
        <Text color="heading" className="flex-1">
          {formatDateTime(booking.scheduledAt)}
        </Text>
      </View>
      {Boolean(booking.note) && <Text color="secondary">{booking.note}</Text>}
      {Boolean(booking.stars) && <Stars value={booking.stars} size={18} />}
      {steps.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {steps.map((name) => (
            <Button
              key={name}
              small
              className="grow"
              variant={name === 'cancel' ? 'quiet' : 'primary'}
              title={t(`bookings.do.${name}`)}
              loading={step.isPending && step.variables === name}
              onPress={() => take(name)}
            />
          ))}
        </View>
      )}
      {mayRate && <Button small icon="star-outline" title={t('bookings.rate')} onPress={() => setRating(true)} />}
      {(mayRate || isRating) && (
        <RateSheet
          visible={isRating}
          onClose={() => setRating(false)}
          sourceId={booking.id}
          name={booking.provider?.name || booking.title}
        />
      )}
    </View>
  );
};

export default Booking;
