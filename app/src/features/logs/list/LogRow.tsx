import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles, space, usePalette } from '../../../theme';
import { describeGap, marksGap, type LogEntry, type LogLine } from '../lines/entry';
import { LineRow } from './LineRow';
import type { Formatter } from './pieces';

interface LogRowProps {
  entry: LogEntry;
  format: Formatter;
  onOpen: (line: LogLine) => void;
}

const spokenLevels: Partial<Record<LogLine['level'], string>> = { error: 'Error', warning: 'Warning' };

export const LogRow = memo(function LogRow({ entry, format, onOpen }: LogRowProps): ReactNode {
  if (entry.kind === 'gap') return <GapMarker entry={entry} />;
  const open = (): void => onOpen(entry);
  if (marksGap(entry)) {
    return (
      <Touchable testID="log-line" onPress={open}>
        <GapMarker entry={entry} />
      </Touchable>
    );
  }
  const pieces = format(entry);
  const spoken = spokenLevels[entry.level];
  const label = spoken && `${spoken}: ${pieces.map(({ text }) => text).join('')}`;
  return <LineRow pieces={pieces} level={entry.level} label={label} onPress={open} />;
});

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
  gap: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  rule: { flexGrow: 1, height: 1, backgroundColor: tones.caution.dot },
  words: { flexShrink: 1, fontWeight: '600' },
}));
