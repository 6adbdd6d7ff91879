import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { runScript, type Platform } from './tools';

/** Runs React Native's codegen outside the project, and returns the names of what it wrote. */
export function runCodegen(platform: Platform): string[] {
  const folder = mkdtempSync(join(tmpdir(), 'zidar-codegen-'));
  try {
    runScript('react-native', 'scripts/generate-codegen-artifacts.js', [
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${folder}`,
      '--forceOutputPath',
    ]);
    return readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => basename(path));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
