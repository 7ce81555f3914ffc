import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import type { AccountState } from '../../account/store';
import { useOpenApp } from '../apps/OpenApp';
import { withEarlierFrom, type LogBuffer } from './stream/buffer';
import { selectLog, useLog, useLogStream } from './stream/useLog';

/** Why the lines stand still. They follow the log again when no reason is left. */
export type PauseReason =
  'button' | 'touch' | 'sheet' | 'covered' | 'scroll' | `${'focus' | 'context'}${'' | 'Scroll'}`;

export interface Pauses {
  set(reason: PauseReason, applies: boolean): void;
  /** Keeps a scrolled list paused although it is about to return to its end. */
  keepIfScrolled(): void;
  clear(): void;
}

/** Gives the buffer to show: the live one, or while paused the one that was on screen. */
export function usePause(): { buffer: LogBuffer; reasons: PauseReason[]; pauses: Pauses } {
  const store = useStore<AccountState>();
  const { id } = useOpenApp();
  const [paused, setPaused] = useState<{ buffer: LogBuffer; reasons: PauseReason[] }>();
  const kept = useWithEarlier(paused?.buffer);
  const buffer = useLog((log) => kept ?? log.buffer);

  const pauses = useMemo(
    (): Pauses => ({
      set(reason, applies) {
        const live = selectLog(store.getState(), id).buffer;
        setPaused((before) => {
          const reasons = before?.reasons ?? [];
          if (reasons.includes(reason) === applies) return before;
          const after = applies ? [...reasons, reason] : reasons.filter((other) => other !== reason);
          return after.length > 0 ? { buffer: before?.buffer ?? live, reasons: after } : undefined;
        });
      },
      keepIfScrolled: () =>
        setPaused((before) =>
          before?.reasons.includes('scroll') ? { ...before, reasons: ['button'] } : before,
        ),
      clear: () => setPaused(undefined),
    }),
    [store, id],
  );

  return { buffer, reasons: paused?.reasons ?? [], pauses };
}

/** Adds the earlier history to a buffer that was kept before that history arrived. */
export function useWithEarlier(kept: LogBuffer | undefined): LogBuffer | undefined {
  const stream = useLogStream();
  const awaitsEarlier = useLog((log) => log.awaitsEarlier);
  return useMemo(
    () => (kept && !awaitsEarlier ? withEarlierFrom(kept, stream.state.buffer) : kept),
    [kept, awaitsEarlier, stream],
  );
}
