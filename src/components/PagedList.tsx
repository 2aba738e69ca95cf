import type {ReactElement} from 'react';
import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';
import type {PagedQuery} from '../api/usePagedQuery';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {spacing} from '../theme/tokens';
import {Divider} from './Card';
import {SectionTitle} from './ListRow';
import {ErrorNotice} from './Notice';
import {QueryView} from './QueryView';
import {Skeleton} from './Skeleton';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same title share one header. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactElement;
  empty: ReactElement;
  shape?: 'card' | 'row';
  /** Replaces the query's own refetch on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list that loads its next page near the end. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  getSectionTitle,
  header,
  empty,
  shape = 'card',
  onRefresh,
}: PagedListProps<Item>) {
  const refreshProps = usePullToRefresh(onRefresh ?? query.refetch);
  const items = query.data ?? [];

  function renderRow({item, index}: {item: Item; index: number}) {
    const previousItem = items[index - 1];
    const title = getSectionTitle?.(item);
    const startsSection =
      title !== (previousItem && getSectionTitle?.(previousItem));
    return (
      <View style={shape === 'card' && styles.cardRow}>
        {startsSection && title && <SectionTitle title={title} />}
        {shape === 'row' && index > 0 && !startsSection && <Divider />}
        {renderItem(item)}
      </View>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cardRow}
      ListEmptyComponent={
        <QueryView query={query} skeleton={<Skeleton shape={shape} />}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator />
        ) : (
          <ErrorNotice
            error={query.isFetchNextPageError && query.error}
            onRetry={loadNextPage}
          />
        )
      }
      onEndReached={loadNextPage}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  cardRow: {marginBottom: spacing.md},
});
