import { AppDetailScreen } from '../screens/AppDetailScreen';
import { ConsoleScreen } from '../screens/ConsoleScreen';
import { LogsScreen } from '../screens/LogsScreen';
import { ReleasesScreen } from '../screens/ReleasesScreen';
import { ConfigScreen } from '../screens/ConfigScreen';
import { ScaleScreen } from '../screens/ScaleScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

/** The screens beyond the app list. Add a new one to screens.web.tsx too. */
export const screens = {
  AppDetail: AppDetailScreen,
  Logs: LogsScreen,
  Console: ConsoleScreen,
  Releases: ReleasesScreen,
  Config: ConfigScreen,
  Scale: ScaleScreen,
  Settings: SettingsScreen,
};

/** A native build holds every screen, so there is nothing to load. */
export function useScreensLoadedAhead(): void {}
