import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

interface PackageJson {
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string };
}

export interface NativeDependency {
  name: string;
  isExpoModule: boolean;
  /** The name under which codegen writes its native interfaces, if it has any. */
  codegenName: string | undefined;
}

function readPackage(folder: string): PackageJson {
  return JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as PackageJson;
}

/** The app's dependencies that carry native code, found without asking an autolinker. */
export function nativeDependencies(): NativeDependency[] {
  return Object.keys(readPackage('.').dependencies ?? {}).flatMap((name) => {
    const folder = join('node_modules', name);
    const has = (path: string): boolean => existsSync(join(folder, path));
    if (!has('android') && !has('ios')) return [];
    const codegenName = readPackage(folder).codegenConfig?.name;
    return [{ name, isExpoModule: has('expo-module.config.json'), codegenName }];
  });
}
