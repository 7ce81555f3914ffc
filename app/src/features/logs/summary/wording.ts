import { counted } from '../../../services/words';
import { clockTime } from '../lines/parseLine';
import type { CodeSummary, Summary } from './summarise';

export function duration(ms: number): string {
  const seconds = Math.round(ms / 1000);
  if (seconds < 120) return `${seconds} s`;
  if (seconds < 120 * 60) return `${Math.round(seconds / 60)} min`;
  const hours = Math.round(seconds / 3600);
  return hours < 48 ? `${hours} h` : `${Math.round(hours / 24)} days`;
}

/** Such as "H12 on web.2, 90 s after v214". */
export function describeCode({ code, dynos, began, mayBeOlder, after }: CodeSummary): string {
  const named = dynos.length > 2 ? `${dynos[0]} and ${dynos.length - 1} more` : dynos.join(' and ');
  const where = named ? `${code} on ${named}` : code;
  if (began === undefined) return where;
  if (!after) return `${where}, ${mayBeOlder ? 'already there at' : 'from'} ${clockTime(began)}`;
  const when = `${duration(began - after.at)} after ${after.release ?? 'a restart'}`;
  return `${where}, ${mayBeOlder ? 'already there ' : ''}${when}`;
}

export function describeSpan({ lines, span }: Summary): string {
  const count = counted(lines, 'line');
  return span ? `${count} over ${duration(span.to - span.from + 1000)}, to ${clockTime(span.to)}` : count;
}

/** Never rounds to none or to all when that is not so. */
export function describeShare(part: number, whole: number): string {
  if (whole === 0) return '–';
  const percent = Math.round((1000 * part) / whole) / 10;
  return `${part > 0 && part < whole ? Math.min(99.9, Math.max(0.1, percent)) : percent}%`;
}

export function describeServiceTime(ms: number | undefined): string {
  if (ms === undefined) return '–';
  return ms < 1000 ? `${ms} ms` : `${(ms / 1000).toFixed(1)} s`;
}
