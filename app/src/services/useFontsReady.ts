import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import monoFont from '../../assets/JetBrainsMono-NoLigatures.ttf';
import { MONO_FONT } from '../theme';

/** React Native drops the style that turns ligatures off, so the usual font would draw `!=` as one sign. */
const fonts = { ...Feather.font, [MONO_FONT]: monoFont };

/** Native text keeps the font it was first drawn in, so the first frame waits for them. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(fonts);
  return loaded || error !== null;
}
