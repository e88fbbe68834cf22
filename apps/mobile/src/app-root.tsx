import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialogHost } from '@/components/common/confirm-dialog';
import { ErrorBoundary } from '@/components/common/error-boundary';
import { iconFont } from '@/components/common/icon';
import { ToastHost } from '@/components/common/toasts';
import { TapShield } from '@/components/common/touchable';
import { buildSettings } from '@/constants/build-settings';
import { columnWidth, softShadow } from '@/constants/theme';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { useSystemAppearance } from '@/hooks/use-system-appearance';
import { useDeviceLanguage } from '@/hooks/use-translation';
import { AppNavigation } from '@/navigation/app-navigation';
import { watchAppLifecycle } from '@/services/app-lifecycle';
import { startCrashReports } from '@/services/crash-reports';
import { startInstalledWebApp } from '@/services/installed-web-app';
import { queryClient } from '@/services/queries';
import { restoreSession } from '@/services/session-flow';
import { useSession } from '@/stores/session';

startCrashReports(buildSettings.sentryDsn);
startInstalledWebApp();
void SplashScreen.preventAutoHideAsync();

const fonts = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
  ...iconFont,
};
const widestPhone = 600;

export function AppRoot(): ReactElement {
  const palette = usePalette();
  const scheme = useScheme();
  const wide = useWindowDimensions().width > widestPhone;
  const [fontsLoaded, fontError] = useFonts(fonts);
  const restored = useSession((state) => state.status !== 'starting');
  const ready = restored && (fontsLoaded || fontError !== null);

  useSystemAppearance();
  useDeviceLanguage();
  useEffect(() => {
    void restoreSession();
    return watchAppLifecycle();
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: wide ? palette.card : palette.page }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <KeyboardAvoidingView
            role="main"
            behavior="padding"
            style={[
              styles.fill,
              wide && styles.column,
              { backgroundColor: palette.page, borderColor: palette.hairline },
            ]}
          >
            {ready && (
              <ErrorBoundary>
                <AppNavigation />
              </ErrorBoundary>
            )}
            <ConfirmDialogHost />
            <ToastHost />
          </KeyboardAvoidingView>
        </QueryClientProvider>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  column: {
    ...softShadow,
    alignSelf: 'center',
    width: columnWidth,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
});
