import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { makeStyles, radius, space, TOUCH_TARGET, usePalette } from '../../../theme';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName | undefined;
  chosen?: boolean;
}

/** A chip looks small, and its touch target has the full size. */
export function Chip({ label, icon, chosen, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        <Text numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={palette.text} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.field,
  },
  chosen: { borderColor: palette.accentText },
  label: { flexShrink: 1 },
}));
