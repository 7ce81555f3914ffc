import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from './components/Confirm';
import { KeyboardProvider } from './components/keyboard';
import { SheetHost } from './components/Sheet';
import { Toasts } from './components/Toasts';
import { Shell } from './navigation/Shell';
import { SignInStack } from './navigation/SignInStack';
import { PlatformApiContext } from './services/api/context';
import type { PlatformApi } from './services/api/PlatformApi';
import { useFontsReady } from './services/useFontsReady';
import { useWindowChrome } from './services/useWindowChrome';
import type { AppStore } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { startApp } from './store/startApp';
import { palettes, SchemeContext } from './theme';

export function App({ api, store }: { api: PlatformApi; store: AppStore }): ReactNode {
  useEffect(() => startApp(store, api), [store, api]);
  return (
    <Provider store={store}>
      <PlatformApiContext value={api}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Window />
          </KeyboardProvider>
        </SafeAreaProvider>
      </PlatformApiContext>
    </Provider>
  );
}

function Window(): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useAppSelector((state) => state.preferences.colorScheme) ?? systemScheme;
  const status = useAppSelector((state) => state.session.status);
  const isReady = useFontsReady() && status !== 'restoring';
  useWindowChrome(scheme, isReady);
  const { top, left, right } = useSafeAreaInsets();

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SheetHost>
        <View
          style={{
            flex: 1,
            paddingTop: top,
            paddingLeft: left,
            paddingRight: right,
            backgroundColor: palettes[scheme].page,
          }}
        >
          {isReady && (
            // Keyed, so that a question does not outlive the session that it was asked in.
            <ConfirmProvider key={status}>
              {status === 'signedIn' ? <Shell /> : <SignInStack />}
            </ConfirmProvider>
          )}
        </View>
      </SheetHost>
      <Toasts />
    </SchemeContext>
  );
}
