import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { preferredLanguage, type Language } from '../utils/locale/language';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Read again on each return to the app: Android changes language without restarting it. */
export function useDeviceLanguage(languageTags: () => readonly string[]): Language {
  return useSyncExternalStore(onAppStateChange, () => preferredLanguage(languageTags()));
}
