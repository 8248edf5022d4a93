import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from './Button';
import Field from './Field';
import NumberGrid from './NumberGrid';
import SelectField from './SelectField';
import Sheet from './Sheet';

const optionsOf = (count, step) =>
  Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0')).map((value) => ({
    value,
    label: value,
  }));

const HOURS = optionsOf(24, 1);
const MINUTES = optionsOf(4, 15).map(({ value }) => ({ value, label: `:${value}` }));

/** A time of day, as `22:00`. As one end of quiet hours, it may not equal the `other` end. */
const TimeField = ({ label, value, other, onChange }) => {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(null);
  const [hours, minutes] = (draft ?? value).split(':');

  const save = () => {
    onChange(draft);
    setDraft(null);
  };

  return (
    <View className="flex-1">
      <SelectField label={label} value={value} icon="time-outline" onPress={() => setDraft(value)} />
      <Sheet
        visible={draft !== null}
        title={label}
        onClose={() => setDraft(null)}
        footer={
          <Button title={t('notifications.quiet.set', { time: draft })} disabled={draft === other} onPress={save} />
        }
      >
        <Field label={t('notifications.quiet.hour')}>
          <NumberGrid options={HOURS} value={hours} onChange={(chosen) => setDraft(`${chosen}:${minutes}`)} />
        </Field>
        <Field
          label={t('notifications.quiet.minutes')}
          error={draft === other ? t('errors.quiet_hours_empty') : undefined}
        >
          <NumberGrid options={MINUTES} value={minutes} onChange={(chosen) => setDraft(`${hours}:${chosen}`)} />
        </Field>
      </Sheet>
    </View>
  );
};

export default TimeField;
