import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { palettes, type ColorScheme } from '../theme/palette';

void preventAutoHideAsync();

/** Dresses what the system draws around the app, and keeps the splash up until there is a screen to show. */
export function useWindowChrome(scheme: ColorScheme, isReady: boolean): void {
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
}
