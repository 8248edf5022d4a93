import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../components/Avatar';
import { confirm, openMenu } from '../../components/dialogs';
import PagedList from '../../components/PagedList';
import ReasonSheet from '../../components/posting/ReasonSheet';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { useOpenChat } from '../../components/use-open-chat';
import { useSheet } from '../../components/use-sheet';
import { setMemberRole, useCommunity, useCommunityMembers } from '../../controllers/communities';
import { personName } from '../../helpers/person-name';
import { toastError } from '../../helpers/toast';
import { useMe } from '../../repository/session';

const CommunityMembers = ({ route }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const me = useMe();
  const community = useCommunity(id).data;
  const members = useCommunityMembers(id);
  const { openChat } = useOpenChat();
  const [sheet, openSheet] = useSheet();

  const changesFor = ({ id: userId, name, role }) => {
    const make = (next) => setMemberRole(id, userId, next).catch(toastError);
    const item = (icon, key, onPress) => ({ icon, label: t(`communities.member.${key}`), onPress });
    if (role === 'removed') return [item('person-add-outline', 'readmit', () => make('member'))];

    const askToShare = async () => {
      const action = t('communities.member.organizer');
      if (await confirm({ title: name, message: t('communities.member.organizerHint'), action })) make('organizer');
    };
    const askToRemove = () =>
      openSheet(ReasonSheet, {
        title: t('communities.member.removeTitle', { name }),
        message: t('communities.member.removeHint'),
        action: t('common.remove'),
        destructive: true,
        onConfirm: (reason) => setMemberRole(id, userId, 'removed', reason),
      });
    return [
      role === 'member'
        ? item('shield-checkmark-outline', 'appoint', () => make('moderator'))
        : item('shield-outline', 'dismiss', () => make('member')),
      item('star-outline', 'organizer', askToShare),
      { ...item('person-remove-outline', 'remove', askToRemove), destructive: true },
    ];
  };

  const showMenu = (member) =>
    openMenu({
      title: member.name,
      items: [
        {
          icon: 'chatbubble-outline',
          label: t('posting.message', { name: member.name }),
          onPress: () => openChat(member.id),
        },
        ...(community?.role === 'organizer' && member.role !== 'organizer' ? changesFor(member) : []),
      ],
    });

  const renderMember = ({ item }) => (
    <Row
      start={<Avatar name={item.name} url={item.photoUrl} size={40} />}
      title={personName(item)}
      end={
        <View>
          {item.role !== 'member' && (
            <Tag tone={item.role === 'removed' ? 'error' : 'tint'} label={t(`communities.roles.${item.role}`)} />
          )}
        </View>
      }
      onPress={item.id === me?.id ? undefined : () => showMenu(item)}
    />
  );

  return (
    <Screen title={t('communities.members')} subtitle={community?.name}>
      <PagedList query={members} renderItem={renderMember} />
      {sheet}
    </Screen>
  );
};

export default CommunityMembers;
