import { describeTime, MINUTE, SECOND, type Mark, type Traffic } from '@heroku-management/loglines';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { makeStyles, space } from '../../../theme';

/** Two labels nearer than this share of the width would overlap. */
const LABEL_ROOM = 0.16;

const labelOf = ({ kind, name }: Mark): string =>
  ({ release: name, restart: 'restart', action: 'you' })[kind];

interface RequestChartProps {
  traffic: Traffic;
  marks: Mark[];
  now: number;
}

/** Draws requests over time, with the 5xx at the foot of each bar, and a line at each mark. */
export function RequestChart({ traffic, marks: allMarks, now }: RequestChartProps): ReactNode {
  const styles = useStyles();
  const { buckets, bucketMs, from, to } = traffic;
  const marks = allMarks.filter(({ at }) => at >= from && at <= to);
  const spanMs = buckets.length * bucketMs;
  const most = Math.max(1, ...buckets.map(({ requests }) => requests));
  const heightOf = (count: number): `${number}%` => `${(100 * count) / most}%`;
  const [unit, unitMs] = most * SECOND >= bucketMs ? ['second', SECOND] : ['minute', MINUTE];
  const caption = `Requests a ${unit} (peak ${Math.round((most * unitMs) / bucketMs)})`;

  return (
    <View accessible role="img" aria-label={caption} style={styles.chart}>
      <Row spread>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        <Row style={styles.legend}>
          <View style={[styles.swatch, styles.failed]} />
          <Text variant="caption" color="muted">
            5xx
          </Text>
        </Row>
      </Row>
      <View style={[styles.plot, marks.length > 0 && styles.belowLabels]}>
        {buckets.map(({ requests, failed }, index) => (
          <View key={index} style={styles.bar}>
            <View style={[styles.served, { height: heightOf(requests - failed) }]} />
            {failed > 0 && <View style={[styles.failed, { height: heightOf(failed) }]} />}
          </View>
        ))}
        {marks.map((mark, index) => {
          const share = (mark.at - from) / spanMs;
          const crowded = (marks[index + 1]?.at ?? Infinity) - mark.at < LABEL_ROOM * spanMs;
          return (
            <View key={index} style={[styles.mark, { left: `${100 * share}%` }]}>
              {!crowded && (
                <Text variant="caption" style={[styles.label, share > 0.9 && styles.labelAtEnd]}>
                  {labelOf(mark)}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      <Row spread>
        {[from, to].map((at) => (
          <Text key={at} variant="caption" color="muted">
            {describeTime(at, now)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  chart: { gap: space.xs },
  legend: { gap: space.xs },
  swatch: { width: 8, height: 8 },
  plot: { height: 64, flexDirection: 'row', gap: 2, borderBottomWidth: 1, borderBottomColor: palette.muted },
  belowLabels: { marginTop: 18 },
  bar: { flex: 1, justifyContent: 'flex-end' },
  served: { backgroundColor: palette.accentText, opacity: 0.35 },
  failed: { minHeight: 2, backgroundColor: palette.tones.danger.dot },
  mark: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.text },
  label: {
    position: 'absolute',
    bottom: '100%',
    left: -40,
    width: 80,
    textAlign: 'center',
    fontWeight: '600',
  },
  labelAtEnd: { left: -76, textAlign: 'right' },
}));
