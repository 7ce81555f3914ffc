import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../theme';

interface EvenRowProps {
  /** A child is at least this wide at the usual type size. */
  narrowest?: number;
  children: ReactNode;
}

/** Shares a row equally between its children, and stacks them where there is no room. A fragment is one column. */
export function EvenRow({ narrowest = 120, children }: EvenRowProps): ReactNode {
  const flexBasis = narrowest * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: space.md },
});
