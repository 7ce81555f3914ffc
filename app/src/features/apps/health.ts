import type { AppDetail, Dyno, DynoStates, FormationEntry } from '@heroku-management/contract';
import { capitalised } from '../../services/words';
import type { Tone } from '../../theme/palette';

const ONE_OFF_TYPES = new Set(['run', 'release', 'scheduler']);
const STARTING_STATES = new Set(['starting', 'provisioning', 'restarting']);

const isWeb = ({ type }: { type: string }): boolean => type === 'web';

/** Web comes first. The release command runs once for each release, and is not something to scale. */
export const scalableProcesses = (formation: FormationEntry[]): FormationEntry[] =>
  formation
    .filter(({ type }) => type !== 'release')
    .sort((a, b) => Number(isWeb(b)) - Number(isWeb(a)) || a.type.localeCompare(b.type));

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
  worst: DynoStates['dynos'];
}

export const dynoStatesOf = ({ dynos, formation, currentRelease }: AppDetail): DynoStates => ({
  dynos,
  webScaledAt: dynos.some(isWeb) ? undefined : formation.find(isWeb)?.updatedAt,
  currentRelease: currentRelease ?? undefined,
});

/** The worst state among an app's dynos. It says "up" and not "healthy", since a dyno that is up can still fail requests. */
export function healthOf({ dynos, webScaledAt }: DynoStates): Health {
  const running = dynos.filter((dyno) => !isOneOff(dyno));
  const unwell = running.find((dyno) => toneOf(dyno) === 'danger') ?? running.find(isStarting);
  if (running.length === 0) return { label: 'No dynos', worst: [] };
  if (!unwell && webScaledAt !== undefined) return { label: 'No web dynos', tone: 'caution', worst: [] };

  const { state } = unwell ?? running.find((dyno) => dyno.state !== 'up') ?? running[0]!;
  const worst = running.filter((dyno) => dyno.state === state);
  const whole = state === 'up' ? 'Dynos up' : capitalised(state);
  return {
    label: worst.length === running.length ? whole : `${worst.length} of ${running.length} ${state}`,
    tone: toneOf({ state }),
    worst,
  };
}

/** Where only some fit, those in trouble are chosen. They stand by name, so that a change of state moves no row. */
export function inReadingOrder(dynos: Dyno[], most: number): Dyno[] {
  const byName = (a: Dyno, b: Dyno): number =>
    Number(isOneOff(a)) - Number(isOneOff(b)) ||
    Number(isWeb(b)) - Number(isWeb(a)) ||
    a.name.localeCompare(b.name, 'en', { numeric: true });
  const isWell = (dyno: Dyno): number => Number(toneOf(dyno) !== 'danger');
  return [...dynos]
    .sort((a, b) => isWell(a) - isWell(b) || byName(a, b))
    .slice(0, most)
    .sort(byName);
}
