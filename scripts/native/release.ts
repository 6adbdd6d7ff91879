/** The JavaScript half of a release build, with the flags that Gradle and Xcode pass. */
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { hermesProgram, packageFolder, run, runScript, type Platform } from './tools';

export interface Bundle {
  script: string;
  sourceMap: string;
}

/** Empties `folder`, and bundles `entry` and its images into it. */
export function bundleRelease(entry: string, platform: Platform, folder: string): Bundle {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const script = join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  runScript('react-native', 'cli.js', [
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  return { script, sourceMap };
}

/** Returns the path of the bytecode. */
export function compileBytecode({ script }: Bundle): string {
  const hermesc = hermesProgram(join(packageFolder('hermes-compiler'), 'hermesc'), 'hermesc');
  const bytecode = `${script}.hbc`;
  run(hermesc, ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecode, script]);
  return bytecode;
}
