import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** `inactive` counts as the foreground: iOS reports it for Control Centre and while a split view is resized. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Returns a function that stops listening. */
export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  let wasInForeground = isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    const inForeground = state !== 'background';
    if (inForeground === wasInForeground) return;
    wasInForeground = inForeground;
    listener(inForeground);
  });
  return () => subscription.remove();
}

export const useInForeground = (): boolean => useSyncExternalStore(onForegroundChange, isInForeground);

export function untilInForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (isInForeground()) return resolve();
    const stopWatching = onForegroundChange(() => {
      stopWatching();
      resolve();
    });
  });
}
