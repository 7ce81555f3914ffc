// A start is a write whose answer can be lost on either link. This records what became of each, under the id that
// its caller chose.
import { randomUUID } from 'node:crypto';
import { LONGEST_CONSOLE_SECONDS, StartOutcome, type DetachedRunRequest } from '@heroku-management/contract';
import * as z from 'zod';
import { ApiError, errorDetail } from '../errors.ts';
import { getAppRuntime } from '../heroku/apps.ts';
import type { HerokuClient } from '../heroku/client.ts';
import { findLostDyno, startOneOffDyno } from '../heroku/console/oneOffDynos.ts';
import type { Services } from '../services.ts';
import type { ActiveSession } from '../session/sessions.ts';
import { keepTrying, LOOK_BACKOFF } from './retries.ts';

const kind = { name: 'start', schema: StartOutcome.extend({ settleBy: z.number().optional() }) };
const LIFETIME_MS = LONGEST_CONSOLE_SECONDS * 1000;

/**
 * Runs `start` at most once for an id, and records the outcome. If Heroku's answer is lost, the failure is thrown
 * at once, and the outcome stays pending while `findDyno` looks.
 */
export async function recordStart<T extends { dyno?: string }>(
  { tuning, log }: Services,
  session: ActiveSession,
  id: string,
  start: () => Promise<T>,
  findDyno: () => Promise<string | undefined> = async () => undefined,
): Promise<T> {
  const record = session.sealedRecord(kind, id);
  const settleBy = Date.now() + 3 * tuning.herokuDeadlineMs;
  if (!(await record.add({ outcome: 'pending', settleBy }, LIFETIME_MS))) {
    throw new ApiError('conflict', 'A start with this id was already made, or was given up.');
  }
  const save = (outcome: StartOutcome): Promise<unknown> =>
    record
      .update(() => outcome)
      .catch((error: unknown) => log.warn({ error }, 'a start’s outcome was not stored'));

  try {
    const started = await start();
    await save({ outcome: 'started', dyno: started.dyno });
    return started;
  } catch (error) {
    if (errorDetail(error).outcome !== 'unknown') await save({ outcome: 'not_started' });
    else void findDyno().then((dyno) => save({ outcome: dyno ? 'started' : 'unknown', dyno }));
    throw error;
  }
}

/** An id that has not arrived is used up here, so that a request which is still on its way can start nothing. */
export async function settleStart(session: ActiveSession, id: string): Promise<StartOutcome> {
  const record = session.sealedRecord(kind, id);
  await record.add({ outcome: 'not_started' }, LIFETIME_MS);
  const { settleBy = Infinity, ...outcome } = (await record.get()) ?? { outcome: 'unknown' };
  // The process that took the request has died.
  return Date.now() > settleBy ? { outcome: 'unknown' } : outcome;
}

/** Starts a dyno that nothing attaches to, so that nothing here can end it. Its output goes to the app's log. */
export async function runDetached(
  services: Services,
  { session, heroku, app: appReference }: { session: ActiveSession; heroku: HerokuClient; app: string },
  given: DetachedRunRequest,
): Promise<{ dyno: string }> {
  const { config, tuning } = services;
  const request = { ...given, id: given.id ?? randomUUID() };
  const app = await getAppRuntime(heroku, appReference);
  const sentAt = Date.now();

  function findDyno(): Promise<string | undefined> {
    const lost = { app, request, email: session.account.email, sentAt, lostAt: Date.now() };
    return keepTrying(
      LOOK_BACKOFF,
      tuning.consoleRetryMs,
      async () => (await findLostDyno(session.heroku, config.herokuApiUrl, lost)).own?.name,
    );
  }

  const start = async (): Promise<{ dyno: string }> => ({
    dyno: (await startOneOffDyno(heroku, app, request, config.consoleMaxSeconds)).name,
  });
  return recordStart(services, session, request.id, start, findDyno);
}
