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
