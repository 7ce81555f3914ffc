import { useEffect, type ComponentType } from 'react';
import { lazyComponent, type LazyComponent } from '../components/lazyComponent';
import { ScreenHeader } from '../components/ScreenHeader';
import { MONO_FONT } from '../theme';
import type { screens as nativeScreens } from './screens';

function lazyScreen<Props extends object>(
  download: () => Promise<ComponentType<Props>>,
): LazyComponent<Props> {
  return lazyComponent(download, <ScreenHeader title="" />);
}

/** Each screen is a script of its own. They are listed in the order in which they are loaded ahead. */
export const screens = {
  AppDetail: lazyScreen(async () => (await import('../screens/AppDetailScreen')).AppDetailScreen),
  Logs: lazyScreen(async () => (await import('../screens/LogsScreen')).LogsScreen),
  Console: lazyScreen(async () => (await import('../screens/ConsoleScreen')).ConsoleScreen),
  Releases: lazyScreen(async () => (await import('../screens/ReleasesScreen')).ReleasesScreen),
  Config: lazyScreen(async () => (await import('../screens/ConfigScreen')).ConfigScreen),
  Scale: lazyScreen(async () => (await import('../screens/ScaleScreen')).ScaleScreen),
  Settings: lazyScreen(async () => (await import('../screens/SettingsScreen')).SettingsScreen),
} satisfies Record<keyof typeof nativeScreens, unknown>;

/** The first screen has the link and the processor to itself for this long. */
const HEAD_START_MS = 1000;

/** Loads every screen soon after the first one shows, so that no tap waits for a download. */
export function useScreensLoadedAhead(): void {
  useEffect(() => {
    document.fonts.load(`1em ${MONO_FONT}`).catch(() => {});
    const timer = setTimeout(async () => {
      for (const screen of Object.values(screens)) await screen.loadAhead();
    }, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
}
