import {
  getPathFromState,
  getStateFromPath,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { AppReference } from '@heroku-management/contract';

/** The name is for the address bar. The id is absent only until a link's name has been looked up. */
export type OfApp = { appName: string; appId?: string | undefined };

export type ShellRoutes = {
  Apps: undefined;
  Settings: undefined;
  AppDetail: OfApp;
  /** Either of the two narrows the lines that the screen opens on. */
  Logs: OfApp & { dyno?: string; finding?: string };
  Console: OfApp;
  Scale: OfApp;
  Releases: OfApp;
  Config: OfApp;
};

export type SignInRoutes = {
  SignIn: undefined;
  TwoFactor: undefined;
};

export type ScreenProps<Name extends keyof ShellRoutes> = NativeStackScreenProps<ShellRoutes, Name>;

export type Place = { name: keyof ShellRoutes; params?: OfApp };

export const linkConfig = {
  screens: {
    Apps: '',
    Settings: 'settings',
    AppDetail: 'app/:appName',
    Logs: 'app/:appName/logs',
    Console: 'app/:appName/console',
    Scale: 'app/:appName/scale',
    Releases: 'app/:appName/releases',
    Config: 'app/:appName/config',
  },
};

/** The screen that a path names. Only the app's name is taken from it, so a link can start no action. */
export function placeAt(path: string): Place | undefined {
  const route = getStateFromPath(
    path
      .trim()
      .toLowerCase()
      .replace(/[?#].*/s, '')
      .replaceAll('%', '_'),
    linkConfig,
  )?.routes.at(-1);
  if (!route) return undefined;
  const name = route.name as Place['name'];
  if (!route.params) return { name };
  const appName = AppReference.safeParse((route.params as OfApp).appName);
  return appName.success ? { name, params: { appName: appName.data } } : undefined;
}

/** The place with the screens that Back leads to beneath it. */
export function stackFor(place: Place = { name: 'Apps' }): Place[] {
  const beneath: Place[] =
    place.params && place.name !== 'AppDetail' ? [{ name: 'AppDetail', params: place.params }] : [];
  return place.name === 'Apps' ? [place] : [{ name: 'Apps' }, ...beneath, place];
}

export const stateForPath = (path: string): PartialState<NavigationState> => ({
  routes: stackFor(placeAt(path)),
});

/** A path holds the app's name and no other parameter. */
export const pathOfState = (state: Parameters<typeof getPathFromState>[0]): string =>
  getPathFromState(state, linkConfig).replace(/\?.*/, '');
