// The root component: loads the fonts, starts the store and provides theme and language.
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createLocale } from './Language/locale';
import { LocaleProvider } from './Language/LocaleProvider';
import { ICON_FONT_SOURCES } from './Pages/Components/Icon';
import { showToast, ToastHost } from './Pages/Components/Toast';
import { useAsync } from './Pages/Hooks/useAsync';
import { AppContext, useActionListener, useAppDispatch, useAppSelector } from './Redux/hooks';
import { writeFailed } from './Redux/persistence';
import { selectLocale } from './Redux/slices/preferences';
import { watchDevice } from './Redux/thunks/watchDevice';
import type { Services } from './Services/Services';
import { startApp } from './start';
import { FONT_SOURCES } from './Theme/fonts';
import { ThemeProvider } from './Theme/ThemeProvider';

// Imported here, the screens' code is evaluated while the database and the fonts load on other threads.
async function importRootScreens() {
  const [{ Navigation }, { DatabaseErrorPage }] = await Promise.all([
    import('./Navigation'),
    import('./Pages/DatabaseErrorPage/DatabaseErrorPage'),
  ]);
  return { Navigation, DatabaseErrorPage };
}

function StartedApp({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const { theme, accent, fontScale } = useAppSelector((state) => state.preferences);
  const locale = useAppSelector(selectLocale);

  useEffect(() => dispatch(watchDevice()), [dispatch]);
  useActionListener(writeFailed, () => showToast(locale.t('common.saveFailed')));

  return (
    <ThemeProvider choice={theme} accent={accent} fontScale={fontScale}>
      <LocaleProvider locale={locale}>
        {children}
        <ToastHost />
      </LocaleProvider>
    </ThemeProvider>
  );
}

interface Props {
  services: Services;
}

export function App({ services }: Props) {
  const app = useAsync(useCallback(() => startApp(services), [services]));
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCES });
  const screens = useAsync(importRootScreens).data;
  const canRender = screens !== undefined && (areFontsLoaded || fontError !== null);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      {canRender && app.status === 'ready' && (
        <AppContext value={app.data}>
          <Provider store={app.data.store}>
            <StartedApp>
              <screens.Navigation onReady={hideSplashScreen} />
            </StartedApp>
          </Provider>
        </AppContext>
      )}
      {canRender && app.status === 'failed' && (
        <ThemeProvider choice="system" accent="teal" fontScale={1}>
          <LocaleProvider locale={createLocale(services.device.getLanguage(), false)}>
            <screens.DatabaseErrorPage
              error={app.error}
              sqlFile={services.sqlFile}
              onRetry={app.reload}
              onReady={hideSplashScreen}
            />
          </LocaleProvider>
        </ThemeProvider>
      )}
    </SafeAreaProvider>
  );
}
