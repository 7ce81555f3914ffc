import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme';
import { mark } from '../theme/mark';

export function Mark({ size }: { size: number }): ReactNode {
  const { accent, onAccent } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${mark.side} ${mark.side}`}>
      <Rect width={mark.side} height={mark.side} rx={mark.cornerRadius} fill={accent} />
      <Path
        d={mark.path}
        fill="none"
        stroke={onAccent}
        strokeWidth={mark.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
