import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { layout } from './components/layout';
import { LanguageContext, useLocale } from './components/LocaleContext';
import { ProductImages } from './components/ProductImage';
import { useDeviceLanguage } from './components/useDeviceLanguage';
import type { ManufacturerFiles } from './db/manufacturer/manufacturer';
import { LoadingScreen } from './screens/launch/LoadingScreen';
import { StoppedScreen } from './screens/launch/StoppedScreen';
import { Navigation } from './screens/navigation/Navigation';
import type { Services } from './services/types';
import { useAppSelector } from './store/hooks';
import { openStore, type Launch } from './store/openStore';
import { selectSettings } from './store/settings/selectors';

interface Props {
  services: Services;
  files: ManufacturerFiles;
}

function OpenApp(): ReactElement {
  const deviceLanguage = useLocale().language;
  const language = useAppSelector((state) => selectSettings(state).language);
  const images = useAppSelector((state) => state.manufacturer.images);
  return (
    <LanguageContext value={language ?? deviceLanguage}>
      <ProductImages value={images}>
        <ErrorBoundary
          fallback={(retry) => <StoppedScreen cause={{ kind: 'crashed' }} onRetry={retry} />}
        >
          <Navigation />
        </ErrorBoundary>
      </ProductImages>
    </LanguageContext>
  );
}

function Launcher({ services, files }: Props): ReactNode {
  const [launch, setLaunch] = useState<Launch | null>(null);
  useEffect(() => {
    if (launch === null) void openStore(services, files).then(setLaunch);
  }, [launch, services, files]);

  if (launch === null) return <LoadingScreen />;
  if (launch.kind !== 'ready')
    return <StoppedScreen cause={launch} onRetry={() => setLaunch(null)} />;
  return (
    <Provider store={launch.store}>
      <OpenApp />
    </Provider>
  );
}

export function App(props: Props): ReactElement {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar barStyle="dark-content" />
          <LanguageContext value={useDeviceLanguage(props.services.device.languageTags)}>
            <Launcher {...props} />
          </LanguageContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
