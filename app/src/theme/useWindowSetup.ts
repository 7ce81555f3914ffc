import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { fonts } from './fonts';
import { palettes, type ColorScheme } from './palette';

void preventAutoHideAsync();

/** Colours the window and loads the fonts. Says whether a screen may be drawn, and keeps the splash up until then. */
export function useWindowSetup(scheme: ColorScheme, hasScreen: boolean): boolean {
  // Native text keeps the font that it was first drawn in.
  const [fontsLoaded, fontError] = useFonts(fonts);
  const isReady = hasScreen && (fontsLoaded || fontError !== null);
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  return isReady;
}
