import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { ICON_FONT, usePalette } from '../theme';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/**
 * An icon is decoration, so the control or text beside it carries the name. The library's own component would add
 * its font loader to the web app's first download.
 */
export function Icon({ name, size = 18, color }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{
        minWidth: size,
        fontFamily: ICON_FONT,
        fontSize: size,
        fontWeight: 'normal',
        color: color ?? palette.text,
      }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
