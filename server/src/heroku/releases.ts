import { stripVTControlCharacters } from 'node:util';
import type { AppDetail, Release, ReleaseOutput } from '@heroku-management/contract';
import * as z from 'zod';
import { ApiError } from '../errors.ts';
import { herokuPath, type HerokuClient } from './client.ts';
import { ifRefused } from './errors.ts';
import { WireRelease } from './shapes.ts';
import { checkHerokuUrl } from './urls.ts';

const PAGE_SIZE = 50;
const RECENT_RELEASES = 15;
const HEROKU_MAX_PAGE = 1000;
const MAX_SUBJECT_LENGTH = 200;
const MAX_OUTPUT_LENGTH = 32 * 1024;
const READ_OUTPUT_MS = 8000;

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

const WireBuild = z.object({ commit_description: z.string().catch('') });

/** A Git push describes a build as a list of commits, newest first, each after an asterisk. */
export async function getCommitSubject(
  heroku: HerokuClient,
  app: string,
  artifact: string,
): Promise<string | null> {
  const [kind, id] = artifact.split(':') as [string, string];
  const path = herokuPath`/apps/${app}/${kind === 'slug' ? 'slugs' : 'oci-images'}/${id}`;
  // Heroku answers for an image with an array, and for old code that it has deleted with 404.
  const builds = await heroku
    .get(path, z.union([z.array(WireBuild), WireBuild]))
    .catch(ifRefused([403, 404], []));
  const [subject] = [builds].flat()[0]?.commit_description.trim().split('\n') ?? [];
  return subject?.replace(/^\* /, '').trim().slice(0, MAX_SUBJECT_LENGTH) || null;
}

/** The end of a release command's output, which is where a failure is. The address is read without the token. */
export async function getReleaseOutput(
  heroku: HerokuClient,
  apiUrl: string,
  app: string,
  version: number,
): Promise<ReleaseOutput> {
  const { output_stream_url: address } = await heroku.get(
    herokuPath`/apps/${app}/releases/${String(version)}`,
    z.object({ output_stream_url: z.string().nullish() }),
  );
  if (!address) return { text: null, isCut: false };
  const url = checkHerokuUrl(address, 'https:', apiUrl);
  try {
    const answer = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(READ_OUTPUT_MS) });
    if (answer.status === 404) return { text: null, isCut: false };
    if (!answer.ok) throw new Error(`HTTP ${answer.status}`);
    let [text, length] = ['', 0];
    for await (const part of answer.body?.pipeThrough(new TextDecoderStream()) ?? []) {
      text = (text + part).slice(-MAX_OUTPUT_LENGTH);
      length += part.length;
    }
    return { text: stripVTControlCharacters(text), isCut: length > text.length };
  } catch {
    throw new ApiError('platform_unavailable', 'Heroku did not send the output.');
  }
}
