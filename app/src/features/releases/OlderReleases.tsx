import type { Release } from '@heroku-management/contract';
import { useState, type ReactNode } from 'react';
import { useAccountDispatch } from '../../account/store';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeFailure, failureOf, RATE_LIMIT_REST_MS, type Failure } from '../../services/api/failure';
import { useIsWithin } from '../../services/time';
import { useOfflineLabel } from '../../session/store';
import { loadOlderReleases } from './api';

interface Older {
  hasMore: boolean;
  busy: boolean;
  blockedBy: string | undefined;
  failure: Failure | undefined;
  load(): void;
  /** For the end of the list coming into view. After a failure only the button loads. */
  loadUnlessFailed(): void;
}

export function useOlderReleases(appId: string, releases: Release[] | undefined): Older {
  const dispatch = useAccountDispatch();
  const [page, setPage] = useState<{ busy?: true; isLast?: boolean; failure?: Failure; at?: number }>({});
  const isResting = useIsWithin(
    RATE_LIMIT_REST_MS,
    page.failure?.kind === 'rate_limited' ? page.at : undefined,
  );
  const blockedBy = useOfflineLabel() ?? (isResting ? 'Rate limited' : undefined);
  const before = releases?.at(-1)?.version ?? 1;
  const hasMore = before > 1 && !page.isLast;

  function load(): void {
    if (!hasMore || page.busy || blockedBy) return;
    setPage({ busy: true });
    dispatch(loadOlderReleases(appId, before)).then(
      (foundAny) => setPage({ isLast: !foundAny }),
      (error: unknown) => setPage({ failure: failureOf(error), at: Date.now() }),
    );
  }

  const { busy = false, failure } = page;
  return { hasMore, busy, blockedBy, failure, load, loadUnlessFailed: () => void (failure ?? load()) };
}

export function OlderReleases({
  older: { hasMore, busy, blockedBy, failure, load },
}: {
  older: Older;
}): ReactNode {
  if (!hasMore) return null;
  return (
    <>
      {failure && <Banner tone="danger" message={describeFailure(failure)} />}
      <Button label="Older releases" look="link" busy={busy} blockedBy={blockedBy} onPress={load} />
    </>
  );
}
