import * as z from 'zod';
import type { Route } from './route.ts';

export const ConsoleStatus = z.enum(['connecting', 'connected', 'closed', 'error']);
export type ConsoleStatus = z.infer<typeof ConsoleStatus>;

export const ConsoleRequest = z.strictObject({
  command: z.string().trim().min(1, 'Enter a command').max(4096, 'A command is at most 4,096 characters'),
  cols: z.int().min(1).max(1000),
  rows: z.int().min(1).max(1000),
});
export type ConsoleRequest = z.infer<typeof ConsoleRequest>;

export const ConsoleSession = z.object({
  id: z.string(),
  appId: z.string(),
  command: z.string(),
  /** A path on this backend, never Heroku's address. */
  attachUrl: z.string().regex(/^\/[^/\\]/),
  status: ConsoleStatus,
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  appName: z.string(),
  /** Heroku fixes the terminal's size when the dyno starts, so every later view must keep it. */
  cols: z.int(),
  rows: z.int(),
  /** When the dyno's time limit ends it. */
  expiresAt: z.string(),
  /** A command is running, or the backend cannot tell that none is. */
  busy: z.boolean(),
});
export type ConsoleSession = z.infer<typeof ConsoleSession>;

/** Heroku ends a one-off dyno after this long, whatever time limit it was given. */
export const LONGEST_CONSOLE_SECONDS = 86_400;

export const CONSOLE_SOCKET_PATH = '/apps/:id/console/:consoleId';

/** What a program prints to ask the terminal where its cursor is. */
export const CURSOR_QUERY = '\x1b[6n';

export const ConsoleQuery = z.object({ from: z.coerce.number().int().min(0).default(0) });

/** What a console socket sends, besides the ping and end frames of every socket. */
export const ConsoleFrame = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('status'),
    status: ConsoleStatus,
    replayEnd: z.int(),
    /** The replay ends in a cursor query that no terminal has answered, and the program waits for it. */
    awaitsCursor: z.boolean().optional(),
  }),
  z.object({ type: z.literal('activity'), busy: z.boolean() }),
  z.object({ type: z.literal('output'), data: z.string(), offset: z.int() }),
  z.object({ type: z.literal('gap') }),
]);
export type ConsoleFrame = z.infer<typeof ConsoleFrame>;

/** What the app sends on a console socket. */
export const ConsoleClientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('input'), data: z.string() }),
  z.object({ type: z.literal('ack'), offset: z.int().min(0) }),
]);
export type ConsoleClientFrame = z.infer<typeof ConsoleClientFrame>;

export const consoleRoutes = {
  startConsole: { method: 'POST', path: '/apps/:id/console', body: ConsoleRequest, answer: ConsoleSession },
  getConsole: { method: 'GET', path: '/apps/:id/console', answer: ConsoleSession },
  endConsole: { method: 'DELETE', path: '/apps/:id/console' },
  /** The open consoles that signing out would end. */
  listConsoles: { method: 'GET', path: '/consoles', answer: z.array(ConsoleSession) },
} as const satisfies Record<string, Route>;
