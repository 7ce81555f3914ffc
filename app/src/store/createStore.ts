import { configureStore, type Store } from '@reduxjs/toolkit';
import type { PlatformApi } from '../services/api/PlatformApi';
import type { AppDispatch } from './hooks';
import { rootReducer, type RootState } from './rootReducer';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(api: PlatformApi): AppStore {
  return configureStore({
    reducer: rootReducer,
    // A browser extension has no business reading production logs.
    devTools: __DEV__,
    // The two checks walk the whole state on every action, which a full log buffer makes too slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: api }, immutableCheck: false, serializableCheck: false }),
  });
}
