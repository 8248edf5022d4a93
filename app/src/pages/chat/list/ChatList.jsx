import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foldForSearch } from '../../../../../domain/text.js';
import Chips from '../../../components/Chips';
import { openMenu } from '../../../components/dialogs';
import FloatingButton, { FLOATING_ROOM } from '../../../components/FloatingButton';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { useSheet } from '../../../components/use-sheet';
import { markRead, onChatRefusal } from '../../../controllers/chat/actions';
import { useChats } from '../../../controllers/chat/hooks';
import { chatTitle, messageText } from '../../../controllers/chat/wording';
import { t as translate } from '../../../helpers/i18n';
import { toastError } from '../../../helpers/toast';
import { chatMenuItems } from './chat-menu';
import ChatRow from './ChatRow';
import { LIST_BUTTONS } from './extensions';

const FILTERS = { all: () => true, unread: ({ unread }) => unread > 0, groups: ({ type }) => type === 'group' };

const matching = (chats, search) => {
  const wanted = foldForSearch(search);
  const wordsOf = (chat) => `${chatTitle(chat)} ${chat.lastMessage ? messageText(chat.lastMessage) : ''}`;
  return wanted ? chats.filter((chat) => foldForSearch(wordsOf(chat)).includes(wanted)) : chats;
};

const ChatList = ({ navigation }) => {
  const { t } = useTranslation();
  const { chats, isLoading, error, refetch } = useChats();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const [sheet, openSheet] = useSheet();
  const shown = useMemo(() => matching(chats.filter(FILTERS[filter]), search), [chats, filter, search]);
  useEffect(() => onChatRefusal(toastError), []);

  const open = useCallback(({ id }) => navigation.navigate('Conversation', { id }), [navigation]);
  const showMenu = useCallback(
    (chat) =>
      openMenu({
        title: chatTitle(chat),
        items: [
          chat.unread > 0 && {
            icon: 'checkmark-done',
            label: translate('chat.markRead'),
            onPress: () => markRead(chat.id),
          },
          ...chatMenuItems(chat, { navigation, openSheet }),
        ],
      }),
    [navigation, openSheet],
  );

  const hasChats = chats.length > 0;
  const start = { title: t('chat.start'), icon: 'chatbubble-outline', onPress: () => navigation.navigate('NewChat') };
  const empty = hasChats
    ? { icon: 'search-outline', message: t(search ? 'chat.noMatch' : `chat.none.${filter}`) }
    : { icon: 'chatbubbles-outline', title: t('chat.emptyTitle'), message: t('chat.empty'), action: start };
  const filters = Object.keys(FILTERS).map((value) => ({ value, label: t(`chat.filters.${value}`) }));

  return (
    <Screen
      title={t('tabs.chats')}
      actions={LIST_BUTTONS.map((Button, index) => (
        <Button key={index} />
      ))}
    >
      <PagedList
        query={{ data: hasChats || !(isLoading || error) ? shown : undefined, error, isError: Boolean(error), refetch }}
        renderItem={({ item }) => <ChatRow chat={item} onOpen={open} onMenu={showMenu} />}
        contentContainerStyle={hasChats && FLOATING_ROOM}
        empty={empty}
        header={
          hasChats ? (
            <View className="gap-1 pt-3">
              <SearchField
                className="mx-4"
                placeholder={t('chat.searchChats')}
                value={search}
                onChangeText={setSearch}
              />
              <Chips options={filters} value={filter} onChange={setFilter} />
            </View>
          ) : null
        }
      />
      {hasChats && <FloatingButton icon="create-outline" label={start.title} onPress={start.onPress} />}
      {sheet}
    </Screen>
  );
};

export default ChatList;
