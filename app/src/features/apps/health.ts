import type { Dyno, FormationEntry } from '@heroku-management/contract';
import { capitalised } from '../../services/words';
import type { Tone } from '../../theme/palette';

const ONE_OFF_TYPES = new Set(['run', 'release', 'scheduler']);
const STARTING_STATES = new Set(['starting', 'provisioning', 'restarting']);

/** Web comes first. The release command runs once for each release, and is not something to scale. */
export const scalableProcesses = (formation: FormationEntry[]): FormationEntry[] =>
  formation
    .filter(({ type }) => type !== 'release')
    .sort((a, b) => Number(b.type === 'web') - Number(a.type === 'web') || a.type.localeCompare(b.type));

export const isOneOff = ({ type }: Pick<Dyno, 'type'>): boolean => ONE_OFF_TYPES.has(type);

export const isStarting = ({ state }: Pick<Dyno, 'state'>): boolean => STARTING_STATES.has(state);

export function toneOf(dyno: Pick<Dyno, 'state'>): Tone | undefined {
  if (dyno.state === 'up') return 'healthy';
  if (dyno.state === 'crashed' || dyno.state === 'down') return 'danger';
  return isStarting(dyno) ? 'caution' : undefined;
}

export interface Health {
  label: string;
  tone?: Tone | undefined;
  /** The dynos that are in the worst state. */
  worst: Dyno[];
}

/** The worst state among an app's dynos. It says "up" and not "healthy", since a dyno that is up can still fail requests. */
export function healthOf(dynos: Dyno[], hasWebProcess: boolean): Health {
  const running = dynos.filter((dyno) => !isOneOff(dyno));
  const unwell = running.find((dyno) => toneOf(dyno) === 'danger') ?? running.find(isStarting);
  if (running.length === 0) return { label: 'No dynos', worst: [] };
  if (!unwell && hasWebProcess && !running.some(({ type }) => type === 'web')) {
    return { label: 'No web dynos', tone: 'caution', worst: [] };
  }

  const { state } = unwell ?? running.find((dyno) => dyno.state !== 'up') ?? running[0]!;
  const worst = running.filter((dyno) => dyno.state === state);
  const whole = state === 'up' ? 'Dynos up' : capitalised(state);
  return {
    label: worst.length === running.length ? whole : `${worst.length} of ${running.length} ${state}`,
    tone: toneOf({ state }),
    worst,
  };
}

/** Trouble comes first, and then names in order, with `web.2` before `web.10`. */
export function inReadingOrder(dynos: Dyno[]): Dyno[] {
  const rank = (dyno: Dyno): number => (toneOf(dyno) === 'danger' ? 0 : 1);
  return [...dynos].sort(
    (a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name, 'en', { numeric: true }),
  );
}
