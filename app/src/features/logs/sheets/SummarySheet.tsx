import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Figure } from '../../../components/Figure';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { counted } from '../../../services/words';
import { makeStyles, space, TOUCH_TARGET, usePalette } from '../../../theme';
import { useDetail } from '../../apps/api';
import { useOpenApp } from '../../apps/OpenApp';
import type { LogEntry } from '../lines/entry';
import { explainCode } from '../lines/errorCodes';
import { summarise } from '../summary/summarise';
import { describeCode, describeServiceTime, describeShare, describeSpan } from '../summary/wording';
import type { LogActions } from '../useLogView';
import { RequestChart } from './RequestChart';

interface SummarySheetProps {
  appName: string;
  entries: readonly LogEntry[];
  actions: LogActions;
}

export function SummarySheet({ entries, actions }: SummarySheetProps): ReactNode {
  const release = useDetail(useOpenApp().id, { skip: true }).value?.currentRelease;
  const summary = useMemo(
    () =>
      summarise(
        entries,
        release ? { at: Date.parse(release.createdAt), release: `v${release.version}` } : undefined,
      ),
    [entries, release],
  );
  const { span, hasGap, codes, otherErrors, requests, failed, p95Ms } = summary;

  return (
    <Sheet title="Summary" onClose={actions.closeSheet}>
      <Row spread>
        <Text color="muted">{describeSpan(summary)}</Text>
        {hasGap ? <Pill tone="caution" icon="scissors" label="Has a gap" /> : <Pill label="No gaps" />}
      </Row>
      <View>
        {codes.map((found) => (
          <Finding
            key={found.code}
            count={found.count}
            title={describeCode(found)}
            note={explainCode(found.code).title}
            onPress={() => actions.setFocus({ code: found.code })}
          />
        ))}
        {otherErrors > 0 && (
          <Finding
            count={otherErrors}
            title={codes.length > 0 ? 'Other errors' : 'Errors'}
            note="Exceptions, crashes and 5xx with no Heroku code"
            onPress={() => actions.setFocus({ code: undefined })}
          />
        )}
        {codes.length + otherErrors === 0 && <Text variant="label">No errors in these lines</Text>}
      </View>
      <Row>
        <Figure label="Requests" value={requests} />
        <Figure label="5xx" value={describeShare(failed, requests)} />
        <Figure label="p95 response" value={describeServiceTime(p95Ms)} />
      </Row>
      {span && requests > 0 && <RequestChart summary={summary} from={span.from} />}
    </Sheet>
  );
}

interface FindingProps {
  count: number;
  title: string;
  note: string;
  onPress: () => void;
}

function Finding({ count, title, note, onPress }: FindingProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${title}. ${note}. ${counted(count, 'line')}`}
      onPress={onPress}
      style={styles.finding}
    >
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {note}
        </Text>
      </View>
      <Text variant="heading">{count}</Text>
      <Icon name="chevron-right" color={usePalette().muted} />
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  finding: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  words: { flex: 1 },
}));
