import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { stackFor, type OfApp, type Place, type ShellRoutes } from './routes';

export const shellNavigation = createNavigationContainerRef<ShellRoutes>();

/**
 * Goes anywhere from anywhere, as the list pane, the tabs and links do. Screens that both stacks
 * share stay mounted. The others are removed, and so get to ask first.
 */
export function goTo(place: Place): void {
  shellNavigation.dispatch((state) => {
    const routes = stackFor(place).map((wanted, depth) => {
      const shown = state.routes[depth];
      const { appName, appId } = (shown?.params ?? {}) as Partial<OfApp>;
      const { appName: wantedName, appId: wantedId = appId } = wanted.params ?? {};
      const isSame = shown?.name === wanted.name && appName === wantedName && appId === wantedId;
      return isSame ? shown : { ...wanted, key: `${wanted.name}-${nanoid()}` };
    });
    // The stack keeps its own key, or a browser would get no history entry and its Back would leave the app.
    return CommonActions.reset({ ...state, index: routes.length - 1, routes });
  });
}
