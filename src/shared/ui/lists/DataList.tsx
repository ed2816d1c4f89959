import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListState } from '../../hooks';
import { ErrorState } from '../feedback/EmptyState';
import { SkeletonList } from '../feedback/Skeleton';
import { getEndReachedHandler, NextPagePlaceholder } from './NextPagePlaceholder';
import { useRefreshControl } from './useRefreshControl';

const styles = StyleSheet.create({ content: { paddingHorizontal: 16 } });

interface ListPlaceholderProps {
  list: Pick<ListState<unknown>, 'status' | 'refetchData'>;
  /** Names the content in the error state, such as `the payments`. */
  subject: string;
  emptyState: ReactElement;
  /** The placeholder of one item. */
  skeleton?: ReactElement;
  skeletonCount?: number;
}

/** What a list without items shows: skeletons, the error state or `emptyState`. */
export function ListPlaceholder({
  list,
  subject,
  emptyState,
  skeleton,
  skeletonCount,
}: ListPlaceholderProps): ReactElement {
  switch (list.status) {
    case 'loading':
      return <SkeletonList item={skeleton} count={skeletonCount} />;
    case 'error':
      return <ErrorState subject={subject} onRetry={list.refetchData} />;
    case 'ready':
      return emptyState;
  }
}

interface DataListProps<Item> extends ListPlaceholderProps {
  list: ListState<Item>;
  /** Rows are recycled, so they must keep no state that belongs to one item. */
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement | null;
  hasFloatingButton?: boolean;
  /** The list returns to its top when this changes, as after a new search or sort order. */
  scrollResetKey?: string;
}

/** A virtualised list with pull to refresh, paging, and loading, error and empty states. */
export function DataList<Item extends { id: string }>({
  renderItem,
  header,
  hasFloatingButton = false,
  scrollResetKey,
  ...placeholderProps
}: DataListProps<Item>): ReactElement {
  const { list, subject, skeleton } = placeholderProps;
  const refreshControl = useRefreshControl(list.refetchData);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => <View className="pb-3">{renderItem(item, index)}</View>}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default, an item that arrives at the top would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={getEndReachedHandler(list.nextPage)}
      ListHeaderComponent={header && <View className="pb-3">{header}</View>}
      ListEmptyComponent={<ListPlaceholder {...placeholderProps} />}
      ListFooterComponent={
        <View className={hasFloatingButton ? 'pb-20' : 'pb-2'}>
          {list.nextPage && (
            <NextPagePlaceholder nextPage={list.nextPage} subject={subject} skeleton={skeleton} />
          )}
        </View>
      }
    />
  );
}
