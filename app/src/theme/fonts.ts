import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import Feather from '@expo/vector-icons/Feather';
import { MONO_FONT } from './measures';

export const fonts = { ...Feather.font, [MONO_FONT]: JetBrainsMono_400Regular };
