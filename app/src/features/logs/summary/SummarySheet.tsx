import { describeTime, isOneOff, type Finding } from '@heroku-management/loglines';
import { memo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Figure } from '../../../components/Figure';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { OneLine } from '../../../components/OneLine';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { StatusDot } from '../../../components/StatusDot';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { shareMessage } from '../../../services/share';
import { toastFailure } from '../../../services/toast';
import { makeStyles, space, TOUCH_TARGET, usePalette } from '../../../theme';
import { useOpenApp } from '../../apps/OpenApp';
import { Chip } from '../bar/Chip';
import type { LogActions } from '../useLogView';
import { RequestChart } from './RequestChart';
import { useLogSummary, type LiveSummary } from './useLogSummary';
import {
  describeFinding,
  describeLastSeen,
  describeMark,
  describeMemory,
  describePath,
  describePeriod,
  describeState,
  figuresOf,
  recentMarks,
  summaryText,
} from './wording';

const FIRST_FINDINGS = 4;
const OFFERED_DYNOS = 3;
/** A sheet grows upwards, which would move every row when a finding arrives. So it opens at its full height. */
const FULL_HEIGHT = 840;
const SHEET_TITLE_HEIGHT = 108;

export const SummarySheet = memo(function SummarySheet({ actions }: { actions: LogActions }): ReactNode {
  const styles = useStyles();
  const { name } = useOpenApp();
  const { height } = useWindowDimensions();
  const live = useLogSummary();
  const [touched, setTouched] = useState<LiveSummary>();
  const summary = touched ?? live;
  const findings = useSteadyOrder(summary);
  const [listsAll, setListsAll] = useState(false);

  const { now, traffic, memory, marks, hasGap } = summary;
  const { tone, words } = describeState(summary);
  const listed = findings.filter(
    (finding, index) => listsAll || index < FIRST_FINDINGS || finding === summary.leading,
  );
  const share = (): void =>
    void shareMessage(summaryText(name, summary)).catch(() =>
      toastFailure('The summary could not be shared'),
    );

  return (
    <Sheet title="Summary" onClose={actions.closeSheet}>
      <View
        testID="summary"
        style={[styles.content, { minHeight: Math.min(FULL_HEIGHT, height - SHEET_TITLE_HEIGHT) }]}
        onTouchStart={() => setTouched(summary)}
        onTouchEnd={() => setTouched(undefined)}
        onTouchCancel={() => setTouched(undefined)}
      >
        <View>
          <View style={styles.row}>
            <StatusDot tone={tone} />
            <Text testID="summary-state" variant="label" style={styles.wide}>
              {words}
            </Text>
            <IconButton icon="share" label="Share the summary" onPress={share} style={styles.share} />
          </View>
          <Row spread style={styles.period}>
            <Text variant="caption" color="muted">
              {describePeriod(summary)}
            </Text>
            {hasGap ? <Pill tone="caution" icon="scissors" label="Has a gap" /> : <Pill label="No gaps" />}
          </Row>
          {listed.map((finding) => (
            <FindingRow key={finding.key} finding={finding} now={now} actions={actions} />
          ))}
        </View>
        {listed.length < findings.length && (
          <Button
            look="plain"
            label={`Show all ${findings.length} findings`}
            onPress={() => setListsAll(true)}
          />
        )}
        {traffic && (
          <>
            <Row>
              {figuresOf(traffic).map(([label, value]) => (
                <Figure key={label} label={label} value={value} />
              ))}
            </Row>
            <RequestChart traffic={traffic} marks={marks} now={now} />
            <Facts
              title="Worst paths"
              facts={traffic.worstPaths.map((path) => [path.route, describePath(path), path.failed > 0])}
            />
          </>
        )}
        <Facts
          title="Memory"
          facts={memory.map((used) => [
            used.dyno,
            describeMemory(used),
            used.usedMb > (used.quotaMb ?? Infinity),
          ])}
        />
        <Facts
          title="Changes"
          facts={recentMarks(summary).map((mark) => [describeMark(mark), describeTime(mark.at, now)])}
        />
      </View>
    </Sheet>
  );
});

/** Once the history is in, findings keep their places while the sheet is open, and new ones go last. */
function useSteadyOrder({ findings, awaitsEarlier }: LiveSummary): Finding[] {
  const [keys, setKeys] = useState<string[]>([]);
  if (awaitsEarlier) return findings;
  const order = [...new Set([...keys, ...findings.map(({ key }) => key)])];
  if (order.length > keys.length) setKeys(order);
  return [...findings].sort((a, b) => order.indexOf(a.key) - order.indexOf(b.key));
}

interface FindingRowProps {
  finding: Finding;
  now: number;
  actions: LogActions;
}

function FindingRow({ finding, now, actions }: FindingRowProps): ReactNode {
  const styles = useStyles();
  const { title, count, isRecent, severity } = finding;
  const isCurrentError = isRecent && severity === 'error';
  const dynos = isCurrentError
    ? finding.dynos
        .filter((dyno) => !isOneOff(dyno))
        .slice(0, OFFERED_DYNOS)
        .sort()
    : [];
  return (
    <View style={styles.finding}>
      <Touchable
        testID="finding"
        onPress={() => actions.openFocus({ kind: 'finding', finding })}
        style={[styles.row, styles.findingButton, dynos.length === 0 && styles.withoutDynos]}
      >
        <View style={styles.wide}>
          <Text variant="label" color={isRecent ? 'text' : 'muted'} numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {describeFinding(finding, now)}
          </Text>
        </View>
        <View style={styles.tally}>
          <Pill label={`× ${count}`} tone={isCurrentError ? 'danger' : isRecent ? 'caution' : undefined} />
          <Text variant="caption" color="muted">
            {describeLastSeen(finding, now)}
          </Text>
        </View>
        <Icon name="chevron-right" color={usePalette().muted} />
      </Touchable>
      <Row style={styles.dynos}>
        {dynos.map((name) => (
          <Chip
            key={name}
            label={name}
            icon="more-horizontal"
            aria-label={`Dyno ${name}`}
            onPress={() => actions.openSheet({ kind: 'dyno', name })}
          />
        ))}
      </Row>
    </View>
  );
}

type Fact = [name: string, value: string, isBad?: boolean];

/** Draws a titled list of names and values, or nothing if the list is empty. */
function Facts({ title, facts }: { title: string; facts: Fact[] }): ReactNode {
  const styles = useStyles();
  if (facts.length === 0) return null;
  return (
    <View style={styles.facts}>
      <Text role="heading" aria-level={3} variant="caption" color="muted">
        {title}
      </Text>
      {facts.map(([name, value, isBad], index) => (
        <View key={index} accessible testID="summary-fact" style={styles.row}>
          <View style={styles.wide}>
            <OneLine>{name}</OneLine>
          </View>
          <Text color={isBad ? 'danger' : 'muted'}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  content: { gap: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
  share: { marginRight: -space.md },
  period: { paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: palette.divider },
  finding: { borderBottomWidth: 1, borderBottomColor: palette.divider },
  findingButton: { minHeight: TOUCH_TARGET, paddingTop: space.sm },
  withoutDynos: { paddingBottom: space.sm },
  // The title keeps its width, and so its lines, while the count and the age change.
  tally: { minWidth: 72, alignItems: 'flex-end', gap: 2 },
  dynos: { rowGap: 0 },
  facts: { gap: space.xs },
}));
