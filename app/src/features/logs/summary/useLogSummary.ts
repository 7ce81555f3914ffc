import { SECOND, type Mark, type Summary } from '@heroku-management/loglines';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useNow } from '../../../services/time';
import { useDetail } from '../../apps/api';
import { useOpenApp } from '../../apps/OpenApp';
import { wasMade } from '../../changes/changesSlice';
import { describeIntent } from '../../changes/intents';
import { useChanges } from '../../changes/useChange';
import { useLog, useLogStream } from '../stream/useLog';

export interface LiveSummary extends Summary {
  /** The stream is connected and is not behind. Otherwise newer failures may be missing. */
  isLive: boolean;
  /** The history before the first 100 lines has not arrived yet, so older failures may be missing. */
  awaitsEarlier: boolean;
}

/** Sums up the open app's log once a second, and at once when the first lines or the history arrive. */
export function useLogSummary(): LiveSummary {
  const { id } = useOpenApp();
  const stream = useLogStream();
  const isLive = useLog(({ status }) => status === 'live');
  const awaitsEarlier = useLog((log) => log.history && log.awaitsEarlier);
  const hasLines = useLog(({ buffer }) => buffer.entries.length > 0);
  const clockOffsetMs = useLog((log) => log.clockOffsetMs);
  const release = useDetail(id, { skip: true }).value?.currentRelease;
  const changes = useChanges(id);
  const now = useNow(SECOND);
  // A screen that lies beneath another does not spend time on sums that no one sees.
  const readAt = useIsFocused() ? now : undefined;

  return useMemo(() => {
    const marks = changes.filter(wasMade).map(({ sentAt, intent }): Mark => ({
      at: sentAt + clockOffsetMs,
      kind: 'action',
      name: `you ${describeIntent(intent).did}`,
    }));
    if (release)
      marks.push({ at: Date.parse(release.createdAt), kind: 'release', name: `v${release.version}` });
    return { ...stream.summarise(marks), isLive, awaitsEarlier };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The tallies change in place, and `readAt` and `hasLines` say when to read them.
  }, [stream, changes, clockOffsetMs, release, isLive, awaitsEarlier, hasLines, readAt]);
}
