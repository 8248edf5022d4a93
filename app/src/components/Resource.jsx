import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Draws `children(data)` from a react-query result, or its loading, offline or error state. Cached data wins. */
const Resource = ({ query, skeleton = <Skeleton />, children }) => {
  if (query.data !== undefined) return children(query.data);
  if (query.isError || query.isPaused) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
};

export default Resource;
