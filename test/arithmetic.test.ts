import { arithmeticCases } from './support/arithmeticCases';

test.each(arithmeticCases())('$name', ({ actual, expected }) => {
  expect(actual).toEqual(expected);
});
