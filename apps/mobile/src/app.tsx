import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PrivacyCover, RecoveryScreen, SessionProvider, useHiddenSplashScreen } from './features/shell';
import { RootNavigator } from './navigation/root-navigator';
import type { Platform } from './platform/ports/platform';
import { PlatformContext } from './platform/ports/platform-context';
import { ToastHost, useAppFonts, useTheme } from './ui';

function LoadedApp(): ReactElement {
  useHiddenSplashScreen();
  return <RootNavigator />;
}

function ThemedApp(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const areFontsReady = useAppFonts();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary FallbackComponent={RecoveryScreen}>
          <SessionProvider>{areFontsReady && <LoadedApp />}</SessionProvider>
        </ErrorBoundary>
        <ToastHost />
        <PrivacyCover />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ platform }: { platform: Platform }): ReactElement {
  return (
    <PlatformContext value={platform}>
      <ThemedApp />
    </PlatformContext>
  );
}
