interface Ordered {
  id: string;
  order: number;
}

/** -1 is toward the start of a list, and 1 toward its end. */
export type Direction = -1 | 1;

/** Sorts as the queries do. Rows that were added offline on two devices can share an `order`. */
export function sortByOrder<Item extends Ordered>(items: Item[]): Item[] {
  return [...items].sort(
    (left, right) => left.order - right.order || (left.id < right.id ? -1 : 1),
  );
}

export function getNextOrder(items: Ordered[]): number {
  return Math.max(-1, ...items.map(item => item.order)) + 1;
}

/**
 * Swaps the item `id` with its neighbor in `direction`, and returns the items whose `order`
 * changes. Unless some of `sortedItems` share an `order`, these are the two that were swapped.
 */
export function swapOrder(sortedItems: Ordered[], id: string, direction: Direction): Ordered[] {
  const index = sortedItems.findIndex(item => item.id === id);
  const movedItem = sortedItems[index];
  const neighbor = sortedItems[index + direction];
  if (!movedItem || !neighbor) return [];

  const replacements = new Map([
    [movedItem, neighbor],
    [neighbor, movedItem],
  ]);
  const changes: Ordered[] = [];
  let order = -Infinity;
  for (const formerItem of sortedItems) {
    const item = replacements.get(formerItem) ?? formerItem;
    order = Math.max(formerItem.order, order + 1);
    if (item.order !== order) changes.push({ id: item.id, order });
  }
  return changes;
}
