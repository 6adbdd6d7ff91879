import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { getVersion } from 'react-native-device-info';
import type { DeviceService } from './types';

export function createPhoneDevice(): DeviceService {
  return {
    appVersion: getVersion(),
    languageTags: () => getLocales().map((locale) => locale.languageTag),
    now: () => new Date().toISOString(),
    newId: randomUUID,
  };
}
