import { useAppSelector } from '../../store/hooks';
import type { Reach } from './connectivitySlice';

const labels: Record<Reach, string | undefined> = {
  online: undefined,
  offline: 'Offline',
  backendDown: 'Backend unreachable',
};

/** Why nothing can reach Heroku now, for a button's `blockedBy`. Undefined when all is well. */
export const useOfflineLabel = (): string | undefined =>
  useAppSelector((state) => labels[state.connectivity.reach]);
