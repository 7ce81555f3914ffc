import { readFileSync } from 'node:fs';
import { LogAnalysis, parseLine, type LogLine } from '../src/index.ts';

export const START = Date.parse('2026-03-14T03:00:00Z');

/** A line at this many seconds after `START`. "web.1" is the app's own, and "H web.1" is Heroku's about that dyno. */
export function lineAt(seconds: number, from: string, text: string): LogLine {
  const origin =
    from === 'router'
      ? 'heroku[router]'
      : from.startsWith('H ')
        ? `heroku[${from.slice(2)}]`
        : `app[${from}]`;
  const at = START + seconds * 1000;
  return parseLine(`${new Date(at).toISOString()} ${origin}: ${text}`, 0, at);
}

export function analyse(entries: Parameters<LogAnalysis['add']>[0]): LogAnalysis {
  const analysis = new LogAnalysis();
  analysis.add(entries);
  return analysis;
}

export const failureCases = readFileSync(new URL('failures.txt', import.meta.url), 'utf8')
  .split(/^## /m)
  .slice(1)
  .map((block) => ({
    name: block.split('\n')[0],
    findings: [...block.matchAll(/^= (.*)/gm)].map(([, finding]) => finding),
    rows: [...block.matchAll(/^([ETWI]) (.*?) \| (.*)/gm)].map(([, level, from, text]) => ({
      level,
      from,
      text,
    })),
  }));
