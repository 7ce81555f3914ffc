import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './components/CrashBoundary';
import { KeyboardProvider } from './components/keyboard';
import { Toasts } from './components/Toasts';
import { AppLock } from './features/lock/AppLock';
import { Frame } from './navigation/Frame';
import { SignedInApp, useSignedInAppLoadedAhead } from './navigation/afterSignIn';
import { SignInStack } from './navigation/SignInStack';
import type { Backends } from './services/api/PlatformApi';
import { currentSession } from './session/sessionThunks';
import { startApp } from './session/startApp';
import { DeviceContext, useDeviceSelector, type DeviceStore } from './session/store';
import { palettes, SchemeContext } from './theme';
import { useWindowSetup } from './theme/useWindowSetup';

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
  const isReady = useWindowSetup(scheme, status !== 'restoring');
  useSignedInAppLoadedAhead();
  const session = status === 'signedIn' && currentSession();

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
        <AppLock>
          {isReady &&
            (session && owner ? (
              <CrashBoundary>
                <SignedInApp backends={backends} session={session} owner={owner} />
              </CrashBoundary>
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
