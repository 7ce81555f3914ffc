// What only an app's log tells about a one-off dyno: who started it, and how it ended.
import * as z from 'zod';
import { herokuPath, type HerokuClient } from '../client.ts';
import { checkHerokuUrl } from '../urls.ts';

const LINES = 100;
const READ_MS = 10_000;

const WireLogSession = z.object({ logplex_url: z.string() });

/** Reads the recent lines of one origin, such as `heroku[run.1234]`. An app's own output has another origin. */
async function readLines(
  heroku: HerokuClient,
  apiUrl: string,
  app: string,
  origin: { source: string; dyno: string },
): Promise<{ at: string; text: string }[]> {
  const { logplex_url } = await heroku.request(
    {
      method: 'POST',
      path: herokuPath`/apps/${app}/log-sessions`,
      body: { ...origin, lines: LINES, tail: false },
      harmless: true,
    },
    WireLogSession,
  );
  const answer = await fetch(checkHerokuUrl(logplex_url, 'https:', apiUrl), {
    redirect: 'error',
    signal: AbortSignal.timeout(READ_MS),
  });
  const line = new RegExp(`(\\d{4}-\\S+) ${RegExp.escape(`${origin.source}[${origin.dyno}]`)}: (.*)`, 'y');
  return (await answer.text()).split('\n').flatMap((text) => {
    line.lastIndex = text.startsWith('data: ') ? 'data: '.length : 0;
    const match = line.exec(text);
    return match ? { at: match[1]!, text: match[2]! } : [];
  });
}

export async function readWhoStarted(
  heroku: HerokuClient,
  apiUrl: string,
  app: string,
  command: string,
): Promise<{ at: string; user: string }[]> {
  const opening = `Starting process with command \`${command}\` by user `;
  return (await readLines(heroku, apiUrl, app, { source: 'app', dyno: 'api' }))
    .filter(({ text }) => text.startsWith(opening))
    .map(({ at, text }) => ({ at, user: text.slice(opening.length).trim() }));
}

/** What Heroku logs when something other than the command itself ends a dyno. */
const CAUSES = [
  ['Client connection closed', 'disconnected'],
  ['Error R15', 'outOfMemory'],
  ['Stopping ', 'stopped'],
] as const;

export interface DynoExit {
  exitStatus: number;
  cause?: (typeof CAUSES)[number][1];
}

/** Returns undefined while the log does not show the exit. */
export async function readExit(
  heroku: HerokuClient,
  apiUrl: string,
  app: string,
  dyno: string,
): Promise<DynoExit | undefined> {
  const lines = (await readLines(heroku, apiUrl, app, { source: 'heroku', dyno })).map(({ text }) => text);
  // An earlier dyno may have had the same name.
  const own = lines.slice(lines.findLastIndex((text) => text.startsWith('Starting process')) + 1);
  let cause: DynoExit['cause'];
  for (const text of own) {
    const status = /^Process exited with status (\d+)/.exec(text)?.[1];
    // The connection also closes after a success.
    if (status === '0' && cause === 'disconnected') return { exitStatus: 0 };
    if (status) return { exitStatus: Number(status), cause };
    cause ??= CAUSES.find(([opening]) => text.startsWith(opening))?.[1];
  }
  return undefined;
}
