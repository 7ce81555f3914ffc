import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  icon?: IconName;
  /** Drawn at the end of the title's row, or under a long title. */
  accessory?: ReactNode;
}

export function Card({ title, icon, accessory, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View {...props} style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <View style={styles.name}>
            {icon && <Icon name={icon} color={palette.accentText} />}
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
          </View>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1, minWidth: 0 },
}));
