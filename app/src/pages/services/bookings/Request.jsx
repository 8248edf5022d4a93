import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays } from '../../../../../domain/dates.js';
import { SERVICE_LIMITS } from '../../../../../domain/limits/services.js';
import { timeProblem } from '../../../../../domain/services.js';
import Awaited from '../../../components/Awaited';
import Button from '../../../components/Button';
import DateField from '../../../components/DateField';
import Field from '../../../components/Field';
import FormField from '../../../components/FormField';
import Refusal from '../../../components/Refusal';
import Screen from '../../../components/Screen';
import TimeField from '../../../components/TimeField';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { offerNotifications } from '../../../controllers/alerts';
import { useRequestBooking } from '../../../controllers/bookings';
import { useService } from '../../../controllers/services';
import { plainDate } from '../../../helpers/format';
import OfferedService from '../OfferedService';

// With no zone named, this is the time on the phone's own clock.
const timeOf = ({ day, time }) => new Date(`${day}T${time}:00`);

const validate = (values) => {
  const problem = timeProblem(timeOf(values), new Date());
  return problem ? { time: `errors.${problem}` } : {};
};

const Request = ({ route: { params }, navigation }) => {
  const { t } = useTranslation();
  const query = useService(params.id);
  const request = useRequestBooking();
  const today = plainDate(new Date());

  const form = useFormik({
    initialValues: { day: addDays(today, 1), time: '09:00', note: '' },
    validate,
    onSubmit: async (values) => {
      const fields = { serviceId: params.id, scheduledAt: timeOf(values).toISOString(), note: values.note };
      const booking = await request.mutateAsync(fields).catch(() => null);
      if (!booking) return;
      markSaved();
      navigation.replace('Conversation', { id: booking.conversationId });
      offerNotifications();
    },
  });
  const markSaved = useLeaveGuard(Boolean(form.values.note.trim()));

  const footer = (
    <>
      <Refusal error={request.error} />
      <Button title={t('bookings.send')} loading={request.isPending} onPress={form.submitForm} />
    </>
  );

  return (
    <Awaited title={t('bookings.request')} query={query}>
      {(service) => (
        <Screen scroll title={t('bookings.request')} subtitle={service.provider.name} footer={footer}>
          <OfferedService service={service} className="rounded-card border border-field-border p-3" />
          <Field error={form.errors.time && t(form.errors.time)}>
            <View className="flex-row gap-3">
              <DateField
                label={t('bookings.day')}
                className="flex-1"
                value={form.values.day}
                min={today}
                max={addDays(today, SERVICE_LIMITS.daysAhead - 1)}
                onChange={(day) => form.setFieldValue('day', day)}
              />
              <TimeField
                label={t('bookings.time')}
                value={form.values.time}
                onChange={(time) => form.setFieldValue('time', time)}
              />
            </View>
          </Field>
          <FormField
            form={form}
            name="note"
            multiline
            label={t('bookings.note')}
            hint={t('bookings.noteHint')}
            maxLength={SERVICE_LIMITS.noteLength}
          />
        </Screen>
      )}
    </Awaited>
  );
};

export default Request;
