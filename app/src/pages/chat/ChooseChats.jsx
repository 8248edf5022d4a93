import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { mayPost } from '../../../../domain/chat/messages.js';
import { CHAT_LIMITS } from '../../../../domain/limits/chat.js';
import { foldForSearch } from '../../../../domain/text.js';
import Button from '../../components/Button';
import ChoiceRow from '../../components/ChoiceRow';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import { useChats } from '../../controllers/chat/hooks';
import { chatTitle } from '../../controllers/chat/wording';
import ChatAvatar from './ChatAvatar';

const { forwardTargets } = CHAT_LIMITS;

/** Asks where to send something. `first` is a chat that starts chosen, and `onChoose` gets the ids. */
const ChooseChats = ({ title, action, first, onChoose, onClose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState(first ? [first] : []);
  const chats = useChats().chats.filter(
    (chat) => mayPost(chat) && !chat.peer?.isDeleted && foldForSearch(chatTitle(chat)).includes(foldForSearch(search)),
  );

  const toggle = (id) => setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  const send = () => {
    onClose();
    onChoose(chosen);
  };

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={<Button icon="send" title={action} disabled={chosen.length === 0} onPress={send} />}
    >
      <SearchField className="mx-4 mb-2" placeholder={t('chat.searchChats')} value={search} onChangeText={setSearch} />
      <FlatList
        data={chats}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search-outline" message={t('chat.noMatch')} />}
        renderItem={({ item }) => (
          <ChoiceRow
            many
            start={<ChatAvatar chat={item} size={40} />}
            title={chatTitle(item)}
            checked={chosen.includes(item.id)}
            disabled={chosen.length === forwardTargets && !chosen.includes(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
      />
    </Sheet>
  );
};

export default ChooseChats;
