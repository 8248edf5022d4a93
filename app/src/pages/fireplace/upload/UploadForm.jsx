import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { mixed, object, string } from 'yup';
import { FIREPLACE_LIMITS } from '../../../../../domain/limits/fireplace.js';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import PostingRefusal from '../../../components/posting/PostingRefusal';
import Screen from '../../../components/Screen';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { queueVideo, useViewer } from '../../../controllers/fireplace';
import { toastError } from '../../../helpers/toast';
import { useMe } from '../../../repository/session';
import VideoField from './VideoField';

const RULES = object({
  video: mixed().required('fireplace.upload.needsVideo'),
  title: string().trim().required('fireplace.needsTitle'),
});

const UploadForm = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const channelName = useViewer().data?.channel?.name ?? me.name;

  const form = useFormik({
    initialValues: { video: null, title: '', channelName: '' },
    validationSchema: RULES,
    onSubmit: (values) =>
      queueVideo({ ...values, channelName: values.channelName.trim() || undefined }).then(() => {
        allowLeaving();
        navigation.popTo('Home', { screen: 'Fireplace', params: { tab: 'videos', scope: 'mine' } });
      }, toastError),
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  const send = (
    <Button
      title={t('fireplace.upload.send')}
      disabled={!me.phone}
      loading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
  return (
    <Screen scroll title={t('fireplace.upload.title')} footer={send}>
      <PostingRefusal error={!me.phone && { code: 'phone_needed' }} />
      <VideoField
        video={form.values.video}
        error={form.submitCount > 0 && form.errors.video && t(form.errors.video)}
        onChange={(video) => form.setFieldValue('video', video)}
      />
      <FormField form={form} name="title" label={t('fireplace.titleField')} maxLength={FIREPLACE_LIMITS.titleLength} />
      <FormField
        form={form}
        name="channelName"
        label={t('fireplace.upload.channel')}
        placeholder={channelName}
        maxLength={FIREPLACE_LIMITS.channelNameLength}
      />
    </Screen>
  );
};

export default UploadForm;
