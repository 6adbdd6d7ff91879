import { clip } from './lines';

test('a line that leaves and comes back is cut in two, not joined across the gap', () => {
  const line = [
    [1.000049, 0],
    [2, 0],
    [3, 9],
    [4, 0],
    [5, 9],
    [6, 0],
    [7, 0],
  ];
  expect(clip(line, ([, lat]) => lat === 0).map((part) => part.map(([lng]) => lng))).toEqual([
    [1, 2],
    [6, 7],
  ]);
});
