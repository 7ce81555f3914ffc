import { useState } from 'react';
import type { ViewProps } from 'react-native';
import { useIsWithin } from '../services/time';

/** A browser does not report the end of a touch whose row has been unmounted, so a hold also ends by itself. */
const LONGEST_HOLD_MS = 10_000;

/** Gives the value as it was when a finger came down on the view that takes the props, until the finger lifts. */
export function useHeldUnderFinger<Value>(value: Value): [Value, ViewProps] {
  const [held, setHeld] = useState<{ value: Value; at: number }>();
  const release = (): void => setHeld(undefined);
  return [
    useIsWithin(LONGEST_HOLD_MS, held?.at) && held ? held.value : value,
    { onTouchStart: () => setHeld({ value, at: Date.now() }), onTouchEnd: release, onTouchCancel: release },
  ];
}
