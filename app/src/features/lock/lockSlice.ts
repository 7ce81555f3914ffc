import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** While the app is in the background its screens are `hidden`, so that they do not flash up before it locks. */
export type LockPhase = 'open' | 'hidden' | 'locked';

interface LockState {
  isOn: boolean;
  /** The WebAuthn credential that opens the web app. The native app has none. */
  credentialId?: string | undefined;
  phase: LockPhase;
  /** How often the app has locked. The lock screen asks by itself once for each time. */
  timesLocked: number;
}

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { isOn: false, phase: 'open', timesLocked: 0 } as LockState,
  reducers: {
    lockTurnedOn: (state, { payload }: PayloadAction<Pick<LockState, 'credentialId' | 'phase'>>) => ({
      ...state,
      ...payload,
      isOn: true,
    }),
    lockTurnedOff: ({ timesLocked }): LockState => ({ isOn: false, phase: 'open', timesLocked }),
    appLeft(state) {
      if (state.isOn && state.phase === 'open') state.phase = 'hidden';
    },
    appReturned(state, { payload: { wasAwayLong } }: PayloadAction<{ wasAwayLong: boolean }>) {
      if (state.isOn && wasAwayLong) {
        state.phase = 'locked';
        state.timesLocked++;
      } else if (state.phase === 'hidden') state.phase = 'open';
    },
    unlocked(state) {
      state.phase = 'open';
    },
  },
});

export const { lockTurnedOn, lockTurnedOff, appLeft, appReturned, unlocked } = lockSlice.actions;
