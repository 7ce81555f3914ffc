import type { AppStore } from '../../store/createStore';

/** A native build is replaced by installing the next one. */
export function watchForUpdates(_store: AppStore): void {}
