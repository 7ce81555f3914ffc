import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { StoredSlice } from '../../../account/storage';

const MAX_PER_APP = 10;

/** One word of a shell command, with whatever it quotes or substitutes. A quote that is never closed runs to the end. */
const SHELL_WORD =
  /(?:\\.|\$'(?:\\.|[^'\\])*'?|'[^']*'?|"(?:\\.|\$\(.*|[^"\\])*"?|`[^`]*`?|“[^”]*”?|‘[^’]*’?|\$\{[^}]*\}?|\([^()]*\)|\(.*|[^\s;&|])+/gs;

/** In quoted code, `==`, `=>` and `=~` are operators. Anywhere else they begin a value. */
const UP_TO_VALUE = /^[^'"=]*[\w+\]]=(?=.)|^.*?[\w+\]]=(?=[^=>~])/s;

/** Replaces the value of each assignment, as in `TOKEN=abc rake x`, since it may be a secret. */
export const withoutValues = (command: string): string =>
  command.replace(SHELL_WORD, (word) => {
    const kept = UP_TO_VALUE.exec(word)?.[0];
    if (!kept) return word;
    const openQuote = /['"]/.exec(kept.replace(/^(?:[^'"]|'[^']*'|"[^"]*")*/, ''))?.[0] ?? '';
    return `${kept}…${openQuote}`;
  });

/** The name of a value that `withoutValues` took out. Running without it could turn a dry run into a real one. */
export const findMissingValue = (command: string): string | undefined =>
  /\b([\w-]+)[^\s\w=]*=…/.exec(command)?.[1];

const RecentCommand = z.object({ appId: z.string(), command: z.string(), lastUsedAt: z.string() });
export type RecentCommand = z.infer<typeof RecentCommand>;

function remember(recent: RecentCommand[], given: RecentCommand): RecentCommand[] {
  const used = { ...given, command: withoutValues(given.command) };
  const earlier = recent.filter(({ appId, command }) => appId === used.appId && command !== used.command);
  return [used, ...earlier.slice(0, MAX_PER_APP - 1), ...recent.filter(({ appId }) => appId !== used.appId)];
}

/** The commands that started a dyno, newest first. What is typed inside a console is never kept. */
export const recentCommandsSlice = createSlice({
  name: 'recentCommands',
  initialState: [] as RecentCommand[],
  reducers: { commandUsed: (state, { payload }: PayloadAction<RecentCommand>) => remember(state, payload) },
});

export const { commandUsed } = recentCommandsSlice.actions;

/** Version 1 kept the values of assignments. */
export const storedRecentCommands: StoredSlice = {
  name: recentCommandsSlice.name,
  version: 2,
  schema: z.array(RecentCommand),
  earlier: { 1: z.array(RecentCommand).transform((recent) => recent.reduceRight(remember, [])) },
};
