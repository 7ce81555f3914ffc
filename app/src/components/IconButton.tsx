import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, TOUCH_TARGET, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Fills the button with the accent, for a mode that is on. */
  active?: boolean;
  busy?: boolean;
}

export function IconButton({ icon, label, active, busy, style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = active ? palette.onAccent : palette.text;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      style={[styles.button, active && styles.active, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : <Icon name={icon} size={20} color={color} />}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  active: { backgroundColor: palette.accent },
}));
