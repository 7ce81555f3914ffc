import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { appListSlice, checksSlice, pinsSlice } from '../features/appList/appListSlice';
import { changesSlice } from '../features/changes/changesSlice';
import { consoleSlices } from '../features/console/slices';
import { logsSlice } from '../features/logs/logsSlice';
import type { PlatformApi } from '../services/api/PlatformApi';
import { api, pacingSlice, type AccountServices } from './api';

const reducer = combineSlices(
  api,
  pacingSlice,
  appListSlice,
  checksSlice,
  pinsSlice,
  changesSlice,
  logsSlice,
  ...consoleSlices,
);

export type AccountState = ReturnType<typeof reducer>;
export type AccountDispatch = ThunkDispatch<AccountState, AccountServices, UnknownAction>;
export type AccountStore = Store<AccountState> & { dispatch: AccountDispatch };
export type AccountThunk<Result = Promise<void>> = ThunkAction<
  Result,
  AccountState,
  AccountServices,
  UnknownAction
>;

export function createAccountStore(services: AccountServices, stored: Partial<AccountState>): AccountStore {
  return configureStore({
    reducer,
    preloadedState: stored,
    // A browser extension has no business reading production data.
    devTools: __DEV__,
    // The two checks walk the whole state on every action, which a list of thousands of apps makes too slow.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

export const useAccountDispatch = useDispatch.withTypes<AccountDispatch>();
export const useAccountSelector = useSelector.withTypes<AccountState>();

/** The signed-in client, for sockets and for answers that must not be cached. */
export function useClient(): PlatformApi {
  return useAccountDispatch()((_dispatch, _getState, { client }) => client);
}
