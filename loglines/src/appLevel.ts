import type { LogLevel } from './entries.ts';

/** A level stands near the start. Further on, such a word is a part of the message. */
const HEAD_LENGTH = 160;

const anyOf = (...patterns: RegExp[]): RegExp => new RegExp(patterns.map(({ source }) => source).join('|'));

const LEVEL_WORD = anyOf(
  /(?:^|[\s[(|])(TRACE|DEBUG|INFO|NOTICE|WARN|WARNING|ERROR|ERR!|FATAL|CRITICAL|PANIC)(?=$|[\s:\])|])/,
  /(?:^|\s)(?:level|severity|at)="?(\w+)/,
  /(?:^|\s)\[(debug|info|warn|warning|error|crit|emerg)\]/,
  // Semantic Logger's one letter.
  /^\d{4}-\S+ \S+ ([DIWEF]) \[\d/,
);
const JSON_LEVEL = /"(?:level|severity|levelname)":\s*"?(\w+)/;

/** What stands before a message: Ruby's logger, Sidekiq's, then Rails's tags. */
const PREFIX = /^(?:[A-Z], \[.*? -- \w*: |(?:\S+Z )?pid=\d+ tid=.*? [A-Z]{4,5}: )?(?:\[[^\]]*\] *)*\s*/;

/** Apps also start ordinary lines with a class's name, so that alone is no sign. */
const FAILING_CLASS =
  /Bad|Cancel|Cannot|Deadlock|Denied|Duplicate|Expired|Fail|Invalid|Missing|Not[A-Z]|Refused|Timeout|Too[A-Z]|Unable|Undefined|Unknown|Violation/;

const FAILURE = new RegExp(
  `^(?:Caused by: )?(?:${
    anyOf(
      // An exception, as Ruby, Node, Python and Java print one.
      /[\w.$:]*(?:Error|Exception)(?:: | \(| \[|$)|Errno::/,
      new RegExp(`(?:[A-Z]\\w*::)+\\w*(?:${FAILING_CLASS.source})\\w*(?:: | \\()`),
      /(?:[A-Z]\w*::)+[A-Z]\w* \(.*\):$|\S+:\d+:in .*\([A-Z][\w:]*\)$/,
      /Traceback \(|panic: |Uncaught |Exception in thread |error: |npm error |PHP (?:Fatal|Parse) error/,
      // A request or a job that failed.
      /Completed 5\d\d |Internal Server Error|Error performing |fail$/,
      // A dyno that cannot boot.
      /! Unable to |bundler: (?:failed to load|command not found)|\S+ aborted!$|\S+: .*: (?:command )?not found$/,
    ).source
  })`,
);

/** Lograge, in either of its formats, and an access log. */
const FAILED_REQUEST = / status=5\d\d\b|"status": ?5\d\d\b| HTTP\/[\d.]+" 5\d\d /;
const REQUEST = /\bmethod"?[=:]| HTTP\//;

const FRAME = /^(?:(?:from |[\w-]+ \([\w.]+\) )?\S+:\d+:in [`']|at \S.*(?::\d+\)?|\))$|File ".*", line \d)/;

/** Heroku gives an app's own lines no level, so it is read from their text. */
export function appLevel(text: string): LogLevel {
  const stated = statedLevel(text);
  if (stated === 'error') return stated;
  const message = text.replace(PREFIX, '');
  if (FAILURE.test(message) || (FAILED_REQUEST.test(message) && REQUEST.test(message))) return 'error';
  return FRAME.test(message) ? 'trace' : stated;
}

function statedLevel(text: string): LogLevel {
  const word = text.startsWith('{') ? JSON_LEVEL.exec(text)?.[1] : levelWord(text.slice(0, HEAD_LENGTH));
  if (!word) return 'info';
  // The numbers are those of pino and bunyan.
  if (/^(err|fatal|crit|panic|alert|emerg|[56]0$|[EF]$)/i.test(word)) return 'error';
  return /^(warn|40$|W$)/i.test(word) ? 'warning' : 'info';
}

function levelWord(head: string): string | undefined {
  const match = LEVEL_WORD.exec(head);
  // Inside quotes it is somebody's data, such as a request's parameter.
  const isQuoted = match && head.slice(0, match.index).split('"').length % 2 === 0;
  return match && !isQuoted ? (match[1] ?? match[2] ?? match[3] ?? match[4]) : undefined;
}
