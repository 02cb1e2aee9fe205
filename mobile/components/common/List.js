import { useContext, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { makeStyles } from '../../styles';
import { SkeletonCards } from '../ui';
import { PageBottomInset } from './pageInsets';
import { ErrorState, QueryState } from './States';
import { usePullToRefresh } from './usePullToRefresh';

const itemsOf = (data) => data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];

/**
 * A virtualised list for `<Screen scroll={false}>`, with loading, error and empty states, pull to refresh
 * and, for an infinite query, the next page. Other props go to the FlatList.
 * @param query an RTK Query result that holds `{items}` or pages of them
 * @param items what to show in place of the query's own items
 */
export function List({ query, items, header, empty = null, ...rest }) {
  const styles = useStyles();
  const paddingBottom = useContext(PageBottomInset);
  const data = query.isError ? query.currentData : query.data;
  const loaded = useMemo(() => itemsOf(data), [data]);
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();

  let footer = null;
  if (query.isFetchingNextPage) footer = <SkeletonCards count={1} />;
  else if (query.isFetchNextPageError) footer = <ErrorState error={query.error} onRetry={loadMore} />;

  return (
    <FlatList
      data={items ?? loaded}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <View>
          <QueryState query={query}>{() => empty}</QueryState>
        </View>
      }
      ListFooterComponent={footer}
      onEndReached={query.isError ? undefined : loadMore}
      onEndReachedThreshold={3}
      initialNumToRender={6}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={usePullToRefresh(query.refetch)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { gap: space.ms, paddingHorizontal: space.md, paddingTop: space.lg },
  header: { gap: space.ms },
}));
