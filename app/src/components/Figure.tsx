import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextColor } from './Text';

interface FigureProps {
  label: string;
  value: string | number;
  color?: TextColor;
}

/** A big number under its name. */
export function Figure({ label, value, color }: FigureProps): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="figure" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, gap: 2 } });
