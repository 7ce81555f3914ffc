import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

interface RowProps extends ViewProps {
  /** Pushes the children to both ends. */
  spread?: boolean;
}

/** Children side by side, wrapping when large text leaves no room. */
export function Row({ spread, style, ...props }: RowProps): ReactNode {
  return <View {...props} style={[styles.row, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
});
