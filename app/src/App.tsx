import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from './components/Confirm';
import { Toasts } from './components/Toasts';
import { Shell } from './navigation/Shell';
import { SignInStack } from './navigation/SignInStack';
import { PlatformApiContext } from './services/api/context';
import type { PlatformApi } from './services/api/PlatformApi';
import { useFontsReady } from './services/useFontsReady';
import type { AppStore } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { startApp } from './store/startApp';
import { palettes, SchemeContext } from './theme';

export function App({ api, store }: { api: PlatformApi; store: AppStore }): ReactNode {
  useEffect(() => startApp(store, api), [store, api]);
  return (
    <Provider store={store}>
      <PlatformApiContext value={api}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <Window />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PlatformApiContext>
    </Provider>
  );
}

function Window(): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useAppSelector((state) => state.preferences.colorScheme) ?? systemScheme;
  const status = useAppSelector((state) => state.session.status);
  const fontsReady = useFontsReady();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <View
          style={{
            flex: 1,
            paddingTop: top,
            paddingLeft: left,
            paddingRight: right,
            backgroundColor: palettes[scheme].page,
          }}
        >
          {fontsReady && status !== 'restoring' && (
            // Keyed, so that a question does not outlive the session that it was asked in.
            <ConfirmProvider key={status}>
              {status === 'signedIn' ? <Shell /> : <SignInStack />}
            </ConfirmProvider>
          )}
        </View>
      </BottomSheetModalProvider>
      <Toasts />
    </SchemeContext>
  );
}
