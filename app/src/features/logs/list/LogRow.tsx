import { memo, type ReactNode } from 'react';
import { Pressable, Text, View, type TextStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { makeStyles, MONO_FONT, pressedStyle, space, usePalette, type LogInk } from '../../../theme';
import { describeGap, marksGap, type LogEntry, type LogLine } from '../lines/entry';
import { ROW } from './metrics';
import type { Formatter, Piece } from './pieces';

interface LogRowProps {
  entry: LogEntry;
  format: Formatter;
  onOpen: (line: LogLine) => void;
}

const spokenLevels: Partial<Record<LogLine['level'], string>> = { error: 'Error', warning: 'Warning' };

export const LogRow = memo(function LogRow({ entry, format, onOpen }: LogRowProps): ReactNode {
  const styles = useStyles();
  if (entry.kind === 'gap') return <GapMarker entry={entry} />;

  const pieces = marksGap(entry) ? undefined : format(entry);
  const level = pieces && spokenLevels[entry.level];
  return (
    <Pressable
      role="button"
      testID="log-line"
      aria-label={level && `${level}: ${pieces.map(({ text }) => text).join('')}`}
      onPress={() => onOpen(entry)}
      style={({ pressed }) => [pieces && styles.row, pieces && styles[entry.level], pressed && pressedStyle]}
    >
      {pieces ? <Pieces pieces={pieces} /> : <GapMarker entry={entry} />}
    </Pressable>
  );
});

function Pieces({ pieces }: { pieces: Piece[] }): ReactNode {
  const styles = useStyles();
  const inks = useInks();
  // The last piece is mostly the message, which can then do without an element of its own.
  const lastInk = pieces.at(-1)?.ink;
  const baseInk = lastInk === undefined || lastInk === 'hit' ? 'plain' : lastInk;
  return (
    <Text style={[styles.text, inks[baseInk]]}>
      {pieces.map(({ text, ink }, index) =>
        ink === baseInk ? (
          text
        ) : (
          <Text key={index} testID={ink === 'hit' ? 'search-hit' : undefined} style={inks[ink]}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

function GapMarker({ entry }: { entry: LogEntry }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="log-gap" style={styles.gap}>
      <View style={styles.rule} />
      <Icon name="scissors" size={12} color={usePalette().tones.caution.text} />
      <Text style={styles.gapText}>{describeGap(entry)}</Text>
      <View style={styles.rule} />
    </View>
  );
}

const useInks = makeStyles(({ log }) => ({
  ...(Object.fromEntries(Object.entries(log.inks).map(([ink, color]) => [ink, { color }])) as Record<
    LogInk,
    TextStyle
  >),
  hit: { color: log.onHit, backgroundColor: log.hit },
}));

// An error has a stripe and a ground, and a warning a stripe alone, so that neither rests on its colour.
const useStyles = makeStyles(({ log, tones }) => ({
  row: {
    paddingVertical: ROW.padding,
    paddingLeft: ROW.inset - ROW.stripe,
    paddingRight: ROW.inset,
    borderLeftWidth: ROW.stripe,
  },
  info: { borderLeftColor: 'transparent' },
  warning: { borderLeftColor: tones.caution.dot },
  error: { borderLeftColor: tones.danger.dot, backgroundColor: log.errorGround },
  trace: { borderLeftColor: 'transparent', backgroundColor: log.errorGround },
  text: {
    fontFamily: MONO_FONT,
    fontSize: ROW.fontSize,
    lineHeight: ROW.lineHeight,
    minHeight: ROW.lineHeight,
  },
  gap: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  rule: { flexGrow: 1, height: 1, backgroundColor: tones.caution.dot },
  gapText: { flexShrink: 1, fontSize: 12, lineHeight: 16, fontWeight: '600', color: tones.caution.text },
}));
