import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space, TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { OneLine } from './OneLine';

interface ScreenHeaderProps {
  title: string;
  /** A string, or a row of your own such as a status. */
  subtitle?: ReactNode;
  hideBack?: boolean;
  /** Buttons at the end of the bar. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, hideBack, children }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, hideBack && styles.withoutBack]}>
      {!hideBack && <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />}
      <View style={styles.titles}>
        <OneLine role="heading" aria-level={1} variant={subtitle ? 'heading' : 'title'}>
          {title}
        </OneLine>
        {typeof subtitle === 'string' ? (
          <OneLine variant="caption" color="muted">
            {subtitle}
          </OneLine>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: palette.page,
  },
  withoutBack: { paddingLeft: space.lg },
  titles: { flex: 1, paddingRight: space.xs },
}));
