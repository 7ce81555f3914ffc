import { useSyncExternalStore } from 'react';

/** State that changes too often, and is too private, for the app's store. */
export class Observable<State extends object> {
  private readonly listeners = new Set<() => void>();
  private current: State;

  constructor(initial: State) {
    this.current = initial;
  }

  get state(): State {
    return this.current;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected update(changes: Partial<State>): void {
    const keys = Object.keys(changes) as (keyof State)[];
    if (keys.every((key) => changes[key] === this.current[key])) return;
    this.current = { ...this.current, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}

export function useObserved<State extends object>(observable: Observable<State>): State {
  return useSyncExternalStore(observable.subscribe, () => observable.state);
}
