import type { ConfigVar } from '@heroku-management/contract';

/** The values that the user has entered and not yet applied, by name. Null removes the config var. */
export type Edits = ReadonlyMap<string, string | null>;

/** The name that a failure such as `KeyError: key not found: "API_KEY"` says is missing. */
export function missingConfigVar(failureTitle: string): string | undefined {
  if (!/KeyError|not (found|set|defined)|missing|required|must be set/i.test(failureTitle)) return undefined;
  return /\b[A-Z][A-Z\d]*(_[A-Z\d]+)+\b/.exec(failureTitle)?.[0];
}

export const verbFor = (value: string | null, exists: boolean): string =>
  value === null ? 'Remove' : exists ? 'Change' : 'Add';

/** The vars whose name holds every word of the search. Those that the user is adding come first. */
export function findVars(vars: ConfigVar[], edits: Edits, search: string): (ConfigVar & { isNew?: true })[] {
  const words = search.toUpperCase().split(/[\s"'“”‘’]+/);
  const added = [...edits.keys()].filter((name) => !vars.some((each) => each.name === name));
  return [...added.map((name) => ({ name, isNew: true }) as const), ...vars].filter(({ name }) =>
    words.every((word) => name.toUpperCase().includes(word)),
  );
}

/** Something in a value that is probably a slip, with the value as it would be without it. */
export interface Slip {
  message: string;
  fixLabel: string;
  fixed: string;
}

export function slipIn(value: string): Slip | undefined {
  const trimmed = value.trim();
  if (trimmed !== value) {
    const end = (character = '', verb: string): string | false =>
      /\s/.test(character) && `${verb} with a ${/[\r\n]/.test(character) ? 'line break' : 'space'}`;
    const ends = [end(value[0], 'begins'), end(value.at(-1), 'ends')].filter(Boolean);
    return { message: `The value ${ends.join(' and ')}.`, fixLabel: 'Trim', fixed: trimmed };
  }
  const straight = value.replace(/[“”„]/g, '"').replace(/[‘’‚]/g, "'");
  if (straight === value) return undefined;
  return { message: 'The value has curly quotes.', fixLabel: 'Straighten', fixed: straight };
}
