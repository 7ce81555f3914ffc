import { useFonts } from 'expo-font';
import { fonts } from '../theme/fonts';

/** A browser swaps a font in when it arrives, so nothing waits for it. */
export function useFontsReady(): boolean {
  useFonts(fonts);
  return true;
}
