import { MAX_CHECKED_APPS, type App } from '@heroku-management/contract';
import { useEffect, useEffectEvent } from 'react';
import { useAccountDispatch, type AccountThunk } from '../../account/store';
import { selectIsSparingCalls, useIsActive } from '../../account/useRead';
import { failureOf } from '../../services/api/failure';
import { isWithin } from '../../services/time';
import { checksAsked, checksEnded } from './appListSlice';

const MOST_ON_OPENING = 100;
/** Coming back to the list counts as opening it after this long. */
const REOPENING_MS = 5 * 60_000;
export const RECHECK_MS = 60_000;
const RETRY_MS = 15_000;
const SHORTEST_PAUSE_MS = 2000;

/** Checks those of the apps that are due, a batch at a time, and stops when the account's calls run low. */
const checkApps =
  (wanted: string[], dueAfterMs: number, { askedByUser = false } = {}): AccountThunk =>
  async (dispatch, getState, { client }) => {
    for (let start = 0; start < wanted.length; start += MAX_CHECKED_APPS) {
      if (selectIsSparingCalls(getState()) && (start > 0 || !askedByUser)) return;
      const ids = wanted.slice(start, start + MAX_CHECKED_APPS).filter((id) => {
        const { askedAt, failure } = getState().checks[id] ?? {};
        const isPassing = failure && ['unreachable', 'timeout'].includes(failure.kind);
        return !isWithin(isPassing ? Math.min(RETRY_MS, dueAfterMs) : dueAfterMs, askedAt);
      });
      if (ids.length === 0) continue;

      const askedAt = Date.now();
      dispatch(checksAsked({ ids, at: askedAt }));
      const answers = await client
        .checkApps({ query: { apps: ids.join() } })
        .catch((error: unknown) => ids.map((appId) => ({ appId, error: failureOf(error) })));
      dispatch(
        checksEnded(
          answers.map(({ appId, ...answer }) =>
            'error' in answer
              ? { appId, askedAt, failure: answer.error }
              : { appId, askedAt, found: { ...answer, readAt: askedAt } },
          ),
        ),
      );
    }
  };

interface ChecksOptions {
  apps: App[];
  /** Undefined until the stages have been read, or have failed. */
  stages: Record<string, string> | undefined;
  pins: string[];
  visibleIds: string[];
  /** Each change of this looks for visible rows that are due. */
  now: number;
}

/** Checks up to a hundred apps when the list opens, and then the visible rows. It gives the way to check again. */
export function useChecks({ apps, stages, pins, visibleIds, now }: ChecksOptions): () => void {
  const dispatch = useAccountDispatch();
  const isActive = useIsActive();

  function mostWanted(): string[] {
    const rank = (id: string): number => {
      if (visibleIds.includes(id) || pins.includes(id)) return 0;
      return stages?.[id] === 'production' ? 1 : stages?.[id] === undefined ? 2 : 3;
    };
    return apps
      .map(({ id }) => ({ id, rank: rank(id) }))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, MOST_ON_OPENING)
      .map(({ id }) => id);
  }

  // Only an account with more apps than are checked has to wait until it knows which are in production.
  const canChoose = apps.length > 0 && (stages !== undefined || apps.length <= MOST_ON_OPENING);
  const checkOnOpening = useEffectEvent(() => dispatch(checkApps(mostWanted(), REOPENING_MS)));
  useEffect(() => {
    if (isActive && canChoose) void checkOnOpening();
  }, [isActive, canChoose]);
  useEffect(() => {
    if (isActive) void dispatch(checkApps(visibleIds, RECHECK_MS));
  }, [dispatch, isActive, visibleIds, now]);

  return () => void dispatch(checkApps(mostWanted(), SHORTEST_PAUSE_MS, { askedByUser: true }));
}
