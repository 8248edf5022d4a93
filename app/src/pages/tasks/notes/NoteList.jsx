import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foldForSearch } from '../../../../../domain/text.js';
import FloatingButton, { FLOATING_ROOM } from '../../../components/FloatingButton';
import PagedList from '../../../components/PagedList';
import SearchField from '../../../components/SearchField';
import { useNotes } from '../../../controllers/tasks/notes';
import { newId } from '../../../helpers/ids';
import NoteRow from './NoteRow';
import RefusedNote from './RefusedNote';

/** A conversation's notes, or without one the user's own. */
const NoteList = ({ chat }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chatId = chat?.id;
  const notes = useNotes(chatId);
  const [search, setSearch] = useState('');

  const shown = useMemo(() => {
    const words = foldForSearch(search).split(' ');
    const isFound = ({ text }) => {
      const folded = foldForSearch(text);
      return words.every((word) => folded.includes(word));
    };
    return notes.items
      .filter((note) => !search || isFound(note))
      .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  }, [notes.items, search]);

  const write = () => navigation.navigate('Note', { noteId: newId(), fresh: 'yes', ...(chatId && { chatId }) });
  const hasNotes = notes.items.length > 0;
  const none = {
    icon: 'document-text-outline',
    title: t('notes.none'),
    message: t(chatId ? 'notes.noneHint' : 'notes.noneOwnHint'),
    action: { title: t('notes.new'), onPress: write },
  };

  return (
    <View className="flex-1">
      {hasNotes && (
        <SearchField
          className="mx-4 mb-1 mt-3"
          placeholder={t('notes.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <RefusedNote chatId={chatId} />
      <PagedList
        query={notes}
        items={shown}
        renderItem={({ item }) => <NoteRow note={item} />}
        contentContainerStyle={hasNotes && FLOATING_ROOM}
        empty={hasNotes ? { icon: 'search', message: t('notes.noMatch') } : none}
      />
      {(hasNotes || !notes.data) && <FloatingButton icon="create-outline" label={t('notes.new')} onPress={write} />}
    </View>
  );
};

export default NoteList;
