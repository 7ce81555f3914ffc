import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `backendDown` means that the device has a network and the backend does not answer. */
export type Reach = 'online' | 'offline' | 'backendDown';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { reach: 'online' as Reach },
  reducers: {
    reachChanged(state, { payload }: PayloadAction<Reach>) {
      state.reach = payload;
    },
  },
});

export const { reachChanged } = connectivitySlice.actions;
