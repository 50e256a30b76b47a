import type {PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {i18n} from '../i18n';
import type {PlatformServices} from '../platform';
import {darkTheme, lightTheme} from '../styles/theme';
import {ThemeContext} from '../styles/useTheme';
import {FileImportProvider} from './FileImportContext';
import {LaunchUrlProvider} from './LaunchUrlContext';
import {LayerStackProvider} from './LayerStackContext';
import {PermissionsProvider} from './PermissionsContext';
import {PlatformContext} from './PlatformContext';
import {ToastProvider} from './ToastContext';
import {TodayProvider} from './TodayContext';

/** The contexts that need no stored data. */
export function AppProviders({
  platform,
  children,
}: PropsWithChildren<{platform: PlatformServices}>) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{backgroundColor: theme.colors.background}}>
        <I18nextProvider i18n={i18n}>
          <PlatformContext value={platform}>
            <ThemeContext value={theme}>
              <TodayProvider>
                <ToastProvider>
                  <PermissionsProvider>
                    <FileImportProvider>
                      <LaunchUrlProvider>
                        <LayerStackProvider>{children}</LayerStackProvider>
                      </LaunchUrlProvider>
                    </FileImportProvider>
                  </PermissionsProvider>
                </ToastProvider>
              </TodayProvider>
            </ThemeContext>
          </PlatformContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
