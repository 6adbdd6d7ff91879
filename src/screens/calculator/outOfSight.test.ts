import fc from 'fast-check';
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

test('no slot is out of sight while any part of it shows', () => {
  const heights = fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(heights, fc.nat(5), fc.nat(), fc.nat(900), (all, index, into, room) => {
      const top = all.slice(0, index).reduce((sum, height) => sum + height + 10, 0);
      const y = top + (into % all[index]);
      expect(idsOutside(all, y, y + room)).not.toContain('abcdef'[index]);
      expect(idsOutside(all, y - room, y)).not.toContain('abcdef'[index]);
    }),
    { seed: 1 },
  );
});
