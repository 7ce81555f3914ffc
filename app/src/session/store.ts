import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { createContext } from 'react';
import { createDispatchHook, createSelectorHook, type ReactReduxContextValue } from 'react-redux';
import { lockSlice } from '../features/lock/lockSlice';
import { placeSlice } from '../navigation/placeSlice';
import type { Backends } from '../services/api/PlatformApi';
import { connectivitySlice, type Reach } from './connectivitySlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice, type SignInStep } from './sessionSlice';

/** This store holds what belongs to the device. An account's data has its own, in `account/store.ts`. */
const reducer = combineSlices(connectivitySlice, lockSlice, placeSlice, preferencesSlice, sessionSlice);

export type DeviceState = ReturnType<typeof reducer>;
export type DeviceDispatch = ThunkDispatch<DeviceState, Backends, UnknownAction>;
export type DeviceStore = Store<DeviceState> & { dispatch: DeviceDispatch };
export type DeviceThunk<Result = Promise<void>> = ThunkAction<Result, DeviceState, Backends, UnknownAction>;

export function createDeviceStore(backends: Backends): DeviceStore {
  return configureStore({
    reducer,
    devTools: __DEV__,
    middleware: (defaults) => defaults({ thunk: { extraArgument: backends } }),
  });
}

export const DeviceContext = createContext<ReactReduxContextValue | null>(null);
export const useDeviceDispatch = createDispatchHook(DeviceContext).withTypes<DeviceDispatch>();
export const useDeviceSelector = createSelectorHook(DeviceContext).withTypes<DeviceState>();

const offlineLabels: Record<Reach, string | undefined> = {
  online: undefined,
  offline: 'Offline',
  backendDown: 'Backend unreachable',
};

/** Says why nothing can reach Heroku now, for a button's `blockedBy`. It is undefined when all is well. */
export const useOfflineLabel = (): string | undefined =>
  useDeviceSelector((state) => offlineLabels[state.connectivity.reach]);

/**
 * Gives the state of sign-in steps as a Button's props. One step runs at a time. Being offline disables none, so
 * that a press gets the reason in words.
 */
export function useStepState(...steps: SignInStep[]): {
  busy: boolean;
  blockedBy: string | undefined;
  disabled: boolean;
} {
  const all = useDeviceSelector((state) => state.session.steps) ?? {};
  const phases = steps.map((step) => all[step]);
  return {
    busy: phases.includes('running'),
    blockedBy: phases.includes('rateLimited') ? 'Rate limited' : undefined,
    disabled: Object.values(all).includes('running'),
  };
}
