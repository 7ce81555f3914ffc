import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeFailure } from '../../services/api/describeFailure';
import { useAppDispatch } from '../../store/hooks';
import { runRequest } from '../requests/runRequest';
import { useRequestState } from '../requests/useRequestState';
import type { ReleaseHistory } from './releasesSlice';
import { loadOlderReleases } from './releaseThunks';

/** Loads the next page as the list nears its end. After a failure only the footer's button does. */
export function useOlderReleases(
  appName: string,
  history: ReleaseHistory | undefined,
): { onEndReached: () => void; footer: ReactNode } {
  const dispatch = useAppDispatch();
  const key = `olderReleases:${appName}`;
  const state = useRequestState(key);
  const [problem, setProblem] = useState<string>();
  const before = history?.complete ? undefined : history?.releases.at(-1)?.version;

  async function load(): Promise<void> {
    if (before === undefined || state.blockedBy) return;
    const outcome = await dispatch(runRequest(key, loadOlderReleases(appName, before)));
    setProblem(outcome.result === 'failed' ? describeFailure(outcome.failure) : undefined);
  }

  return {
    onEndReached: () => void (problem ?? load()),
    footer: before !== undefined && (
      <>
        {problem && <Banner tone="danger" message={problem} />}
        <Button label="Older releases" look="link" {...state} onPress={load} />
      </>
    ),
  };
}
