import JobFacts from '../../../components/posting/JobFacts';
import ListingItem from './ListingItem';

const JobItem = ({ item }) => (
  <>
    <ListingItem item={item} />
    <JobFacts job={item.preview} />
  </>
);

export default JobItem;
