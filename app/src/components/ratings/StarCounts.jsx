import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ratingAverage } from '../../../../domain/ratings.js';
import { formatDecimal } from '../../helpers/format';
import Stars from '../Stars';
import Text from '../Text';

/** The average, beside a bar for each number of stars. */
const StarCounts = ({ counts }) => {
  const { t } = useTranslation();
  const bars = counts.map((count, index) => ({ count, stars: index + 1 })).reverse();
  const total = counts.reduce((sum, count) => sum + count, 0);
  const average = ratingAverage(
    bars.reduce((sum, { count, stars }) => sum + count * stars, 0),
    total,
  );
  return (
    <View className="flex-row items-center gap-6">
      <View className="items-center gap-1">
        <Text variant="heading">{formatDecimal(average)}</Text>
        <Stars value={average} />
        <Text variant="meta">{t('ratings.count', { count: total })}</Text>
      </View>
      <View className="flex-1">
        {bars.map(({ stars, count }) => (
          <View
            key={stars}
            accessible
            aria-label={`${t('common.stars', { count: stars })}, ${t('ratings.count', { count })}`}
            className="flex-row items-center gap-2"
          >
            <Text variant="meta" className="min-w-2">
              {stars}
            </Text>
            <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-quiet">
              <View className="h-full rounded-full bg-primary" style={{ width: `${(100 * count) / total}%` }} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
};

export default StarCounts;
