import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldForSearch } from '../../../../../domain/text.js';
import Avatar from '../../../components/Avatar';
import { confirm, openMenu } from '../../../components/dialogs';
import PagedList from '../../../components/PagedList';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import Skeleton from '../../../components/Skeleton';
import Tag from '../../../components/Tag';
import { useOpenChat } from '../../../components/use-open-chat';
import { useSheet } from '../../../components/use-sheet';
import { leaveGroup, removeMember, setAdmin, useMembers } from '../../../controllers/chat/groups';
import { toastError } from '../../../helpers/toast';
import { byName } from '../../../helpers/person-name';
import { useMe } from '../../../repository/session';
import GroupTop from './GroupTop';

const SEARCH_FROM = 12;

const GroupInfo = ({ chat }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const myId = useMe()?.id;
  const members = useMembers(chat.id);
  const { openChat } = useOpenChat();
  const [sheet, openSheet] = useSheet();
  const [search, setSearch] = useState('');

  const rank = ({ id, isAdmin }) => (id === myId ? 0 : 2 - isAdmin);
  const shown = members.data
    ?.filter(({ name }) => !search || foldForSearch(name).includes(foldForSearch(search)))
    .sort((one, other) => rank(one) - rank(other) || byName(one, other));

  const remove = async ({ id, name }) => {
    const question = {
      title: t('chat.removeTitle', { name }),
      message: t('chat.removeHint'),
      action: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await removeMember(chat.id, id);
  };
  const leave = async () => {
    const question = {
      title: t('chat.leaveTitle', { title: chat.title }),
      message: t('chat.leaveHint'),
      action: t('chat.leave'),
      destructive: true,
    };
    if (await confirm(question)) leaveGroup(chat.id).then(() => navigation.popTo('Home'), toastError);
  };
  const showMenu = (member) =>
    openMenu({
      title: member.name,
      items: [
        { icon: 'chatbubble-outline', label: t('chat.messagePerson'), onPress: () => openChat(member.id) },
        chat.isAdmin && {
          icon: 'shield-outline',
          label: t(member.isAdmin ? 'chat.dismissAdmin' : 'chat.makeAdmin'),
          onPress: () => setAdmin(chat.id, member.id, !member.isAdmin),
        },
        chat.isAdmin && {
          icon: 'person-remove-outline',
          label: t('chat.removeMember'),
          destructive: true,
          onPress: () => remove(member),
        },
      ],
    }).catch(toastError);

  return (
    <Screen title={t('chat.groupInfo')}>
      <PagedList
        query={members}
        items={shown}
        skeleton={<Skeleton rows={3} />}
        header={
          <GroupTop chat={chat} openSheet={openSheet} onLeave={leave}>
            {chat.memberCount > SEARCH_FROM && (
              <SearchField
                className="mx-4 mb-2"
                placeholder={t('chat.searchMembers')}
                value={search}
                onChangeText={setSearch}
              />
            )}
          </GroupTop>
        }
        renderItem={({ item }) => (
          <Row
            start={<Avatar name={item.name} url={item.photoUrl} size={44} />}
            title={item.id === myId ? t('chat.you') : item.name}
            end={item.isAdmin && <Tag tone="tint" className="my-auto" label={t('chat.admin')} />}
            onPress={item.id === myId ? undefined : () => showMenu(item)}
          />
        )}
      />
      {sheet}
    </Screen>
  );
};

export default GroupInfo;
