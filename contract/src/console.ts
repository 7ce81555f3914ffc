import * as z from 'zod';
import type { Route } from './route.ts';

export const ConsoleStatus = z.enum(['connecting', 'connected', 'closed', 'error']);
export type ConsoleStatus = z.infer<typeof ConsoleStatus>;

export const DetachedRunRequest = z.strictObject({
  /** The caller chooses it, so that it can ask what became of a start whose answer was lost. */
  id: z.guid().optional(),
  command: z.string().trim().min(1, 'Enter a command').max(4096, 'A command is at most 4,096 characters'),
  /** When it is absent, Heroku chooses the dyno's size. */
  size: z.string().min(1).max(64).optional(),
});
export type DetachedRunRequest = z.infer<typeof DetachedRunRequest>;

export const ConsoleRequest = DetachedRunRequest.extend({
  cols: z.int().min(1).max(1000),
  rows: z.int().min(1).max(1000),
  /** The type size that the columns were counted for. The backend only hands it to later views. */
  fontSize: z.number().min(1).max(100).optional(),
  /** Whether the backend may put a temporary SSH key on the account. `false` is refused wherever one may be needed. */
  allowSshKey: z.boolean().optional(),
});
export type ConsoleRequest = z.infer<typeof ConsoleRequest>;

/** The `needs` of a refusal that `allowSshKey` would lift. */
export const NEEDS_SSH_KEY = 'ssh_key';

export const ConsoleEnding = z.object({
  /** Why the console ended, in words for the user. */
  message: z.string(),
  /** Absent where Heroku has not told it. */
  exitStatus: z.int().optional(),
  dynoState: z.enum(['stopping', 'stopped', 'may_be_running']),
  /** False while the backend is still stopping the dyno or asking Heroku how the command ended. */
  final: z.boolean(),
});
export type ConsoleEnding = z.infer<typeof ConsoleEnding>;

export const ConsoleSession = z.object({
  id: z.string(),
  appId: z.string(),
  /** Empty for a console from before the backend restarted, whose stored record holds no command. */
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
  fontSize: z.number().optional(),
  /** When the dyno's time limit ends it. */
  expiresAt: z.string(),
  /** A command is running, or the backend cannot tell that none is. */
  busy: z.boolean(),
  /** The dyno's name, once Heroku has given it. */
  dyno: z.string().optional(),
  ending: ConsoleEnding.optional(),
});
export type ConsoleSession = z.infer<typeof ConsoleSession>;

export const StartOutcome = z.object({
  /** `not_started` is final: a request with this id that arrives later is refused. */
  outcome: z.enum(['pending', 'started', 'not_started', 'unknown']),
  dyno: z.string().optional(),
});
export type StartOutcome = z.infer<typeof StartOutcome>;

/** Heroku ends a one-off dyno after this long, whatever time limit it was given. */
export const LONGEST_CONSOLE_SECONDS = 86_400;

export const CONSOLE_SOCKET_PATH = '/apps/:id/console/:consoleId';

/** What a program prints to ask the terminal where its cursor is. */
export const CURSOR_QUERY = '\x1b[6n';

/** Only Return and Ctrl-C are sure to leave the program's line empty. */
export const leavesLineInUse = (keys: string): boolean => !['\r', '\n', '\x03'].includes(keys.slice(-1));

const LAUNCH_WORDS = /^((\w+=\S*|env|exec|launcher|bundle)\s+)*(\S*\/)?/;
const INTERACTIVE_PROGRAM =
  /^((irb|pry)(\s+-\S+)*|psql(\s.*)?|rails\s+(c|console|db|dbconsole)(\s+-.*)?|console|bash|sh|node|python3?)$/;
const RUNS_A_JOB = /[<|;&`\n]|\$\(|\b(pry|psql)\s(.*\s)?(-[a-zA-Z]*[cefl]|--(command|exec|file|list))/;

/** Whether a command is known to show a prompt before it does anything else. */
export const isInteractiveCommand = (command: string): boolean =>
  INTERACTIVE_PROGRAM.test(command.replace(LAUNCH_WORDS, '')) && !RUNS_A_JOB.test(command);

export const ConsoleQuery = z.object({ from: z.coerce.number().int().min(0).default(0) });

/** What a console socket sends, besides the ping and end frames of every socket. */
export const ConsoleFrame = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('status'),
    status: ConsoleStatus,
    replayEnd: z.int(),
    /** The replay ends in a cursor query that no terminal has answered, and the program waits for it. */
    awaitsCursor: z.boolean().optional(),
    /** The `id` of the last input that was passed to the dyno, over any socket. */
    lastInput: z.string().optional(),
    /** The program's line may hold text that was typed or recalled, which any further input would join. */
    lineInUse: z.boolean().optional(),
  }),
  z.object({ type: z.literal('activity'), busy: z.boolean() }),
  z.object({ type: z.literal('output'), data: z.string(), offset: z.int() }),
  z.object({ type: z.literal('gap') }),
  z.object({ type: z.literal('received'), id: z.string() }),
]);
export type ConsoleFrame = z.infer<typeof ConsoleFrame>;

/** What the app sends on a console socket. */
export const ConsoleClientFrame = z.discriminatedUnion('type', [
  /** Input with an `id` is confirmed by a `received` frame. */
  z.object({ type: z.literal('input'), data: z.string(), id: z.string().max(64).optional() }),
  z.object({ type: z.literal('ack'), offset: z.int().min(0) }),
]);
export type ConsoleClientFrame = z.infer<typeof ConsoleClientFrame>;

const ConsoleId = z.object({ consoleId: z.guid() });

/** A host with several instances sends `/consoles` and all under `/apps/:id/console` to one of them. */
export const consoleRoutes = {
  startConsole: { method: 'POST', path: '/apps/:id/console', body: ConsoleRequest, answer: ConsoleSession },
  getConsole: { method: 'GET', path: '/apps/:id/console', answer: ConsoleSession },
  endConsole: { method: 'DELETE', path: '/apps/:id/console' },
  /** The open consoles that signing out would end. */
  listConsoles: { method: 'GET', path: '/consoles', answer: z.array(ConsoleSession) },
  /** The account's open console on the app and the ended ones that it has not dismissed, newest first. */
  listAppConsoles: { method: 'GET', path: '/apps/:id/console/all', answer: z.array(ConsoleSession) },
  /** Ends one console. For one that has ended, it tries again to stop the dyno. */
  stopConsole: {
    method: 'POST',
    path: `${CONSOLE_SOCKET_PATH}/stop`,
    params: ConsoleId,
    answer: ConsoleSession,
    privateAnswer: true,
  },
  dismissConsole: { method: 'DELETE', path: CONSOLE_SOCKET_PATH, params: ConsoleId },
  runDetached: {
    method: 'POST',
    path: '/apps/:id/console/detached',
    body: DetachedRunRequest,
    answer: z.object({ dyno: z.string() }),
  },
  /** Says what became of the start or detached run that this device gave that id. */
  settleStart: {
    method: 'POST',
    path: `${CONSOLE_SOCKET_PATH}/settle`,
    params: ConsoleId,
    answer: StartOutcome,
  },
} as const satisfies Record<string, Route>;
