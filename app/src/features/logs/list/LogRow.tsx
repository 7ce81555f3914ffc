import {
  describeGap,
  describeTime,
  marksGap,
  timeOf,
  type LogEntry,
  type LogLevel,
  type LogLine,
} from '@heroku-management/loglines';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../services/time';
import { makeStyles, space, TOUCH_TARGET, usePalette } from '../../../theme';
import { LineRow } from './LineRow';
import type { ListRow, Repeats } from './repeats';
import { ROW } from './rowLook';
import type { Formatter } from './rowText';

interface LogRowProps {
  row: ListRow;
  /** A line's level can rise after it was drawn, and this prop makes the row notice. */
  level: LogLevel;
  marked: boolean;
  format: Formatter;
  onOpen: (row: LogLine | Repeats) => void;
}

const spokenLevels: Partial<Record<LogLevel, string>> = { error: 'Error', warning: 'Warning' };

export const LogRow = memo(function LogRow({ row, level, marked, format, onOpen }: LogRowProps): ReactNode {
  if (row.kind === 'gap') return <GapMarker entry={row} />;
  const open = (): void => onOpen(row);
  if (row.kind === 'repeats') return <RepeatsRow repeats={row} onPress={open} />;
  if (marksGap(row)) {
    return (
      <Touchable testID="log-line" onPress={open}>
        <GapMarker entry={row} />
      </Touchable>
    );
  }
  const spans = format(row);
  const spoken = spokenLevels[level];
  const label = spoken && `${spoken}: ${spans.map(({ text }) => text).join('')}`;
  return <LineRow spans={spans} level={level} marked={marked} label={label} onPress={open} />;
});

function RepeatsRow({ repeats, onPress }: { repeats: Repeats; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const last = repeats.lines.at(-1)!;
  const tone = last.level === 'warning' ? 'caution' : 'danger';
  return (
    <Touchable
      testID="log-repeats"
      onPress={onPress}
      style={[styles.repeats, { borderLeftColor: palette.tones[tone].dot }]}
    >
      <Pill tone={tone} label={`× ${repeats.count}`} />
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.until}>
        in a row, until {describeTime(timeOf(last), useNow())}
      </Text>
      <Icon name="chevron-right" size={14} color={palette.muted} />
    </Touchable>
  );
}

function GapMarker({ entry }: { entry: LogEntry }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="log-gap" style={styles.gap}>
      <View style={styles.rule} />
      <Icon name="scissors" size={12} color={usePalette().tones.caution.text} />
      <Text variant="caption" color="caution" style={styles.words}>
        {describeGap(entry)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  repeats: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: ROW.inset - ROW.stripe,
    borderLeftWidth: ROW.stripe,
  },
  until: { flexShrink: 1 },
  gap: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  rule: { flexGrow: 1, height: 1, backgroundColor: tones.caution.dot },
  words: { flexShrink: 1, fontWeight: '600' },
}));
