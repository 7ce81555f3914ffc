import { levelOf, readAppLine } from './appLine.ts';
import type { LogLine, LogSource } from '../entries.ts';
import { removeEscapes } from './escapes.ts';
import { withoutQuoted } from './patterns.ts';

const HEADER =
  /^((\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.\d+)?(Z|[+-]\d\d:\d\d)) ([\w.-]+)\[([!-\\^-~]{1,80})\]:(?: |$)/;

/** A dyno's name ends in its number, or on Fir in a hash. Heroku's own services have neither. */
const PLATFORM_PROCESS = /^(?:api|logplex|log-shuttle|postgres(?:\.\d+)?|heroku-[a-z-]+)$/;

/** Reads one line by itself. `LogAnalysis` then relates it to its neighbours. */
export function parseLine(raw: string, id: number, receivedAt: number): LogLine {
  // Every field is cut from the cleaned line, since a substring of the raw one would keep that in memory too.
  const { text: whole, colours } = removeEscapes(raw);
  const header = HEADER.exec(whole);
  const origin = header?.[4] ?? '';
  const process = header?.[5] ?? '';
  const line: LogLine = {
    kind: 'line',
    id,
    receivedAt,
    timestamp: header?.[1] ?? '',
    at: header ? secondOf(header[2]! + header[3]!) : undefined,
    origin,
    source: sourceOf(origin, process),
    process,
    text: header ? whole.slice(header[0].length) : whole,
    colours,
    level: 'info',
    code: undefined,
    request: undefined,
    event: undefined,
  };
  if (line.source === 'router') readRouterLine(line);
  else if (line.source === 'platform') readPlatformLine(line);
  else line.level = levelOf(readAppLine(line.text));
  return line;
}

let lastSecond: { stamp: string; at?: number } = { stamp: '' };

/** Neighbouring lines mostly share their second, so the last one is remembered. */
function secondOf(stamp: string): number | undefined {
  if (stamp !== lastSecond.stamp) lastSecond = { stamp, at: Date.parse(stamp) || undefined };
  return lastSecond.at;
}

function sourceOf(origin: string, process: string): LogSource {
  const isRouter = origin === 'heroku' && process === 'router';
  if (isRouter || origin === 'heroku-router' || process === 'heroku-router') return 'router';
  return origin.startsWith('heroku') || PLATFORM_PROCESS.test(process) ? 'platform' : 'app';
}

function readRouterLine(line: LogLine): void {
  const fields = ` ${withoutQuoted(line.text)}`;
  const code = / code=([HRL]\d\d)\b/.exec(fields)?.[1];
  const status = Number(/ status=(\d{3})\b/.exec(fields)?.[1]);
  const failed = fields.includes(' at=error') || (!code && status >= 500);
  line.level = failed ? 'error' : code ? 'warning' : 'info';
  line.code = code;
  if (!status) return;
  const target = / method=(\w{1,20}) path="?([^"?\s]{0,200})/.exec(line.text);
  const service = / service=(\d+)ms/.exec(fields)?.[1];
  line.request = {
    method: target?.[1] ?? '',
    path: target?.[2] ?? '',
    status,
    serviceMs: service ? Number(service) : undefined,
    dyno: / dyno=(\S+)/.exec(fields)?.[1],
  };
}

/** Statuses 143 and 130 answer SIGTERM and SIGINT, which every restart and closed console sends. */
const PLATFORM_ERROR =
  /^State changed from \w+ to crashed|^Process exited with status (?!(?:0|130|143)$)|^(?:Build|Release v\d+(?: command)?) failed|\b(?:ERROR|FATAL|PANIC): /;
const PLATFORM_WARNING = /^Process running mem=|^Stopping .*SIGKILL|\bWARNING: /;

function readPlatformLine(line: LogLine): void {
  const match = /^(?:Error ([HRL]\d\d)\b|([HRL]\d\d) \()/.exec(line.text);
  const code = match?.[1] ?? match?.[2];
  // The L codes are faults of logging, not of the app.
  const failed = code ? !code.startsWith('L') : PLATFORM_ERROR.test(line.text);
  line.level = failed ? 'error' : code || PLATFORM_WARNING.test(line.text) ? 'warning' : 'info';
  line.code = code;
}
