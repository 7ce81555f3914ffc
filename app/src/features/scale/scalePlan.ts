import {
  MAX_QUANTITY,
  Quantity,
  type FormationEntry,
  type FormationUpdate,
} from '@heroku-management/contract';
import type { Question } from '../../components/Confirm';

/** What the user has touched for one process type. The quantity is as typed. */
export interface Edit {
  quantity?: string;
  size?: string;
}

export interface Change {
  from: FormationEntry;
  update: FormationUpdate;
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

/** Only the fields that differ from Heroku's, so that a colleague's change to another is not undone. */
export function changeFor(from: FormationEntry, edit: Edit): Change | undefined {
  const update: FormationUpdate = { type: from.type };
  const quantity = parseQuantity(edit.quantity ?? '');
  if (quantity !== undefined && quantity !== from.quantity) update.quantity = quantity;
  if (edit.size !== undefined && !sameSize(edit.size, from.size)) update.size = edit.size;
  return update.quantity === undefined && update.size === undefined ? undefined : { from, update };
}

export const describeChanges = (changes: Change[]): string =>
  changes
    .map(
      ({ from, update }) =>
        `${from.type} to ${update.quantity ?? from.quantity} × ${update.size ?? from.size}`,
    )
    .join(', ');

/** The question to ask first, where a change stops a whole process type. */
export function questionAbout(appName: string, changes: Change[]): Question | undefined {
  const stopped = changes.filter(({ update }) => update.quantity === 0).map(({ from }) => from.type);
  if (stopped.length === 0) return undefined;
  return {
    title: `Stop all ${stopped.join(' and ')} dynos of ${appName}?`,
    message: `This scales ${describeChanges(changes)}.`,
    warning: stopped.includes('web') ? 'With no web dynos, the site will go offline.' : undefined,
    confirmLabel: 'Scale to 0',
  };
}
