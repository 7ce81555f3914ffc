import { useSyncExternalStore } from 'react';

function subscribe(listener: () => void): () => void {
  const resized = (): void => {
    // Safari scrolls the header away to show the field, which the shorter screen now shows by itself.
    if (coveredHeight() > 0) window.scrollTo(0, 0);
    listener();
  };
  window.visualViewport?.addEventListener('resize', resized);
  return () => window.visualViewport?.removeEventListener('resize', resized);
}

function coveredHeight(): number {
  const view = window.visualViewport;
  return view ? Math.max(0, Math.floor(document.documentElement.clientHeight - view.height * view.scale)) : 0;
}

export const useKeyboardHeight = (): number => useSyncExternalStore(subscribe, coveredHeight);

function subscribeToView(listener: () => void): () => void {
  const listening = new AbortController();
  for (const event of ['resize', 'scroll'])
    window.visualViewport?.addEventListener(event, listener, { signal: listening.signal });
  return () => listening.abort();
}

/** The page stays where Safari scrolled it to show the field, which lifts the foot by that much already. */
const remainingLift = (): number =>
  Math.max(0, coveredHeight() - Math.floor(window.visualViewport?.pageTop ?? 0));

export const useKeyboardLift = (): number => useSyncExternalStore(subscribeToView, remainingLift);
