import { version } from '../../package.json';
import type { DeviceService } from '../../src/services/device/types';

export const browserDevice: DeviceService = {
  appVersion: version,
  languageTags: () => navigator.languages,
  now: () => new Date().toISOString(),
  newId: () => crypto.randomUUID(),
};
