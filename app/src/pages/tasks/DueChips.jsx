import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../../../domain/dates.js';
import { TASK_LIMITS } from '../../../../domain/limits/tasks.js';
import Button from '../../components/Button';
import Calendar from '../../components/Calendar';
import Chip from '../../components/Chip';
import Sheet from '../../components/Sheet';
import { fullDay } from './wording';

/** Today, Tomorrow or a calendar. Tapping the chosen day clears it. */
const DueChips = ({ value, today, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const near = { [today]: t('common.today'), [addDays(today, 1)]: t('common.tomorrow') };
  const isOther = Boolean(value) && !near[value];

  const pick = (date) => {
    setOpen(false);
    onChange(date);
  };

  return (
    <>
      {Object.entries(near).map(([date, label]) => (
        <Chip
          key={date}
          label={label}
          selected={value === date}
          onPress={() => onChange(value === date ? null : date)}
        />
      ))}
      <Chip
        icon="calendar-outline"
        label={isOther ? fullDay(value) : t('tasks.date')}
        selected={isOther}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('tasks.due')} onClose={() => setOpen(false)}>
        <Calendar value={value} min={TASK_LIMITS.firstDate} max={TASK_LIMITS.lastDate} onChange={pick} />
        {Boolean(value) && <Button title={t('common.noDate')} variant="quiet" onPress={() => pick(null)} />}
      </Sheet>
    </>
  );
};

export default DueChips;
