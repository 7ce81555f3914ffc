import type { Failure } from '../../services/api/ApiError';
import { describeFailure, mayHaveHappened } from '../../services/api/describeFailure';
import { confirmByTouch } from '../../services/haptics';
import { toastFailure, toastSuccess } from '../../services/toast';
import { useAppDispatch, type AppThunk } from '../../store/hooks';
import { runRequest, type Outcome } from './runRequest';
import { useRequestState, type RequestState } from './useRequestState';

export interface Write {
  /** Resolves with the words for its success. */
  send: AppThunk<Promise<string>>;
  /** Reads the state again, when it is not known whether the write went through. */
  reread: AppThunk;
}

export function describeWriteFailure(failure: Failure): string {
  const cause = describeFailure(failure);
  return mayHaveHappened(failure)
    ? `${cause} The change may have gone through, so check before you try again.`
    : cause;
}

/** Sends a change to production once, never again by itself, and says how it went. */
export function useWrite(key: string): [state: RequestState, run: (write: Write) => Promise<Outcome>] {
  const dispatch = useAppDispatch();

  async function run({ send, reread }: Write): Promise<Outcome> {
    const outcome = await dispatch(runRequest(key, async () => toastSuccess(await dispatch(send))));
    if (outcome.result === 'done') confirmByTouch();
    if (outcome.result === 'failed') {
      toastFailure(describeWriteFailure(outcome.failure));
      if (mayHaveHappened(outcome.failure)) void dispatch(runRequest(`reread:${key}`, reread));
    }
    return outcome;
  }

  return [useRequestState(key), run];
}
