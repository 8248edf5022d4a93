import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../IconButton';
import Text from '../Text';
import TextTabs from '../TextTabs';
import Touchable from '../Touchable';
import EmojiGrid from './EmojiGrid';
import EmojiSearch from './EmojiSearch';
import GifGrid from './GifGrid';
import { emojiSections } from './sections';
import { PANEL_HEIGHT, SEARCH_HEIGHT } from './sizes';
import StickerGrid from './StickerGrid';
import ToneStrip from './ToneStrip';

const TABS = ['emoji', 'stickers', 'gifs'];

const Panel = ({ emojiLists, country, height = PANEL_HEIGHT, onEmoji, onBackspace, onSend }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState('emoji');
  const [searching, setSearching] = useState(false);
  const emoji = useMemo(() => emojiSections(emojiLists, country, t), [emojiLists, country, t]);

  return (
    <View className="border-t border-hairline bg-surface" style={{ height: searching ? SEARCH_HEIGHT : height }}>
      {searching ? (
        <EmojiSearch sections={emoji} onEmoji={onEmoji} onClose={() => setSearching(false)} />
      ) : (
        <>
          {onSend && (
            <View className="flex-row">
              <View className="flex-1">
                <TextTabs
                  tabs={TABS.map((value) => ({ value, label: t(`picker.tabs.${value}`) }))}
                  value={tab}
                  onChange={setTab}
                />
              </View>
              <Touchable disabled className="items-center justify-center border-b border-hairline px-3">
                <Text color="heading">{t('picker.tabs.filters')}</Text>
                <Text variant="meta" color="heading">
                  {t('picker.comingSoon')}
                </Text>
              </Touchable>
            </View>
          )}
          {tab === 'emoji' && (
            <>
              <View className="flex-row items-center">
                <IconButton icon="search" size={20} label={t('picker.search')} onPress={() => setSearching(true)} />
                <ToneStrip />
                {onBackspace && (
                  <IconButton icon="backspace-outline" label={t('picker.backspace')} onPress={onBackspace} />
                )}
              </View>
              <EmojiGrid sections={emoji} onEmoji={onEmoji} />
            </>
          )}
          {tab === 'stickers' && <StickerGrid country={country} onSend={onSend} />}
          {tab === 'gifs' && <GifGrid onSend={onSend} />}
        </>
      )}
    </View>
  );
};

export default Panel;
