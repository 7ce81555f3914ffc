import { appLevel } from './appLevel';
import type { LogLine, LogSource } from './entry';

type Meaning = Pick<LogLine, 'level' | 'code' | 'request'>;

/** A dyno's name ends in its number, or on Fir in a hash. Heroku's own services have neither. */
const PLATFORM_PROCESS = /^(api|logplex|log-shuttle|postgres(\.\d+)?|heroku-[a-z-]+)$/;

export function sourceOf(origin: string, process: string): LogSource {
  const isRouter = origin === 'heroku' && process === 'router';
  if (isRouter || origin === 'heroku-router' || process === 'heroku-router') return 'router';
  return origin.startsWith('heroku') || PLATFORM_PROCESS.test(process) ? 'platform' : 'app';
}

export function meaningOf(source: LogSource, text: string): Meaning {
  if (source === 'router') return routerMeaning(text);
  if (source === 'platform') return platformMeaning(text);
  return { level: appLevel(text), code: undefined, request: undefined };
}

function routerMeaning(text: string): Meaning {
  // The quoted values are the visitor's own words, and could pose as fields.
  const fields = ` ${text.replace(/"(?:[^"\\]|\\.)*"?/g, '')}`;
  const code = / code=([HRL]\d\d)\b/.exec(fields)?.[1];
  const status = Number(/ status=(\d{3})\b/.exec(fields)?.[1]);
  const service = / service=(\d+)ms/.exec(fields)?.[1];
  const failed = fields.includes(' at=error') || (!code && status >= 500);
  return {
    level: failed ? 'error' : code ? 'warning' : 'info',
    code,
    request: status
      ? { status, serviceMs: service ? Number(service) : undefined, dyno: / dyno=(\S+)/.exec(fields)?.[1] }
      : undefined,
  };
}

/** 143 and 130 answer SIGTERM and SIGINT, as every restart and closed console does. */
const PLATFORM_ERROR =
  /^State changed from \w+ to crashed|^Process exited with status (?!(0|130|143)$)|^(Build|Release v\d+( command)?) failed|\b(ERROR|FATAL|PANIC): /;
const PLATFORM_WARNING = /^Process running mem=|^Stopping .*SIGKILL|\bWARNING: /;

function platformMeaning(text: string): Meaning {
  const match = /^(?:Error ([HRL]\d\d)\b|([HRL]\d\d) \()/.exec(text);
  const code = match?.[1] ?? match?.[2];
  // The L codes are faults of logging, not of the app.
  const failed = code ? !code.startsWith('L') : PLATFORM_ERROR.test(text);
  const level = failed ? 'error' : code || PLATFORM_WARNING.test(text) ? 'warning' : 'info';
  return { level, code, request: undefined };
}
