import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { COMMUNITY_LIMITS } from '../../../../domain/limits/communities.js';
import Button from '../../components/Button';
import { choosePhotos } from '../../components/choose-photos';
import Field from '../../components/Field';
import FormField from '../../components/FormField';
import Picture from '../../components/Picture';
import Refusal from '../../components/Refusal';
import Screen from '../../components/Screen';
import Touchable from '../../components/Touchable';
import { useGoBack } from '../../components/use-go-back';
import { useLeaveGuard } from '../../components/use-leave-guard';
import { useSaveCommunity } from '../../controllers/communities';
import { allFilled } from './rules';

const RULES = allFilled(['name', 'topic']);

const CommunityEditor = ({ community: { id, name = '', topic = '', coverUrl } = {} }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const save = useSaveCommunity(id);
  const form = useFormik({
    initialValues: { name, topic, cover: null },
    validationSchema: RULES,
    onSubmit: (values) => save.mutate(values, { onSuccess }),
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  const onSuccess = (saved) => {
    allowLeaving();
    if (id) goBack();
    else navigation.replace('Community', { id: saved.id });
  };
  const chooseCover = async () => {
    const [photo] = await choosePhotos();
    if (photo) form.setFieldValue('cover', photo.uri);
  };

  const footer = (
    <>
      <Refusal error={save.error} />
      <Button
        title={t(id ? 'common.save' : 'communities.create')}
        loading={save.isPending}
        onPress={form.handleSubmit}
      />
    </>
  );
  return (
    <Screen scroll title={t(id ? 'communities.edit' : 'communities.start')} footer={footer}>
      <FormField form={form} name="name" label={t('communities.name')} maxLength={COMMUNITY_LIMITS.nameLength} />
      <FormField
        multiline
        form={form}
        name="topic"
        label={t('communities.topic')}
        hint={id ? undefined : t('communities.organizerHint')}
        maxLength={COMMUNITY_LIMITS.topicLength}
      />
      <Field label={t('communities.cover')}>
        <Touchable label={t('communities.cover')} onPress={chooseCover}>
          <Picture url={form.values.cover ?? coverUrl} icon="camera-outline" className="h-28 rounded-card" />
        </Touchable>
      </Field>
    </Screen>
  );
};

export default CommunityEditor;
