import { join, resolve } from 'node:path';
import { releaseFaults } from './releaseFaults';

test('the app and its libraries may ship, whatever their folders are called', () => {
  const files = ['index.js', 'src/services/device/phoneDevice.ts', 'node_modules/a/dev/index.js'];
  expect(
    releaseFaults(
      files.map((file) => resolve(file)),
      4_999_999,
    ),
  ).toEqual([]);
});

test.each([join('dev', 'main.tsx'), join('test', 'support', 'sample.ts')])('%s may not', (file) => {
  expect(releaseFaults([resolve(file)], 1)).toEqual([`${file} must not be in a release`]);
});

test('5 MB of bytecode is too much', () => {
  expect(releaseFaults([], 5_000_000)).toEqual(['the bytecode must be under 5,000,000 bytes']);
});
