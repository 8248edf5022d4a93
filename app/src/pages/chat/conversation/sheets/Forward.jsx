import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { mayPost } from '../../../../../../domain/chat/messages.js';
import { CHAT_LIMITS } from '../../../../../../domain/limits/chat.js';
import { foldForSearch } from '../../../../../../domain/text.js';
import Button from '../../../../components/Button';
import ChoiceRow from '../../../../components/ChoiceRow';
import EmptyState from '../../../../components/EmptyState';
import SearchField from '../../../../components/SearchField';
import Sheet from '../../../../components/Sheet';
import { forwardMessage } from '../../../../controllers/chat/actions';
import { useChats } from '../../../../controllers/chat/hooks';
import { chatTitle } from '../../../../controllers/chat/wording';
import { toast, toastError } from '../../../../helpers/toast';
import ChatAvatar from '../../ChatAvatar';

const { forwardTargets } = CHAT_LIMITS;

const Forward = ({ message, onClose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState([]);
  const chats = useChats().chats.filter(
    (chat) => mayPost(chat) && !chat.peer?.isDeleted && foldForSearch(chatTitle(chat)).includes(foldForSearch(search)),
  );

  const toggle = (id) => setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  const send = () => {
    onClose();
    forwardMessage(message, chosen).then(() => toast(t('chat.forwardedTo', { count: chosen.length })), toastError);
  };

  return (
    <Sheet
      tall
      title={t('chat.forwardTo')}
      onClose={onClose}
      footer={<Button icon="send" title={t('chat.forward')} disabled={chosen.length === 0} onPress={send} />}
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

export default Forward;
