import { loadGeodata } from '../geo/geodata';
import { kmBetween } from '../geo/geometry';
import { hilliness, linkKm } from './linkCost';
import { roadDistances } from './roadDistances';

test('hilliness is the spread of elevation over 60 m, at most 1', () => {
  expect(
    [
      [90, 90],
      [100, 160],
      [100, 900],
    ].map(hilliness),
  ).toEqual([0, 0.5, 1]);
});

test.each([
  [10, 0, false, 12.2],
  [5, 1, false, 6.7],
  [10, 1, false, 16.72],
  [10, 0, true, 72.2],
])('a link of %d km with hilliness %d, crossing %s, costs %d km', (km, hills, crosses, cost) => {
  expect(linkKm(km, hills, crosses)).toBeCloseTo(cost);
});

describe('on a small flat map', () => {
  const [origin, target] = [
    [25, 46],
    [25.5, 46],
  ];
  const localities = [target, [25, 46.2], [25.5, 46.3]].map((point) => ({
    point,
    elevationM: 100,
  }));
  const straightKm = kmBetween(origin, target);
  const kmWith = (lines) =>
    roadDistances({ localities, roads: [], barriers: [], ...lines }, origin).get(localities[0]);
  const river = [
    [25.25, 45],
    [25.25, 47],
  ];

  test('a link stands in for a missing road', () => {
    expect(kmWith({})).toBeCloseTo(straightKm * 1.22);
  });

  test('crossing a river adds 60 km', () => {
    expect(kmWith({ barriers: [river] })).toBeCloseTo(straightKm * 1.22 + 60);
  });

  test('a road bridges the river, also when it comes in pieces', () => {
    const roads = [
      [origin, [25.2, 46]],
      [[25.205, 46], target],
    ];
    expect(kmWith({ roads, barriers: [river] })).toBeCloseTo(straightKm * 1.06);
  });
});

describe('on the bundled map', () => {
  const geodata = loadGeodata();

  test.each([
    [21.23, 45.75],
    [27.6, 47.16],
  ])('from %d, %d every locality is reached, and none by a short cut', (...origin) => {
    const distances = roadDistances(geodata, origin);
    const odd = geodata.localities.filter((locality) => {
      const [km, straightKm] = [distances.get(locality), kmBetween(origin, locality.point)];
      return !(km >= straightKm && km <= 2 * straightKm + 120);
    });
    expect(odd).toEqual([]);
  });

  test('a dispatch point with latitude and longitude swapped is refused', () => {
    expect(() => roadDistances(geodata, [45.75, 21.23])).toThrow('is not in Romania');
  });
});
