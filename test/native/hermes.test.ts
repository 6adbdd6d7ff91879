import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundleRelease } from '../../scripts/native/release';
import { hermesProgram, packageFolder, run } from '../../scripts/native/tools';
import { arithmeticCases } from '../support/arithmeticCases';
import { config, products } from '../support/sample';
import { answers } from './answers';
import { read } from './files';

const BUNDLING_TIMEOUT_MS = 300_000;

// Parsed here and handed over: zod needs Symbol.hasInstance, which only later Hermes VMs honour.
const manufacturer = { products, pallets: config.pallets };

let folder, onHermes;

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'zidar-hermes-'));
  const { script } = bundleRelease('test/native/hermesEntry.js', 'android', folder);
  writeFileSync(script, `var manufacturer = ${JSON.stringify(manufacturer)};\n${read(script)}`);
  const hermes = hermesProgram(packageFolder('hermes-engine-cli'), 'hermes');
  onHermes = JSON.parse(run(hermes, ['-w', '-O', script]));
}, BUNDLING_TIMEOUT_MS);

afterAll(() => rmSync(folder, { recursive: true }));

describe('on the Hermes VM', () => {
  arithmeticCases().forEach(({ name, expected }, index) => {
    test(name, () => expect(onHermes.arithmetic[index]).toEqual(expected));
  });

  test('Romanian has its three plurals', () => {
    expect(onHermes.words.ro.pallets).toEqual([
      '1 palet',
      '2 paleți',
      '19 paleți',
      '20 de paleți',
      '101 paleți',
      '1.002 paleți',
      '1.250 de paleți',
    ]);
  });

  test.each(['words', 'layers', 'sharing'])('%s: the same answers as on Node', (part) => {
    expect(onHermes[part]).toEqual(answers(manufacturer)[part]);
  });
});
