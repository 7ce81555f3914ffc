import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  /** A pill with no tone is outlined. */
  tone?: Tone | undefined;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const colors = tone && palette.tones[tone];
  const color = colors?.text ?? palette.muted;
  return (
    <View style={[styles.pill, colors && { backgroundColor: colors.fill, borderColor: colors.fill }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  label: { fontWeight: '600' },
}));
