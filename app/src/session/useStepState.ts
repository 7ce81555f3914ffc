import type { SignInStep } from './sessionSlice';
import { useDeviceSelector } from './store';

/**
 * A step's state in the shape of a Button's props. One step runs at a time. Being offline blocks none, so that a
 * press gets the reason in words.
 */
export function useStepState(...steps: SignInStep[]): {
  busy: boolean;
  blockedBy: string | undefined;
  disabled: boolean;
} {
  const all = useDeviceSelector((state) => state.session.steps) ?? {};
  const phases = steps.map((step) => all[step]);
  return {
    busy: phases.includes('running'),
    blockedBy: phases.includes('rateLimited') ? 'Rate limited' : undefined,
    disabled: Object.values(all).includes('running'),
  };
}
