import { Agent } from 'undici';
import * as z from 'zod';
import { ApiError } from '../../errors.ts';
import { getAppRuntime } from '../apps.ts';
import { herokuPath, type HerokuClient } from '../client.ts';
import { HerokuRefusal } from '../errors.ts';
import { pacedConnector } from '../pacedConnector.ts';
import { checkHerokuUrl } from '../urls.ts';
import type { LogConnection, OpenLog } from './connection.ts';
import { createLineDecoder } from './lineDecoder.ts';

const WireLogSession = z.object({ logplex_url: z.string() });

/** Opens Heroku's log streams, which are on other hosts than its API. */
export class LogSessions {
  readonly #apiUrl: string;
  readonly #deadlineMs: number;
  readonly #agent: Agent;

  constructor(apiUrl: string, deadlineMs: number) {
    this.#apiUrl = apiUrl;
    this.#deadlineMs = deadlineMs;
    this.#agent = new Agent({ connect: pacedConnector(deadlineMs), bodyTimeout: 0 });
  }

  forApp(heroku: HerokuClient, app: string): OpenLog {
    let history: boolean | undefined;

    const learnHistory = async (client: HerokuClient): Promise<boolean> =>
      (history ??= (await getAppRuntime(client, app)).generation !== 'fir');

    return async (lines, signal) => {
      const giveUpAt = Date.now() + this.#deadlineMs;
      const client = heroku.withDeadline();
      const create = (body: object): Promise<z.infer<typeof WireLogSession>> =>
        client.request(
          { method: 'POST', path: herokuPath`/apps/${app}/log-sessions`, body, harmless: true },
          WireLogSession,
        );

      // The generation is asked for alongside, to save a round trip. Should Fir refuse Cedar's options, it is asked again.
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
      return { history: keepsHistory, read: await this.#connect(logplex_url, giveUpAt - Date.now(), signal) };
    };
  }

  close(): Promise<void> {
    return this.#agent.destroy();
  }

  /** The address is its own secret, and gets no token. No status from it says anything of the session. */
  async #connect(address: string, limitMs: number, signal: AbortSignal): Promise<LogConnection['read']> {
    const url = checkHerokuUrl(address, 'https:', this.#apiUrl);
    const { statusCode, headers, body } = await this.#agent
      .request({
        origin: url.origin,
        path: url.pathname + url.search,
        method: 'GET',
        headers: { accept: 'text/event-stream', 'user-agent': 'heroku-management' },
        headersTimeout: Math.max(1, limitMs),
        signal,
      })
      .catch(({ code }: NodeJS.ErrnoException) => {
        throw code?.endsWith('_TIMEOUT')
          ? new ApiError('timeout', 'Heroku’s log stream did not answer in time.')
          : new ApiError('platform_unavailable', 'The backend cannot connect to Heroku’s log stream.');
      });
    // Closing a body that nobody reads yet raises an error on it.
    body.on('error', () => {});
    const contentType = String(headers['content-type']);
    if (statusCode !== 200 || contentType.startsWith('text/html')) {
      body.destroy();
      throw new ApiError('platform_unavailable', `Heroku did not open the log stream (HTTP ${statusCode}).`);
    }
    const decode = createLineDecoder(contentType);
    return async (listener) => {
      for await (const chunk of body.setEncoding('latin1')) await listener(decode(chunk));
    };
  }
}
