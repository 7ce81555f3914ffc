import {
  MAX_QUANTITY,
  Quantity,
  type App,
  type DynoSize,
  type FormationEntry,
  type FormationUpdate,
} from '@heroku-management/contract';
import type { Question } from '../../components/Confirm';
import { DAY_MS, isWithin } from '../../services/time';
import { wasMade, type Change } from '../changes/changesSlice';
import { describeSteps, sameSize, type ScaleStep } from '../changes/intents';

/** What the user has touched for one process type. The quantity is as typed. */
export interface Edit {
  quantity?: string;
  size?: string;
}

/** By process type. */
export type Edits = ReadonlyMap<string, Edit>;

/** A change that adds more than this many dollars a month is asked about first. */
const UNASKED_DOLLARS = 250;

export function parseQuantity(typed: string): number | undefined {
  const digits = typed.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : undefined;
}

/** A number above the limit that Heroku itself reports is no problem while it is left alone. */
export function quantityProblem(entry: FormationEntry, { quantity }: Edit): string | undefined {
  if (quantity === undefined) return undefined;
  const wanted = parseQuantity(quantity);
  return wanted === entry.quantity || Quantity.safeParse(wanted).success
    ? undefined
    : `Use a whole number from 0 to ${MAX_QUANTITY}`;
}

/** A field that is back at Heroku's value is no edit, or it would later undo a colleague's change. */
const differing = (entry: FormationEntry, { quantity, size }: Edit): Edit => ({
  quantity: parseQuantity(quantity ?? '') === entry.quantity ? undefined : quantity,
  size: size && sameSize(size, entry.size) ? undefined : size,
});

export function isMet(entry: FormationEntry, edit: Edit = {}): boolean {
  const left = differing(entry, edit);
  return left.quantity !== edit.quantity || left.size !== edit.size;
}

/** Eco and Basic each cannot share an app with another size. This is the smallest size that can stand beside `size`. */
const tierOf = (size: string): string => (/^(eco|basic)$/i.test(size) ? size : 'Standard-1X');

/** Heroku moves an app to another tier only as a whole, so the other process types come along, `release` too. */
export function withEdit(
  edits: Edits,
  formation: FormationEntry[],
  edited: FormationEntry,
  fields: Edit,
): Edits {
  const tier = fields.size && tierOf(fields.size);
  return new Map(
    formation.map((entry) => {
      const edit = { ...edits.get(entry.type), ...(entry.type === edited.type && fields) };
      const isInTier = (size: string): boolean => !tier || sameSize(tierOf(size), tier);
      const size = [edit.size ?? entry.size, entry.size].find(isInTier) ?? tier;
      return [entry.type, differing(entry, { ...edit, size })];
    }),
  );
}

export function stepsFor(
  formation: FormationEntry[],
  editOf: (entry: FormationEntry) => Edit,
  sizes: DynoSize[],
): ScaleStep[] {
  const priced = (quantity: number, size: string): ScaleStep['to'] => ({
    quantity,
    size,
    dollarsEach: sizes.find(({ name }) => sameSize(name, size))?.dollarsAMonth,
  });
  return formation.flatMap((entry) => {
    const edit = differing(entry, editOf(entry));
    const from = priced(entry.quantity, entry.size);
    const to = priced(parseQuantity(edit.quantity ?? '') ?? from.quantity, edit.size ?? from.size);
    return isSame(from, to) ? [] : [{ type: entry.type, from, to }];
  });
}

const isSame = (a: ScaleStep['to'], b: ScaleStep['to']): boolean =>
  a.quantity === b.quantity && sameSize(a.size, b.size);

/** Only the fields that change are sent, so that a colleague's change to another is not undone. */
export const updatesFor = (steps: ScaleStep[]): FormationUpdate[] =>
  steps.map(({ type, from, to }) => ({
    type,
    ...(to.quantity !== from.quantity && { quantity: to.quantity }),
    ...(to.size !== from.size && { size: to.size }),
  }));

export const formatDollars = (dollars: number): string => `$${Math.round(dollars).toLocaleString('en')}`;

/** In dollars a month. It is NaN where a price is not known. */
function addedCost(steps: ScaleStep[]): number {
  const cost = ({ quantity, dollarsEach = NaN }: ScaleStep['to']): number =>
    quantity && quantity * dollarsEach;
  return steps.reduce((sum, { from, to }) => sum + cost(to) - cost(from), 0);
}

export function describeCost(steps: ScaleStep[]): string {
  const added = addedCost(steps);
  if (Number.isNaN(added)) return 'The price is not known.';
  if (added === 0) return 'The price stays about the same.';
  return `About ${formatDollars(Math.abs(added))} a month ${added > 0 ? 'more' : 'less'}.`;
}

const stops = ({ from, to }: ScaleStep): boolean => from.quantity > 0 && to.quantity === 0;
const resizes = ({ from, to }: ScaleStep): boolean => !sameSize(from.size, to.size);

export const needsQuestion = (steps: ScaleStep[]): boolean =>
  steps.some(stops) || steps.some(resizes) || !(addedCost(steps) <= UNASKED_DOLLARS);

export function questionAbout(
  app: Pick<App, 'name' | 'inShieldSpace'>,
  steps: ScaleStep[],
  doubt?: string,
): Question {
  const typesOf = (chosen: ScaleStep[]): string => chosen.map(({ type }) => type).join(' and ');
  const stopped = typesOf(steps.filter(stops));
  const restarted = typesOf(steps.filter((step) => resizes(step) && step.from.quantity > 0 && !stops(step)));
  const warnings = [
    doubt,
    steps.some((step) => stops(step) && step.type === 'web') &&
      'With no web dynos, the site will go offline.',
    restarted && `A new size restarts the ${restarted} dynos.`,
  ];
  return {
    title: stopped ? `Stop all ${stopped} dynos of ${app.name}?` : `Scale ${app.name}?`,
    message: `This scales ${describeSteps(steps, app)}. ${describeCost(steps)}`,
    warning: warnings.filter(Boolean).join(' ') || undefined,
    confirmLabel: stopped ? 'Scale to 0' : 'Confirm scaling',
    look: stopped ? 'danger' : 'primary',
  };
}

/**
 * What this device scaled up in the last week and is still so, with the steps that lead back. Changes within a day
 * of each other count as one, so going from 2 to 8 and then to 4 is still scaled up from 2.
 */
export function scaledUp(
  changes: Change[],
  formation: FormationEntry[],
): { at: number; stepsBack: ScaleStep[] } | undefined {
  const runs = new Map<string, ScaleStep & { at: number; lastAt: number }>();
  for (const { intent, sentAt } of changes.filter(wasMade)) {
    for (const step of intent.kind === 'scale' ? intent.steps : []) {
      // Bringing web up from 0 ends an outage, which is nothing to go back to.
      if (step.type === 'web' && step.from.quantity === 0) continue;
      const run = runs.get(step.type);
      const goesOn =
        run && isSame(run.to, step.from) && sentAt - run.lastAt < DAY_MS && !isSame(run.from, run.to);
      runs.set(step.type, { ...(goesOn ? run : { ...step, at: sentAt }), to: step.to, lastAt: sentAt });
    }
  }
  const standing = [...runs.values()].filter(
    (run) =>
      isWithin(7 * DAY_MS, run.lastAt) &&
      formation.some((entry) => entry.type === run.type && isSame(entry, run.to)),
  );
  const grown = standing.filter((run) =>
    resizes(run) ? addedCost([run]) > 0 : run.to.quantity > run.from.quantity,
  );
  if (grown.length === 0) return undefined;
  // A type with no dynos that came along to another tier has to come back too.
  const back = standing.filter(
    (run) => grown.includes(run) || !sameSize(tierOf(run.from.size), tierOf(run.to.size)),
  );
  return {
    at: Math.min(...grown.map(({ at }) => at)),
    stepsBack: back.map(({ type, from, to }) => ({ type, from: to, to: from })),
  };
}
