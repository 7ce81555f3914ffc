import type { ReactNode } from 'react';
import { Text } from '../../components/Text';
import { useNow } from '../../services/time';
import { makeStyles, space } from '../../theme';
import type { ConsoleState } from './consoleState';
import { formatElapsed, timeLeftToWarnOf } from './statusWords';

export function TimeLimitWarning({ state }: { state: ConsoleState }): ReactNode {
  const styles = useStyles();
  const timeLeft = timeLeftToWarnOf(state, useNow(1000));
  if (timeLeft === undefined) return null;
  return (
    <Text role="timer" variant="caption" color="caution" style={styles.strip}>
      {`The time limit stops this dyno in ${formatElapsed(timeLeft)}`}
    </Text>
  );
}

const useStyles = makeStyles((palette) => ({
  strip: {
    padding: space.xs,
    textAlign: 'center',
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    backgroundColor: palette.tones.caution.fill,
  },
}));
