export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function describeDuration(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / SECOND));
  if (seconds < 120) return `${seconds} s`;
  if (seconds < 120 * 60) return `${Math.floor(seconds / 60)} min`;
  const hours = Math.floor(seconds / 3600);
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
}

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const twoDigits = (part: number): string => String(part).padStart(2, '0');

export const startOfDay = (at: number): number => new Date(at).setHours(0, 0, 0, 0);

/** The local time, to the second. */
export function clockTime(at: number): string {
  const date = new Date(at);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}:${twoDigits(date.getSeconds())}`;
}

/** The date that goes before a time, such as "Mar 14 ". It is empty on the day of `now`. */
export function datePrefix(at: number, now: number): string {
  const date = new Date(at);
  return startOfDay(at) === startOfDay(now) ? '' : `${MONTHS[date.getMonth()]} ${date.getDate()} `;
}

export const describeTime = (at: number, now: number): string => datePrefix(at, now) + clockTime(at);

export const describeMinute = (at: number, now: number): string => describeTime(at, now).slice(0, -3);

/** A share is never rounded to 0% or 100% unless it is exactly that. */
export function describeShare(share: number): string {
  const percent = share * 100;
  if (share === 0 || share === 1) return `${percent}%`;
  if (percent < 10) return `${Math.max(0.1, Math.round(percent * 10) / 10)}%`;
  return `${Math.min(99, Math.round(percent))}%`;
}

export const describeServiceTime = (ms: number): string =>
  ms < SECOND ? `${Math.round(ms)} ms` : `${(ms / SECOND).toFixed(1)} s`;
