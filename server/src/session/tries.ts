import { MAX_CODE_TRIES } from '@heroku-management/contract';
import { ApiError } from '../errors.ts';
import type { Services } from '../services.ts';
import type { Store } from '../store/store.ts';
import { sha256 } from './record.ts';

/**
 * One of a limited number of guesses. It is claimed before Heroku is asked, so that parallel guesses cannot pass
 * the limit, and given back unless Heroku calls the guess wrong.
 */
export interface Try {
  triesLeft: number;
  /** Never rejects. A try that a store fault keeps claimed runs out by itself. */
  giveBack(): Promise<unknown>;
}

/** Each try is a key of its own, so that it can be given back and runs out by itself. */
async function claim(store: Store, name: string, limit: number, ttlMs: number): Promise<Try | undefined> {
  for (let number = 1; number <= limit; number++) {
    const key = `${name}:${number}`;
    const { count } = await store.increment(key, ttlMs);
    if (count === 1) return { triesLeft: limit - number, giveBack: () => store.take(key).catch(() => {}) };
  }
  return undefined;
}

/** Counts for the account's name, whichever address the guess comes from. */
async function claimForAccount(
  { store, tuning }: Services,
  guess: 'password' | 'code',
  email: string,
): Promise<Try> {
  const name = `wrong-${guess}:${sha256(email)}`;
  const claimed = await claim(store, name, tuning[`${guess}Tries`], tuning.triesWindowMs);
  if (claimed) return claimed;
  const minutes = Math.ceil(tuning.triesWindowMs / 60_000);
  throw new ApiError(
    'rate_limited',
    `Too many wrong ${guess}s for this account. Wait up to ${minutes} minutes, or sign in another way.`,
  );
}

export const claimPasswordTry = (services: Services, email: string): Promise<Try> =>
  claimForAccount(services, 'password', email);

/** A code counts for its account too, or new challenges would allow endless guesses. */
export async function claimCodeTry(services: Services, email: string, challengeId: string): Promise<Try> {
  const { store, tuning } = services;
  const forChallenge = await claim(store, `${challengeId}:wrong-code`, MAX_CODE_TRIES, tuning.challengeMs);
  if (!forChallenge) throw new ApiError('too_many_attempts', 'Too many wrong codes. Start again.');
  const forAccount = await claimForAccount(services, 'code', email).catch(async (error: unknown) => {
    await forChallenge.giveBack();
    throw error;
  });
  return { ...forChallenge, giveBack: () => Promise.all([forChallenge.giveBack(), forAccount.giveBack()]) };
}
