/** The board's geometry. The worklets run on the UI thread, on every frame of a drag. */
import { spacing } from '../../theme/tokens';

export interface BoardLayout {
  viewportWidth: number;
  columnCount: number;
  columnWidth: number;
  /** The distance from the left edge of a column to that of the next. */
  columnInterval: number;
  maxScrollOffset: number;
}

/** The finger's position in the board's viewport, and how far it has moved during the drag. */
export interface Pointer {
  x: number;
  y: number;
  translationX: number;
}

export const BOARD_PADDING = spacing.gutter;
export const COLUMN_GAP = spacing.md;
const NEXT_COLUMN_VISIBLE_WIDTH = 40;
const MAX_COLUMN_WIDTH = 340;

const EDGE_ZONE_WIDTH = 64;
const MAX_SCROLL_POINTS_PER_MS = 0.6;
/** A drag that starts inside an edge zone must move this far toward the edge to scroll. */
const MIN_TRANSLATION_TO_SCROLL = 8;

export function computeBoardLayout(viewportWidth: number, columnCount: number): BoardLayout {
  const availableWidth = viewportWidth - BOARD_PADDING - COLUMN_GAP - NEXT_COLUMN_VISIBLE_WIDTH;
  const columnWidth = Math.min(availableWidth, MAX_COLUMN_WIDTH);
  const columnInterval = columnWidth + COLUMN_GAP;
  const contentWidth = 2 * BOARD_PADDING + columnCount * columnInterval - COLUMN_GAP;
  const maxScrollOffset = Math.max(0, contentWidth - viewportWidth);
  return { viewportWidth, columnCount, columnWidth, columnInterval, maxScrollOffset };
}

/** Returns the index of the column nearest to `pointer`, or null if that is above the board. */
export function findColumnIndex(
  layout: BoardLayout,
  scrollOffset: number,
  pointer: Pick<Pointer, 'x' | 'y'>,
): number | null {
  'worklet';
  if (pointer.y < 0) return null;
  const contentX = scrollOffset + pointer.x - BOARD_PADDING + COLUMN_GAP / 2;
  const index = Math.floor(contentX / layout.columnInterval);
  return Math.min(Math.max(index, 0), layout.columnCount - 1);
}

/** Returns the scroll offset after `elapsedMs`. The nearer `pointer` is to an edge, the faster. */
export function computeEdgeScrollOffset(
  layout: BoardLayout,
  scrollOffset: number,
  { x, translationX }: Pointer,
  elapsedMs: number,
): number {
  'worklet';
  const edgeDistance = Math.max(0, translationX > 0 ? layout.viewportWidth - x : x);
  if (edgeDistance >= EDGE_ZONE_WIDTH || Math.abs(translationX) < MIN_TRANSLATION_TO_SCROLL) {
    return scrollOffset;
  }
  const speed = MAX_SCROLL_POINTS_PER_MS * (1 - edgeDistance / EDGE_ZONE_WIDTH);
  const nextOffset = scrollOffset + Math.sign(translationX) * speed * elapsedMs;
  return Math.min(Math.max(nextOffset, 0), layout.maxScrollOffset);
}
