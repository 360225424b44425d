import { computeBoardLayout, computeEdgeScrollOffset, findColumnIndex } from './boardLayout';

// The columns span 20–308, 320–608, 620–908 and 920–1208.
const layout = computeBoardLayout(360, 4);

function computeScrollDistance(x, translationX, scrollOffset = 300) {
  return (
    computeEdgeScrollOffset(layout, scrollOffset, { x, y: 100, translationX }, 16) - scrollOffset
  );
}

test.each([
  { scrollOffset: 0, x: 0, expected: 0 },
  { scrollOffset: 0, x: 310, expected: 0 },
  { scrollOffset: 0, x: 330, expected: 1 },
  { scrollOffset: 600, x: 180, expected: 2 },
  { scrollOffset: 868, x: 360, expected: 3 },
])('x $x at offset $scrollOffset is in column $expected', ({ scrollOffset, x, expected }) => {
  expect(findColumnIndex(layout, scrollOffset, { x, y: 100 })).toBe(expected);
});

test('a point above the board is in no column', () => {
  expect(findColumnIndex(layout, 0, { x: 330, y: -1 })).toBeNull();
});

test('the board scrolls toward the edge that the finger is near', () => {
  expect(computeScrollDistance(350, 170)).toBeGreaterThan(0);
  expect(computeScrollDistance(10, -170)).toBeLessThan(0);
});

test('the board scrolls faster nearer to the edge', () => {
  expect(computeScrollDistance(355, 175)).toBeGreaterThan(computeScrollDistance(320, 140));
});

test('the board does not scroll away from its edges', () => {
  expect(computeScrollDistance(250, 70)).toBe(0);
});

test('starting a drag near an edge does not scroll the board', () => {
  expect(computeScrollDistance(40, -2)).toBe(0);
});

test('the board stops at its first and last column', () => {
  expect(computeScrollDistance(0, -180, 0)).toBe(0);
  expect(computeScrollDistance(360, 180, 867)).toBe(1);
});
