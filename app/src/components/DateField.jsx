import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../helpers/format';
import Button from './Button';
import Calendar from './Calendar';
import SelectField from './SelectField';
import Sheet from './Sheet';

/** A plain date, picked from a calendar. An `optional` one can be cleared to null. */
const DateField = ({ value, onChange, min, max, optional, ...field }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choose = (date) => {
    setOpen(false);
    onChange(date);
  };
  return (
    <>
      <SelectField
        icon="calendar-outline"
        placeholder={t('common.chooseDate')}
        value={value && formatDay(value)}
        onPress={() => setOpen(true)}
        {...field}
      />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <Calendar value={value} min={min} max={max} onChange={choose} />
        {optional && Boolean(value) && (
          <Button title={t('common.noDate')} variant="quiet" onPress={() => choose(null)} />
        )}
      </Sheet>
    </>
  );
};

export default DateField;
