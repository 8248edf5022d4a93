import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMinute, WEEKDAYS } from '../../../../../domain/opening-hours.js';
import Chips from '../../../components/Chips';
import SwitchRow from '../../../components/SwitchRow';
import Text from '../../../components/Text';
import TimeField from '../../../components/TimeField';

const USUAL_HOURS = { days: [1, 2, 3, 4, 5, 6], opens: 6 * 60, closes: 19 * 60 };

const minuteOf = (time) => time.split(':').reduce((hour, minute) => Number(hour) * 60 + Number(minute));

const Hours = ({ hours, onChange }) => {
  const { t } = useTranslation();
  const toggleDay = (tapped) => {
    const days = WEEKDAYS.filter((day) => hours.days.includes(day) !== (day === tapped));
    if (days.length) onChange({ ...hours, days });
  };
  return (
    <View className="gap-2 border-t border-hairline pt-2">
      <SwitchRow
        icon="time-outline"
        title={t('myStall.settings.hours')}
        subtitle={t('myStall.settings.hoursHint')}
        value={Boolean(hours)}
        onChange={(isOn) => onChange(isOn ? USUAL_HOURS : null)}
        className="-mx-4"
      />
      {hours && (
        <>
          <Chips
            wrap
            options={WEEKDAYS.map((day) => ({ value: day, label: t(`weekdays.${day}`) }))}
            value={hours.days}
            onChange={toggleDay}
          />
          <View className="flex-row gap-3">
            {['opens', 'closes'].map((end) => (
              <TimeField
                key={end}
                label={t(`myStall.settings.${end}`)}
                value={formatMinute(hours[end])}
                onChange={(time) => onChange({ ...hours, [end]: minuteOf(time) })}
              />
            ))}
          </View>
          {hours.closes <= hours.opens && <Text variant="meta">{t('myStall.settings.overnight')}</Text>}
        </>
      )}
    </View>
  );
};

export default Hours;
