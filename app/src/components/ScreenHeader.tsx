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
  /** The subtitle runs under the buttons, where they would leave it too little room on a phone. */
  wideSubtitle?: boolean;
  hideBack?: boolean;
  /** Buttons at the end of the bar. */
  children?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactNode {
  const { title, subtitle, wideSubtitle, hideBack, children } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const stage = use(ShownAppContext)?.stage;
  const subtitleRow = (
    <View style={[styles.subtitleRow, wideSubtitle && styles.underButtons]}>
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
  );
  return (
    <>
      <View style={[styles.bar, hideBack && styles.withoutBack, wideSubtitle && styles.titleOnly]}>
        {!hideBack && <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />}
        <View style={styles.titles}>
          <OneLine role="heading" aria-level={1} variant={subtitle ? 'heading' : 'title'}>
            {title}
          </OneLine>
          {!wideSubtitle && subtitleRow}
        </View>
        {children}
      </View>
      {wideSubtitle && subtitleRow}
    </>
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
  titleOnly: { minHeight: TOUCH_TARGET },
  underButtons: {
    marginTop: -space.sm,
    paddingLeft: space.xs + TOUCH_TARGET,
    paddingRight: space.sm,
    paddingBottom: space.xs,
    pointerEvents: 'none',
  },
  subtitle: { flex: 1 },
  titles: { flex: 1, paddingRight: space.xs },
}));
