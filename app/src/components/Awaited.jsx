import Resource from './Resource';
import Screen from './Screen';

/** For a page that draws its own Screen from `query`'s data: until that is there, one with the wait or the failure. */
const Awaited = ({ title, query, children }) =>
  query.data ? (
    children(query.data)
  ) : (
    <Screen title={title}>
      <Resource query={query} />
    </Screen>
  );

export default Awaited;
