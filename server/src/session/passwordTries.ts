import { ApiError } from '../errors.ts';
import type { Services } from '../services.ts';
import { sha256 } from './record.ts';

/**
 * Claims one of an account name's tries, from any address and before Heroku is asked, so that parallel guesses
 * cannot pass the limit. Each try is a key of its own, which `store.take` gives back when it was no guess.
 */
export async function claimPasswordTry({ store, tuning }: Services, email: string): Promise<string> {
  for (let slot = 0; slot < tuning.passwordTries; slot++) {
    const key = `password-try:${sha256(email)}:${slot}`;
    if (await store.add(key, 'claimed', tuning.passwordWindowMs)) return key;
  }
  throw new ApiError(
    'rate_limited',
    `Too many tries with this account’s password. Wait up to ${Math.ceil(tuning.passwordWindowMs / 60_000)} minutes, or sign in another way.`,
  );
}
