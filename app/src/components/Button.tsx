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

function colorsFor(look: ButtonLook | 'blocked', palette: Palette): { text: string; fill: string } {
  if (look === 'blocked') return { text: palette.muted, fill: 'transparent' };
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
  const palette = usePalette();
  const blocked = blockedBy !== undefined;
  const { text, fill } = colorsFor(blocked ? 'blocked' : look, palette);
  const borderColor = blocked || look === 'plain' ? palette.divider : fill;
  return (
    <Touchable
      aria-label={blockedBy ? `${label}, ${blockedBy}` : label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy || blocked}
      // Fading would make the reason unreadable.
      fadesWhenDisabled={!blocked}
      style={[styles.button, { backgroundColor: fill, borderColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={text} />
      ) : (
        icon && !blocked && <Icon name={icon} color={text} />
      )}
      <View style={styles.words}>
        <Text variant="label" style={[styles.centred, { color: text }]}>
          {label}
        </Text>
        {blocked && (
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
    minWidth: TOUCH_TARGET * 2.5,
    minHeight: TOUCH_TARGET + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs - 1,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  words: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
