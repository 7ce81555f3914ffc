import { failureOf, type Failure } from '../../services/api/ApiError';
import type { AppThunk } from '../../store/hooks';
import { phaseEntered, requestReleased } from './requestsSlice';

const RATE_LIMIT_PAUSE_MS = 10_000;

export type Outcome = { result: 'done' } | { result: 'skipped' } | { result: 'failed'; failure: Failure };

export const restAfterRateLimit =
  (key: string): AppThunk<void> =>
  (dispatch) => {
    dispatch(phaseEntered({ key, phase: 'rateLimited' }));
    setTimeout(() => dispatch(requestReleased(key)), RATE_LIMIT_PAUSE_MS);
  };

/**
 * Runs one request at a time for a key, so a double tap sends nothing, and rests the key after a 429.
 * One that the session did not outlive counts as skipped: Sign-in has already said why.
 */
export const runRequest =
  (key: string, request: AppThunk<Promise<unknown>>): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState) => {
    if (getState().requests[key]) return { result: 'skipped' };
    dispatch(phaseEntered({ key, phase: 'running' }));
    let failure: Failure | undefined;
    try {
      failure = await dispatch(request).then(() => undefined, failureOf);
    } finally {
      if (failure?.kind === 'rate_limited') dispatch(restAfterRateLimit(key));
      else dispatch(requestReleased(key));
    }
    if (!failure) return { result: 'done' };
    return failure.kind === 'session_expired' || failure.kind === 'superseded'
      ? { result: 'skipped' }
      : { result: 'failed', failure };
  };
