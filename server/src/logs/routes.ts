import { LOGS_SOCKET_PATH, LogsQuery, type LogFrame } from '@heroku-management/contract';
import type { Backend } from '../backend.ts';
import { forSending } from '../byteText.ts';
import { LogSessions } from '../heroku/logs/logSessions.ts';
import { LogFollower } from './LogFollower.ts';
import type { SendFrame } from './Outbox.ts';
import { defaultLogTiming } from './timing.ts';

export function registerLogs({ config, tuning, http, socket: addSocket }: Backend): void {
  const logSessions = new LogSessions(config.herokuApiUrl, tuning.herokuDeadlineMs);
  const timing = { ...defaultLogTiming, ...tuning.logs };
  http.addHook('onClose', () => logSessions.close());

  addSocket<LogFrame, LogsQuery>(LOGS_SOCKET_PATH, LogsQuery, (socket, { session, app, query }) => {
    const open = logSessions.forApp(session.heroku, app);
    // Lines are UTF-8 bytes already, which JSON's escaping leaves alone.
    const send: SendFrame = (frame, sent) => socket.sendJson(forSending(JSON.stringify(frame)), sent);
    return new LogFollower(open, send, timing, socket.signal).follow(query.after);
  });
}
