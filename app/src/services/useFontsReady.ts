import { useFonts } from 'expo-font';
import { fonts } from '../theme/fonts';

/** Native text keeps the font it was first drawn in, so the first frame waits for the fonts. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(fonts);
  return loaded || error !== null;
}
