import {
  MAX_CODE_TRIES,
  type CodeAnswer,
  type Credentials,
  type PasswordCredentials,
  type Session,
  type TwoFactorChallenge,
} from '@heroku-management/contract';
import * as z from 'zod';
import type { Backend } from '../backend.ts';
import { ApiError, errorDetail } from '../errors.ts';
import { authorizeKey, authorizePassword } from '../heroku/auth/authorizations.ts';
import { newSecret, SealedRecord } from '../store/sealed.ts';
import { claimPasswordTry } from './passwordTries.ts';

const challengeKind = {
  name: 'challenge',
  schema: z.object({ email: z.string(), password: z.string(), passwordTry: z.string() }),
};

export const signInExpired = (): ApiError =>
  new ApiError('too_many_attempts', 'That sign-in has expired. Start again.');

export async function signIn(
  backend: Backend,
  credentials: Credentials,
): Promise<Session | TwoFactorChallenge> {
  if (!('apiKey' in credentials)) return signInWithPassword(backend, credentials);
  return backend.sessions.create(await authorizeKey(backend.transport, credentials.apiKey));
}

async function signInWithPassword(
  backend: Backend,
  credentials: PasswordCredentials,
): Promise<Session | TwoFactorChallenge> {
  const { sessions, store, transport, tuning } = backend;
  sessions.requireAllowed(credentials.email);
  const passwordTry = await claimPasswordTry(backend, credentials.email);

  const grant = await authorizePassword(transport, credentials).catch(async (error: unknown) => {
    if (errorDetail(error).kind === 'wrong_credentials') {
      throw new ApiError('wrong_credentials', 'Wrong email or password.');
    }
    await giveBack(backend, passwordTry);
    throw error;
  });
  if (grant !== 'code needed') {
    await giveBack(backend, passwordTry);
    return sessions.create(grant);
  }

  // The try stays claimed until a code is right, or new challenges would allow endless guesses at the code.
  const challenge = newSecret();
  await new SealedRecord(store, challengeKind, challenge).add(
    { ...credentials, passwordTry },
    tuning.challengeMs,
  );
  return { twoFactorRequired: true, challenge };
}

export async function submitCode(backend: Backend, answer: CodeAnswer): Promise<Session> {
  const { sessions, store, transport, tuning } = backend;
  const challenge = new SealedRecord(store, challengeKind, answer.challenge);
  const waiting = await challenge.get();
  if (!waiting) throw signInExpired();

  // Counted before Heroku is asked, so that parallel tries cannot pass the limit.
  const { count } = await store.increment(`${challenge.id}:tries`, tuning.challengeMs);
  if (count > MAX_CODE_TRIES) throw new ApiError('too_many_attempts', 'Too many wrong codes. Start again.');

  const grant = await authorizePassword(transport, waiting, answer.code).catch((error: unknown) => {
    if (errorDetail(error).kind === 'wrong_code') return 'code needed' as const;
    throw error;
  });
  if (grant === 'code needed') {
    throw new ApiError('wrong_code', 'That code is not right.', { triesLeft: MAX_CODE_TRIES - count });
  }

  await giveBack(backend, waiting.passwordTry);
  try {
    if (!(await challenge.take())) throw signInExpired();
  } catch (error) {
    await sessions.discard(grant);
    throw error;
  }
  return sessions.create(grant);
}

/** A try that a store fault keeps runs out by itself. */
async function giveBack({ store }: Backend, passwordTry: string): Promise<void> {
  await store.take(passwordTry).catch(() => {});
}
