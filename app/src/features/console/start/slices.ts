import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { StoredSlice } from '../../../account/storage';

type SshKeyConsent = 'needed' | 'given';

/** What the user has agreed to. It is not stored, so each question comes again after a launch or a sign-in. */
export const consentsSlice = createSlice({
  name: 'consoleConsents',
  initialState: { cost: false, sshKeyByApp: {} as Record<string, SshKeyConsent> },
  reducers: {
    costAccepted(state) {
      state.cost = true;
    },
    sshKeyNeeded({ sshKeyByApp }, { payload: appId }: PayloadAction<string>) {
      sshKeyByApp[appId] ??= 'needed';
    },
    sshKeyAllowed({ sshKeyByApp }, { payload: appId }: PayloadAction<string>) {
      sshKeyByApp[appId] = 'given';
    },
  },
});

export const { costAccepted, sshKeyNeeded, sshKeyAllowed } = consentsSlice.actions;

const StoredStart = z.object({ id: z.string(), sentAt: z.number(), detached: z.boolean() });

/** A start whose outcome this device does not know. One that is read from storage is no longer being sent. */
export type PendingStart = z.infer<typeof StoredStart> & { isSending?: boolean; isCancelled?: boolean };

/** By app id. They are stored, so that closing the app does not make a start that may have happened look safe to repeat. */
export const pendingStartsSlice = createSlice({
  name: 'pendingStarts',
  initialState: {} as Record<string, PendingStart>,
  reducers: {
    startPending(state, { payload }: PayloadAction<{ appId: string; start: PendingStart }>) {
      state[payload.appId] = payload.start;
    },
    startCancelled(state, { payload: appId }: PayloadAction<string>) {
      if (state[appId]) state[appId].isCancelled = true;
    },
    startSettled(state, { payload: appId }: PayloadAction<string>) {
      delete state[appId];
    },
  },
});

export const { startPending, startCancelled, startSettled } = pendingStartsSlice.actions;

export const storedPendingStarts: StoredSlice = {
  name: pendingStartsSlice.name,
  version: 1,
  schema: z.record(z.string(), StoredStart),
};
