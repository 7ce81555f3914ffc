import { timeOf, type LogEntry } from '@heroku-management/loglines';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { StatusDot } from '../../../components/StatusDot';
import { Text } from '../../../components/Text';
import { formatAge, useNow } from '../../../services/time';
import { usePalette, type Tone } from '../../../theme';
import type { LogState } from '../stream/LogStream';
import { useLog } from '../stream/useLog';
import { useReadable } from './useReadable';

interface StreamStatusProps {
  /** How many lines had arrived when the view was paused. */
  pausedAt: number | undefined;
}

interface Wording {
  tone?: Tone;
  words: string;
  /** For a narrow bar. The words must not wrap, since a taller bar would move the lines. */
  brief?: string;
}

const WORDINGS: Record<LogState['status'], Wording> = {
  connecting: { words: 'Connecting' },
  live: { tone: 'healthy', words: 'Live' },
  behind: { tone: 'caution', words: 'Behind' },
  reconnecting: { tone: 'caution', words: 'Reconnecting' },
  ended: { tone: 'danger', words: 'Not live' },
};

/** The width that a character needs on average, with its share of the dot. */
const CHARACTER_WIDTH = 7;

const shortCount = (count: number): string => (count < 10_000 ? `${count}` : `${Math.floor(count / 1000)}k`);

/** Heroku can write this line for each reader, so it says nothing about the app. */
const isAboutReader = (entry: LogEntry): boolean =>
  entry.kind === 'line' && entry.process === 'api' && entry.text.startsWith('Log session created');

/** The age of the last line, once that is a minute or more. After a gap, the last line is unknown. */
function quietAge({ buffer }: LogState, now: number): string | undefined {
  const last = buffer.entries.findLast((entry) => !isAboutReader(entry));
  return last?.kind === 'line' && now - timeOf(last) >= 60_000 ? formatAge(timeOf(last), now) : undefined;
}

export const StreamStatus = memo(function StreamStatus({ pausedAt }: StreamStatusProps): ReactNode {
  const now = useNow(10_000);
  const status = useLog((log) => log.status);
  const age = useLog((log) => quietAge(log, now + log.clockOffsetMs));
  const received = useReadable(useLog((log) => (pausedAt === undefined ? 0 : log.buffer.received)));

  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);

  const isPaused = status === 'live' && pausedAt !== undefined;
  let { tone, words, brief } = WORDINGS[status];
  if (isPaused) {
    brief = `${shortCount(Math.max(0, received - pausedAt))} new`;
    [tone, words] = ['caution', `Paused · ${brief}`];
  } else if (status === 'live' && age) [words, brief] = [`Live · last line ${age}`, `Live · ${age}`];
  const isBrief = brief !== undefined && width < words.length * CHARACTER_WIDTH * fontScale;

  return (
    <View style={styles.status} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {isBrief && isPaused ? (
        <Icon name="pause" size={12} color={palette.tones.caution.dot} />
      ) : (
        <StatusDot tone={tone} />
      )}
      <Text
        testID="log-status"
        accessibilityLabel={isBrief ? words : undefined}
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.words}
      >
        {isBrief ? brief : words}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
