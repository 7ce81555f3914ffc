import { useEffect } from 'react';
import { Observable, useObserved } from '../services/Observable';

/** Counts the mounted components of one kind, for parts of the app that lie above them in the tree. */
class MountCount extends Observable<{ count: number }> {
  add(change: number): void {
    this.update({ count: this.state.count + change });
  }
}

export const openSheets = new MountCount({ count: 0 });

/** These screens have more controls at their foot than a toast leaves room for. */
export const screensWithKeyRows = new MountCount({ count: 0 });

export function useCountedIn(mounts: MountCount, isCounted = true): void {
  useEffect(() => {
    if (!isCounted) return;
    mounts.add(1);
    return () => mounts.add(-1);
  }, [mounts, isCounted]);
}

export const useHasAny = (mounts: MountCount): boolean => useObserved(mounts).count > 0;
