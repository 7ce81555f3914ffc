import type { Tone } from '../../theme';
import type { ConsoleState, Phase } from './consoleState';

/** Long enough to finish a thought, or to move a job to a new console. */
const WARN_BEFORE_LIMIT_MS = 10 * 60_000;

/** As in "0:42", "12:03" and "1:02:03". */
export function formatElapsed(ms: number): string {
  const total = Math.max(0, Math.floor(ms / 1000));
  const [hours, minutes, seconds] = [Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60];
  const pad = (part: number): string => String(part).padStart(2, '0');
  return hours > 0 ? `${hours}:${pad(minutes)}:${pad(seconds)}` : `${minutes}:${pad(seconds)}`;
}

const STATUSES: Record<Phase, { label: string; tone?: Tone }> = {
  idle: { label: 'Console' },
  requesting: { label: 'Connecting', tone: 'caution' },
  booting: { label: 'Connecting', tone: 'caution' },
  reattaching: { label: 'Connecting', tone: 'caution' },
  connected: { label: 'Connected', tone: 'healthy' },
  detached: { label: 'Closed', tone: 'danger' },
  ended: { label: 'Closed' },
};

export const statusOf = ({ phase }: ConsoleState): { label: string; tone?: Tone } => STATUSES[phase];

export const BOOT_STAGES = ['Asking Heroku for a dyno', 'Starting the dyno', 'Waiting for output'];

/** The index of the stage that the console is at, until it has printed something. */
export function bootStage({ phase, hasOutput }: ConsoleState): number | undefined {
  if (hasOutput) return undefined;
  const stage = ['requesting', 'booting', 'connected'].indexOf(phase);
  return stage < 0 ? undefined : stage;
}

/** The time left, once there is little. Only the limit's length comes from the backend, whose clock may differ. */
export function timeLeftToWarnOf(
  { phase, session, startedAt }: ConsoleState,
  now: number,
): number | undefined {
  if (!session || phase === 'ended') return undefined;
  const left = Date.parse(session.expiresAt) - Date.parse(session.startedAt) - (now - startedAt);
  return left <= WARN_BEFORE_LIMIT_MS ? Math.max(0, left) : undefined;
}
