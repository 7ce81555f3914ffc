import * as z from 'zod';

export const LOGS_SOCKET_PATH = '/apps/:id/logs';

export const LogsQuery = z.object({ after: z.string().max(2048).optional() });
export type LogsQuery = z.infer<typeof LogsQuery>;

/** What a log socket sends, besides the ping and end frames of every socket. */
export const LogFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), history: z.boolean() }),
  z.object({ type: z.literal('lines'), lines: z.array(z.string()), cursor: z.string() }),
  z.object({ type: z.literal('gap'), dropped: z.int().optional() }),
  // Sent only when the backend's own link to Heroku stays down for a while, and again once it is back.
  z.object({ type: z.literal('link'), up: z.boolean() }),
]);
export type LogFrame = z.infer<typeof LogFrame>;
