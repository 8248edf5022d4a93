import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../../components/IconButton';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';

const USUAL = ['👍', '❤️', '😂', '😮', '😢', '🙏'];

const QuickReactions = ({ chosen, onChoose, onMore }) => {
  const { t } = useTranslation();
  return (
    <View className="mb-1 flex-row items-center justify-between border-b border-hairline px-3 pb-2">
      {USUAL.map((emoji) => (
        <Touchable
          key={emoji}
          aria-selected={emoji === chosen}
          onPress={() => onChoose(emoji)}
          className={clsx('h-11 w-11 items-center justify-center rounded-full', emoji === chosen && 'bg-tint')}
        >
          <Text variant="heading" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
      <IconButton icon="add" variant="quiet" label={t('chat.moreReactions')} onPress={onMore} />
    </View>
  );
};

export default QuickReactions;
