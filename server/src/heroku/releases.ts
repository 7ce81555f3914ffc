import type { Release } from '@heroku-management/contract';
import { herokuPath, type HerokuClient } from './client.ts';
import { WireRelease } from './shapes.ts';

const PAGE_SIZE = 50;
const HEROKU_MAX_PAGE = 1000;

function newestFirst(heroku: HerokuClient, app: string, rows: number): AsyncGenerator<Release[]> {
  return heroku.pages(herokuPath`/apps/${app}/releases`, WireRelease, `version ..; max=${rows}, order=desc`);
}

/** Heroku's ranges are opaque, so older releases are reached from the top, in as few calls as it allows. */
export async function listReleases(heroku: HerokuClient, app: string, before?: number): Promise<Release[]> {
  const found: Release[] = [];
  for await (const page of newestFirst(heroku, app, before ? HEROKU_MAX_PAGE : PAGE_SIZE)) {
    found.push(...page.filter(({ version }) => version < (before ?? Infinity)));
    if (found.length >= PAGE_SIZE) break;
  }
  return found.slice(0, PAGE_SIZE);
}

/** Pending and failed releases may stand above the current one. */
export async function findCurrentRelease(heroku: HerokuClient, app: string): Promise<Release | null> {
  for await (const page of newestFirst(heroku, app, PAGE_SIZE)) {
    const current = page.find((release) => release.current);
    if (current) return current;
  }
  return null;
}

export function rollBack(heroku: HerokuClient, app: string, releaseId: string): Promise<Release> {
  const path = herokuPath`/apps/${app}/releases`;
  return heroku.request({ method: 'POST', path, body: { release: releaseId } }, WireRelease);
}
