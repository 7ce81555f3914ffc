import { setTimeout as sleep } from 'node:timers/promises';

/** Each wait before another try, as a multiple of `consoleRetryMs`. */
export const LOOK_BACKOFF = [1, 4, 16];
export const STOP_BACKOFF = [1, 4, 16, 64];

/** Calls `attempt` until it gives something truthy or the waits are used up. An attempt that rejects gives nothing. */
export async function keepTrying<T>(
  backoff: number[],
  retryMs: number,
  attempt: () => Promise<T>,
): Promise<T | undefined> {
  for (const wait of [0, ...backoff]) {
    if (wait > 0) await sleep(wait * retryMs, undefined, { ref: false });
    const result = await attempt().catch(() => undefined);
    if (result) return result;
  }
  return undefined;
}
