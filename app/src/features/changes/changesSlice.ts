import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { StoredSlice } from '../../account/storage';
import { Intent } from './intents';

const MAX_KEPT = 200;

const Change = z.object({
  id: z.string(),
  appId: z.string(),
  appName: z.string(),
  intent: Intent,
  sentAt: z.number(),
  /** When its answer came, or the wait for one ended. */
  endedAt: z.number().optional(),
  /** `releasing` is a write that was made, and whose release is still pending. No read can settle `unknowable`. */
  outcome: z.enum(['sending', 'unknown', 'unknowable', 'releasing', 'release_failed', 'done', 'not_done']),
  /** The release that it made. */
  version: z.int().optional(),
  /** The kind of failure that it met. Heroku's message is not kept, since it could quote a config value. */
  failureKind: z.string().optional(),
});
export type Change = z.infer<typeof Change>;

/** The writes that this device has sent, oldest first. */
export const changesSlice = createSlice({
  name: 'changes',
  initialState: [] as Change[],
  reducers: {
    changeSent: (changes, { payload }: PayloadAction<Change>) => [...changes.slice(1 - MAX_KEPT), payload],
    changeUpdated(changes, { payload }: PayloadAction<Pick<Change, 'id'> & Partial<Change>>) {
      Object.assign(changes.find(({ id }) => id === payload.id) ?? {}, payload);
    },
  },
});

export const { changeSent, changeUpdated } = changesSlice.actions;

/** A write that was under way when the app closed never got its answer. */
export const storedChanges: StoredSlice = {
  name: 'changes',
  version: 1,
  schema: z.array(
    Change.transform((change) =>
      change.outcome === 'sending' ? { ...change, outcome: 'unknown', endedAt: Date.now() } : change,
    ),
  ),
};

export const wasMade = ({ outcome }: Change): boolean =>
  ['done', 'releasing', 'release_failed'].includes(outcome);

export const isUnsettled = ({ outcome }: Change): boolean =>
  ['sending', 'unknown', 'releasing'].includes(outcome);
