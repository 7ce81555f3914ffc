import { useAppSelector } from '../../store/hooks';
import { useOfflineLabel } from '../connectivity/useOfflineLabel';

export interface RequestState {
  busy: boolean;
  blockedBy: string | undefined;
}

/** Whether the action under a key can be used now, in the shape of a Button's props. */
export function useRequestState(key: string): RequestState {
  const phase = useAppSelector((state) => state.requests[key]);
  const offlineLabel = useOfflineLabel();
  return {
    busy: phase === 'running',
    blockedBy: offlineLabel ?? (phase === 'rateLimited' ? 'Rate limited' : undefined),
  };
}
