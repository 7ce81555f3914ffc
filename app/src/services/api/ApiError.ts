import type { ErrorDetail, ErrorKind } from '@heroku-management/contract';

/**
 * The backend's kinds, and what only the app can see: no answer at all, an answer that is not
 * this backend's, and an answer that came for a session that has since ended.
 */
export type FailureKind = ErrorKind | 'unreachable' | 'not_this_backend' | 'superseded';

export type Failure = Omit<ErrorDetail, 'kind'> & { kind: FailureKind };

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
