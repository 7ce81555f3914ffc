import type { AppDetail } from '@heroku-management/contract';
import { describeAllClear, describeDynos, type Finding } from '@heroku-management/loglines';
import type { ReactNode } from 'react';
import type { Read } from '../../account/useRead';
import { Button } from '../../components/Button';
import { EvenRow } from '../../components/EvenRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { copyText } from '../../services/clipboard';
import { shareMessage } from '../../services/share';
import { DAY_MS, formatMoment, isWithin, timeZone } from '../../services/time';
import { toastFailure } from '../../services/toast';
import { useDeviceSelector } from '../../session/store';
import { useOpenApp } from '../apps/OpenApp';
import type { Change } from '../changes/changesSlice';
import { describeIntent, describeSteps } from '../changes/intents';
import { useChanges } from '../changes/useChange';
import { useLogSummary, type LiveSummary } from '../logs/summary/useLogSummary';
import { scaledUp } from '../scale/scalePlan';
import { headlineOf } from './stateWords';

const OUTCOME_NOTES: Partial<Record<Change['outcome'], string>> = {
  sending: ' (outcome unknown)',
  unknown: ' (outcome unknown)',
  unknowable: ' (outcome unknown)',
  releasing: ' (release pending)',
  release_failed: ' (release failed)',
};

function findingLine(finding: Finding): string {
  const { title, count, firstAt, lastAt, wasSeenToBegin, after } = finding;
  return [
    `Finding: ${title}`,
    `${count === 1 ? 'once' : `${count} times`}${finding.dynos.length > 0 ? ` on ${describeDynos(finding)}` : ''}`,
    `${wasSeenToBegin ? 'from' : 'since before'} ${formatMoment(firstAt)}${after?.kind === 'release' ? ` (after ${after.name})` : ''}`,
    `last at ${formatMoment(lastAt)}`,
  ].join(', ');
}

interface HandOver {
  title: string;
  link: string;
  read: Read<AppDetail>;
  summary: LiveSummary;
  changes: Change[];
}

function handOverText({ title, link, read, summary, changes }: HandOver): string {
  const detail = read.value;
  const finding = summary.leading ?? summary.allClear?.finding;
  const done = changes.filter(({ outcome, sentAt }) => outcome !== 'not_done' && isWithin(DAY_MS, sentAt));
  const up = detail && scaledUp(changes, detail.formation);
  const release = detail?.currentRelease ? `, on v${detail.currentRelease.version}` : '';
  const asOf = read.isCurrent || !read.readAt ? '' : ` (as of ${formatMoment(read.readAt)})`;
  return [
    `${title}, ${formatMoment(Date.now(), 0)}. Times are ${timeZone()}.`,
    `State: ${detail && read.isCurrent ? headlineOf(detail, summary).label + release : 'unknown'}`,
    finding && findingLine(finding),
    !summary.isLive && 'The logs are not live on this device, so errors may be missing',
    summary.allClear && describeAllClear({ ...summary.allClear, since: undefined }),
    done.length > 0 && 'Done from this device, not counting consoles:',
    ...done.map(
      ({ sentAt, intent, outcome }) =>
        `- ${formatMoment(sentAt)} ${describeIntent(intent).did}${OUTCOME_NOTES[outcome] ?? ''}`,
    ),
    up && `Still scaled up${asOf}, from ${describeSteps(up.stepsBack, detail, ' ')}`,
    detail?.maintenance && `Still in maintenance${asOf}`,
    link,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Shows a short text for the next person on call, and shares it. */
export function HandOverSheet({ read, onClose }: { read: Read<AppDetail>; onClose: () => void }): ReactNode {
  const { id, name, stage } = useOpenApp();
  const backendUrl = useDeviceSelector((state) => state.session.backendUrl);
  const text = handOverText({
    read,
    summary: useLogSummary(),
    title: stage ? `${name} (${stage})` : name,
    link: `${backendUrl}/app/${name}`,
    changes: useChanges(id),
  });
  const share = (): Promise<void> =>
    shareMessage(text).then(onClose, () => toastFailure('The text was not shared.'));

  return (
    <Sheet title="Hand over" onClose={onClose}>
      <Text selectable>{text}</Text>
      <EvenRow>
        <Button label="Copy" icon="copy" look="plain" onPress={() => copyText(text)} />
        <Button label="Share" icon="share" onPress={share} />
      </EvenRow>
    </Sheet>
  );
}
