import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { usePalette } from '../theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 18, color }: IconProps): ReactNode {
  const palette = usePalette();
  return <Feather aria-hidden name={name} size={size} color={color ?? palette.text} />;
}
