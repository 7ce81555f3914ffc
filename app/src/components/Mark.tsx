import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme';

/** The app's mark: a prompt whose cursor is a pulse. */
export function Mark({ size }: { size: number }): ReactNode {
  const { accent, onAccent } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={11} fill={accent} />
      <Path
        d="M10 16l8 8-8 8M21 32h4l4-14 4 14h5"
        fill="none"
        stroke={onAccent}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
