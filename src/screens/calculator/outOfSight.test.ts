import { outOfSight } from './outOfSight';

const idsOutside = (heights, from, to) =>
  outOfSight(
    heights.map((height, index) => ({ id: 'abcdef'[index], height })),
    10,
    from,
    to,
  )
    .map(({ id }) => id)
    .join('');

test.each([
  [0, 150, 'cdef'],
  [280, 310, 'beaf'],
  [480, 900, 'dcba'],
  [0, 900, ''],
])('of six slots 100 apart, those outside %d to %d are "%s", nearest first', (from, to, ids) => {
  expect(idsOutside(Array(6).fill(90), from, to)).toBe(ids);
});

test('a slot that was never laid out is left alone', () => {
  expect(idsOutside([90, 90, 0, 90], 0, 50)).toBe('bd');
});
