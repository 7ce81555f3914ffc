import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../theme';

const NARROWEST_COLUMN = 360;

/** Stacks of cards, side by side where each gets about a phone's width, and else one under the other. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = NARROWEST_COLUMN * useWindowDimensions().fontScale;
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: space.md },
});
