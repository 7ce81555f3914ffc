import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import monoFont from '../../assets/JetBrainsMono-NoLigatures.ttf';
import { ICON_FONT, MONO_FONT } from './measures';

/** React Native drops the style that turns ligatures off, so the usual JetBrains Mono would draw `!=` as one sign. */
export const fonts = { [ICON_FONT]: iconFont, [MONO_FONT]: monoFont };
