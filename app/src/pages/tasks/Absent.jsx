import EmptyState from '../../components/EmptyState';
import Resource from '../../components/Resource';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { errorText } from '../../helpers/i18n';

/** Stands in for a page whose record is still loading, cannot be loaded, or is gone for the reason `code`. */
const Absent = ({ title, queries, code }) => {
  const query = queries.find(({ data }) => data === undefined) ?? queries.at(-1);
  return (
    <Screen title={title}>
      <Resource query={query}>
        {() => (query.isFetching ? <Skeleton /> : <EmptyState icon="trash-outline" message={errorText({ code })} />)}
      </Resource>
    </Screen>
  );
};

export default Absent;
