import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Resource from '../../../components/Resource';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { joinByInvite, useInvitePreview } from '../../../controllers/chat/groups';
import { toastError } from '../../../helpers/toast';

const JoinGroup = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { code } = route.params;
  const preview = useInvitePreview(code);
  const group = preview.data;
  const open = ({ id }) => navigation.replace('Conversation', { id });
  const join = useMutation({ mutationFn: () => joinByInvite(code), onError: toastError });
  const action = group?.isMember
    ? { title: t('chat.openGroup'), onPress: () => open(group) }
    : { title: t('chat.joinGroup'), onPress: () => join.mutate(null, { onSuccess: open }) };

  return (
    <Screen scroll title={t('chat.invitationTitle')} footer={group && <Button loading={join.isPending} {...action} />}>
      <Resource query={preview}>
        {({ title, photoUrl, memberCount, isMember }) => (
          <View className="grow items-center justify-center gap-2">
            <Avatar name={title} url={photoUrl} icon="people" size={112} />
            <Text variant="heading" className="mt-2 text-center">
              {title}
            </Text>
            <Text variant="title" color="secondary">
              {t('chat.members', { count: memberCount })}
            </Text>
            <Text color="secondary" className="mt-2 px-4 text-center">
              {t(isMember ? 'chat.alreadyIn' : 'chat.joinHint')}
            </Text>
          </View>
        )}
      </Resource>
    </Screen>
  );
};

export default JoinGroup;
