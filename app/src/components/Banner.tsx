import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TOUCH_TARGET, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'info',
  caution: 'alert-triangle',
  danger: 'alert-circle',
  healthy: 'check-circle',
};

interface BannerProps {
  tone: Tone;
  title?: string | undefined;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void; disabled?: boolean } | undefined;
  style?: StyleProp<ViewStyle>;
}

/** An inline message, shown in full however long it is. */
export function Banner({ tone, title, message, icon, action, style }: BannerProps): ReactNode {
  const { text: color, fill } = usePalette().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill }, style]}
    >
      <Icon name={icon ?? toneIcons[tone]} color={color} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text color={tone}>{message}</Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} disabled={action.disabled} style={styles.action}>
          <Text variant="label" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, paddingVertical: space.md },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
