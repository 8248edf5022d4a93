import { tagKey } from '../../../../domain/feed.js';
import Chips from '../../components/Chips';
import { useTrendingTags } from '../../controllers/feed';

/** The day's tags, and the chosen one even if it is not among them. Tapping that one again clears it. */
const TrendingTags = ({ country, value, onChange }) => {
  const trending = useTrendingTags(country).map(({ tag }) => tag);
  const others = trending.filter((tag) => !value || tagKey(tag) !== tagKey(value));
  const options = [
    ...(value ? [{ value, label: `#${value}`, icon: 'close' }] : []),
    ...others.map((tag) => ({ value: tag, label: `#${tag}` })),
  ];
  // The key scrolls the row back to the chosen tag.
  return (
    <Chips key={value} options={options} value={value} onChange={(tag) => onChange(tag === value ? undefined : tag)} />
  );
};

export default TrendingTags;
