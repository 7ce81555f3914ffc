import type { App, AppDetail } from '@heroku-management/contract';
import { explainCode, MINUTE, type Summary } from '@heroku-management/loglines';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ageOf, ReadProblem } from '../../account/ReadStatus';
import type { Read } from '../../account/useRead';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { useOfflineLabel } from '../../session/store';
import { space, TOUCH_TARGET, typography } from '../../theme';
import { useRestart } from '../apps/DynoSheet';
import { useOpenApp } from '../apps/OpenApp';
import { isUnsettled } from '../changes/changesSlice';
import { useChanges } from '../changes/useChange';
import { useLog } from '../logs/stream/useLog';
import { useLogSummary, type LiveSummary } from '../logs/summary/useLogSummary';
import { describeFinding, describeLastSeen, figuresOf } from '../logs/summary/wording';
import { useCommitSubject } from '../releases/api';
import { useRollback } from '../releases/useRollback';
import { describeLogs, describeProgress, headlineOf } from './stateWords';
import { suggestionFor } from './suggestion';

const HEIGHT = 204;

interface StateCardProps {
  app: App;
  read: Read<AppDetail>;
}

/** What is wrong, why, and what to do. It is always the same height, so that nothing beneath it moves. */
export function StateCard({ app, read }: StateCardProps): ReactNode {
  const summary = useLogSummary();
  const action = useSuggestedAction(read, summary);
  const { fontScale } = useWindowDimensions();
  const isBlocked = useOfflineLabel() !== undefined || read.failure !== undefined || read.isPaused;
  const detail = read.isCurrent ? read.value : undefined;
  const { label, tone } = detail
    ? headlineOf(detail, summary)
    : { label: isBlocked ? 'State unknown' : 'Checking' };
  const isLong = label.length > (app.maintenance ? 9 : 16);

  return (
    <Card testID="app-summary" style={[styles.card, { minHeight: HEIGHT * fontScale }]}>
      <Row>
        <StatusDot tone={tone} size={12} />
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant={isLong ? 'title' : 'figure'}
          numberOfLines={fontScale > 1 ? 2 : 1}
          style={styles.headline}
        >
          {label}
        </Text>
        {app.maintenance && <Pill label="Maintenance" tone="caution" />}
      </Row>
      {!detail && isBlocked ? (
        <ReadProblem read={read} />
      ) : read.value ? (
        <Evidence detail={read.value} summary={summary} age={ageOf(read)} action={action} />
      ) : (
        <Text color="muted">{ageOf(read)}</Text>
      )}
    </Card>
  );
}

interface EvidenceProps {
  detail: AppDetail;
  summary: LiveSummary;
  /** How old the app's state is, while it is being read again. */
  age: string | undefined;
  action: ReactNode;
}

function Evidence({ detail, summary, age, action }: EvidenceProps): ReactNode {
  const { open } = useOpenApp();
  const { leading, traffic, allClear } = summary;
  const hasEnded = useLog(({ status }) => status === 'ended');
  const progress = describeProgress(summary);
  const subject = useCommitSubject(
    detail.recentReleases.find(({ version }) => `v${version}` === leading?.after?.name),
  );

  if (!leading) {
    return (
      <>
        <Text color={allClear && !age ? 'healthy' : 'muted'} numberOfLines={3} style={styles.fills}>
          {age ?? progress ?? describeLogs(summary, hasEnded)}
        </Text>
        {hasEnded && (
          <Button
            label="See why"
            look="link"
            onPress={() => open('Logs')}
            style={[styles.link, styles.atEnd]}
          />
        )}
        {traffic && summary.isLive && !detail.maintenance && (
          <Row>
            {figuresOf(traffic).map(([label, value]) => (
              <Figure key={label} label={label} value={value} />
            ))}
          </Row>
        )}
      </>
    );
  }

  const background = subject
    ? `${leading.after!.name} is “${subject}”`
    : leading.code && explainCode(leading.code).meaning;
  const isPast = !leading.isStillDown && summary.now - leading.lastAt > MINUTE;
  return (
    <>
      <View style={styles.fills}>
        <Text variant="mono" numberOfLines={2}>
          {leading.count > 1 ? `${leading.title} ×${leading.count}` : leading.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {describeFinding(leading, summary.now)}
          {isPast && ` · last ${describeLastSeen(leading, summary.now)}`}
        </Text>
        <Text variant="caption" numberOfLines={leading.code ? 2 : 1}>
          {progress ?? background}
        </Text>
      </View>
      <View style={styles.actions}>
        <View style={styles.shrinks}>{age ? <Text color="muted">{age}</Text> : action}</View>
        <Button
          label="See the lines"
          look="link"
          onPress={() => open('Logs', { finding: leading.key })}
          style={styles.link}
        />
      </View>
    </>
  );
}

/** The card itself asks the questions, so that one stays open when a failed read takes its button away. */
function useSuggestedAction({ value: detail, isCurrent }: Read<AppDetail>, summary: Summary): ReactNode {
  const { id, open } = useOpenApp();
  const restarting = useRestart(detail?.dynos ?? []);
  const rollback = useRollback(detail?.recentReleases ?? []);
  const isSettled = !useChanges(id).some(isUnsettled);
  const suggestion = detail && isCurrent && isSettled ? suggestionFor(detail, summary) : undefined;
  // A suggestion that changes under a finger is a new button, which that finger has not pressed.
  const button = (props: object): ReactNode => (
    <Button key={suggestion!.label} label={suggestion!.label} style={styles.action} {...props} />
  );
  switch (suggestion?.kind) {
    case 'rollback':
      return button({ ...rollback.state, onPress: () => rollback.rollBackTo(suggestion.release) });
    case 'restart':
      return button({ ...restarting.state, onPress: () => restarting.restart({ dyno: suggestion.dyno }) });
    case 'open':
      return button({ onPress: () => open(suggestion.screen) });
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md + 2 },
  headline: { flexGrow: 1, flexShrink: 1, flexBasis: 100, lineHeight: typography.figure.lineHeight },
  fills: { flexGrow: 1, gap: space.xs },
  shrinks: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  action: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  atEnd: { alignSelf: 'flex-end' },
  link: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    marginRight: -space.md,
  },
});
