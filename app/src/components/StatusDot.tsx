import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, type Tone } from '../theme';

/** Always stands beside a word for the same state, since colour alone tells some users nothing. With no tone it is a ring. */
export function StatusDot({ tone, size = 8 }: { tone?: Tone | undefined; size?: number }): ReactNode {
  const { tones, muted } = usePalette();
  const look = tone ? { backgroundColor: tones[tone].dot } : { borderWidth: 1, borderColor: muted };
  return <View style={[{ width: size, height: size, borderRadius: size / 2 }, look]} />;
}
