import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { ErrorBoundary } from './components/common';
import { iconFont } from './components/ui/Icon';
import { KeyboardRoot } from './components/ui/Keyboard';
import { Toasts } from './components/ui/Toasts';
import { Translated } from './localization/useTranslation';
import { pathOfLink } from './navigation/links';
import { RootNavigator } from './navigation/RootNavigator';
import { openingLink, watchLinks } from './services/incomingLinks';
import { openStore } from './store';
import { nextPathSet } from './store/slices/session';
import { ThemeContext, themes } from './styles';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const store = useStartup();
  if (!store) return null;
  return (
    <Provider store={store}>
      <Themed>
        <Translated>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardRoot>
              <StatusBar style="light" />
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <Toasts />
            </KeyboardRoot>
          </SafeAreaProvider>
        </Translated>
      </Themed>
    </Provider>
  );
}

/** Gives the store once what was saved and the opening link are in it, then lifts the splash screen. */
function useStartup() {
  const [store, setStore] = useState(null);

  useEffect(() => {
    // A browser redraws the icons when their font arrives. A phone has it on disk, and would not.
    const font = loadAsync(iconFont).catch(console.warn);
    const starting = Promise.all([openStore(), openingLink(), Platform.OS !== 'web' && font]).then(
      ([opened, url]) => {
        const follow = (link) => {
          const path = pathOfLink(link);
          if (path && path !== 'sign-in') opened.store.dispatch(nextPathSet(path));
        };
        follow(url);
        const stopFollowing = watchLinks(follow);
        setStore(opened.store);
        SplashScreen.hideAsync();
        return [stopFollowing, opened.close];
      },
    );
    return () => void starting.then((stops) => stops.forEach((stop) => stop()));
  }, []);

  return store;
}

function Themed({ children }) {
  const chosen = useSelector((state) => state.preferences.theme);
  const system = useColorScheme();
  return <ThemeContext value={themes[chosen] ?? themes[system] ?? themes.light}>{children}</ThemeContext>;
}
