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
    dynosChangedAt: z.number(),
  }),
  z.object({ kind: z.literal('stop'), dyno: z.string() }),
  z.object({ kind: z.literal('maintenance'), on: z.boolean() }),
  z.object({ kind: z.literal('scale'), steps: z.array(ScaleStep), inShieldSpace: z.boolean().optional() }),
  z.object({ kind: z.literal('rollback'), version: z.int(), newestVersion: z.int() }),
  /** Only the names are here. A value is never kept. */
  z.object({ kind: z.literal('config'), names: z.array(z.string()), newestVersion: z.int() }),
]);
export type Intent = z.infer<typeof Intent>;

export type RestartTarget = Pick<Intent & { kind: 'restart' }, 'dyno' | 'type'>;

export const describeSteps = (steps: ScaleStep[], app: Pick<App, 'inShieldSpace'>): string =>
  steps
    .filter(({ type }) => type !== 'release')
    .map(({ type, to }) => `${type} to ${to.quantity} × ${sizeLabel(to.size, app)}`)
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

/** Dynos that were read long ago may have restarted since, so the time is never taken to be far in the past. */
export const lastDynoChange = (dynos: Dyno[]): number =>
  Math.max(Date.now() - CLOCK_SKEW_MS, ...dynos.map(({ updatedAt }) => Date.parse(updatedAt) || 0));

/** The release that a rollback or a change of config vars has made. */
export function findRelease(intent: Intent, releases: Release[]): Release | undefined {
  if (intent.kind !== 'rollback' && intent.kind !== 'config') return undefined;
  const wanted = intent.kind === 'rollback' ? [`v${intent.version}`] : intent.names;
  const kindWords = intent.kind === 'rollback' ? /roll/i : /config/i;
  return releases.findLast(
    ({ version, description }) =>
      version > intent.newestVersion &&
      kindWords.test(description) &&
      description.split(/[\s,]+/).some((word) => wanted.includes(word)),
  );
}

/** Whether the app shows that the write was made. */
export function isShownBy(intent: Intent, detail: AppDetail): boolean {
  switch (intent.kind) {
    case 'restart': {
      const dynos = restartedBy(detail.dynos, intent);
      // On Fir a restarted dyno comes back under a new name.
      if (intent.dyno && dynos.length === 0) return true;
      return dynos.some(
        (dyno) => Date.parse(isStarting(dyno) ? dyno.updatedAt : dyno.createdAt) > intent.dynosChangedAt,
      );
    }
    case 'stop':
      return !detail.dynos.some(({ name, state }) => name === intent.dyno && state === 'up');
    case 'maintenance':
      return detail.maintenance === intent.on;
    case 'scale':
      return withIntent(detail, intent).formation.every(({ quantity, size }, index) => {
        const shown = detail.formation[index]!;
        return shown.quantity === quantity && shown.size.toLowerCase() === size.toLowerCase();
      });
    case 'rollback':
    case 'config':
      return findRelease(intent, detail.recentReleases) !== undefined;
  }
}
