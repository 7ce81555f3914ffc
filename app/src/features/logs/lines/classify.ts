import type { LogLevel, LogLine, LogSource } from './entry';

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
  const fields = ` ${text.replace(/"(?:[^"\\]|\\.)*"/g, '')}`;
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

/** A level stands near the start. Further on, such a word is a part of the message. */
const HEAD_LENGTH = 160;
const LEVEL_WORD =
  /(?:^|[\s[(|])(TRACE|DEBUG|INFO|NOTICE|WARN|WARNING|ERROR|ERR!|FATAL|CRITICAL|PANIC)(?=$|[\s:\])|])|(?:^|\s)(?:level|severity|at)="?(\w+)|(?:^|\s)\[(debug|info|warn|warning|error|crit|emerg)\]/;
const JSON_LEVEL = /"(?:level|severity|levelname)":\s*"?(\w+)/;
const TAGS = /^(?:\[[^\]]*\] *)*\s*/;
const FAILURE =
  /^(?:Completed 5\d\d |Traceback \(|panic: |Uncaught |Exception in thread |[\w.$:]*(?:Error|Exception)(?:: | \(| \[|$)|[A-Z]\w*(?:::[A-Z]\w*)+(?:: | \(.*\):$)|\S+:\d+:in .*\([A-Z][\w:]*\)$)/;
const FRAME = /^(?:(?:from |[\w-]+ \([\w.]+\) )?\S+:\d+:in [`']|at \S.*(?::\d+\)?|\))$|File ".*", line \d)/;

function appLevel(text: string): LogLevel {
  const stated = statedLevel(text);
  if (stated === 'error') return stated;
  const message = messageOf(text);
  if (FAILURE.test(message)) return 'error';
  if (FRAME.test(message)) return 'trace';
  return stated;
}

function statedLevel(text: string): LogLevel {
  const match = text.startsWith('{') ? JSON_LEVEL.exec(text) : LEVEL_WORD.exec(text.slice(0, HEAD_LENGTH));
  const word = match?.[1] ?? match?.[2] ?? match?.[3];
  if (!word) return 'info';
  // The numbers are those of pino and bunyan.
  if (/^(err|fatal|crit|panic|alert|emerg|[56]0$)/i.test(word)) return 'error';
  return /^(warn|40$)/i.test(word) ? 'warning' : 'info';
}

/** What is left after the prefix of Ruby's logger and Rails's tags. */
function messageOf(text: string): string {
  const prefixEnd = text.startsWith(', [', 1) ? text.indexOf(' -- : ') : -1;
  return text.slice(prefixEnd < 0 ? 0 : prefixEnd + 6).replace(TAGS, '');
}
