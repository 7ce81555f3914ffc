import type { ErrorDetail, ErrorKind } from '@heroku-management/contract';
import type * as z from 'zod';

/** A failure that the app is told about. Its message is shown to the user, and never logged. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly detail: ErrorDetail;

  constructor(kind: ErrorKind, message: string, extra: Omit<ErrorDetail, 'kind' | 'message'> = {}) {
    super(message);
    this.detail = { kind, message, ...extra };
  }
}

export const sessionExpired = (): ApiError => new ApiError('session_expired', 'Session expired');

export function errorDetail(error: unknown): ErrorDetail {
  return error instanceof ApiError
    ? error.detail
    : { kind: 'internal', message: 'The backend met an unexpected fault. Its log says where.' };
}

/** Of a union's branches, the one with the fewest faults is the one that the sender meant. */
function describeIssue(issue: z.core.$ZodIssue): string {
  const nearest =
    issue.code === 'invalid_union' && issue.errors.toSorted((a, b) => a.length - b.length)[0]?.[0];
  if (nearest) return describeIssue(nearest);
  if (issue.code === 'unrecognized_keys') return 'The request has a field that this call does not take';
  return issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}

export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid', describeIssue(result.error.issues[0]!));
  return result.data;
}
