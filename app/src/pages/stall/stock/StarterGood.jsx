import clsx from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { unitLabel } from '../../../../../domain/product-words.js';
import Icon from '../../../components/Icon';
import Picture from '../../../components/Picture';
import Text from '../../../components/Text';
import PriceBox from '../PriceBox';
import { writePrice } from '../rules';

const StarterGood = ({ good, index, stall, typed, isPriced, invalid, register, focus, onChange, onLeave }) => {
  const { t } = useTranslation();
  const { key, title, unit, picture, match } = good;
  const isStocked = Boolean(match) && !match.isArchived;
  return (
    <View className="w-1/3 px-1 pb-4">
      {/* The picture only widens the box's target, so screen readers and the Tab key pass it by. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => focus(index)}
        className="grow pb-1.5 active:opacity-60"
      >
        <View className={clsx('h-20 items-center justify-center rounded-card', isPriced ? 'bg-tint' : 'bg-quiet')}>
          {picture ? (
            <Picture url={picture} contentFit="contain" className="h-16 w-16" />
          ) : (
            <Icon name="basket-outline" size={40} color="idle" />
          )}
          {(isPriced || isStocked) && (
            <View className="absolute end-1 top-1">
              <Icon name="checkmark-circle" color={isPriced ? 'primary' : 'idle'} />
            </View>
          )}
        </View>
        <Text bold color="heading" numberOfLines={3} maxFontSizeMultiplier={1.2} className="pt-1.5">
          {title}
        </Text>
        <Text variant="meta">{unitLabel(unit, t)}</Text>
      </Pressable>
      <PriceBox
        ref={(input) => register(index, input)}
        label={t('myStall.row.price', { title })}
        country={stall.country}
        invalid={invalid}
        value={typed}
        placeholder={isStocked ? writePrice(match.priceMinor, stall) : undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => focus(index + 1)}
        onChangeText={(text) => onChange(key, text)}
        onBlur={() => onLeave(null)}
      />
    </View>
  );
};

export default memo(StarterGood);
