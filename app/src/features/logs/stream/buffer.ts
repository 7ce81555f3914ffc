import type { LogEntry, LogGap, LogLine } from '@heroku-management/loglines';

export const BUFFER_LINES = 5000;

/** Heroku's whole history fits in this, at its longest. 5,000 such lines would take 100 MB, and twice that paused. */
const BUFFER_CHARACTERS = 16_000_000;

/**
 * The newest entries of a log. A buffer is never changed, so a paused view can keep one while the next are made.
 * It is frozen at the top only: that stops Immer from walking its entries, and leaves the array a fast one.
 */
export interface LogBuffer {
  /** Ids start at zero with the first line that arrived, so those of the earlier history are negative. */
  readonly entries: readonly LogEntry[];
  /** How many lines have arrived, whether they are still here or not. The earlier history is not counted. */
  readonly received: number;
  readonly hasDroppedOldest: boolean;
  readonly characters: number;
}

export const emptyBuffer: LogBuffer = Object.freeze({
  entries: [],
  received: 0,
  hasDroppedOldest: false,
  characters: 0,
});

export function withLines(buffer: LogBuffer, lines: readonly LogLine[]): LogBuffer {
  const received = buffer.received + lines.length;
  return withinLimits({ ...buffer, received }, buffer.entries.concat(lines), lines);
}

/** Gaps in a row are one gap, whose counts are known only if each one's are. */
export function withGap(buffer: LogBuffer, gap: LogGap): LogBuffer {
  const last = buffer.entries.at(-1);
  if (last?.kind !== 'gap') return withinLimits(buffer, buffer.entries.concat(gap), []);
  const sum = (count: 'dropped' | 'errors' | 'requests'): number | undefined =>
    last[count] === undefined || gap[count] === undefined ? undefined : last[count] + gap[count];
  const both = { ...last, dropped: sum('dropped'), errors: sum('errors'), requests: sum('requests') };
  return withinLimits(buffer, buffer.entries.slice(0, -1).concat(both), []);
}

/** Puts the history before the first line, unless that line has been dropped and they would not meet. */
export function withEarlier(buffer: LogBuffer, earlier: readonly LogEntry[]): LogBuffer {
  if (buffer.hasDroppedOldest || earlier.length === 0) return buffer;
  return withinLimits(buffer, earlier.concat(buffer.entries), earlier);
}

/** Gives a paused buffer the earlier history that the live one got after the pause. */
export function withEarlierFrom(held: LogBuffer, live: LogBuffer): LogBuffer {
  const hasEarlier = ({ entries }: LogBuffer): boolean => (entries[0]?.id ?? 0) < 0;
  if (hasEarlier(held) || !hasEarlier(live)) return held;
  return withEarlier(
    held,
    live.entries.filter(({ id }) => id < 0),
  );
}

const lengthOf = (entry: LogEntry): number =>
  entry.kind === 'line' ? entry.text.length + (entry.colours?.length ?? 0) : 0;

/** `entries` is a new array of the buffer's entries and the `added` ones. Its oldest are removed until it fits. */
function withinLimits(buffer: LogBuffer, entries: LogEntry[], added: readonly LogEntry[]): LogBuffer {
  let characters = added.reduce((sum, entry) => sum + lengthOf(entry), buffer.characters);
  let dropped = 0;
  while (entries.length - dropped > BUFFER_LINES || characters > BUFFER_CHARACTERS) {
    characters -= lengthOf(entries[dropped++]!);
  }
  entries.splice(0, dropped);
  const hasDroppedOldest = buffer.hasDroppedOldest || dropped > 0;
  return Object.freeze({ ...buffer, entries, characters, hasDroppedOldest });
}
