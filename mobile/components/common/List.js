import { useContext, useMemo } from 'react';
import { FlatList, View } from 'react-native';
import { useLatest } from '../../hooks';
import { makeStyles } from '../../styles';
import { SkeletonCards } from '../ui';
import { PageBottomInset } from './pageInsets';
import { ErrorState, QueryState } from './States';
import { usePullToRefresh } from './usePullToRefresh';

// onEndReached waits until the last row is drawn, which is too late for a fast scroll.
const ROWS_LOADED_AHEAD = 35;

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
  const rows = items ?? loaded;
  const loadAhead = useLatest(({ viewableItems }) => {
    if (!query.isError && viewableItems.at(-1)?.index >= rows.length - ROWS_LOADED_AHEAD) loadMore();
  });

  let footer = null;
  if (query.isFetchingNextPage) footer = <SkeletonCards count={1} />;
  else if (query.isFetchNextPageError) footer = <ErrorState error={query.error} onRetry={loadMore} />;

  return (
    <FlatList
      data={rows}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <View>
          <QueryState query={query}>{() => empty}</QueryState>
        </View>
      }
      ListFooterComponent={footer && <View style={styles.footer}>{footer}</View>}
      ItemSeparatorComponent={Gap}
      onEndReached={query.isError ? undefined : loadMore}
      onViewableItemsChanged={loadAhead}
      initialNumToRender={4}
      // Fewer rows than these fall behind a fast scroll, and more make every frame slower.
      maxToRenderPerBatch={6}
      updateCellsBatchingPeriod={16}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={usePullToRefresh(query.refetch)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...rest}
    />
  );
}

// The list measures a separator with its row. A `gap` it doesn't see, and far down it then draws the wrong rows.
function Gap() {
  return <View style={useStyles().gap} />;
}

const useStyles = makeStyles(({ space }) => ({
  content: { paddingHorizontal: space.md, paddingTop: space.lg },
  header: { gap: space.ms, marginBottom: space.ms },
  footer: { marginTop: space.ms },
  gap: { height: space.ms },
}));
