import { useState } from 'react';
import type { PagedResult } from '../../hooks/useLocalQuery';

const COLLAPSED_ROW_COUNT = 3;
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

/** Shows the first few items until the member asks for more, so that later sections stay close. */
export function useCollapsedSection<Item>(result: PagedResult<Item>): Section<Item> {
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const { items, countText } = buildSection(result);
  const showMore = () => {
    const nextRowCount = rowCount + EXPANSION_ROW_COUNT;
    setRowCount(nextRowCount);
    if (nextRowCount >= items.length) result.loadNextPage();
  };
  const shownItems = items.slice(0, rowCount);
  const isExpanded = shownItems.length > COLLAPSED_ROW_COUNT;
  return {
    items: shownItems,
    countText,
    showMore: items.length > rowCount || result.hasNextPage ? showMore : undefined,
    showFewer: isExpanded ? () => setRowCount(COLLAPSED_ROW_COUNT) : undefined,
  };
}
