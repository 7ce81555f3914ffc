import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../theme';

const NARROWEST_CHILD = 120;

/** Shares a row equally between its children, and stacks them where large text leaves no room. */
export function EvenRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={{ flexGrow: 1, flexBasis: NARROWEST_CHILD * fontScale }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
