import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { onForegroundChange } from './foreground';

export const DAY_MS = 24 * 3_600_000;

const clock = new Intl.DateTimeFormat(undefined, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
const day = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dayAndYear = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

/** Gives the local time as "hh:mm", with the date before it when that is not today. */
export function formatMoment(moment: string | number, now = Date.now()): string {
  const date = new Date(moment);
  const today = new Date(now);
  if (Number.isNaN(date.getTime())) return String(moment);
  if (date.toDateString() === today.toDateString()) return clock.format(date);
  return `${(date.getFullYear() === today.getFullYear() ? day : dayAndYear).format(date)}, ${clock.format(date)}`;
}

/** As in "UTC+05:30". A zone's name would mean little to a colleague in another country. */
export function timeZone(): string {
  const minutes = -new Date().getTimezoneOffset();
  const offset = new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16);
  return minutes === 0 ? 'UTC' : `UTC${minutes < 0 ? '-' : '+'}${offset}`;
}

/** Gives an age such as "12 min ago". It is written out because Hermes has no Intl.RelativeTimeFormat. */
export function formatAge(moment: string | number, now = Date.now()): string {
  const minutes = Math.floor((now - new Date(moment).getTime()) / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 48 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return `${Math.floor(minutes / (24 * 60))} days ago`;
}

/** A moment in the future is not recent: the clock has been set back, and its true age is unknown. */
export function isWithin(spanMs: number, since: number | undefined): boolean {
  const ageMs = Date.now() - (since ?? -Infinity);
  return ageMs >= 0 && ageMs < spanMs;
}

/** Works like `isWithin`, and draws the component again when the span ends. */
export function useIsWithin(spanMs: number, since: number | undefined): boolean {
  const subscribe = useCallback(
    (onEnd: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function check(): void {
        clearTimeout(timer);
        onEnd();
        if (isWithin(spanMs, since)) timer = setTimeout(check, since! + spanMs - Date.now());
      }
      check();
      // Timers stand still while a phone sleeps.
      const stopWatching = onForegroundChange(check);
      return () => {
        clearTimeout(timer);
        stopWatching();
      };
    },
    [spanMs, since],
  );
  return useSyncExternalStore(subscribe, () => isWithin(spanMs, since));
}

/** Gives the time, renewed at an interval and when the app comes to the front, so that ages on screen stay true. */
export function useNow(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = (): void => setNow(Date.now());
    const timer = setInterval(renew, intervalMs);
    const stopWatching = onForegroundChange(renew);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [intervalMs]);
  return now;
}
