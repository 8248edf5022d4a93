import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EditableAvatar from '../../../components/EditableAvatar';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import SwitchRow from '../../../components/SwitchRow';
import Text from '../../../components/Text';
import Tile from '../../../components/Tile';
import { updateGroup } from '../../../controllers/chat/groups';
import { toastError } from '../../../helpers/toast';
import ChatAvatar from '../ChatAvatar';
import ChatSettings from './ChatSettings';
import InviteLink from './InviteLink';
import RenameGroup from './RenameGroup';

/** All of a group's page that comes before its members. */
const GroupTop = ({ chat, openSheet, onLeave, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useMutation({ mutationFn: (changes) => updateGroup(chat.id, changes), onError: toastError });
  const { photoUri = chat.photoUrl, isAnnounceOnly = chat.isAnnounceOnly } = update.isPending ? update.variables : {};

  return (
    <>
      <View className="items-center gap-3 p-4">
        {chat.isAdmin ? (
          <EditableAvatar
            label={t('chat.groupPhoto')}
            icon="people"
            name={chat.title}
            url={photoUri}
            size={96}
            onChange={(uri) => update.mutate({ photoUri: uri })}
          />
        ) : (
          <ChatAvatar chat={chat} size={96} />
        )}
        <Text variant="heading" className="text-center">
          {chat.title}
        </Text>
      </View>
      {chat.isAdmin && (
        <View className="flex-row px-6 pb-4">
          <Tile
            icon="person-add-outline"
            label={t('chat.addMembers')}
            onPress={() => navigation.navigate('AddMembers', { id: chat.id })}
          />
          <Tile icon="link-outline" label={t('chat.inviteLink')} onPress={() => openSheet(InviteLink, { chat })} />
          <Tile icon="create-outline" label={t('chat.rename')} onPress={() => openSheet(RenameGroup, { chat })} />
        </View>
      )}
      <ChatSettings chat={chat} openSheet={openSheet}>
        {chat.isAdmin && (
          <SwitchRow
            icon="megaphone-outline"
            title={t('chat.announceOnly')}
            value={isAnnounceOnly}
            onChange={(on) => update.mutate({ isAnnounceOnly: on })}
          />
        )}
      </ChatSettings>
      <Row
        destructive
        icon="exit-outline"
        title={t('chat.leave')}
        end={null}
        className="border-b border-hairline"
        onPress={onLeave}
      />
      <SectionTitle title={t('chat.members', { count: chat.memberCount })} />
      {children}
    </>
  );
};

export default GroupTop;
