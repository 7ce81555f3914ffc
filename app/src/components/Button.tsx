import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, usePalette, type Palette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonLook = 'primary' | 'plain' | 'link' | Tone;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: ButtonLook;
  icon?: IconName;
  busy?: boolean;
  /** Disables the button and says why, as in "Offline". */
  blockedBy?: string | undefined;
}

function colorsFor(look: ButtonLook, palette: Palette): { text: string; fill: string } {
  if (look === 'primary') return { text: palette.onAccent, fill: palette.accent };
  if (look === 'plain') return { text: palette.text, fill: palette.field };
  if (look === 'link') return { text: palette.accentText, fill: 'transparent' };
  return palette.tones[look];
}

export function Button({
  label,
  look = 'primary',
  icon,
  busy,
  blockedBy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { text, fill } = colorsFor(look, usePalette());
  return (
    <Touchable
      aria-label={blockedBy ? `${label}, ${blockedBy}` : label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy || blockedBy !== undefined}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={text} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <View style={styles.words}>
        <Text variant="label" style={[styles.centred, { color: text }]}>
          {label}
        </Text>
        {blockedBy !== undefined && (
          <Text variant="caption" style={[styles.centred, { color: text }]}>
            {blockedBy}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  words: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
