import fc from 'fast-check';

/** Seeded dice: each call gives a whole number from 0 to `sides` − 1. */
export function dice(seed) {
  const [stream] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  return (sides) => stream.next().value % sides;
}
