import type { ErrorKind } from '@heroku-management/contract';
import * as z from 'zod';
import { ApiError } from '../errors.ts';

const WireError = z.object({ id: z.string().catch(''), message: z.string().min(1) });

const kindById = new Map<string, ErrorKind>([
  ['forbidden', 'forbidden'],
  ['not_found', 'not_found'],
  ['conflict', 'conflict'],
  ['rate_limit', 'rate_limited'],
  ['suspended', 'refused'],
  ['two_factor', 'refused'],
]);

const kindByStatus: Record<number, ErrorKind> = { 404: 'not_found', 409: 'conflict', 429: 'rate_limited' };

/** Heroku understood a call and said no. The message is Heroku's own. */
export class HerokuRefusal extends ApiError {
  readonly status: number;
  /** Such as `cannot_run_above_limit`. Steadier than the status. */
  readonly id: string;
  /** The headers of Heroku's answer, with lower-case names. */
  headers: Record<string, string | string[] | undefined> = {};

  constructor(status: number, id: string, message: string) {
    super(kindById.get(id) ?? kindByStatus[status] ?? 'refused', message);
    this.status = status;
    this.id = id;
  }

  /** The credential is wrong, expired or revoked. No other refusal says that. */
  get unauthorized(): boolean {
    return this.status === 401 && this.id === 'unauthorized';
  }
}

/** For a call that got no clear answer, so that a write may or may not have happened. */
export function unanswered(
  kind: 'timeout' | 'platform_unavailable',
  what: string,
  isWrite: boolean,
): ApiError {
  return new ApiError(kind, what, isWrite ? { outcome: 'unknown' } : {});
}

/** `body` is the answer's JSON, or undefined where it had none. */
export function errorFromAnswer(status: number, body: unknown, isWrite: boolean): ApiError {
  const error = WireError.safeParse(body).data;
  if (error && status >= 400 && status < 500) return new HerokuRefusal(status, error.id, error.message);
  if (status === 429)
    return new HerokuRefusal(status, 'rate_limit', 'Heroku is limiting this account’s calls.');
  return unanswered('platform_unavailable', `Heroku answered with an error (HTTP ${status}).`, isWrite);
}

/** For a `catch` that has an answer of its own when Heroku refuses with one of these statuses. */
export const ifRefused =
  <Answer>(statuses: number[], answer: Answer) =>
  (error: unknown): Answer => {
    if (error instanceof HerokuRefusal && statuses.includes(error.status)) return answer;
    throw error;
  };
