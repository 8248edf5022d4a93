import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDecimal } from '../helpers/format';
import Icon from './Icon';
import Tag from './Tag';
import Text from './Text';

/** `★ 4.4 (20)`, or "New" while nobody has rated. */
const Rating = ({ average, count }) => {
  const { t } = useTranslation();
  if (!count) return <Tag label={t('common.unrated')} tone="tint" />;
  const stars = formatDecimal(average);
  return (
    <View accessible aria-label={t('common.ratedBy', { stars, count })} className="flex-row items-center gap-1">
      <Icon name="star" size={14} color="star" />
      <Text bold color="heading">
        {stars}
      </Text>
      <Text color="secondary">({count})</Text>
    </View>
  );
};

export default Rating;
