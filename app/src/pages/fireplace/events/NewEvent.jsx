import { useFormik } from 'formik';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { addDays } from '../../../../../domain/dates.js';
import { FIREPLACE_LIMITS } from '../../../../../domain/limits/fireplace.js';
import Button from '../../../components/Button';
import DateField from '../../../components/DateField';
import { openMenu } from '../../../components/dialogs';
import FormField from '../../../components/FormField';
import PostingRefusal from '../../../components/posting/PostingRefusal';
import Screen from '../../../components/Screen';
import SelectField from '../../../components/SelectField';
import SwitchRow from '../../../components/SwitchRow';
import TimeField from '../../../components/TimeField';
import { useGoBack } from '../../../components/use-go-back';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { useAddEvent, useVideos } from '../../../controllers/fireplace';
import { useHasStall, useMyStall } from '../../../controllers/my-stall';
import { plainDate } from '../../../helpers/format';

const RULES = object({
  title: string().trim().required('fireplace.needsTitle'),
  place: string().trim().required('fireplace.event.needsPlace'),
});

const NewEvent = () => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const addition = useAddEvent();
  const videos = useVideos('mine').items.filter(({ isPublic }) => isPublic);
  const { stall, isLive } = useMyStall({ enabled: useHasStall() }).data ?? {};
  const today = plainDate();

  const onSuccess = () => {
    allowLeaving();
    goBack();
  };
  const form = useFormik({
    initialValues: { title: '', place: '', date: addDays(today, 1), time: '10:00', videoId: null, stallId: null },
    validationSchema: RULES,
    onSubmit: ({ date, time, ...event }) =>
      addition.mutate({ ...event, startsAt: moment(`${date}T${time}`).toISOString() }, { onSuccess }),
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  const { values } = form;
  const setter = (name) => (value) => form.setFieldValue(name, value);

  const videoChoices = [{ id: null, title: t('fireplace.event.noVideo') }, ...videos];
  const videoItem = ({ id, title }) => ({
    label: title,
    selected: id === values.videoId,
    onPress: () => setter('videoId')(id),
  });

  const footer = (
    <>
      <PostingRefusal error={addition.error} />
      <Button title={t('fireplace.event.publish')} loading={addition.isPending} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen scroll title={t('fireplace.event.new')} footer={footer}>
      <FormField form={form} name="title" label={t('fireplace.titleField')} maxLength={FIREPLACE_LIMITS.titleLength} />
      <View className="flex-row gap-3">
        <DateField
          className="flex-1"
          label={t('fireplace.event.date')}
          value={values.date}
          min={today}
          max={addDays(today, FIREPLACE_LIMITS.eventDaysAhead - 1)}
          onChange={setter('date')}
        />
        <TimeField label={t('fireplace.event.time')} value={values.time} onChange={setter('time')} />
      </View>
      <FormField form={form} name="place" label={t('fireplace.event.place')} maxLength={FIREPLACE_LIMITS.placeLength} />
      {videos.length > 0 && (
        <SelectField
          label={t('fireplace.event.video')}
          value={videoChoices.find(({ id }) => id === values.videoId)?.title}
          onPress={() => openMenu({ items: videoChoices.map(videoItem) })}
        />
      )}
      {isLive && (
        <SwitchRow
          className="-mx-4"
          title={t('fireplace.event.withStall')}
          subtitle={stall.name}
          value={Boolean(values.stallId)}
          onChange={(isLinked) => setter('stallId')(isLinked ? stall.id : null)}
        />
      )}
    </Screen>
  );
};

export default NewEvent;
