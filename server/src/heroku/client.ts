import { setMaxListeners } from 'node:events';
import * as z from 'zod';
import { HerokuRefusal, unanswered } from './errors.ts';
import {
  isWrite,
  untilAborted,
  type HerokuAnswer,
  type HerokuCall,
  type HerokuTransport,
} from './transport.ts';

export { herokuPath } from './transport.ts';

const ALL_ROWS = 'id ..; max=1000';

export interface HerokuCredential {
  /** The value of the Authorization header, which the exchange of an OAuth code does without. */
  authorization(): string | undefined | Promise<string>;
  /**
   * Told when Heroku calls `authorization` unauthorized, which also means that it did nothing. Returning says
   * that there is a new one, and the call is made again, once. It may throw an error of its own.
   */
  onUnauthorized?(authorization: string | undefined, isLastTry: boolean): Promise<void>;
  /** Says why this kind of credential may have met the refusal, and what to do about it. */
  hintFor?(refusal: HerokuRefusal, call: HerokuCall): string | undefined;
}

function read<T>(schema: z.ZodType<T>, body: unknown, call: HerokuCall): T {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw unanswered('platform_unavailable', 'Heroku gave an answer that cannot be read.', isWrite(call));
}

/** The Platform API as one account sees it. Every failure is an `ApiError`. */
export class HerokuClient {
  readonly #transport: HerokuTransport;
  readonly #credential: HerokuCredential;
  readonly #deadline?: AbortSignal;
  /** Shared with the copies that `withDeadline` makes. */
  #usage: { callsLeft?: number; writesSent: number } = { writesSent: 0 };

  constructor(transport: HerokuTransport, credential: HerokuCredential, deadline?: AbortSignal) {
    this.#transport = transport;
    this.#credential = credential;
    this.#deadline = deadline;
  }

  /** What Heroku's latest answer said is left of the account's rate limit. */
  get callsLeft(): number | undefined {
    return this.#usage.callsLeft;
  }

  /** Whether a write has been sent that Heroku did not refuse. */
  get hasSentWrite(): boolean {
    return this.#usage.writesSent > 0;
  }

  /** A client whose calls all share one deadline, from now. Otherwise each call has its own. */
  withDeadline(limitMs = this.#transport.deadlineMs): HerokuClient {
    const deadline = AbortSignal.timeout(limitMs);
    setMaxListeners(0, deadline);
    const copy = new HerokuClient(this.#transport, this.#credential, deadline);
    copy.#usage = this.#usage;
    return copy;
  }

  async request<T>(call: HerokuCall, schema: z.ZodType<T>): Promise<T> {
    return read(schema, (await this.#exchange(call)).body, call);
  }

  get<T>(path: string, schema: z.ZodType<T>): Promise<T> {
    return this.request({ method: 'GET', path }, schema);
  }

  /** For a call whose answer is empty, or an empty object. */
  async perform(call: HerokuCall): Promise<void> {
    await this.#exchange(call);
  }

  /** Asks for a further page only when the caller does. */
  async *pages<T>(path: string, row: z.ZodType<T>, firstRange: string): AsyncGenerator<T[]> {
    const asked = new Set<string>();
    let range: string | undefined = firstRange;
    while (range !== undefined) {
      if (asked.has(range)) throw unanswered('platform_unavailable', 'Heroku’s list does not end.', false);
      asked.add(range);
      const call: HerokuCall = { method: 'GET', path, headers: { range } };
      const answer = await this.#exchange(call);
      yield read(z.array(row), answer.body, call);
      range = answer.nextRange;
    }
  }

  async list<T>(path: string, row: z.ZodType<T>): Promise<T[]> {
    return (await Array.fromAsync(this.pages(path, row, ALL_ROWS))).flat();
  }

  async #exchange(call: HerokuCall): Promise<HerokuAnswer> {
    const deadline = this.#deadline ?? AbortSignal.timeout(this.#transport.deadlineMs);
    for (let isLastTry = false; ; isLastTry = true) {
      const authorization = await this.#credential.authorization();
      const usage = this.#usage;
      if (isWrite(call)) usage.writesSent++;
      try {
        return await this.#transport.send(
          call,
          authorization,
          deadline,
          (count) => (usage.callsLeft = count),
        );
      } catch (error) {
        if (!(error instanceof HerokuRefusal)) throw error;
        if (isWrite(call)) usage.writesSent--;
        error.detail.hint = this.#credential.hintFor?.(error, call);
        if (!error.unauthorized || !this.#credential.onUnauthorized) throw error;
        // A refresh outlasts this call's deadline if it must, so that a new token is never lost.
        await untilAborted(deadline, this.#credential.onUnauthorized(authorization, isLastTry)).catch(
          (fault: unknown) => {
            throw deadline.aborted ? unanswered('timeout', 'Heroku did not answer in time.', false) : fault;
          },
        );
        if (isLastTry) throw error;
      }
    }
  }
}
