import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CrashGuard } from './src/components/CrashGuard';
import { QuestionHost } from './src/components/QuestionHost';
import { ToastHost } from './src/components/ToastHost';
import { AppContext } from './src/context/AppContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { TidykinApp } from './src/sync/createApp';
import { buildTheme, ThemeContext } from './src/theme';

/** The entry point makes `app` and starts it, since background work needs it too. */
export default function App({ app }: { app: TidykinApp }) {
  const { core, language } = app;
  const locale = useStore(language.active);
  const knowsAccess = useStore(
    core.book,
    book => book.access !== undefined || book.status === 'failed',
  );
  const choice = useStore(core.settings, settings => settings.theme);
  const systemScheme = useColorScheme();
  const dark = (choice === 'system' ? systemScheme : choice) === 'dark';
  const rtl = locale?.rtl ?? false;
  const theme = useMemo(() => buildTheme(dark, rtl), [dark, rtl]);

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: theme.colors.background }}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={app}>
          <QueryClientProvider client={core.cloud.queryClient}>
            <I18nextProvider i18n={language.i18n}>
              <ThemeContext value={theme}>
                <CrashGuard>
                  <ToastHost>
                    <QuestionHost>
                      {locale && knowsAccess && <RootNavigator />}
                    </QuestionHost>
                  </ToastHost>
                </CrashGuard>
              </ThemeContext>
            </I18nextProvider>
          </QueryClientProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
