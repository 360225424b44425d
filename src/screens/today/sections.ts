import { useState } from 'react';
import type { PagedResult } from '../../hooks/useLocalQuery';

const EXPANSION_ROW_COUNT = 10;

export interface Section<Item> {
  items: Item[];
  /** The number of items, with a plus sign while more remain to be read. */
  countText: string;
  showMore?: () => void;
  showFewer?: () => void;
}

export function buildSection<Item>({ items = [], hasNextPage }: PagedResult<Item>): Section<Item> {
  return { items, countText: `${items.length}${hasNextPage ? '+' : ''}` };
}

/** Shows `collapsedRowCount` items until the member asks for more, to keep later sections close. */
export function useCollapsedSection<Item>(
  result: PagedResult<Item>,
  collapsedRowCount: number,
): Section<Item> {
  const [extraRowCount, setExtraRowCount] = useState(0);
  const rowCount = collapsedRowCount + extraRowCount;
  const { items, countText } = buildSection(result);
  const showMore = () => {
    setExtraRowCount(extraRowCount + EXPANSION_ROW_COUNT);
    if (rowCount + EXPANSION_ROW_COUNT >= items.length) result.loadNextPage();
  };
  const shownItems = items.slice(0, rowCount);
  const isExpanded = shownItems.length > collapsedRowCount;
  return {
    items: shownItems,
    countText,
    showMore: items.length > rowCount || result.hasNextPage ? showMore : undefined,
    showFewer: isExpanded ? () => setExtraRowCount(0) : undefined,
  };
}
