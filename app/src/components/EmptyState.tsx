import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, radius, space, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  /** A spinner is shown when there is no icon. */
  icon?: IconName;
  title: string;
  message?: string | undefined;
  /** These are the buttons for what the user can do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const color = usePalette().accentText;
  return (
    <View style={styles.state}>
      <View style={styles.halo}>
        {icon ? (
          <Icon name={icon} size={24} color={color} />
        ) : (
          <ActivityIndicator aria-hidden color={color} />
        )}
      </View>
      <Text variant="heading" style={styles.words}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" style={styles.words}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  halo: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.field,
  },
  words: { maxWidth: 360, textAlign: 'center' },
}));
