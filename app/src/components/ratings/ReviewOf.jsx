import { useRatingOf } from '../../controllers/ratings';
import Resource from '../Resource';
import Skeleton from '../Skeleton';
import Review from './Review';

/** The rating that an order or a booking was given, for its two sides. */
const ReviewOf = ({ sourceId }) => (
  <Resource query={useRatingOf(sourceId)} skeleton={<Skeleton rows={1} />}>
    {(review) => <Review review={review} />}
  </Resource>
);

export default ReviewOf;
