import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CrashBoundary } from '../components/CrashBoundary';
import { screensWithKeyRows, useCountedIn } from '../components/MountCount';
import { ScreenHeader } from '../components/ScreenHeader';
import { OpenApp } from '../features/apps/OpenApp';
import { UnsettledChanges } from '../features/changes/UnsettledChanges';
import { AppsScreen } from '../screens/AppsScreen';
import { onLinkOpened } from '../services/links';
import { useDeviceDispatch, useDeviceSelector } from '../session/store';
import { makeStyles, useLayout } from '../theme';
import { goTo, shellNavigation } from './goTo';
import { HomePane } from './HomePane';
import { screenShown } from './placeSlice';
import { linkConfig, pathOfState, placeAt, stateForPath, type Place, type ShellRoutes } from './routes';
import { screens, useScreensLoadedAhead } from './screens';
import { useNavigationTheme, useScreenOptions } from './stackOptions';

const Stack = createNativeStackNavigator<ShellRoutes>();

/** Keeps the browser's address and history in step. Links on a phone go through `goTo` instead. */
const linking: LinkingOptions<ShellRoutes> = {
  prefixes: [],
  config: linkConfig,
  getStateFromPath: stateForPath,
  getPathFromState: pathOfState,
  getActionFromState: () => undefined,
  getInitialURL: () => null,
  subscribe: () => undefined,
};

const APP_NAME = 'Heroku Management';

function guardScreen({ route, children }: { route: object; children: ReactNode }): ReactElement {
  const { params } = route as Place;
  return (
    <CrashBoundary header={<ScreenHeader title="Something went wrong" />}>
      {params ? <OpenApp {...params}>{children}</OpenApp> : children}
    </CrashBoundary>
  );
}

/** The signed-in app: one stack, mounted once, with the app list beside it where there is room. */
export function Shell(): ReactNode {
  const styles = useStyles();
  const dispatch = useDeviceDispatch();
  const { regular, short } = useLayout();
  const path = useDeviceSelector((state) => state.place.path);
  const [initialState] = useState(() => stateForPath(path));
  const [place, setPlace] = useState(() => placeAt(path));
  const takesWholeWindow = short && (place?.name === 'Logs' || place?.name === 'Console');
  useScreensLoadedAhead();
  useCountedIn(screensWithKeyRows, place?.name === 'Console');

  useEffect(
    () =>
      onLinkOpened((linkPath) => {
        const linked = placeAt(linkPath);
        if (linked) goTo(linked);
      }),
    [],
  );

  return (
    <NavigationContainer
      ref={shellNavigation}
      theme={useNavigationTheme()}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: (_, route) => (route as Place | undefined)?.params?.appName ?? APP_NAME }}
      onStateChange={(state) => {
        if (!state) return;
        setPlace(state.routes.at(-1) as Place);
        dispatch(screenShown(pathOfState(state)));
      }}
    >
      <UnsettledChanges />
      <View role="main" style={styles.panes}>
        {regular && (
          <View style={[styles.listPane, takesWholeWindow && styles.hidden]}>
            <HomePane
              activeTab={place?.name === 'Settings' ? 'Settings' : 'Apps'}
              chosenApp={place?.params?.appId}
            />
          </View>
        )}
        <View style={styles.stackPane}>
          <Stack.Navigator screenLayout={guardScreen} screenOptions={useScreenOptions()}>
            <Stack.Screen name="Apps" component={AppsScreen} />
            <Stack.Screen name="Settings" component={screens.Settings} options={{ animation: 'none' }} />
            <Stack.Screen
              name="AppDetail"
              component={screens.AppDetail}
              options={{ animation: regular ? 'none' : 'default' }}
            />
            <Stack.Screen name="Logs" component={screens.Logs} />
            <Stack.Screen name="Console" component={screens.Console} />
            <Stack.Screen name="Scale" component={screens.Scale} />
            <Stack.Screen name="Releases" component={screens.Releases} />
            <Stack.Screen name="Config" component={screens.Config} />
          </Stack.Navigator>
        </View>
      </View>
    </NavigationContainer>
  );
}

const useStyles = makeStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '34%',
    minWidth: 300,
    maxWidth: 380,
    borderRightWidth: 1,
    borderRightColor: palette.divider,
  },
  hidden: { display: 'none' },
  stackPane: { flex: 1 },
}));
