import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { ApiError } from '../../errors.ts';
import { getAppRuntime } from '../apps.ts';
import { herokuPath, type HerokuClient } from '../client.ts';
import { HerokuRefusal } from '../errors.ts';
import { checkHerokuUrl } from '../urls.ts';
import { createLineDecoder } from './lineDecoder.ts';

/** How many lines Heroku keeps, for the apps that have a history. */
export const HISTORY_LINES = 1500;

/** On a stream with no heartbeats, only TCP's own probes can show that the other end has gone. */
const KEEP_ALIVE_MS = 15_000;

/** Takes whole lines, or an empty array for a heartbeat. If it returns a promise, reading waits for that. */
export type LinesListener = (lines: string[]) => Promise<void> | void;

/** One connection to an app's log. It carries the history and then the live lines, with no mark between them. */
export interface LogConnection {
  history: boolean;
  /** Settles when the connection ends or breaks. It rejects with an `ApiError` if Heroku refuses the stream late. */
  read(listener: LinesListener): Promise<void>;
}

/** Connects to one app's log, asking for so many lines of history. The signal closes the connection. */
export type OpenLog = (historyLines: number, signal: AbortSignal) => Promise<LogConnection>;

const WireLogSession = z.object({ logplex_url: z.string() });

/** Opens Heroku's log streams, which are on other hosts than its API. */
export class LogSessions {
  readonly #apiUrl: string;
  readonly #deadlineMs: number;
  readonly #firSetupMs: number;
  /** An app never changes its generation, so that call is made once for each id. A name can pass to another app. */
  readonly #historyById = new Map<string, boolean>();

  constructor(apiUrl: string, deadlineMs: number, firSetupMs: number) {
    this.#apiUrl = apiUrl;
    this.#deadlineMs = deadlineMs;
    this.#firSetupMs = firSetupMs;
  }

  forApp(heroku: HerokuClient, app: string): OpenLog {
    let history = this.#historyById.get(app);

    const learnHistory = async (client: HerokuClient): Promise<boolean> => {
      history ??= (await getAppRuntime(client, app)).generation !== 'fir';
      if (z.guid().safeParse(app).success) this.#historyById.set(app, history);
      return history;
    };

    return async (lines, signal) => {
      const giveUpAt = Date.now() + this.#deadlineMs;
      const client = heroku.withDeadline();
      const create = (body: object): Promise<z.infer<typeof WireLogSession>> =>
        client.request(
          { method: 'POST', path: herokuPath`/apps/${app}/log-sessions`, body, harmless: true },
          WireLogSession,
        );

      // Both calls go at once, which saves a round trip. If Fir refuses Cedar's options, it is asked without them.
      const hasHistory = learnHistory(client);
      const session =
        history === false
          ? create({})
          : create({ lines, tail: true }).catch(async (error: unknown) => {
              const badOptions = error instanceof HerokuRefusal && [400, 422].includes(error.status);
              if (!badOptions || (await hasHistory)) throw error;
              return create({});
            });
      const [{ logplex_url }, keepsHistory] = await Promise.all([session, hasHistory]);
      const url = checkHerokuUrl(logplex_url, 'https:', this.#apiUrl);
      return this.#connect(url, keepsHistory, giveUpAt - Date.now(), signal);
    };
  }

  /** The address is its own secret, so the request carries no token. */
  async #connect(url: URL, history: boolean, limitMs: number, signal: AbortSignal): Promise<LogConnection> {
    const request = (url.protocol === 'https:' ? https : http).get(url, {
      agent: false,
      headers: { accept: 'text/event-stream', 'user-agent': 'heroku-management' },
      signal,
    });
    request.setSocketKeepAlive(true, KEEP_ALIVE_MS);
    const answer = new Promise<IncomingMessage>((resolve, reject) => {
      request.on('error', (error) => reject(error instanceof ApiError ? error : cannotConnect()));
      request.on('response', (response) => {
        if (response.statusCode === 200) resolve(response);
        else request.destroy(refusal(response.statusCode));
      });
    });

    const deadline = setTimeout(
      () => request.destroy(new ApiError('timeout', 'Heroku’s log stream did not answer in time.')),
      limitMs,
    );
    // Fir may send no headers before its first line, so a quiet stream counts as open once it has had time to start.
    const startedOnFir = (): Promise<void> =>
      once(request, 'finish').then(() => sleep(this.#firSetupMs, undefined, { signal }));
    await Promise.race(history ? [answer] : [answer, startedOnFir().catch(() => answer)]).finally(() =>
      clearTimeout(deadline),
    );

    return {
      history,
      async read(listener) {
        const response = await answer;
        const decode = createLineDecoder(String(response.headers['content-type']));
        for await (const chunk of response.setEncoding('latin1')) {
          const lines = decode(chunk);
          if (lines) await listener(lines);
          // Otherwise a flood is read megabytes at a time, while compression and other callers wait.
          await nextTurn();
        }
      },
    };
  }
}

const cannotConnect = (): ApiError =>
  new ApiError('platform_unavailable', 'The backend cannot connect to Heroku’s log stream.');

/** The log host does not know the user, so no status from it says anything about the user's session or rights. */
function refusal(status: number | undefined): ApiError {
  return status === 403
    ? new ApiError(
        'refused',
        'Heroku refused the backend’s IP address. Add it to the trusted IP ranges of this app’s space.',
      )
    : new ApiError('platform_unavailable', `Heroku did not open the log stream (HTTP ${status}).`);
}
