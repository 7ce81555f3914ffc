import { useDebounce } from 'use-debounce';

const STEP_MS = 300;

/** A value that changes slowly enough to read. In a flood that also spares the bar most of its redraws. */
export function useReadable<Value>(value: Value): Value {
  return useDebounce(value, STEP_MS, { leading: true, maxWait: STEP_MS })[0];
}
