import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type {RowRange} from 'store/api/pages';
import type {PagedQuery} from 'store/api/query';
import {useTheme} from 'styled-components/native';
import {Divider} from './Divider';
import {Column} from './Flex';
import {EmptyState, ErrorState, Loading, type EmptyStateProps} from './States';
import {usePullToRefresh} from './usePullToRefresh';

export interface PagedListProps<Item> {
  list: PagedQuery<Item>;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  /** Keeps every loaded row current, not only those in view: for acting on them all. */
  whole?: boolean;
}

const idOf = (item: unknown) => (item as {id: string}).id;

/** Mounts only the rows near the screen, and loads the next page as its end comes near. */
export function PagedList<Item>(
  props: PagedListProps<Item> & {clearance?: boolean},
) {
  const {list, renderItem, empty, header, whole} = props;
  const {space} = useTheme();
  const refreshControl = usePullToRefresh(list.refetch);
  const rows = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    rows.current?.scrollToOffset({offset: 0, animated: false});
  }, [list.key]);
  const {showing} = list;
  const inView = useRef<RowRange | null>(null);
  const report = useCallback(
    () => showing(whole ? null : inView.current),
    [showing, whole],
  );
  useEffect(report, [report]);
  const placeholder = () => {
    if (list.data !== undefined) return <EmptyState {...empty} />;
    if (!list.error || list.fetching) return <Loading />;
    return <ErrorState error={list.error} onRetry={list.refetch} />;
  };
  return (
    <FlashList
      ref={rows}
      tabIndex={0}
      data={list.items}
      keyExtractor={idOf}
      renderItem={({item}) => (
        <>
          {renderItem(item)}
          <Divider />
        </>
      )}
      // A new first row or a new search must show from the top.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onViewableItemsChanged={({viewableItems}) => {
        const places = viewableItems.map(({index}) => index ?? 0);
        // A covered screen may show no row, and returns to the ones it had.
        if (places.length === 0) return;
        inView.current = [Math.min(...places), Math.max(...places)];
        report();
      }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1.5}
      contentContainerStyle={{paddingBottom: space(props.clearance ? 22 : 0)}}
      ListHeaderComponent={<Column>{header}</Column>}
      ListEmptyComponent={placeholder()}
      ListFooterComponent={list.loadingMore ? <Loading /> : null}
    />
  );
}
