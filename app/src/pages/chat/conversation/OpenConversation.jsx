import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import TextTabs from '../../../components/TextTabs';
import { useSheet } from '../../../components/use-sheet';
import ConversationHeader from './ConversationHeader';
import { TABS } from './extensions';
import Messages from './Messages';
import SearchResults from './SearchResults';

const MESSAGES = { value: 'messages', label: 'chat.messages' };

const OpenConversation = ({ chat }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const [sheet, openSheet] = useSheet();
  const [search, setSearch] = useState(null);
  const timeline = useRef();

  const searching = search !== null;
  const tab = !searching && TABS.find(({ value }) => value === params.tab);
  const tabs = [MESSAGES, ...TABS].map(({ value, label, useBadge: badgeOf }) => ({
    value,
    label: t(label),
    badge: badgeOf?.(chat),
  }));
  const showTab = (value) => navigation.setParams({ tab: value === MESSAGES.value ? undefined : value });
  const showFound = (message) => {
    setSearch(null);
    showTab(MESSAGES.value);
    timeline.current.jumpTo(message);
  };

  // `?messageId=&seq=` opens the chat at that message.
  const { messageId, seq } = params;
  useEffect(() => {
    if (!messageId) return;
    timeline.current.jumpTo({ id: messageId, seq: Number(seq) });
    navigation.setParams({ messageId: undefined, seq: undefined });
  }, [messageId, seq, navigation]);

  const header = searching ? (
    <Header onBack={() => setSearch(null)}>
      <SearchField
        autoFocus
        className="me-3 flex-1"
        placeholder={t('chat.searchHere')}
        value={search}
        onChangeText={setSearch}
      />
    </Header>
  ) : (
    <ConversationHeader chat={chat} openSheet={openSheet} onSearch={() => setSearch('')} />
  );
  const covered = searching || Boolean(tab);

  return (
    <Screen header={header}>
      {TABS.length > 0 && !searching && <TextTabs tabs={tabs} value={(tab || MESSAGES).value} onChange={showTab} />}
      <View className="flex-1">
        {/* Covered, not unmounted, so that the place in the messages and what was typed both stay. */}
        <View aria-hidden={covered} className="flex-1 web:aria-hidden:invisible">
          <Messages chat={chat} covered={covered} timeline={timeline} openSheet={openSheet} />
        </View>
        {covered && (
          <View className="absolute inset-0 bg-surface">
            {tab ? <tab.Component chat={chat} /> : <SearchResults chat={chat} search={search} onChoose={showFound} />}
          </View>
        )}
      </View>
      {sheet}
    </Screen>
  );
};

export default OpenConversation;
