import {
  MAX_QUANTITY,
  Quantity,
  type FormationEntry,
  type FormationUpdate,
} from '@heroku-management/contract';
import type { Question } from '../../components/Confirm';
import { describeSteps, type ScaleStep } from '../changes/intents';

/** What the user has touched for one process type. The quantity is as typed. */
export interface Edit {
  quantity?: string;
  size?: string;
}

export const sameSize = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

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

/** An edit that is back at Heroku's value is no edit, or it would later undo a colleague's change. */
export const differing = (entry: FormationEntry, { quantity, size }: Edit): Edit => ({
  quantity: parseQuantity(quantity ?? '') === entry.quantity ? undefined : quantity,
  size: size && sameSize(size, entry.size) ? undefined : size,
});

export function stepsFor(formation: FormationEntry[], editOf: (entry: FormationEntry) => Edit): ScaleStep[] {
  return formation.flatMap((entry) => {
    const edit = differing(entry, editOf(entry));
    const from = { quantity: entry.quantity, size: entry.size };
    const to = {
      quantity: parseQuantity(edit.quantity ?? '') ?? from.quantity,
      size: edit.size ?? from.size,
    };
    return to.quantity === from.quantity && to.size === from.size ? [] : [{ type: entry.type, from, to }];
  });
}

/** Only the fields that change are sent, so that a colleague's change to another is not undone. */
export const updatesFor = (steps: ScaleStep[]): FormationUpdate[] =>
  steps.map(({ type, from, to }) => ({
    type,
    ...(to.quantity !== from.quantity && { quantity: to.quantity }),
    ...(to.size !== from.size && { size: to.size }),
  }));

/** The question to ask first, where a change stops a whole process type. */
export function questionAbout(appName: string, steps: ScaleStep[]): Question | undefined {
  const stopped = steps
    .filter(({ from, to }) => from.quantity > 0 && to.quantity === 0)
    .map(({ type }) => type);
  if (stopped.length === 0) return undefined;
  return {
    title: `Stop all ${stopped.join(' and ')} dynos of ${appName}?`,
    message: `This scales ${describeSteps(steps)}.`,
    warning: stopped.includes('web') ? 'With no web dynos, the site will go offline.' : undefined,
    confirmLabel: 'Scale to 0',
  };
}
