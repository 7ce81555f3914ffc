import { MAX_CHECKED_APPS, type App } from '@heroku-management/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { useAccountDispatch, useAccountSelector, type AccountThunk } from '../../account/store';
import { selectIsSparingCalls, useIsActive } from '../../account/useRead';
import { failureOf, isUnanswered, type Failure } from '../../services/api/failure';
import { onForegroundChange } from '../../services/foreground';
import { isWithin } from '../../services/time';
import { checksAsked, checksEnded } from './appListSlice';

const MOST_ON_OPENING = 100;
/** Coming back from another screen counts as opening the list after this long. Coming back to the app always does. */
const REOPENING_MS = 5 * 60_000;
export const RECHECK_MS = 60_000;
const RETRY_MS = 15_000;
const SHORTEST_PAUSE_MS = 2000;

/** An app that is locked to this user, or has been deleted, stays so. */
const isWorthRetrying = (failure?: Failure): boolean =>
  !!failure && !['forbidden', 'not_found'].includes(failure.kind);

/** Checks those of the apps that are due, a batch at a time, and stops when the account's calls run low. */
const checkApps =
  (wanted: string[], dueAfterMs: number, { askedByUser = false } = {}): AccountThunk =>
  async (dispatch, getState, { client }) => {
    for (let start = 0; start < wanted.length; start += MAX_CHECKED_APPS) {
      if (selectIsSparingCalls(getState()) && (start > 0 || !askedByUser)) return;
      const ids = wanted.slice(start, start + MAX_CHECKED_APPS).filter((id) => {
        const { askedAt, failure } = getState().checks[id] ?? {};
        return !isWithin(isUnanswered(failure) ? Math.min(RETRY_MS, dueAfterMs) : dueAfterMs, askedAt);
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

/** Checks up to a hundred apps when the list opens, and then the visible rows and those whose check failed. */
export function useChecks({ apps, stages, pins, visibleIds, now }: ChecksOptions): {
  failedCount: number;
  checkAgain(): void;
} {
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
  const wasAway = useRef(false);
  useEffect(() => onForegroundChange(() => (wasAway.current = true)), []);
  const checkOnOpening = useEffectEvent(() => {
    void dispatch(checkApps(mostWanted(), wasAway.current ? RETRY_MS : REOPENING_MS));
    wasAway.current = false;
  });
  useEffect(() => {
    if (isActive && canChoose) checkOnOpening();
  }, [isActive, canChoose]);

  const failedIds = useAccountSelector(
    ({ checks }) => Object.keys(checks).filter((id) => isWorthRetrying(checks[id]!.failure)),
    shallowEqual,
  );
  useEffect(() => {
    if (isActive) void dispatch(checkApps([...new Set([...visibleIds, ...failedIds])], RECHECK_MS));
  }, [dispatch, isActive, visibleIds, failedIds, now]);

  return {
    failedCount: failedIds.length,
    checkAgain: () => void dispatch(checkApps(mostWanted(), SHORTEST_PAUSE_MS, { askedByUser: true })),
  };
}
