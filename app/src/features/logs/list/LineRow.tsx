import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { MONO_FONT, pressedStyle, usePalette } from '../../../theme';
import { inkColours, ROW, rowColours, type LineRowProps } from './rowLook';

export function LineRow({ spans, level, marked, label, onPress }: LineRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      testID="log-line"
      aria-label={label}
      aria-selected={marked}
      onPress={onPress}
      style={({ pressed }) => [styles.row, rowColours(palette, level, marked), pressed && pressedStyle]}
    >
      <Text style={styles.text}>
        {spans.map(({ text, ink }, index) => (
          <Text key={index} style={inkColours(palette, ink)}>
            {text}
          </Text>
        ))}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW.lineHeight + 2 * ROW.padding,
    paddingVertical: ROW.padding,
    paddingLeft: ROW.inset - ROW.stripe,
    paddingRight: ROW.inset,
    borderLeftWidth: ROW.stripe,
  },
  text: { fontFamily: MONO_FONT, fontSize: ROW.fontSize, lineHeight: ROW.lineHeight },
});
