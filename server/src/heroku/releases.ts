import type { AppDetail, Release } from '@heroku-management/contract';
import { herokuPath, type HerokuClient } from './client.ts';
import { ifRefused } from './errors.ts';
import { WireRelease } from './shapes.ts';

const PAGE_SIZE = 50;
const RECENT_RELEASES = 15;
const HEROKU_MAX_PAGE = 1000;

const firstPage = async (pages: AsyncGenerator<Release[]>): Promise<Release[]> =>
  (await pages.next()).value ?? [];

function newestFirst(heroku: HerokuClient, app: string, rows: number, start = ''): AsyncGenerator<Release[]> {
  return heroku.pages(
    herokuPath`/apps/${app}/releases`,
    WireRelease,
    `version ${start}..; max=${rows}, order=desc`,
  );
}

/**
 * Heroku documents ranges that begin after a value, but its own clients never write one. So the answer is used only
 * when it goes on from `before` exactly. Otherwise the page is reached from the top, in as few calls as Heroku allows.
 */
export async function listReleases(heroku: HerokuClient, app: string, before?: number): Promise<Release[]> {
  if (before === undefined) return firstPage(newestFirst(heroku, app, PAGE_SIZE));
  if (before === 1) return [];
  const direct = await firstPage(newestFirst(heroku, app, PAGE_SIZE, `]${before}`)).catch(
    ifRefused([400, 416, 422], []),
  );
  if (direct[0]?.version === before - 1) return direct;

  const found: Release[] = [];
  for await (const page of newestFirst(heroku, app, HEROKU_MAX_PAGE)) {
    found.push(...page.filter(({ version }) => version < before));
    if (found.length >= PAGE_SIZE) break;
  }
  return found.slice(0, PAGE_SIZE);
}

/** Any number of pending and failed releases may stand above the current one. */
export async function readRecentReleases(
  heroku: HerokuClient,
  app: string,
): Promise<Pick<AppDetail, 'currentRelease' | 'recentReleases'>> {
  const releases: Release[] = [];
  for await (const page of newestFirst(heroku, app, RECENT_RELEASES)) {
    releases.push(...page);
    if (page.some(({ current }) => current)) break;
  }
  return {
    currentRelease: releases.find(({ current }) => current) ?? null,
    recentReleases: releases.slice(0, RECENT_RELEASES),
  };
}

export function rollBack(heroku: HerokuClient, app: string, releaseId: string): Promise<Release> {
  const path = herokuPath`/apps/${app}/releases`;
  return heroku.request({ method: 'POST', path, body: { release: releaseId } }, WireRelease);
}
