import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { useAccountSelector } from '../../../account/store';
import type { AccountState } from '../../../account/store';
import type { LogBuffer } from '../lines/entry';
import { selectLogs } from './followLogs';

/** Why the view stands still. It follows the log again when no reason is left. */
export type HoldReason = 'button' | 'touch' | 'scroll' | 'sheet' | 'focus' | 'focusScroll';

export interface Holds {
  set(reason: HoldReason, holding: boolean): void;
  /** For a list that is about to lose its scroll position, and must not lose its lines with it. */
  keepIfScrolled(): void;
  releaseAll(): void;
}

interface Held {
  buffer: LogBuffer;
  reasons: HoldReason[];
}

/** The buffer to show: the live one, or while paused the one that was on screen. */
export function useHeldBuffer(appName: string): { buffer: LogBuffer; reasons: HoldReason[]; holds: Holds } {
  const store = useStore<AccountState>();
  const [held, setHeld] = useState<Held>();
  const buffer = useAccountSelector((state) => held?.buffer ?? selectLogs(state, appName).buffer);

  const holds = useMemo(
    (): Holds => ({
      set(reason, holding) {
        const live = selectLogs(store.getState(), appName).buffer;
        setHeld((before) => {
          const reasons = before?.reasons ?? [];
          if (reasons.includes(reason) === holding) return before;
          const after = holding ? [...reasons, reason] : reasons.filter((other) => other !== reason);
          return after.length > 0 ? { buffer: before?.buffer ?? live, reasons: after } : undefined;
        });
      },
      keepIfScrolled: () =>
        setHeld((before) =>
          before?.reasons.includes('scroll') ? { ...before, reasons: ['button'] } : before,
        ),
      releaseAll: () => setHeld(undefined),
    }),
    [store, appName],
  );

  return { buffer, reasons: held?.reasons ?? [], holds };
}
