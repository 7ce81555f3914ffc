import type { LogLine } from '../lines/entry';

/** Folded terms. A line matches when it has each wanted one, and no unwanted one. */
export interface Search {
  wanted: string[];
  unwanted: string[];
}

export type Range = [start: number, end: number];

/** A quote that opens a word and closes at a word's end makes a phrase. Any other is searched for. */
const TERM = /(-(?=[^\s-]))?(?:"([^"]+)"(?=\s|$)|(\S+))/g;

const LOOKALIKES: Record<string, string> = {
  '“': '"',
  '”': '"',
  '„': '"',
  '‘': "'",
  '’': "'",
  '–': '-',
  '\u00a0': ' ',
  İ: 'i',
  Σ: 'σ',
  ς: 'σ',
};
const LOOKALIKE = new RegExp(`[${Object.keys(LOOKALIKES).join('')}]`, 'g');

/** Evens out case and the punctuation that phone keyboards swap in. Every character keeps its position. */
function fold(text: string): string {
  return text.replace(LOOKALIKE, (character) => LOOKALIKES[character]!).toLowerCase();
}

export function parseSearch(query: string): Search {
  const search: Search = { wanted: [], unwanted: [] };
  for (const [, minus, phrase, word] of fold(query).matchAll(TERM)) {
    const term = phrase ?? word!;
    // A phrase still being typed must not empty the list.
    const typed = /^"[^"]*$/.test(term) ? term.slice(1) : term;
    if (typed) (minus ? search.unwanted : search.wanted).push(typed);
  }
  return search;
}

export function displayedText({ time, process, text }: LogLine): string {
  return process ? `${time} ${process} ${text}` : text;
}

const foldedLines = new WeakMap<LogLine, string>();

function foldedText(line: LogLine): string {
  let folded = foldedLines.get(line);
  if (folded === undefined) foldedLines.set(line, (folded = fold(displayedText(line))));
  return folded;
}

export function isEmptySearch({ wanted, unwanted }: Search): boolean {
  return wanted.length + unwanted.length === 0;
}

export function matchesSearch(line: LogLine, { wanted, unwanted }: Search): boolean {
  const text = foldedText(line);
  return wanted.every((term) => text.includes(term)) && !unwanted.some((term) => text.includes(term));
}

/** Where the terms stand in the displayed text: in order, and merged where they touch. */
export function hitRanges(line: LogLine, terms: readonly string[]): Range[] {
  const hits: Range[] = [];
  for (const term of terms) {
    const text = foldedText(line);
    for (let at = text.indexOf(term); at >= 0; at = text.indexOf(term, at + term.length)) {
      hits.push([at, at + term.length]);
    }
  }
  const merged: Range[] = [];
  for (const hit of hits.sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && hit[0] <= last[1]) last[1] = Math.max(last[1], hit[1]);
    else merged.push(hit);
  }
  return merged;
}
