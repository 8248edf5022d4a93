import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REPEATS } from '../../../../domain/dates.js';
import Chips from '../../components/Chips';
import Field from '../../components/Field';
import { errorText } from '../../helpers/i18n';
import DueChips from './DueChips';

/** A form's `dueDate` and `repeat`. A repeat needs a date, so each follows the other. */
const ScheduleFields = ({ form, today }) => {
  const { t } = useTranslation();
  const { values } = form;
  const problem = form.submitCount > 0 && form.errors.dueDate;
  const setDate = (dueDate) => form.setValues({ ...values, dueDate, repeat: dueDate && values.repeat });
  const setRepeat = (repeat) => form.setValues({ ...values, repeat, dueDate: values.dueDate ?? (repeat && today) });
  const endsEarly = values.repeat === 'monthly' && Number(values.dueDate.slice(-2)) > 28;
  return (
    <>
      <Field label={t('tasks.due')} error={problem && errorText(problem)}>
        <View className="flex-row flex-wrap gap-x-2">
          <DueChips value={values.dueDate} today={today} onChange={setDate} />
        </View>
      </Field>
      <Field label={t('tasks.repeat')} hint={endsEarly && t('tasks.shortMonths')}>
        <Chips
          wrap
          options={[null, ...REPEATS].map((value) => ({ value, label: t(`tasks.repeats.${value ?? 'never'}`) }))}
          value={values.repeat}
          onChange={setRepeat}
        />
      </Field>
    </>
  );
};

export default ScheduleFields;
