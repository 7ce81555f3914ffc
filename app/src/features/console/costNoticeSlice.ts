import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from '../session/sessionSlice';

/** The notice comes again after each launch and sign-in. */
export const costNoticeSlice = createSlice({
  name: 'costNotice',
  initialState: { accepted: false },
  reducers: { costNoticeAccepted: () => ({ accepted: true }) },
  extraReducers: (builder) => builder.addCase(signedIn, () => ({ accepted: false })),
});

export const { costNoticeAccepted } = costNoticeSlice.actions;
