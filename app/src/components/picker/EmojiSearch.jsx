import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createEmojiSearch } from '../../../../domain/emoji.js';
import IconButton from '../IconButton';
import SearchField from '../SearchField';
import Text from '../Text';
import EmojiCell from './EmojiCell';
import Grid from './Grid';
import { itemsById } from './sections';
import { EMOJI_CELL } from './sizes';
import { useWithRecents } from './use-with-recents';

const EmojiSearch = ({ sections, onEmoji, onClose }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [suggested] = useWithRecents('emoji', sections);
  const search = useMemo(() => createEmojiSearch([...itemsById(sections).values()]), [sections]);
  const results = useMemo(
    () => [{ key: 'results', items: query.trim() ? search(query) : suggested.items }],
    [query, search, suggested],
  );

  return (
    <>
      <View className="flex-row items-center py-1.5 pe-3">
        <IconButton icon="arrow-back" label={t('picker.closeSearch')} onPress={onClose} />
        <SearchField
          autoFocus
          value={query}
          onChangeText={setQuery}
          placeholder={t('picker.search')}
          className="flex-1"
        />
      </View>
      {results[0].items.length > 0 ? (
        <Grid key={query} sections={results} cell={EMOJI_CELL} Cell={EmojiCell} onPick={onEmoji} />
      ) : (
        <Text aria-live="polite" color="secondary" className="px-4 py-6 text-center">
          {t('picker.noMatch')}
        </Text>
      )}
    </>
  );
};

export default EmojiSearch;
