import Resource from '../../components/Resource';
import Screen from '../../components/Screen';

/** For a page that cannot draw even its frame without its data. */
const Loaded = ({ query, children }) =>
  query.data ? (
    children(query.data)
  ) : (
    <Screen>
      <Resource query={query} />
    </Screen>
  );

export default Loaded;
