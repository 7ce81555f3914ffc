import type { LogBuffer, LogEntry } from './entry';
import { parseLine } from './parseLine';

export const BUFFER_LINES = 5000;

export function withLines(buffer: LogBuffer, lines: readonly string[], receivedAt: number): LogBuffer {
  const kept = lines.slice(-BUFFER_LINES);
  const firstId = buffer.nextId + lines.length - kept.length;
  const added = kept.map((line, index) => parseLine(line, firstId + index, receivedAt));
  return appended(buffer.entries, added, buffer.received + lines.length);
}

/** Gaps in a row are one gap, whose size is known only if each one's is. */
export function withGap(buffer: LogBuffer, dropped: number | undefined): LogBuffer {
  const last = buffer.entries.at(-1);
  if (last?.kind !== 'gap') {
    return appended(buffer.entries, [{ kind: 'gap', id: buffer.nextId, dropped }], buffer.received);
  }
  const sum = last.dropped && dropped ? last.dropped + dropped : undefined;
  return appended(buffer.entries.slice(0, -1), [{ ...last, dropped: sum }], buffer.received);
}

export function hasDroppedOldest({ entries }: LogBuffer): boolean {
  return (entries[0]?.id ?? 0) > 0;
}

function appended(old: readonly LogEntry[], added: LogEntry[], received: number): LogBuffer {
  const entries = old.slice(Math.max(0, old.length + added.length - BUFFER_LINES)).concat(added);
  return Object.freeze({ entries, nextId: (entries.at(-1)?.id ?? -1) + 1, received });
}
