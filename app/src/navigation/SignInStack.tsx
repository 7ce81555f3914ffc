import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { SignInScreen } from '../screens/SignInScreen';
import { TwoFactorScreen } from '../screens/TwoFactorScreen';
import { useInForeground } from '../services/foreground';
import { checkBackend } from '../session/signInThunks';
import { useDeviceDispatch, useDeviceSelector } from '../session/store';
import type { SignInRoutes } from './routes';
import { useNavigationTheme, useScreenOptions } from './stackOptions';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInStack(): ReactNode {
  const challenged = useDeviceSelector((state) => state.session.challenge !== undefined);
  const dispatch = useDeviceDispatch();
  const backendUrl = useDeviceSelector((state) => state.session.backendUrl);
  const reach = useDeviceSelector((state) => state.connectivity.reach);
  const inForeground = useInForeground();

  // The backend's answer also clears "Can't reach the backend", on either screen.
  useEffect(() => {
    if (backendUrl && inForeground) void dispatch(checkBackend());
  }, [dispatch, backendUrl, inForeground, reach]);

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => 'Sign in to Heroku Management' }}
    >
      <Stack.Navigator screenOptions={useScreenOptions()}>
        {challenged ? (
          <Stack.Screen name="TwoFactor" component={TwoFactorScreen} />
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
