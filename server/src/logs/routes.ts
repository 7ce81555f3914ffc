import { LOGS_SOCKET_PATH, LogsQuery, type LogFrame } from '@heroku-management/contract';
import type { Backend } from '../backend.ts';
import { LogSessions } from '../heroku/logs/logSessions.ts';
import { Follower } from './follower.ts';
import { defaultLogTiming } from './timing.ts';

export function registerLogs({ config, tuning, http, socket: addSocket }: Backend): void {
  const logSessions = new LogSessions(config.herokuApiUrl, tuning.herokuDeadlineMs);
  const timing = { ...defaultLogTiming, ...tuning.logs };
  http.addHook('onClose', () => logSessions.close());

  addSocket<LogFrame, LogsQuery>(LOGS_SOCKET_PATH, LogsQuery, (socket, { session, app, query }) => {
    const open = logSessions.forApp(session.heroku, app);
    return new Follower(open, socket.send.bind(socket), timing, socket.signal).follow(query.after);
  });
}
