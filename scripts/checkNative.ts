/** Runs the steps of a native build that need no SDK, and fails if they miss a dependency. */
import { librariesOfCli, linkedPackages } from './native/autolinking';
import { runCodegen } from './native/codegen';
import { nativeDependencies } from './native/dependencies';
import { PLATFORMS, reportFaults } from './native/tools';

const dependencies = nativeDependencies();

for (const platform of PLATFORMS) {
  const linked = new Set(linkedPackages(platform).map(({ name }) => name));
  const knownToCli = new Set(librariesOfCli(platform).map(({ name }) => name));
  const generated = runCodegen(platform).filter((file) => file.endsWith('JSI.h'));

  const faults: string[] = [];
  for (const { name, isExpoModule, codegenName } of dependencies) {
    if (!linked.has(name)) faults.push(`${name} is not linked`);
    if (!isExpoModule && !knownToCli.has(name)) faults.push(`React Native's CLI misses ${name}`);
    if (codegenName && !generated.includes(`${codegenName}JSI.h`)) {
      faults.push(`codegen wrote nothing for ${name}`);
    }
  }

  console.log(`${platform}: ${linked.size} packages linked, ${generated.length} specs generated`);
  reportFaults(platform, faults);
}
