import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { foldForSearch } from '../../../../../domain/text.js';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Row from '../../../components/Row';
import { useMessageSearch } from '../../../controllers/chat/message-hooks';
import { messageText } from '../../../controllers/chat/wording';
import { formatDateTime } from '../../../helpers/format';
import { authorOf } from './author';

const WORDS_BEFORE = 4;

/** A long message from a few words before the match. */
const excerpt = (text, search) => {
  const words = text.split(/\s+/);
  const [wanted] = foldForSearch(search).split(' ');
  const start = words.findIndex((word) => foldForSearch(word).includes(wanted)) - WORDS_BEFORE;
  return start > 0 ? `…${words.slice(start).join(' ')}` : text;
};

const SearchResults = ({ chat, search, onChoose }) => {
  const { t } = useTranslation();
  const { results, hasOlder, isSearching, searchOlder } = useMessageSearch(chat.id, search);
  if (!search.trim()) return <EmptyState icon="search-outline" message={t('chat.searchHint')} />;
  return (
    <FlatList
      data={results}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <Row
          title={excerpt(messageText(item), search)}
          subtitle={`${authorOf(item, chat.peer?.name)} · ${formatDateTime(item.sentAt)}`}
          onPress={() => onChoose(item)}
        />
      )}
      ListEmptyComponent={
        <EmptyState icon="search-outline" message={t(hasOlder ? 'chat.noRecentMatch' : 'chat.noMessageMatch')} />
      }
      ListFooterComponent={
        hasOlder ? (
          <Button variant="text" title={t('chat.searchOlder')} loading={isSearching} onPress={searchOlder} />
        ) : null
      }
    />
  );
};

export default SearchResults;
