import { getNextOrder, swapOrder } from './ordering';

const buildItems = orders => orders.map((order, index) => ({ id: 'abcd'[index], order }));

test('a swap changes the order of the two neighbors alone', () => {
  expect(swapOrder(buildItems([10, 20, 30, 40]), 'c', -1)).toEqual([
    { id: 'c', order: 20 },
    { id: 'b', order: 30 },
  ]);
});

test('a swap separates items that share an order', () => {
  expect(swapOrder(buildItems([0, 0, 1]), 'a', 1)).toEqual([
    { id: 'a', order: 1 },
    { id: 'c', order: 2 },
  ]);
});

test.each([
  ['a', -1],
  ['b', 1],
  ['unknown', 1],
])('item %s has no neighbor in direction %d', (id, direction) => {
  expect(swapOrder(buildItems([0, 1]), id, direction)).toEqual([]);
});

test.each([
  [[], 0],
  [[7, 2], 8],
])('the next order after %j is %d', (orders, expected) => {
  expect(getNextOrder(buildItems(orders))).toBe(expected);
});
