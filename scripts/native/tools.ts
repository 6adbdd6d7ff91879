import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Returns what a program prints. When it fails, the error carries its stderr. */
export function run(program: string, args: string[]): string {
  return execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}

export function packageFolder(name: string): string {
  return dirname(require.resolve(`${name}/package.json`));
}

export function runScript(packageName: string, script: string, args: string[]): string {
  return run(process.execPath, [join(packageFolder(packageName), script), ...args]);
}

/** Hermes's packages keep one build of each program for each kind of computer. */
export function hermesProgram(folder: string, name: string): string {
  if (process.platform === 'win32') return join(folder, 'win64-bin', `${name}.exe`);
  return join(folder, process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin', name);
}

/** Prints each fault, and makes the script fail if there is any. */
export function reportFaults(platform: Platform, faults: string[]): void {
  for (const fault of faults) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
