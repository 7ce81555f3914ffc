import * as z from 'zod';

export const LOGS_SOCKET_PATH = '/apps/:id/logs';

/** The cursor of a client that has been connected and has not had a line yet. */
export const START_CURSOR = 'start';

export const LogsQuery = z.object({
  /** The last cursor of an earlier socket, to go on from there. */
  after: z.string().max(2048).optional(),
  /** Asks for `earlier` frames. The number is how many lines the client has had, counted gaps included. */
  earlier: z.coerce.number<number | string>().int().min(0).optional(),
  /** With `earlier`: the timestamp of the client's first line, which corrects the count if Heroku's history differs. */
  before: z.string().max(64).optional(),
});
export type LogsQuery = z.infer<typeof LogsQuery>;

/**
 * With this frame, the client has every line that the backend had read by this time, in milliseconds since the
 * `ready` frame. A client that notes when `ready` came can therefore tell how far behind it is. On a socket that was
 * opened with `after` or `earlier`, this is zero until the client has the newest line of Heroku's history.
 */
const asOf = z.number().optional();

/** What a log socket sends, besides the end frame of every socket. */
export const LogFrame = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ready'),
    history: z.boolean(),
    /** The backend's time in Unix milliseconds, since a phone's clock can be minutes away from Heroku's stamps. */
    now: z.number().optional(),
  }),
  z.object({ type: z.literal('lines'), lines: z.array(z.string()), cursor: z.string(), asOf }),
  // A gap that the backend made for a slow link has all of these fields, and any other gap has none.
  z.object({
    type: z.literal('gap'),
    dropped: z.int().optional(),
    /** How many of the dropped lines were errors. */
    errors: z.int().optional(),
    /** How many of the dropped lines were the router's, for requests that did not fail. */
    requests: z.int().optional(),
    cursor: z.string().optional(),
  }),
  // These frames hold the history before the client's first line, oldest first.
  z.object({ type: z.literal('earlier'), lines: z.array(z.string()), done: z.boolean() }),
  // This is sent only when the backend's own link to Heroku stays down for a while, and again once it is back.
  z.object({ type: z.literal('link'), up: z.boolean() }),
  z.object({ type: z.literal('ping'), asOf }),
]);
export type LogFrame = z.infer<typeof LogFrame>;
