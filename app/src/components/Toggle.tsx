import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, TOUCH_TARGET } from '../theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/**
 * A switch that moves only when its value does. The platform's own flips under the finger,
 * which would show a change to production that has not been confirmed yet.
 */
export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.muted,
    backgroundColor: palette.field,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
  },
  thumbOn: { backgroundColor: palette.onAccent },
}));
