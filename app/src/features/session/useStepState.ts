import { useAppSelector } from '../../store/hooks';
import type { RequestState } from '../requests/useRequestState';
import { requestKey, SIGN_IN_STEPS, type SignInStep } from './signInThunks';

/**
 * A step's state in the shape of a Button's props. One step runs at a time. Being offline blocks none, so that a
 * press gets the reason in words.
 */
export function useStepState(...steps: SignInStep[]): RequestState & { disabled: boolean } {
  const requests = useAppSelector((state) => state.requests);
  const phases = steps.map((step) => requests[requestKey(step)]);
  return {
    busy: phases.includes('running'),
    blockedBy: phases.includes('rateLimited') ? 'Rate limited' : undefined,
    disabled: SIGN_IN_STEPS.some((step) => requests[requestKey(step)] === 'running'),
  };
}
