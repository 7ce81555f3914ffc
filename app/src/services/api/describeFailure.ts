import type { Failure, FailureKind } from './ApiError';

/** Kinds that are absent here are told in the backend's words, which are often Heroku's own. */
const wording: Partial<Record<FailureKind, string>> = {
  session_expired: 'Session expired',
  forbidden: "You don't have permission for this action on this app",
  rate_limited: 'Rate limited, try again shortly',
  timeout: 'No answer came in time.',
  unreachable: "Can't reach the backend.",
  not_this_backend: 'That address answered, but not as a Heroku Management backend.',
  superseded: 'The session changed before an answer came.',
};

export const describeFailure = ({ kind, message }: Failure): string => wording[kind] ?? message;

const inconclusive = new Set<FailureKind>([
  'timeout',
  'unreachable',
  'platform_unavailable',
  'not_this_backend',
  'internal',
]);

/** Whether a write that failed in this way may still have been carried out. */
export const mayHaveHappened = ({ kind }: Failure): boolean => inconclusive.has(kind);
