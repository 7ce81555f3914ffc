import type { Store, UnknownAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { AppList, appListRestored, CachedDetails, detailsRestored } from '../features/apps/appsSlice';
import { RecentCommands, recentCommandsRestored } from '../features/console/recentCommandsSlice';
import { CachedReleases, releasesRestored } from '../features/releases/releasesSlice';
import { Preferences, preferencesRestored } from '../features/settings/preferencesSlice';
import { deleteSharedText } from '../services/share';
import { storedValue } from '../services/storedValue';
import type { AppThunk } from './hooks';
import type { RootState } from './rootReducer';

/** A part of the state that belongs to one account, and is stored with that account's name. */
interface AccountPart {
  select(state: RootState): unknown;
  restore(owner: string): Promise<UnknownAction | undefined>;
  save(owner: string, state: RootState): Promise<void>;
  clear(): Promise<void>;
}

function accountPart<Data>(
  key: string,
  version: number,
  schema: z.ZodType<Data>,
  select: (state: RootState) => Data,
  restored: (data: Data) => UnknownAction,
): AccountPart {
  const stored = storedValue(key, version, z.object({ owner: z.string(), data: schema }));
  return {
    select,
    clear: stored.clear,
    save: (owner, state) => stored.write({ owner, data: select(state) }),
    async restore(owner) {
      const found = await stored.read();
      if (found?.owner === owner) return restored(found.data);
      await stored.clear().catch(ignore);
      return undefined;
    },
  };
}

const preferences = storedValue('preferences', 1, Preferences);

// Separate keys keep each value under the 2 MB that Android can read back.
const accountParts = [
  accountPart('appList', 1, AppList.nullable(), (state) => state.apps.list, appListRestored),
  accountPart('appDetails', 1, CachedDetails, (state) => state.apps.details, detailsRestored),
  accountPart('releases', 1, CachedReleases, (state) => state.releases, releasesRestored),
  accountPart('recentCommands', 1, RecentCommands, (state) => state.recentCommands, recentCommandsRestored),
];

/** The cache only mirrors Heroku, so a full disk must not stop the app. */
function ignore(): void {}

export const restorePreferences = (): AppThunk => async (dispatch) => {
  const found = await preferences.read();
  if (found) dispatch(preferencesRestored(found));
};

/** Loads what is stored for this owner, and deletes what is stored for any other. */
export const restoreAccountData =
  (owner: string): AppThunk =>
  async (dispatch) => {
    deleteSharedText().catch(ignore);
    for (const action of await Promise.all(accountParts.map((part) => part.restore(owner)))) {
      if (action) dispatch(action);
    }
  };

export async function clearAccountData(): Promise<void> {
  await Promise.all([deleteSharedText(), ...accountParts.map((part) => part.clear())]);
}

/** Returns the way to stop saving. */
export function saveChanges(store: Store<RootState>, onPreferencesLost: () => void): () => void {
  let before = store.getState();
  return store.subscribe(() => {
    const state = store.getState();
    const { status, owner } = state.session;
    if (status !== 'restoring' && state.preferences !== before.preferences) {
      preferences.write(state.preferences).catch(onPreferencesLost);
    }
    if (status === 'signedIn' && owner) {
      for (const part of accountParts) {
        if (part.select(state) !== part.select(before)) part.save(owner, state).catch(ignore);
      }
    }
    before = state;
  });
}
