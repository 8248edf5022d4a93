import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SKIN_TONES, withTone } from '../../../../domain/emoji.js';
import { usePickerStore } from '../../repository/picker';
import Touchable from '../Touchable';
import EmojiGlyph from './EmojiGlyph';

const ToneStrip = () => {
  const { t } = useTranslation();
  const chosen = usePickerStore((state) => state.tone);
  const setTone = usePickerStore((state) => state.setTone);
  return (
    <View role="radiogroup" aria-label={t('picker.skinTone')} className="flex-1 flex-row">
      {Object.keys(SKIN_TONES).map((tone) => (
        <Touchable
          key={tone}
          role="radio"
          label={t(`picker.tones.${tone}`)}
          aria-checked={tone === chosen}
          onPress={() => setTone(tone)}
          className="h-11 flex-1 items-center justify-center"
        >
          <View
            className={clsx(
              'h-9 w-9 items-center justify-center rounded-full border-2',
              tone === chosen ? 'border-primary bg-tint' : 'border-transparent',
            )}
          >
            <EmojiGlyph emoji={withTone('✋', tone)} size={18} />
          </View>
        </Touchable>
      ))}
    </View>
  );
};

export default ToneStrip;
