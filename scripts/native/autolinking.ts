/** Asks the autolinkers what Gradle and CocoaPods ask them. */
import { runScript, type Platform } from './tools';

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { platforms: Partial<Record<Platform, { sourceDir?: string } | null>> }
  >;
}

interface ExpoResolution {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

export interface LinkedPackage {
  name: string;
  /** The folders of its Gradle projects. There are none on iOS. */
  gradleProjects: string[];
}

function askExpo(command: string, platform: string): unknown {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(runScript('expo', 'bin/autolinking', args));
}

function librariesIn(config: ReactNativeConfig, platform: Platform): LinkedPackage[] {
  return Object.entries(config.dependencies).flatMap(([name, { platforms }]) => {
    const link = platforms[platform];
    return link ? [{ name, gradleProjects: link.sourceDir ? [link.sourceDir] : [] }] : [];
  });
}

/** The React Native libraries and the Expo modules that the native project links. */
export function linkedPackages(platform: Platform): LinkedPackage[] {
  const config = askExpo('react-native-config', platform) as ReactNativeConfig;
  const { modules } = askExpo('resolve', platform === 'ios' ? 'apple' : platform) as ExpoResolution;
  return [
    ...librariesIn(config, platform),
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      gradleProjects: projects.map(({ sourceDir }) => sourceDir),
    })),
  ];
}

/** The libraries that React Native's own command line finds, for `npm run android` and `ios`. */
export function librariesOfCli(platform: Platform): LinkedPackage[] {
  const output = runScript('react-native', 'cli.js', ['config', '--platform', platform]);
  return librariesIn(JSON.parse(output) as ReactNativeConfig, platform);
}
