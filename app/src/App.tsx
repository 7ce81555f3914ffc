import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AccountScope } from './account/AccountScope';
import { ConfirmProvider } from './components/Confirm';
import { KeyboardProvider } from './components/keyboard';
import { SheetHost } from './components/Sheet';
import { Toasts } from './components/Toasts';
import { AppLock } from './features/lock/AppLock';
import { LockOffer } from './features/lock/LockSetting';
import { Shell } from './navigation/Shell';
import { SignInStack } from './navigation/SignInStack';
import type { Backends } from './services/api/PlatformApi';
import { useFontsReady } from './services/useFontsReady';
import { useWindowChrome } from './services/useWindowChrome';
import { currentSession } from './session/sessionThunks';
import { startApp } from './session/startApp';
import { DeviceContext, useDeviceSelector, useOfflineLabel, type DeviceStore } from './session/store';
import { palettes, SchemeContext } from './theme';

export function App({ backends, store }: { backends: Backends; store: DeviceStore }): ReactNode {
  useEffect(() => startApp(store, backends), [store, backends]);
  return (
    <Provider store={store} context={DeviceContext}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Window backends={backends} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

function Window({ backends }: { backends: Backends }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useDeviceSelector((state) => state.preferences.colorScheme) ?? systemScheme;
  const status = useDeviceSelector((state) => state.session.status);
  const owner = useDeviceSelector((state) => state.session.owner);
  const isReady = useFontsReady() && status !== 'restoring';
  useWindowChrome(scheme, isReady);
  const session = status === 'signedIn' && currentSession();

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
        <AppLock>
          {isReady &&
            (session && owner ? (
              <AccountScope backends={backends} session={session} owner={owner}>
                <Frame>
                  <Shell />
                  <LockOffer />
                </Frame>
              </AccountScope>
            ) : (
              <Frame>
                <SignInStack />
              </Frame>
            ))}
          <Toasts />
        </AppLock>
      </View>
    </SchemeContext>
  );
}

/** Keeps screens clear of the notch, and hosts their sheets and questions, which go when the session does. */
function Frame({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const offlineLabel = useOfflineLabel();
  return (
    <SheetHost>
      <View style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <ConfirmProvider offlineLabel={offlineLabel}>{children}</ConfirmProvider>
      </View>
    </SheetHost>
  );
}
