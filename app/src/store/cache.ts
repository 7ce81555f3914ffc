/** Bounds a cache, in place, by dropping the entries that were fetched longest ago. */
export function keepNewest(cache: Record<string, { cachedAt: number }>, limit: number): void {
  const newestFirst = Object.entries(cache).sort(([, a], [, b]) => b.cachedAt - a.cachedAt);
  for (const [key] of newestFirst.slice(limit)) delete cache[key];
}

/** An app may be called `constructor`, which every object also has. */
export function entryFor<Entry>(cache: Record<string, Entry>, key: string): Entry | undefined {
  return Object.hasOwn(cache, key) ? cache[key] : undefined;
}
