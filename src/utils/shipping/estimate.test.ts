import { costOf } from './estimate';

test.each([
  ['100', 1, '500.00'],
  ['0', 1, '300.00'],
  ['20', 2, '300.00'],
  ['40', 2, '400.00'],
  ['1000', 1, '5000.00'],
  ['1000.1', 1, null],
])('%s km with %i trucks costs %s', (km, trucks, cost) => {
  expect(costOf(km, trucks, { ratePerKm: '5', minCharge: '300' })).toBe(cost);
});
