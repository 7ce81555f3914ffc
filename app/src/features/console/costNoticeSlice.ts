import { createSlice } from '@reduxjs/toolkit';

/** Never stored and gone with the account, so the notice comes again after each launch and sign-in. */
export const costNoticeSlice = createSlice({
  name: 'costNotice',
  initialState: { accepted: false },
  reducers: { costNoticeAccepted: () => ({ accepted: true }) },
});

export const { costNoticeAccepted } = costNoticeSlice.actions;
