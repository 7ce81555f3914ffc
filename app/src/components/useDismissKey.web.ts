import { useEffect, useEffectEvent } from 'react';
import { selectIsLocked } from '../features/lock/lockSlice';
import { useDeviceSelector } from '../session/store';

/** Handles the Escape key for as long as the caller is mounted, except beneath the app lock. */
export function useDismissKey(onDismiss: () => void): void {
  const isLocked = useDeviceSelector(selectIsLocked);
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (isLocked) return undefined;
    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') dismiss();
    };
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [isLocked]);
}
