import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReviews } from '../../controllers/ratings';
import Button from '../Button';
import Resource from '../Resource';
import Skeleton from '../Skeleton';
import Text from '../Text';
import Review from './Review';
import StarCounts from './StarCounts';

/** The reviews of a stall, product or provider, for inside a page that scrolls. */
const Reviews = ({ targetType, targetId, className = '' }) => {
  const { t } = useTranslation();
  const reviews = useReviews(targetType, targetId);
  return (
    <Resource query={reviews} skeleton={<Skeleton rows={2} />}>
      {() => (
        <View className={`gap-5 ${className}`}>
          {reviews.items.length > 0 ? (
            <StarCounts counts={reviews.counts} />
          ) : (
            <Text color="secondary">{t('ratings.none')}</Text>
          )}
          {reviews.items.map((review) => (
            <Review key={review.id} review={review} />
          ))}
          {reviews.hasNextPage && (
            <Button
              small
              variant="quiet"
              title={t('ratings.more')}
              loading={reviews.isFetchingNextPage}
              onPress={reviews.loadMore}
            />
          )}
        </View>
      )}
    </Resource>
  );
};

export default Reviews;
