import type { AppDetail, Dyno, FormationEntry } from '@heroku-management/contract';
import type { Tone } from '../../theme/palette';

const ONE_OFF_TYPES = new Set(['run', 'release', 'scheduler']);
const STARTING_STATES = new Set(['starting', 'provisioning', 'restarting']);

/** Web first. The release command runs once for each release, and is not something to scale. */
export const scalableProcesses = (formation: FormationEntry[]): FormationEntry[] =>
  formation
    .filter(({ type }) => type !== 'release')
    .sort((a, b) => Number(b.type === 'web') - Number(a.type === 'web') || a.type.localeCompare(b.type));

export const totalDynos = (formation: FormationEntry[]): number =>
  scalableProcesses(formation).reduce((total, { quantity }) => total + quantity, 0);

export const isStarting = ({ state }: Dyno): boolean => STARTING_STATES.has(state);

const longRunning = (dynos: Dyno[]): Dyno[] => dynos.filter(({ type }) => !ONE_OFF_TYPES.has(type));

/** Differs whenever a dyno was replaced or changed its state. */
export const fingerprintOf = (dynos: Dyno[]): string =>
  longRunning(dynos)
    .map(({ id, state, updatedAt }) => `${id} ${state} ${updatedAt}`)
    .sort()
    .join();

export function toneOf(dyno: Dyno): Tone | undefined {
  if (dyno.state === 'up') return 'healthy';
  if (dyno.state === 'crashed' || dyno.state === 'down') return 'danger';
  return isStarting(dyno) ? 'caution' : undefined;
}

export interface Health {
  label: string;
  tone?: Tone;
}

/** The worst state among an app's dynos. It says "up", not "healthy": a dyno can be up and still failing requests. */
export function healthOf({ dynos }: Pick<AppDetail, 'dynos'>): Health {
  const running = longRunning(dynos);
  const worst =
    running.find((dyno) => toneOf(dyno) === 'danger') ??
    running.find(isStarting) ??
    running.find(({ state }) => state !== 'up') ??
    running[0];
  if (!worst) return { label: 'No dynos' };
  const alike = running.filter(({ state }) => state === worst.state).length;
  const label =
    alike === running.length ? `All ${worst.state}` : `${alike} of ${running.length} ${worst.state}`;
  return { label, tone: toneOf(worst) };
}

/** Trouble first, then by name with `web.2` before `web.10`. */
export function inReadingOrder(dynos: Dyno[]): Dyno[] {
  const rank = (dyno: Dyno): number => (toneOf(dyno) === 'danger' ? 0 : 1);
  return [...dynos].sort(
    (a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name, 'en', { numeric: true }),
  );
}
