import type { ConfigVar } from '@heroku-management/contract';

/** The values that the user has entered and not yet applied, by name. Null removes the config var. */
export type Edits = ReadonlyMap<string, string | null>;

/** The name that a failure such as `KeyError: key not found: "API_KEY"` says is missing. */
export function missingConfigVar(failureTitle: string): string | undefined {
  if (!/KeyError|key not found|\benv(ironment)?\b|config var/i.test(failureTitle)) return undefined;
  return /\b(?!ERR_)[A-Z][A-Z\d]*(_[A-Z\d]+)+\b/.exec(failureTitle)?.[0];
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

/** Something in a value that is probably a slip, with the value as it would be without it where that is clear. */
export interface Slip {
  message: string;
  fix?: { label: string; value: string };
}

export function slipIn(value: string): Slip | undefined {
  if (/\n(export )?[A-Z][A-Z\d_]*=[^=\s]/.test(value))
    return { message: 'The value seems to hold other config vars. Add them one at a time.' };
  const trimmed = value.trim();
  if (trimmed !== value) {
    const end = (character = '', verb: string): string | false =>
      /\s/.test(character) && `${verb} with a ${/[\r\n]/.test(character) ? 'line break' : 'space'}`;
    const ends = [end(value[0], 'begins'), end(value.at(-1), 'ends')].filter(Boolean);
    return { message: `The value ${ends.join(' and ')}.`, fix: { label: 'Trim', value: trimmed } };
  }
  const unquoted = /^(["'])([^]*)\1$/.exec(value)?.[2];
  if (unquoted !== undefined)
    return {
      message: 'The value includes the quotes around it.',
      fix: { label: 'Unquote', value: unquoted },
    };
  const straight = value.replace(/[“”„]/g, '"').replace(/[‘’‚]/g, "'");
  if (straight === value) return undefined;
  return { message: 'The value has curly quotes.', fix: { label: 'Straighten', value: straight } };
}
