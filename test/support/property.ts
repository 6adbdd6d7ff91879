import fc from 'fast-check';

/** A seeded property test: the arbitraries, then the check. */
export const forAll = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 20270107, numRuns: 300 });

/** A whole number of hundredths as a decimal text, built without floats: 1205n is "12.05". */
export const hundredths = (count) => `${count / 100n}.${String(count % 100n).padStart(2, '0')}`;

/** A decimal text of at most six places, in millionths. */
export function millionths(decimal) {
  const [whole, fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(6, '0'));
}
