import type { ConsoleRequest, DetachedRunRequest, Dyno } from '@heroku-management/contract';
import * as z from 'zod';
import { ApiError } from '../../errors.ts';
import { listDynos } from '../apps.ts';
import { herokuPath, type HerokuClient } from '../client.ts';
import { HerokuRefusal } from '../errors.ts';
import type { AppRuntime } from '../shapes.ts';
import { readWhoStarted } from './dynoLog.ts';

/** Heroku answers 409, and starts nothing, while a new release has not reached its runtime. */
const CONFLICT_RETRIES = 2;

const MAX_LISTED_DYNOS = 10;

/** Heroku rounds times down to a second, and its clock may differ a little from this one. */
const CLOCK_MARGIN_MS = 2000;

/** Suits a narrow, slow screen: no completion pop-up and no pager. */
const PHONE_ENVIRONMENT = {
  TERM: 'xterm-256color',
  IRB_USE_AUTOCOMPLETE: 'false',
  PAGER: 'cat',
  // irb looks here before it looks at PAGER.
  RI_PAGER: 'cat',
};

export interface DynoIdentity {
  id: string;
  /** Heroku may later give this name to another dyno. */
  name: string;
}

export interface OneOffDyno extends DynoIdentity {
  /** A secret: whoever holds it gets the dyno's terminal. */
  attachUrl: string;
}

// A dyno with no address is still returned, since it has to be stopped.
const WireOneOffDyno = z
  .object({ id: z.string(), name: z.string(), attach_url: z.string().catch('') })
  .transform(({ attach_url, ...dyno }): OneOffDyno => ({ ...dyno, attachUrl: attach_url }));

/** A request with a terminal's size is attached, and one without is detached. */
export type OneOffRequest = (ConsoleRequest | DetachedRunRequest) & { id: string };

const isOneOff = ({ type, name }: Dyno): boolean => type === 'run' || /^(run|scheduler)[.-]/.test(name);

const mark = (id: string): string => `: ${id.slice(0, 13)};`;

/**
 * On a `cnb` stack the app's programs are found only through `launcher`. It runs a single argument as a Bash script,
 * so assignments and `&&` work as on Cedar. The script begins with a no-op that marks the dyno as this request's,
 * because such an app has no log history that could show who started a dyno.
 */
function commandFor(app: AppRuntime, { id, command }: OneOffRequest): string {
  if (app.stack !== 'cnb' || /^launcher\s/.test(command)) return command;
  return `launcher '${mark(id)} ${command.replaceAll("'", `'"'"'`)}'`;
}

function describeDyno({ name, command, createdAt }: Dyno): string {
  const minutes = Math.max(0, Math.floor((Date.now() - Date.parse(createdAt)) / 60_000));
  const age = minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  return `${name}: ${command} (${age})`;
}

/** Heroku's words, and then the dynos that use up the limit. They may be a colleague's, so none is stopped. */
async function explainLimit(heroku: HerokuClient, app: string, refusal: HerokuRefusal): Promise<ApiError> {
  const dynos = await listDynos(heroku, app).catch(() => []);
  const oneOffs = dynos.filter(isOneOff);
  if (oneOffs.length === 0) return refusal;
  const lines = oneOffs.slice(0, MAX_LISTED_DYNOS).map(describeDyno);
  if (oneOffs.length > lines.length) lines.push(`and ${oneOffs.length - lines.length} more`);
  return new ApiError('refused', `${refusal.message}\n\nOne-off dynos running now:\n${lines.join('\n')}`);
}

export async function startOneOffDyno(
  heroku: HerokuClient,
  app: AppRuntime,
  request: OneOffRequest,
  timeToLive: number,
): Promise<OneOffDyno> {
  const body = {
    command: commandFor(app, request),
    size: request.size,
    time_to_live: timeToLive,
    ...('cols' in request && {
      attach: true,
      env: { ...PHONE_ENVIRONMENT, COLUMNS: String(request.cols), LINES: String(request.rows) },
    }),
  };
  for (let retries = 0; ; retries++) {
    try {
      return await heroku.request(
        { method: 'POST', path: herokuPath`/apps/${app.id}/dynos`, body },
        WireOneOffDyno,
      );
    } catch (error) {
      if (!(error instanceof HerokuRefusal)) throw error;
      if (error.id === 'cannot_run_above_limit') throw await explainLimit(heroku, app.id, error);
      if (error.status !== 409) throw error;
      // To the app, `conflict` would mean that a console is open already.
      if (retries === CONFLICT_RETRIES) throw new ApiError('refused', error.message);
    }
  }
}

export interface LostStart {
  app: AppRuntime;
  request: OneOffRequest;
  email: string;
  /** When the request left, and when the backend stopped waiting for its answer. */
  sentAt: number;
  lostAt: number;
}

/**
 * Looks for the dyno of a start that Heroku did not answer. A dyno does not say who started it, so one counts as
 * `own` only when it carries the request's mark, or the log names this user alone. Any other look-alike is `similar`.
 */
export async function findLostDyno(
  heroku: HerokuClient,
  apiUrl: string,
  { app, request, email, sentAt, lostAt }: LostStart,
): Promise<{ own?: DynoIdentity; similar: string[] }> {
  const command = commandFor(app, request);
  const alike = (await listDynos(heroku, app.id)).filter(
    (dyno) => isOneOff(dyno) && dyno.command === command,
  );
  if (command.includes(mark(request.id))) return { own: alike[0], similar: [] };

  const isRecent = (time: string): boolean =>
    Date.parse(time) >= sentAt - CLOCK_MARGIN_MS && Date.parse(time) <= lostAt + CLOCK_MARGIN_MS;
  const recent = alike.filter(({ createdAt }) => isRecent(createdAt));
  const starts =
    recent.length === 1 ? await readWhoStarted(heroku, apiUrl, app.id, command).catch(() => []) : [];
  const users = starts.filter(({ at }) => isRecent(at)).map(({ user }) => user.toLowerCase());
  const isOwn = users.length === 1 && users[0] === email.toLowerCase();
  return isOwn ? { own: recent[0], similar: [] } : { similar: recent.map(({ name }) => name) };
}

/** Returns false when Heroku does not know the dyno, which it also says of a dyno that is very new. */
export async function stopDyno(heroku: HerokuClient, app: string, dyno: string): Promise<boolean> {
  try {
    await heroku.perform({ method: 'POST', path: herokuPath`/apps/${app}/dynos/${dyno}/actions/stop` });
    return true;
  } catch (error) {
    if (error instanceof HerokuRefusal && error.status === 404) return false;
    throw error;
  }
}
