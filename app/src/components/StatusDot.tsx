import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette, type Tone } from '../theme';

/** Always stands beside a word for the same state, since colour alone tells some users nothing. */
export function StatusDot({ tone }: { tone?: Tone | undefined }): ReactNode {
  const palette = usePalette();
  return <View style={[styles.dot, { backgroundColor: tone ? palette.tones[tone].dot : palette.muted }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
