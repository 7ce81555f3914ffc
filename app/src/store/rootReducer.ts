import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { appsSlice } from '../features/apps/appsSlice';
import { connectivitySlice } from '../features/connectivity/connectivitySlice';
import { costNoticeSlice } from '../features/console/costNoticeSlice';
import { recentCommandsSlice } from '../features/console/recentCommandsSlice';
import { logsSlice } from '../features/logs/logsSlice';
import { releasesSlice } from '../features/releases/releasesSlice';
import { requestsSlice } from '../features/requests/requestsSlice';
import { accountForgotten, sessionSlice } from '../features/session/sessionSlice';
import { preferencesSlice } from '../features/settings/preferencesSlice';
import { placeSlice } from '../navigation/placeSlice';

const allSlices = combineSlices(
  appsSlice,
  connectivitySlice,
  costNoticeSlice,
  logsSlice,
  placeSlice,
  preferencesSlice,
  recentCommandsSlice,
  releasesSlice,
  requestsSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof allSlices>;

/** Only the slices named here outlive an account, so that a new slice cannot leak to the next one. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !accountForgotten.match(action)) return allSlices(state, action);
  const { connectivity, preferences, session } = state;
  return allSlices({ connectivity, preferences, session }, action);
}
