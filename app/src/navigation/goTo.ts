import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { stackFor, type OfApp, type Place, type ShellRoutes } from './routes';

export const shellNavigation = createNavigationContainerRef<ShellRoutes>();

/**
 * Opens any screen from any other, as the list pane, the tabs and links do. Screens that the old and new stacks
 * share stay mounted. The others are removed, which lets an open console ask before it closes.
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
