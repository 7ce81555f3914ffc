import type { ConsoleSession } from '@heroku-management/contract';
import type { Failure } from '../../services/api/failure';

export type Phase =
  /** No console: the start form shows. */
  | 'idle'
  | 'requesting'
  | 'booting'
  | 'connected'
  | 'reattaching'
  /** The link is gone, and the backend may still hold the dyno. */
  | 'detached'
  | 'ended';

export interface ConsoleState {
  phase: Phase;
  session: ConsoleSession | undefined;
  /** By this device's clock where it asked for the dyno, else by the backend's. */
  startedAt: number;
  endedAt: number | undefined;
  /** Why the console did not start, was detached or ended. */
  failure: Failure | undefined;
  busy: boolean;
  hasOutput: boolean;
}

export const NO_CONSOLE: ConsoleState = {
  phase: 'idle',
  session: undefined,
  startedAt: 0,
  endedAt: undefined,
  failure: undefined,
  busy: false,
  hasOutput: false,
};

/** Whether a dyno may be running, and costing money. */
export const mayHaveDyno = ({ phase }: ConsoleState): boolean => phase !== 'idle' && phase !== 'ended';

export const isTakenOver = ({ phase, failure }: ConsoleState): boolean =>
  phase === 'detached' && failure?.kind === 'conflict';
