import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { StoredFormat } from '../../../account/storage';

const MAX_NAME_LENGTH = 60;

/** All scripts are one stored value, and Android cannot read back more than 2 MB. A character takes up to three bytes. */
const MAX_STORED_LENGTH = 500_000;

const SavedScript = z.object({ name: z.string(), text: z.string() });
export type SavedScript = z.infer<typeof SavedScript>;

export const isSameName = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

export const withScript = (scripts: SavedScript[], script: SavedScript): SavedScript[] =>
  [...scripts.filter(({ name }) => !isSameName(name, script.name)), script].sort((a, b) =>
    a.name.localeCompare(b.name),
  );

/** Says why a script cannot be saved beside the others. */
export function refusalToSave(scripts: SavedScript[], script: SavedScript): string | undefined {
  if (script.name === '') return 'Enter a name';
  if (script.name.length > MAX_NAME_LENGTH) return `A name is at most ${MAX_NAME_LENGTH} characters`;
  if (JSON.stringify(withScript(scripts, script)).length <= MAX_STORED_LENGTH) return undefined;
  return `Saved scripts hold at most ${MAX_STORED_LENGTH.toLocaleString('en')} characters in all. Delete one first.`;
}

/** The account's scripts on this device, in the order of their names. Every app's console offers all of them. */
export const savedScriptsSlice = createSlice({
  name: 'savedScripts',
  initialState: [] as SavedScript[],
  reducers: { scriptsChanged: (_, { payload }: PayloadAction<SavedScript[]>) => payload },
});

export const { scriptsChanged } = savedScriptsSlice.actions;

export const storedScripts: StoredFormat<SavedScript[]> = {
  name: savedScriptsSlice.name,
  version: 1,
  schema: z.array(SavedScript),
};
