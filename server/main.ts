import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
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
  const log = pino(process.stdout);
  const app = await buildApp(estimate, settings, log);

  closeWithGrace({ delay: GRACE_MS }, async ({ signal, err }) => {
    log[err ? 'error' : 'info']({ signal, err }, 'Stopping');
    await app.close();
  });
  const address = await app.listen({ host: settings.HOST, port: settings.PORT });
  log.info(`Server listening at ${address}`);
}

start().catch((error: Error) => {
  console.error(`The shipping server cannot start.\n${error.message}`);
  process.exit(1);
});
