import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHAT_LIMITS } from '../../../../../domain/limits/chat.js';
import Button from '../../../components/Button';
import EditableAvatar from '../../../components/EditableAvatar';
import FormField from '../../../components/FormField';
import Screen from '../../../components/Screen';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { createGroup } from '../../../controllers/chat/groups';
import { toastError } from '../../../helpers/toast';
import { GROUP_RULES } from '../group-rules';
import MemberChooser from './MemberChooser';

const NewGroup = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { title: '', photoUri: null, members: [] },
    validationSchema: GROUP_RULES,
    onSubmit: ({ title, photoUri, members }) =>
      createGroup({ title: title.trim(), photoUri, memberIds: members.map(({ id }) => id) }).then(({ id }) => {
        allowLeaving();
        navigation.replace('Conversation', { id });
      }, toastError),
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  const { photoUri, members } = form.values;

  return (
    <Screen
      title={t('chat.newGroup')}
      footer={<Button title={t('chat.createGroup')} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <View className="flex-row items-center gap-4 border-b border-hairline p-4">
        <EditableAvatar
          label={t('chat.groupPhoto')}
          icon="people"
          url={photoUri}
          size={68}
          onChange={(uri) => form.setFieldValue('photoUri', uri)}
        />
        <FormField
          form={form}
          name="title"
          label={t('chat.groupName')}
          maxLength={CHAT_LIMITS.titleLength}
          className="flex-1"
        />
      </View>
      <MemberChooser chosen={members} onChange={(people) => form.setFieldValue('members', people)} />
    </Screen>
  );
};

export default NewGroup;
