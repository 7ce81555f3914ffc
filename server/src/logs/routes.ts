import { LOGS_SOCKET_PATH, LogsQuery, type LogFrame } from '@heroku-management/contract';
import type { Backend } from '../backend.ts';
import { LogSessions } from '../heroku/logs/logSessions.ts';
import { followLog } from './followLog.ts';
import { defaultLogTiming } from './timing.ts';

export function registerLogs({ config, tuning, socket: addSocket }: Backend): void {
  const timing = { ...defaultLogTiming, ...tuning.logs };
  const logSessions = new LogSessions(config.herokuApiUrl, tuning.herokuDeadlineMs, timing.firSetupMs);

  addSocket<LogFrame, LogsQuery>(
    LOGS_SOCKET_PATH,
    LogsQuery,
    (socket, { session, app, query }) =>
      followLog(logSessions.forApp(session.heroku, app), socket, timing, query),
    { compress: true },
  );
}
