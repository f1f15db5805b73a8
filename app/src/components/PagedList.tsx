import type {FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTheme} from 'styled-components/native';
import type {RowRange} from 'store/api/pages';
import type {PagedQuery} from 'store/api/query';
import {CutShort} from './CutShort';
import {Divider} from './Divider';
import {Column} from './Flex';
import {LongList} from './LongList';
import {Awaiting, EmptyState, Loading, type EmptyStateProps} from './States';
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

function ListEnd({list}: {list: PagedQuery<unknown>}) {
  if (list.loadingMore) return <Loading />;
  return (
    list.cutShort && (
      <Column padding={4}>
        <CutShort />
      </Column>
    )
  );
}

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
  return (
    <LongList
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
      ListEmptyComponent={
        list.data === undefined ? (
          <Awaiting query={list} />
        ) : (
          <EmptyState {...empty} />
        )
      }
      ListFooterComponent={<ListEnd list={list} />}
    />
  );
}
