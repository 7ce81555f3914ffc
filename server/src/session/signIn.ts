import {
  MAX_CODE_TRIES,
  PasswordCredentials,
  type CodeAnswer,
  type Credentials,
  type Session,
  type TwoFactorChallenge,
} from '@heroku-management/contract';
import { ApiError } from '../errors.ts';
import { authorizeKey, authorizePassword } from '../heroku/auth/authorizations.ts';
import type { Services } from '../services.ts';
import { newSecret, SealedRecord, type RecordKind } from '../store/sealed.ts';
import type { Sessions } from './sessions.ts';

const challengeKind: RecordKind<PasswordCredentials> = { name: 'challenge', schema: PasswordCredentials };

/** Six digits, or a recovery code, whose form Heroku does not publish. */
const CODE_SHAPE = /^(\d{6}|[\x21-\x7e]{8,})$/;

const challengeOver = (): ApiError =>
  new ApiError('too_many_attempts', 'This sign-in has expired or used up its tries. Start again.');

export async function signIn(
  { store, transport, tuning }: Services,
  sessions: Sessions,
  credentials: Credentials,
): Promise<Session | TwoFactorChallenge> {
  if ('apiKey' in credentials) return sessions.create(await authorizeKey(transport, credentials.apiKey));

  sessions.requireAllowed(credentials.email);
  const grant = await authorizePassword(transport, credentials);
  if (grant !== 'code needed') return sessions.create(grant);

  const challenge = newSecret();
  await new SealedRecord(store, challengeKind, challenge).add(credentials, tuning.challengeMs);
  return { twoFactorRequired: true, challenge };
}

export async function submitCode(
  { store, transport, tuning }: Services,
  sessions: Sessions,
  answer: CodeAnswer,
): Promise<Session> {
  const challenge = new SealedRecord(store, challengeKind, answer.challenge);
  const credentials = await challenge.get();
  if (!credentials) throw challengeOver();

  const code = answer.code.replace(/\s/g, '');
  if (!CODE_SHAPE.test(code)) throw new ApiError('invalid', 'Enter the 6-digit code or a recovery code');

  // Counted before Heroku is asked, so that parallel tries cannot pass the limit.
  const { count } = await store.increment(`${challenge.id}:tries`, tuning.challengeMs);
  if (count > MAX_CODE_TRIES) throw challengeOver();

  const grant = await authorizePassword(transport, credentials, code).catch((error: unknown) => {
    if (error instanceof ApiError && error.detail.kind === 'wrong_code') return 'code needed' as const;
    throw error;
  });
  if (grant === 'code needed') {
    throw new ApiError('wrong_code', 'That code is not right.', { triesLeft: MAX_CODE_TRIES - count });
  }

  if (await challenge.take()) return sessions.create(grant);
  await sessions.discard(grant);
  throw challengeOver();
}
