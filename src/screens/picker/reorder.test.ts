import { getShiftDirection, moveItem, resolveDrag } from './reorder';

const ROW_HEIGHTS = [56, 100, 56];

test.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [1, 1, 'abc'],
])('moves index %i to %i', (fromIndex, toIndex, expected) => {
  expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
});

test.each([
  [0, 49, 0],
  [0, 51, 1],
  [0, 129, 2],
  [2, -51, 1],
])(
  'row %i dragged by %i takes index %i, past half of each neighbour',
  (fromIndex, translationY, expectedIndex) => {
    expect(resolveDrag(ROW_HEIGHTS, fromIndex, translationY).toIndex).toBe(
      expectedIndex,
    );
  },
);

test.each([
  [-500, { offset: -56, toIndex: 0 }],
  [500, { offset: 56, toIndex: 2 }],
])('a drag by %i stops at the end of the list', (translationY, expected) => {
  expect(resolveDrag(ROW_HEIGHTS, 1, translationY)).toEqual(expected);
});

test.each([
  [0, 2, [0, -1, -1, 0]],
  [3, 1, [0, 1, 1, 0]],
])('only the rows between %i and %i shift', (fromIndex, toIndex, expected) => {
  expect(
    [0, 1, 2, 3].map(index => getShiftDirection(index, fromIndex, toIndex)),
  ).toEqual(expected);
});
