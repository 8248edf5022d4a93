import clsx from 'clsx';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { plainDate } from '../helpers/format';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

const WEEKS_SHOWN = 6;

/** A month to pick a day from. `value`, `min` and `max` are plain dates such as `2027-03-05`. */
const Calendar = ({ value, onChange, min, max }) => {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => moment(value || undefined).startOf('month'));
  const first = month.clone().startOf('week');
  const days = Array.from({ length: WEEKS_SHOWN * 7 }, (_, step) => first.clone().add(step, 'days'));
  const turn = (months) => setMonth(month.clone().add(months, 'months'));

  const drawDay = (day) => {
    const date = plainDate(day);
    if (!day.isSame(month, 'month')) return <View key={date} className="h-11 w-[14.28%]" />;
    const chosen = date === value;
    return (
      <Touchable
        key={date}
        label={day.format('D MMMM YYYY')}
        aria-selected={chosen}
        disabled={date < min || date > max}
        onPress={() => onChange(date)}
        className="h-11 w-[14.28%] items-center justify-center"
      >
        <View
          className={clsx(
            'h-10 w-10 items-center justify-center rounded-full',
            chosen ? 'bg-primary' : date === plainDate() && 'bg-tint',
          )}
        >
          <Text variant="title" bold={chosen} color={chosen ? 'onPrimary' : 'heading'}>
            {day.format('D')}
          </Text>
        </View>
      </Touchable>
    );
  };

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          disabled={Boolean(min) && month.isSameOrBefore(min, 'month')}
          onPress={() => turn(-1)}
        />
        <Text variant="title" bold aria-live="polite">
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          disabled={Boolean(max) && month.isSameOrAfter(max, 'month')}
          onPress={() => turn(1)}
        />
      </View>
      <View className="flex-row flex-wrap">
        {moment.weekdaysMin(true).map((weekday) => (
          <Text key={weekday} variant="meta" className="w-[14.28%] py-2 text-center">
            {weekday}
          </Text>
        ))}
        {days.map(drawDay)}
      </View>
    </View>
  );
};

export default Calendar;
