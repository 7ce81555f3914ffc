const clock = new Intl.DateTimeFormat(undefined, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
const day = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dayAndYear = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

/** Local "hh:mm", after the date when that is not today. */
export function formatMoment(moment: string | number, now = Date.now()): string {
  const date = new Date(moment);
  const today = new Date(now);
  if (Number.isNaN(date.getTime())) return String(moment);
  if (date.toDateString() === today.toDateString()) return clock.format(date);
  return `${(date.getFullYear() === today.getFullYear() ? day : dayAndYear).format(date)}, ${clock.format(date)}`;
}

/** As in "12 min ago". Written out because Hermes has no Intl.RelativeTimeFormat. */
export function formatAge(moment: string | number, now = Date.now()): string {
  const minutes = Math.floor((now - new Date(moment).getTime()) / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 48 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return `${Math.floor(minutes / (24 * 60))} days ago`;
}
