import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { stackFor, type Place, type ShellRoutes } from './routes';

export const shellNavigation = createNavigationContainerRef<ShellRoutes>();

/**
 * Goes anywhere from anywhere, as the list pane, the tabs and links do. Screens that both stacks
 * share stay mounted. The others are removed, and so get to ask first.
 */
export function goTo(place: Place): void {
  shellNavigation.dispatch((state) => {
    const routes = stackFor(place).map((wanted, depth) => {
      const shown = state.routes[depth];
      const isSame =
        shown?.name === wanted.name && (shown.params as Place['params'])?.appName === wanted.params?.appName;
      return isSame ? { ...wanted, key: shown.key } : wanted;
    });
    return CommonActions.reset({ index: routes.length - 1, routes });
  });
}
