/** Waits until all of the work has settled, but no longer than `limitMs`. */
export async function settleWithin(limitMs: number, work: Iterable<unknown>): Promise<void> {
  const limit = Promise.withResolvers<void>();
  const timer = setTimeout(limit.resolve, limitMs);
  await Promise.race([Promise.allSettled(work), limit.promise]);
  clearTimeout(timer);
}
