import { clockTime, type LogLine } from '@heroku-management/loglines';

/** A line matches when it has each wanted term, and no unwanted one. The terms are normalised. */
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
function normalise(text: string): string {
  return text.replace(LOOKALIKE, (character) => LOOKALIKES[character]!).toLowerCase();
}

export function parseSearch(query: string): Search {
  const search: Search = { wanted: [], unwanted: [] };
  for (const [, minus, phrase, word] of normalise(query).matchAll(TERM)) {
    const term = phrase ?? word!;
    // A phrase still being typed must not empty the list.
    const typed = /^"[^"]*$/.test(term) ? term.slice(1) : term;
    if (typed) (minus ? search.unwanted : search.wanted).push(typed);
  }
  return search;
}

export function displayedText({ at, process, text }: LogLine): string {
  return at === undefined ? text : `${clockTime(at)} ${process} ${text}`;
}

const normalisedLines = new WeakMap<LogLine, string>();

function normalisedText(line: LogLine): string {
  let text = normalisedLines.get(line);
  if (text === undefined) normalisedLines.set(line, (text = normalise(displayedText(line))));
  return text;
}

export function isEmptySearch({ wanted, unwanted }: Search): boolean {
  return wanted.length + unwanted.length === 0;
}

/** A row shows `web.2` where the CLI prints `app[web.2]:`, so a term with a bracket is also tried on that form. */
function matchesCliForm({ origin, process, text }: LogLine, term: string): boolean {
  if (!process || !/\w\[|\[\w|\w\]/.test(term)) return false;
  const source = `${origin}[${process}]:`;
  const index = normalise(`${source} ${text.slice(0, term.length)}`).indexOf(term);
  return index >= 0 && index < source.length;
}

export function matchesSearch(line: LogLine, { wanted, unwanted }: Search): boolean {
  const text = normalisedText(line);
  const has = (term: string): boolean => text.includes(term) || matchesCliForm(line, term);
  return wanted.every(has) && !unwanted.some(has);
}

/** Returns where the terms stand in the displayed text, in order, and merged where they touch. */
export function hitRanges(line: LogLine, terms: readonly string[]): Range[] {
  const hits: Range[] = [];
  for (const term of terms) {
    const text = normalisedText(line);
    if (matchesCliForm(line, term)) {
      const end = text.length - line.text.length - 1;
      hits.push([end - line.process.length, end]);
    }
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
