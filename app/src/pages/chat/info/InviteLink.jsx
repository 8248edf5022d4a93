import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Resource from '../../../components/Resource';
import Sheet from '../../../components/Sheet';
import Skeleton from '../../../components/Skeleton';
import Text from '../../../components/Text';
import { createInvite, revokeInvite, useInvite } from '../../../controllers/chat/groups';
import { copyText } from '../../../helpers/clipboard';
import { errorText } from '../../../helpers/i18n';
import { linkTo } from '../../../helpers/links';
import { shareText } from '../../../helpers/share';

const InviteLink = ({ chat, onClose }) => {
  const { t } = useTranslation();
  const invite = useInvite(chat.id);
  const change = useMutation({ mutationFn: (act) => act(chat.id) });

  const drawLink = ({ code }) => {
    if (!code)
      return (
        <Button
          icon="link"
          title={t('chat.createLink')}
          loading={change.isPending}
          onPress={() => change.mutate(createInvite)}
        />
      );
    const link = linkTo(`/join/${code}`);
    return (
      <View className="gap-2">
        <Text selectable color="primary" className="mb-2 rounded-field bg-field p-3">
          {link}
        </Text>
        <Button
          icon="share-social"
          title={t('chat.shareLink')}
          onPress={() => shareText(t('chat.groupInvitation', { title: chat.title, link }))}
        />
        <Button variant="quiet" icon="copy-outline" title={t('chat.copyLink')} onPress={() => copyText(link)} />
        <Button
          variant="dangerText"
          title={t('chat.revokeLink')}
          loading={change.isPending}
          onPress={() => change.mutate(revokeInvite)}
        />
      </View>
    );
  };

  return (
    <Sheet title={t('chat.inviteLink')} onClose={onClose}>
      <Text color="secondary">{t('chat.inviteLinkHint')}</Text>
      <Resource query={invite} skeleton={<Skeleton rows={1} />}>
        {drawLink}
      </Resource>
      {change.error && (
        <Text role="alert" color="error">
          {errorText(change.error)}
        </Text>
      )}
    </Sheet>
  );
};

export default InviteLink;
