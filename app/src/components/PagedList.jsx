import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Button from './Button';
import EmptyState from './EmptyState';
import Resource from './Resource';
import Spinner from './Spinner';

const idOf = (item) => item.id;
const itemsOf = ({ items, data }) => items ?? data?.items ?? data ?? [];

/**
 * A windowed list over a `useList` result (or a query of an array), with every state drawn. `empty` is an
 * EmptyState's props, `header` scrolls with the list, `items` overrides the query's, and other props go to FlatList.
 */
const PagedList = ({ query, items, empty, header, skeleton, contentContainerStyle, ...list }) => {
  const { t } = useTranslation();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = () => {
    setRefreshing(true);
    query.refetch().finally(() => setRefreshing(false));
  };

  return (
    <FlatList
      data={items ?? itemsOf(query)}
      keyExtractor={idOf}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ flexGrow: 1 }, contentContainerStyle]}
      refreshing={refreshing && !query.isPaused}
      onRefresh={refresh}
      onEndReached={query.isFetchNextPageError ? undefined : query.loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Resource query={query} skeleton={skeleton}>
          {() => empty && <EmptyState {...empty} />}
        </Resource>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <Spinner className="p-4" />
        ) : (
          (query.isFetchNextPageError && (
            <Button title={t('common.retry')} variant="text" onPress={query.loadMore} />
          )) ||
          null
        )
      }
      {...list}
    />
  );
};

export default PagedList;
