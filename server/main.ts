import closeWithGrace from 'close-with-grace';
import { parseConfig } from '../src/db/manufacturer/configSchema';
import configFile from '../src/db/manufacturer/config.json';
import { buildApp } from './app';
import { createEstimator } from './estimator';
import { loadGeodata } from './geo/geodata';
import { readSettings } from './settings';

/** How long requests under way get to finish after a signal to stop. */
const GRACE_MS = 10_000;

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const { originLng, originLat } = parseConfig(configFile).shipping;
  const estimate = createEstimator(loadGeodata(), [originLng, originLat]);
  const app = await buildApp(estimate, settings, process.stdout);

  closeWithGrace({ delay: GRACE_MS }, async ({ signal, err }) => {
    app.log[err ? 'error' : 'info']({ signal, err }, 'Stopping');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

start().catch((error: Error) => {
  console.error(`The shipping server cannot start.\n${error.message}`);
  process.exit(1);
});
