import type { ConsoleSession } from '@heroku-management/contract';
import type { Failure } from '../../services/api/failure';

export type Phase =
  /** No console is shown, so the start form is. */
  | 'idle'
  | 'requesting'
  | 'booting'
  | 'connected'
  | 'reattaching'
  /** The link is gone, and the backend may still hold the dyno. */
  | 'disconnected'
  /** The user has ended the console, and the backend has not answered yet. */
  | 'stopping'
  | 'ended';

export interface ConsoleState {
  phase: Phase;
  session: ConsoleSession | undefined;
  /** This is by the device's clock where it asked for the dyno, and otherwise by the backend's. */
  startedAt: number;
  /** Why the last socket ended. */
  failure: Failure | undefined;
  busy: boolean;
  /** The program's line may hold text that was typed or recalled. */
  lineInUse: boolean;
  hasOutput: boolean;
  /** Output that the backend already held when the socket opened is still on its way. */
  isReplaying: boolean;
  /** The console has ended, and the backend has no more of its output to send. */
  hasAllOutput: boolean;
}

export const NO_CONSOLE: ConsoleState = {
  phase: 'idle',
  session: undefined,
  startedAt: 0,
  failure: undefined,
  busy: false,
  lineInUse: false,
  hasOutput: false,
  isReplaying: false,
  hasAllOutput: false,
};

/** Whether a dyno may be running that the user has not yet asked to stop. */
export const mayHaveDyno = ({ phase }: ConsoleState): boolean =>
  phase !== 'idle' && phase !== 'stopping' && phase !== 'ended';

export const isTakenOver = ({ phase, failure }: ConsoleState): boolean =>
  phase === 'disconnected' && failure?.kind === 'conflict';

/** Gives a duration as "0:42", "12:03" or "1:02:03". */
export function formatElapsed(ms: number): string {
  const total = Math.max(0, Math.floor(ms / 1000));
  const [hours, minutes, seconds] = [Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60];
  const pad = (part: number): string => String(part).padStart(2, '0');
  return hours > 0 ? `${hours}:${pad(minutes)}:${pad(seconds)}` : `${minutes}:${pad(seconds)}`;
}

/** Whether a console ended in a way that its user must look into. */
export const endedBadly = ({ status, ending }: ConsoleSession): boolean =>
  status === 'error' || Boolean(ending?.exitStatus) || ending?.dynoState === 'may_be_running';
