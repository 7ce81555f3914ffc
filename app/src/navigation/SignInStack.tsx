import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SignInScreen } from '../screens/SignInScreen';
import { TwoFactorScreen } from '../screens/TwoFactorScreen';
import { useDeviceSelector } from '../session/store';
import type { SignInRoutes } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInStack(): ReactNode {
  const challenged = useDeviceSelector((state) => state.session.challenge !== undefined);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => 'Sign in to Heroku Management' }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {challenged ? (
          <Stack.Screen name="TwoFactor" component={TwoFactorScreen} />
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
