import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh.js';
import { SPACING } from '../utils/theme.js';
import ErrorBanner from './ErrorBanner.js';
import ErrorState from './ErrorState.js';
import SkeletonList from './SkeletonList.js';

/** A virtualized list of a usePagedQuery result, with every state. `footer` follows the last page. */
export default function PagedList({ query, header, footer, emptyState, ...listProps }) {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);
  const { items, error, hasNextPage, isFetching, fetchNextPage } = query;

  function renderEmpty() {
    if (items) return emptyState;
    return error ? <ErrorState error={error} onRetry={query.refetch} /> : <SkeletonList />;
  }

  function renderFooter() {
    if (!items) return null;
    if (error && !isFetching) {
      return (
        <ErrorBanner
          error={error}
          onRetry={query.isFetchNextPageError ? fetchNextPage : query.refetch}
        />
      );
    }
    return hasNextPage ? <SkeletonList rowCount={1} /> : footer;
  }

  return (
    <FlatList
      data={items}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
      onEndReachedThreshold={1.5}
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + bottomInset }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg },
});
