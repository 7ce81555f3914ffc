import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space, TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { OneLine } from './OneLine';
import { ShownAppContext, StagePill } from './StagePill';

interface ScreenHeaderProps {
  title: string;
  /** A string, or a row of your own such as a status. */
  subtitle?: ReactNode;
  hideBack?: boolean;
  /** For a screen whose Back first closes a part of it. */
  onBack?: () => void;
  /** Buttons at the end of the bar. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, hideBack, onBack, children }: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const stage = use(ShownAppContext)?.stage;
  return (
    <View style={[styles.bar, hideBack && styles.withoutBack]}>
      {!hideBack && (
        <IconButton icon="chevron-left" label="Back" onPress={onBack ?? (() => navigation.goBack())} />
      )}
      <View style={styles.titles}>
        <OneLine role="heading" aria-level={1} variant={subtitle ? 'heading' : 'title'}>
          {title}
        </OneLine>
        <View style={styles.subtitleRow}>
          {stage && <StagePill stage={stage} />}
          <View style={styles.subtitle}>
            {typeof subtitle === 'string' ? (
              <OneLine variant="caption" color="muted">
                {subtitle}
              </OneLine>
            ) : (
              subtitle
            )}
          </View>
        </View>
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
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  subtitle: { flex: 1 },
  titles: { flex: 1, paddingRight: space.xs },
}));
