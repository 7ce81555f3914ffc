import type { CodeAnswer, Credentials, Session, TwoFactorChallenge } from '@heroku-management/contract';
import * as z from 'zod';
import type { Backend } from '../backend.ts';
import { ApiError, errorDetail } from '../errors.ts';
import {
  authorizeKey,
  authorizePassword,
  newDescription,
  type Grant,
} from '../heroku/auth/authorizations.ts';
import { newSecret, SealedRecord } from '../store/sealed.ts';
import { sha256 } from './record.ts';
import { claimCodeTry, claimPasswordTry } from './tries.ts';

const AwaitingCode = z.object({ email: z.string(), password: z.string() });
type AwaitingCode = z.infer<typeof AwaitingCode>;

/** Once the code is right, the record names the session instead, so that a Cancel that crossed the answer ends it. */
const Challenge = z.union([AwaitingCode, z.object({ tokenHash: z.string() })]);

const challengeRecord = ({ store }: Backend, challenge: string): SealedRecord<z.infer<typeof Challenge>> =>
  new SealedRecord(store, { name: 'challenge', schema: Challenge }, challenge);

export const signInExpired = (): ApiError =>
  new ApiError('too_many_attempts', 'That sign-in has expired. Start again.');

async function sendPassword(
  backend: Backend,
  login: AwaitingCode,
  code?: string,
): Promise<Grant | 'code needed'> {
  const description = newDescription();
  try {
    return await authorizePassword(backend, login, description, code);
  } catch (error) {
    const { kind } = errorDetail(error);
    if (kind === 'timeout' || kind === 'platform_unavailable') {
      await backend.sessions.revoker.noteLostAnswer(login.email, description);
    }
    throw error;
  }
}

export async function signIn(
  backend: Backend,
  credentials: Credentials,
  deviceName: string,
): Promise<Session | TwoFactorChallenge> {
  const { sessions, transport, tuning } = backend;
  if ('apiKey' in credentials) {
    return sessions.create(await authorizeKey(transport, credentials.apiKey), deviceName);
  }

  sessions.requireAllowed(credentials.email);
  const passwordTry = await claimPasswordTry(backend, credentials.email);
  const grant = await sendPassword(backend, credentials).catch(async (error: unknown) => {
    if (errorDetail(error).kind === 'wrong_credentials') {
      throw new ApiError('wrong_credentials', 'Wrong email or password.');
    }
    await passwordTry.giveBack();
    throw error;
  });
  await passwordTry.giveBack();
  if (grant !== 'code needed') return sessions.create(grant, deviceName);

  const challenge = newSecret();
  await challengeRecord(backend, challenge).add(credentials, tuning.challengeMs);
  return { twoFactorRequired: true, challenge };
}

export async function submitCode(backend: Backend, answer: CodeAnswer, deviceName: string): Promise<Session> {
  const challenge = challengeRecord(backend, answer.challenge);
  const login = await challenge.get();
  if (!login || 'tokenHash' in login) throw signInExpired();

  const codeTry = await claimCodeTry(backend, login.email, challenge.id);
  const grant = await sendPassword(backend, login, answer.code).catch(async (error: unknown) => {
    await codeTry.giveBack();
    throw error;
  });
  if (grant === 'code needed') {
    throw new ApiError('wrong_code', 'That code is not right.', { triesLeft: codeTry.triesLeft });
  }
  await codeTry.giveBack();

  const session = await backend.sessions.create(grant, deviceName);
  const finished = { tokenHash: sha256(session.token) };
  // A store fault here costs only the chance to cancel, which is no reason to refuse the session.
  const stored = await challenge
    .update((current) => ('tokenHash' in current ? current : finished))
    .catch(() => finished);
  if (stored === finished) return session;
  // The challenge was cancelled, or another code finished it, while Heroku checked this one.
  await backend.sessions.signOutByHash(finished.tokenHash);
  throw signInExpired();
}

/** Erases the waiting password, and ends the session if a code has made one meanwhile. */
export async function cancelChallenge(backend: Backend, challenge: string): Promise<void> {
  const record = challengeRecord(backend, challenge);
  const cancelled = await record.take();
  if (cancelled && 'tokenHash' in cancelled) await backend.sessions.signOutByHash(cancelled.tokenHash);
}
