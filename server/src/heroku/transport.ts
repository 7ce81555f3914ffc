import { Agent } from 'undici';
import { ApiError } from '../errors.ts';
import { parseJson } from '../json.ts';
import { errorFromAnswer, HerokuRefusal, unanswered } from './errors.ts';

const MAX_ANSWER_BYTES = 32 * 1024 * 1024;

/** Outlasts the pause between two taps, which saves a TLS handshake on most calls. */
const KEEP_ALIVE_MS = 30_000;

/** Failures that come before any byte of the request has left. */
const NEVER_CONNECTED = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|UND_ERR_CONNECT_TIMEOUT)$|CERT|UNABLE_TO_VERIFY/;

export interface HerokuCall {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Build it with `herokuPath`. */
  path: string;
  /** Sent as JSON. */
  body?: unknown;
  /** With lower-case names. */
  headers?: Record<string, string>;
  /** A POST that changes nothing for the user, so that its failure needs no warning. */
  harmless?: true;
}

export interface HerokuAnswer {
  /** Undefined where the answer was not JSON. */
  body: unknown;
  nextRange?: string;
}

export const isWrite = (call: HerokuCall): boolean => call.method !== 'GET' && !call.harmless;

/** A template tag that keeps each value inside its own path segment. */
export function herokuPath(parts: TemplateStringsArray, ...values: string[]): string {
  if (values.some((value) => /^\.{0,2}$/.test(value)))
    throw new ApiError('invalid', 'That is not a name or id');
  return String.raw(parts, ...values.map(encodeURIComponent));
}

/** The connections to the Platform API. It sends each call once, and follows no redirect. */
export class HerokuTransport {
  readonly deadlineMs: number;
  readonly #origin: string;
  readonly #agent = new Agent({
    keepAliveTimeout: KEEP_ALIVE_MS,
    keepAliveMaxTimeout: KEEP_ALIVE_MS,
    maxResponseSize: MAX_ANSWER_BYTES,
    allowH2: false,
  });

  constructor(apiUrl: string, deadlineMs: number) {
    this.#origin = apiUrl;
    this.deadlineMs = deadlineMs;
  }

  async send(
    call: HerokuCall,
    authorization: string | undefined,
    deadline: AbortSignal,
    onCallsLeft?: (count: number) => void,
  ): Promise<HerokuAnswer> {
    if (deadline.aborted) throw new ApiError('timeout', 'Heroku did not answer in time.');
    const hasBody = call.body !== undefined;
    try {
      const request = this.#agent.request({
        origin: this.#origin,
        path: call.path,
        method: call.method,
        headers: {
          accept: 'application/vnd.heroku+json; version=3',
          'user-agent': 'heroku-management',
          authorization,
          ...(hasBody && { 'content-type': 'application/json' }),
          ...call.headers,
        },
        body: hasBody ? JSON.stringify(call.body) : undefined,
        signal: deadline,
      });
      const response = await untilAborted(deadline, request);
      const callsLeft = Number.parseInt(String(response.headers['ratelimit-remaining']));
      if (callsLeft >= 0) onCallsLeft?.(callsLeft);
      const body = parseJson(await response.body.text());
      if (response.statusCode >= 300) {
        const error = errorFromAnswer(response.statusCode, body, isWrite(call));
        if (error instanceof HerokuRefusal) error.headers = response.headers;
        throw error;
      }
      const nextRange = response.statusCode === 206 ? response.headers['next-range']?.toString() : undefined;
      return { body, nextRange };
    } catch (error) {
      if (error instanceof ApiError) throw error;
      if (deadline.aborted) throw unanswered('timeout', 'Heroku did not answer in time.', isWrite(call));
      if (NEVER_CONNECTED.test((error as NodeJS.ErrnoException).code ?? '')) {
        throw new ApiError('platform_unavailable', 'The backend cannot connect to Heroku.');
      }
      throw unanswered('platform_unavailable', 'The connection to Heroku broke.', isWrite(call));
    }
  }

  close(): Promise<void> {
    return this.#agent.destroy();
  }
}

/** undici heeds a signal only once it has a connection, and connecting can hang too. */
export function untilAborted<T>(signal: AbortSignal, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', reject);
    work.then(resolve, reject).finally(() => signal.removeEventListener('abort', reject));
  });
}
