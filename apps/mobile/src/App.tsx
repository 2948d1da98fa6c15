import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Direction, ToastHost } from './components/ui';
import { NoticeToasts } from './features/children/components/NoticeToasts';
import { FailureScreen } from './features/home/screens/FailureScreen';
import { AppContext, type AppServices } from './features/common/hooks/useApp';
import { LanguageProvider } from './localization/LanguageProvider';
import { AppNavigator } from './navigation/AppNavigator';
import type { Platform } from './platform/platform';
import { companionOf } from './sync/companionOf';
import { DarkContext, useTheme } from './theme';

interface AppProps {
  platform: Platform;
}

export function App({ platform }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LanguageProvider platform={platform}>
          <DarkContext value={useColorScheme() === 'dark'}>
            <Shell platform={platform} />
          </DarkContext>
        </LanguageProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Shell({ platform }: AppProps): ReactNode {
  const { i18n } = useTranslation();
  const { dark, colours } = useTheme();
  return (
    <Direction way={i18n.dir()} style={{ flex: 1, backgroundColor: colours.canvas }}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary FallbackComponent={FailureScreen}>
        <Screens platform={platform} />
      </ErrorBoundary>
      <ToastHost />
    </Direction>
  );
}

function Screens({ platform }: AppProps): ReactNode {
  const [services, setServices] = useState<AppServices | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    companionOf(platform).then((companion) => setServices({ platform, companion }), showBoundary);
  }, [platform, showBoundary]);

  return (
    services && (
      <AppContext value={services}>
        <AppNavigator />
        <NoticeToasts />
      </AppContext>
    )
  );
}
