import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lazy } from '../lazy';
import { EMOJI_LISTS } from './emoji-lists';
import { PANEL_HEIGHT } from './sizes';

const inPanel = (waiting, { height = PANEL_HEIGHT }) => (
  <View className="overflow-hidden border-t border-hairline bg-surface" style={{ height }}>
    {waiting}
  </View>
);

const pickerWith = (loadEmoji) =>
  lazy(async () => {
    const [{ default: Panel }, { categories }] = await Promise.all([import('./Panel'), loadEmoji()]);
    return { default: (props) => <Panel emojiLists={categories} {...props} /> };
  }, inPanel);

const PICKERS = Object.fromEntries(Object.entries(EMOJI_LISTS).map(([code, load]) => [code, pickerWith(load)]));

/**
 * Emoji, stickers and GIFs, in the keyboard's place, downloaded when first opened. `onEmoji` gets text to insert,
 * `onSend` gets `{kind, body}`, and `country` decides what comes first.
 */
const Picker = (props) => {
  const { i18n } = useTranslation();
  const Localized = PICKERS[i18n.language];
  return <Localized {...props} />;
};

export default Picker;
