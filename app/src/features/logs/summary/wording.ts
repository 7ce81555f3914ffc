import {
  counted,
  datePrefix,
  describeAllClear,
  describeDuration,
  describeDynos,
  describeImpact,
  describeMinute,
  describeOnset,
  describeServiceTime,
  describeShare,
  describeTime,
  SECOND,
  type Finding,
  type Mark,
  type Memory,
  type PathFigures,
  type Traffic,
} from '@heroku-management/loglines';
import { timeZone } from '../../../services/time';
import { capitalised } from '../../../services/words';
import type { Tone } from '../../../theme';
import type { LiveSummary } from './useLogSummary';

const SHARED_FINDINGS = 3;
const LISTED_MARKS = 3;

/** Says in one sentence how the app is doing. Only an all-clear with no other error since is green. */
export function describeState(summary: LiveSummary): { tone?: Tone; words: string } {
  const { isLive, awaitsEarlier, allClear, leading, errors, findings, hasGap } = summary;
  if (!isLive) return { tone: 'caution', words: 'The log is not live, so newer errors may be missing' };
  if (allClear && leading)
    return { tone: 'caution', words: `${describeAllClear(allClear)}, but there are other errors` };
  if (allClear) return { tone: 'healthy', words: describeAllClear(allClear) };
  const impact = describeImpact(summary);
  if (impact || errors > 0) return { tone: 'danger', words: impact ?? counted(errors, 'recent error') };
  if (awaitsEarlier) return { words: 'Reading earlier lines' };
  const none = findings.some(({ severity }) => severity === 'error') ? 'No recent errors' : 'No errors';
  return { words: `${none} in ${hasGap ? 'the lines that arrived' : 'these lines'}` };
}

export function describePeriod({ period, now }: LiveSummary): string {
  if (!period) return 'No lines yet';
  const today = datePrefix(period.from, now) && !datePrefix(period.to, now) ? ' today' : '';
  return `Lines from ${describeMinute(period.from, now)} to ${describeMinute(period.to, now)}${today}`;
}

/** Such as "Crashed web.1 · began 8 s after v4". */
export function describeFinding(finding: Finding, now: number): string {
  const dynos = describeDynos(finding);
  const where = dynos && `${finding.crashed ? 'crashed' : 'on'} ${dynos} · `;
  return capitalised(where + describeOnset(finding, now));
}

export const describeLastSeen = ({ lastAt }: Finding, now: number): string =>
  `${describeDuration(now - lastAt)} ago`;

/** A figure that the app's log does not give is left out. */
export function figuresOf({ requests, failed, p95Ms, from, to }: Traffic): [label: string, value: string][] {
  const figures: [string, string][] = [
    [`Requests in ${describeDuration(Math.max(SECOND, to - from))}`, `${requests}`],
    ['5xx', describeShare(failed / requests)],
  ];
  return p95Ms === undefined ? figures : [...figures, ['p95 response', describeServiceTime(p95Ms)]];
}

export const describePath = ({ failed, requests, meanMs }: PathFigures): string =>
  failed > 0
    ? `${failed}${requests ? ` of ${requests}` : ''} failed`
    : `${describeServiceTime(meanMs)} on average`;

export const describeMemory = ({ usedMb, quotaMb }: Memory): string =>
  `${Math.round(usedMb)} MB${quotaMb ? `, ${Math.round((100 * usedMb) / quotaMb)}% of quota` : ''}`;

export const recentMarks = ({ marks, period, now }: LiveSummary): Mark[] =>
  marks.filter(({ at }) => at >= (period?.from ?? now)).slice(-LISTED_MARKS);

export const describeMark = ({ kind, name }: Mark): string =>
  ({ release: `Release ${name}`, restart: 'Restart', action: capitalised(name) })[kind];

/** Gives the Summary as a few lines for a chat. Its reader may be in another time zone, and is not "you". */
export function summaryText(appName: string, summary: LiveSummary): string {
  const { now, findings, traffic, memory, hasGap } = summary;
  const inFirstPerson = (text: string): string => text.replace(/(^|after |since )you /i, '$1I ');
  return [
    `${appName}: ${inFirstPerson(describeState(summary).words)}`,
    ...findings
      .slice(0, SHARED_FINDINGS)
      .map(
        (finding) =>
          `- ${finding.title} × ${finding.count}. ${inFirstPerson(describeFinding(finding, now))} · last ${describeLastSeen(finding, now)}`,
      ),
    traffic &&
      figuresOf(traffic)
        .map((figure) => figure.join(': '))
        .join(', '),
    traffic?.worstPaths[0] &&
      `Worst path: ${traffic.worstPaths[0].route}, ${describePath(traffic.worstPaths[0])}`,
    memory[0] && `Most memory: ${memory[0].dyno}, ${describeMemory(memory[0])}`,
    ...recentMarks(summary).map(
      (mark) => `${describeTime(mark.at, now)} ${inFirstPerson(describeMark(mark))}`,
    ),
    `${describePeriod(summary)} (${timeZone()})${hasGap ? ', with a gap' : ''}`,
  ]
    .filter(Boolean)
    .join('\n');
}
