import Feather from '@expo/vector-icons/Feather';
import monoFont from '../../assets/JetBrainsMono-NoLigatures.ttf';
import { MONO_FONT } from './measures';

/** React Native drops the style that turns ligatures off, so the usual font would draw `!=` as one sign. */
export const fonts = { ...Feather.font, [MONO_FONT]: monoFont };
