import type { ErrorDetail, ErrorKind } from '@heroku-management/contract';

/** The backend's kinds, and the two that only the app can see: no answer, and an answer that is not this backend's. */
export type FailureKind = ErrorKind | 'unreachable' | 'not_this_backend';

export type Failure = Omit<ErrorDetail, 'kind'> & { kind: FailureKind };

/** How long an action stays disabled after a rate limit. */
export const RATE_LIMIT_REST_MS = 10_000;

export class ApiError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message || failure.kind);
    this.name = 'ApiError';
    this.failure = failure;
  }
}

export const failureOfKind = (kind: FailureKind): Failure => ({ kind, message: '' });

/** Anything but an ApiError is a fault in the app, and is thrown on. */
export function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) return error.failure;
  throw error;
}

/** Whether no answer came. That may soon pass, because a phone's signal comes and goes. */
export const isUnanswered = (failure?: Failure): boolean =>
  failure?.kind === 'unreachable' || failure?.kind === 'timeout';

/** Whether a write that failed in this way was, or may have been, carried out. */
export const mayHaveHappened = ({ outcome }: Failure): boolean => outcome !== undefined;

/** Kinds that are absent here are told in the backend's words, which are often Heroku's own. */
const wording: Partial<Record<FailureKind, string>> = {
  session_expired: 'Session expired',
  forbidden: "You don't have permission for this action on this app",
  rate_limited: 'Rate limited, try again shortly',
  timeout: 'No answer came in time.',
  unreachable: "Can't reach the backend.",
  not_this_backend: 'That address answered, but not as a Heroku Management backend.',
};

export function describeFailure({ kind, message, hint }: Failure): string {
  const words = wording[kind] ?? message;
  return hint ? `${words.replace(/\.?$/, '.')} ${hint}` : words;
}
