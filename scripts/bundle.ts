/** Builds each platform's release bytecode into build/, and fails if it is unfit to ship. */
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { bundleRelease, compileBytecode } from './native/release';
import { releaseFaults } from './native/releaseFaults';
import { PLATFORMS, reportFaults } from './native/tools';

for (const platform of PLATFORMS) {
  const bundle = bundleRelease('index.js', platform, join('build', platform));
  const bytecode = compileBytecode(bundle);
  const { size } = statSync(bytecode);
  const { sources } = JSON.parse(readFileSync(bundle.sourceMap, 'utf8')) as { sources: string[] };

  console.log(`${bytecode}: ${size.toLocaleString('en')} bytes, from ${sources.length} modules`);
  reportFaults(platform, releaseFaults(sources, size));
}
