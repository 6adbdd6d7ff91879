import fc from 'fast-check';
import { isOneSlipApart } from './slips';

function everySlip(word) {
  return Array.from({ length: word.length + 1 }, (_, at) => {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    return [
      head + tail.slice(1),
      head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2),
      ...[...'abc'].flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  }).flat();
}

test('agrees with trying every slip', () => {
  const word = fc.stringMatching(/^[abc]{0,5}$/);
  fc.assert(
    fc.property(
      word,
      word,
      (a, b) => isOneSlipApart(a, b) === (a !== b && everySlip(a).includes(b)),
    ),
    { seed: 1, numRuns: 5000 },
  );
});
