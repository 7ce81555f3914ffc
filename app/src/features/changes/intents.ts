import { sizeLabel, type App, type AppDetail, type Dyno, type Release } from '@heroku-management/contract';
import * as z from 'zod';
import { isOneOff, isStarting } from '../apps/health';

const Dynos = z.object({ quantity: z.int(), size: z.string(), dollarsEach: z.number().optional() });

export const ScaleStep = z.object({ type: z.string(), from: Dynos, to: Dynos });
export type ScaleStep = z.infer<typeof ScaleStep>;

/** What a write is meant to do, with as much of the state before it as is needed to see later whether it did. */
export const Intent = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('restart'),
    /** With neither of these, every dyno restarts. */
    dyno: z.string().optional(),
    type: z.string().optional(),
    /** The names of the dynos that should restart, where they are known. */
    names: z.array(z.string()),
    dynosChangedAt: z.number(),
  }),
  z.object({ kind: z.literal('stop'), dyno: z.string() }),
  z.object({ kind: z.literal('maintenance'), on: z.boolean() }),
  z.object({ kind: z.literal('scale'), steps: z.array(ScaleStep), inShieldSpace: z.boolean().optional() }),
  z.object({ kind: z.literal('rollback'), version: z.int(), newestVersion: z.int() }),
  /** Only the names are here. A value is never kept. */
  z.object({
    kind: z.literal('config'),
    names: z.array(z.string()),
    newestVersion: z.int(),
    /** Where the newest version was not known for sure, its release is also no older than this. */
    notBefore: z.number().optional(),
  }),
]);
export type Intent = z.infer<typeof Intent>;

export type RestartTarget = Pick<Intent & { kind: 'restart' }, 'dyno' | 'type'>;

export const sameSize = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

/** As in "web to 2 × Standard-1X". */
export const describeSteps = (steps: ScaleStep[], app: Pick<App, 'inShieldSpace'>, joiner = ' to '): string =>
  steps
    .filter(({ type }) => type !== 'release')
    .map(({ type, to }) => `${type}${joiner}${to.quantity} × ${sizeLabel(to.size, app)}`)
    .join(', ');

export const describeTarget = ({ dyno, type }: RestartTarget): string =>
  dyno ?? (type ? `all ${type} dynos` : 'all dynos');

/** Words that follow "to", as in "to restart web.2", and the same in the past, as in "you restarted web.2". */
export function describeIntent(intent: Intent): { toDo: string; did: string } {
  const words = (toDo: string, did: string, object: string): { toDo: string; did: string } => ({
    toDo: `${toDo} ${object}`,
    did: `${did} ${object}`,
  });
  switch (intent.kind) {
    case 'restart':
      return words('restart', 'restarted', describeTarget(intent));
    case 'stop':
      return words('stop', 'stopped', intent.dyno);
    case 'maintenance':
      return words('turn', 'turned', `maintenance ${intent.on ? 'on' : 'off'}`);
    case 'scale':
      return words('scale', 'scaled', describeSteps(intent.steps, intent));
    case 'rollback':
      return words('roll', 'rolled', `back to v${intent.version}`);
    case 'config':
      return words('change', 'changed', intent.names.join(', '));
  }
}

/** The app as it is once the write is made, for the fields that change at once. */
export function withIntent<Shown extends Partial<AppDetail>>(app: Shown, intent: Intent): Shown {
  if (intent.kind === 'maintenance') return { ...app, maintenance: intent.on };
  if (intent.kind !== 'scale' || !app.formation) return app;
  const formation = app.formation.map((entry) => {
    const { from, to } = intent.steps.find(({ type }) => type === entry.type) ?? {};
    if (!from || !to) return entry;
    // A field that the write leaves alone may have been changed by a colleague.
    return {
      ...entry,
      quantity: from.quantity === to.quantity ? entry.quantity : to.quantity,
      size: from.size === to.size ? entry.size : to.size,
    };
  });
  return { ...app, formation };
}

export const restartedBy = (dynos: Dyno[], { dyno, type }: RestartTarget): Dyno[] =>
  dynos.filter((each) => !isOneOff(each) && (dyno ? each.name === dyno : !type || each.type === type));

/** The phone's clock may differ from Heroku's by about this much. */
const CLOCK_SKEW_MS = 2 * 60_000;

/** The earliest time, by Heroku's clock, at which a write that is sent now can take effect. */
export const earliestEffect = (): number => Date.now() - CLOCK_SKEW_MS;

/** A dyno that starts after this time was started by a write that is sent now, or by something later. */
export const lastDynoChange = (dynos: Dyno[]): number =>
  Math.max(earliestEffect(), ...dynos.map(({ updatedAt }) => Date.parse(updatedAt) || 0));

/** The release that a rollback or a change of config vars has made. */
export function findRelease(intent: Intent, releases: Release[]): Release | undefined {
  if (intent.kind !== 'rollback' && intent.kind !== 'config') return undefined;
  const wanted = intent.kind === 'rollback' ? [`v${intent.version}`] : intent.names;
  const kindWords = intent.kind === 'rollback' ? /roll/i : /config/i;
  return releases.findLast(
    ({ version, description, createdAt }) =>
      version > intent.newestVersion &&
      (intent.kind === 'rollback' || Date.parse(createdAt) >= (intent.notBefore ?? 0)) &&
      kindWords.test(description) &&
      description.split(/[\s,]+/).some((word) => wanted.includes(word)),
  );
}

/** Whether the app shows that the write was made. */
export function isShownBy(intent: Intent, detail: AppDetail): boolean {
  switch (intent.kind) {
    case 'restart': {
      const dynos = restartedBy(detail.dynos, intent);
      const hasStarted = (dyno: Dyno): boolean =>
        Date.parse(isStarting(dyno) ? dyno.updatedAt : dyno.createdAt) > intent.dynosChangedAt;
      // A dyno that a colleague has added is no sign of a restart. On Fir, every restarted dyno has a new name.
      const known = dynos.filter(({ name }) => intent.names.includes(name));
      return known.length > 0 ? known.some(hasStarted) : dynos.every(hasStarted);
    }
    case 'stop':
      return !detail.dynos.some(
        (dyno) => dyno.name === intent.dyno && (dyno.state === 'up' || isStarting(dyno)),
      );
    case 'maintenance':
      return detail.maintenance === intent.on;
    case 'scale':
      return withIntent(detail, intent).formation.every(({ quantity, size }, index) => {
        const shown = detail.formation[index]!;
        return shown.quantity === quantity && sameSize(shown.size, size);
      });
    case 'rollback':
    case 'config':
      return findRelease(intent, detail.recentReleases) !== undefined;
  }
}
