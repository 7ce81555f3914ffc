import type { Backends } from '../../services/api/PlatformApi';
import type { DeviceStore } from '../../session/store';

/** A native build is replaced by installing the next one. */
export function watchForUpdates(_store: DeviceStore, _backends: Backends): void {}
