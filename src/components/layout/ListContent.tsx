import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Flex } from '../ui/Flex';
import { QueryStatus, type QueryState } from '../ui/QueryStatus';
import { useContentPadding } from './useContentPadding';

interface ListContentProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'ItemSeparatorComponent'
> {
  result: QueryState & { items: Item[] | undefined; loadNextPage?: () => void };
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header: ReactNode;
  emptyState: ReactElement;
}

/** The content of a screen that is a virtualized list, with its loading, error and empty states. */
export function ListContent<Item extends { id: string }>({
  result,
  renderItem,
  header,
  emptyState,
  ...listProps
}: ListContentProps<Item>) {
  const items = result.isError ? undefined : result.items;
  return (
    <FlashList
      {...listProps}
      data={items ?? []}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={result.loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <Flex gap="md" style={styles.header}>
          {header}
        </Flex>
      }
      ListEmptyComponent={items ? emptyState : <QueryStatus queries={[result]} />}
      // With position maintenance, a row that is added at the top lands off-screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
