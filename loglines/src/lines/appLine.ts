import type { LogLevel } from '../entries.ts';
import { readRecord, type LogRecord } from './logRecord.ts';
import { anyOf, withoutQuoted } from './patterns.ts';

/**
 * What a line is, judged by itself.
 *
 * - `exception` names an exception's class, and `error` reports a failure in words.
 * - `notice` says that something failed but not why, as npm's lines after a crash do.
 * - `outcome` is the line that closes a failed request or job.
 * - `frame` is part of a backtrace, and `opener` comes before the exception, as `Traceback` does.
 * - `routine` is a line that servers print all the time, and `plain` is any other.
 */
export type Role = 'exception' | 'error' | 'notice' | 'outcome' | 'frame' | 'opener' | 'routine' | 'plain';

export interface AppLine extends LogRecord {
  role: Role;
  /** For an exception, its class and message. For any other line, the message. */
  title: string;
}

/** A line's role shows in its start, or for a few in its end. */
const HEAD_LENGTH = 400;
const TAIL_LENGTH = 120;

const OPENER = anyOf(
  /^(?:\+ Exception Group )?Traceback \(|^During handling of the above|^The above exception was/,
  // Node prints the place and the source line first.
  /^(?:file:\/\/|node:|\/|internal\/)[\w@./+-]{1,200}:\d+$|^(?:[\w-]{1,40}\.js|undefined|<anonymous_script>):\d+$/,
  /^<--- (?:Last few GCs|JS stacktrace) --->/,
);

const FRAME = anyOf(
  // Ruby.
  /^(?:\d{1,4}: )?(?:from |[\w-]{1,60} \([\w.-]{1,30}\) )?(?!↳)(?:<internal:)?\S{1,300}:\d+:in (?:`[^']*|'[^']*)'$/,
  /^(?:from )?[\w@./-]{1,300}\.(?:rb|rake|ru|erb):\d+$/,
  // JavaScript, the JVM, .NET and Rust.
  /^at (?:async |new )?[^\s(]{1,300}(?: \[as [^\]]{1,80}\])?(?: ?\(|:\d+(?::\d+)?(?: \{)?$)|^at <anonymous>|^at .*:\d+:\d+\)/,
  /^\.\.\. \d+ (?:more|common frames|lines matching)|^--- End of |^\d{1,3}: +(?:0x[\da-f]{6,16} |<?\w{1,40}::)/,
  // Python.
  /^File "[^"]{1,300}", line \d|^[~^]+$/,
  // Go.
  /^goroutine \d+ .{0,60}\]:$|^\S{1,300}(?:\.go|\.s|>):\d+(?: \+0x[\da-f]+.*)?$|^created by \S+\.|^\[signal SIG/,
  /^[\w./*()%[\]-]{1,200}\((?:\{?0x[\da-f]|\.\.\.\)$)|^main\.\w{1,80}\(\)$/,
  // PHP.
  /^#\d{1,3} +(?:\/|\{main\}|\[internal|phar:|\S{1,200} \()|^thrown in \/|^PHP +\d{1,3}\. |^(?:PHP )?[Ss]tack ?(?:back)?trace:?$|^\[stacktrace\]$/,
  // Elixir and Erlang.
  /^(?:\([\w .+-]{1,60}\) )?[\w./-]{1,200}\.(?:exs?|erl|h?eex):\d+: \S|^\([\w .+-]{1,60}\) [:A-Z][\w.]{1,120}\.[\w!?]{1,60}[(/]/,
  /^:[a-z_]{1,30}\.\w{1,60}[(/]/,
);

/** A class's name, with its modules in the notation of any language. */
const CLASS = /(?:[A-Za-z_][\w$]{0,60}(?:\.|::|\\)){0,12}/.source;
const ERROR_CLASS = `${CLASS}(?:[A-Za-z][\\w$]{0,60})?(?:Error|Exception|Throwable)(?:::\\w{1,60})?`;
/** Apps also start ordinary lines with a class's name, so a name with no "Error" needs one of these words. */
const FAILING_WORD =
  /(?:Error|Exception|Bad|Cancel|Cannot|Closed|Deadlock|Denied|Duplicate|Expired|Fail|Fatal|Invalid|Improperly|Missing|Not[A-Z]|Refused|Timeout|Too[A-Z]|Unable|Undefined|Unknown|Violation)/
    .source;

const INTRODUCTION =
  /^(?:! Unable to [\w ]{1,30}: |(?:PHP )?(?:Fatal|Parse) error: +|Caused by:? |\[cause\]: |Next |Suppressed: |-{2,3}> |Exception in thread "[^"]{0,80}" |[Uu]n(?:caught|handled)(?: rejection| [Ee]xception)?[.:]? |UnhandledPromiseRejectionWarning: |#<|\[){0,3}/;
const LEADING_EXCEPTION = anyOf(
  new RegExp(`^(${ERROR_CLASS}|Errno::\\w{1,30})(?: \\[\\w{1,60}\\])?(?::(?!:)| \\(| - |$)`),
  new RegExp(
    `^((?=[\\w.:\\\\]{0,120}${FAILING_WORD})(?:\\w{1,60}(?:\\.|::|\\\\)){1,12}[A-Z]\\w{1,60})(?:: | \\()`,
  ),
  // Elixir.
  /^\*\* \(([A-Z][\w.]{1,120})\) /,
  // Go and Rust.
  /^(?:http: )?(panic)(?: serving \S{1,60})?: |^thread '[^']{1,60}' (?:\(\d+\) )?(panic)ked at (?:\S{1,200}:$)?/,
);
/** Rails reports an exception as `Class (message):`. */
const RAILS_EXCEPTION = /^([A-Z][\w:]{1,120}) \((.*)\):$/;
/** Ruby reports an uncaught one as `place: message (Class)`. */
const RUBY_PLACE = /^(?:\S{1,300}:\d+(?::in (?:`[^']*|'[^']*)')?: (?:-+> )?)+/;
const RUBY_CLASS = / \(([A-Z]\w{1,60}(?:::\w{1,60}){0,8})\)$/;
const INNER_EXCEPTION = new RegExp(
  `(?:[:,.>-] |raised (?:unexpected: |exception: )?|[(<[])((?=[\\w.:\\\\$]{0,200}\\w(?:Error|Exception)|Error: )${ERROR_CLASS})(?:: |\\(code: \\S{1,12}\\): | ?\\((?!\\)))`,
);

const OUTCOME = anyOf(
  /^Completed 5\d\d\b|^Sent 5\d\d in |^fail$/,
  // Access logs, in the common format and in those of morgan, gin, uWSGI and Koa.
  /HTTP\/[\d.]{1,3}"? 5\d\d\b|\b(?:GET|POST|PUT|PATCH|DELETE|HEAD|OPTIONS) \/\S{0,300} (?:- |-> )?\(?5\d\d\b(?![.\d]| ?ms)/,
  /\b5\d\d (?:\|.{1,60}\| )?(?:GET|POST|PUT|PATCH|DELETE|HEAD|OPTIONS)\b/,
);
const FAILED_STATUS = /\bstatus(?:_?[cC]ode)?[=:] ?5\d\d\b/;
const REQUEST = /\b(?:method|path)[=:]/;

/** These say that something failed, and leave the reason to another line. */
const NOTICE = anyOf(
  /^(?:npm (?:ERR!|error)(?! [Mm]issing script)|error Command failed|ELIFECYCLE|\S{1,40} aborted!$|bundler: failed to load command)/,
  /^(?:! Unable to start worker|Exception (?:in worker process|in ASGI application|on \/|in thread [^"])|Internal Server Error\b)/,
  /^(?:\*\* \((?:exit|EXIT|stop)\b.*:$|#<Thread:.* terminated with|Application run failed|APPLICATION FAILED TO START|app crashed|exit status [1-9])/,
  /^(?:gunicorn\.errors\.HaltServer|(?:\w{1,40}: )?Unhandled promise rejection\. This|Worker \(pid:\d+\) exited|Shutting down: Master)/,
  /^(?:Reason: )?(?:Worker|App) failed to (?:boot|load)|^Kernel pid terminated|^Crash dump is being written/,
);

/** A line with no level is an error if it opens with one of these words, or holds one of these phrases. */
const FAILURE_OPENING =
  /^[^\w"'({]{0,6}(?:\S{1,60}: ){0,3}(?:error\b(?!s|[\w ]{0,12}[:=] ?(?:null|nil|none|false|undefined|0)\b)|err:|fatal\b|panic\b|exception\b|uncaught|unhandled|fail(?:ed|ure)\b(?![\w ]{0,12}[:=] ?0)|cannot |can't |\*\* \(|could(?: not|n't) |unable to |missing script|killed$|aborted\b|segmentation fault|illegal instruction)/i;
const FAILURE_PHRASE = anyOf(
  /\b(?:error|exception|failed|failure)(?::(?!:| ?(?:null|nil|none|false|undefined|\d+\b))| (?:to|while|with|occurred|during)\b)|\bpanic(?:ked at| serving|:)/i,
  /: (?:command )?not found\b|no such file or directory|permission denied|connection refused|out of memory|core dumped|syntax error/,
  /\be(?:conn(?:refused|reset)|addrinuse|noent|acces|timedout|notfound)\b|\[errno -?\d|no module named|sqlstate\[/,
);
const WARNING =
  /^(?:\[\w{1,20}\] )?(?:\S{1,300}:\d+: |PHP |npm )?(?:\w{0,40}warning\b|warn\b|deprecat|notice:)/i;

const ROUTINE = anyOf(
  /^(?:Started [A-Z]{3,7} "|Processing by |Parameters: |Render(?:ed|ing) |Completed \d{3} |Redirected to |↳ |method=)/,
  /^(?:[\w:]{1,80} ){0,3}\([\d.]{1,9}ms\)|^(?:[\d.]{7,15} - |(?:GET|POST|PUT|PATCH|DELETE|HEAD|OPTIONS) \/)/,
  // What servers, buildpacks and package managers print at every start and stop.
  /^(?:[>$] (?!\d)|=> |- (?:Gracefully|Goodbye|Worker)|=== puma|Puma starting|Use Ctrl-C|Exiting$|yarn run v)/,
  /^\* +(?:Listening|Running|Serving|Environment|Version|Puma|Ruby|M(?:in|ax|aster) |PID|Workers|Process|Preloading|Debug|Restart)/,
  /^(?:\w{1,20} ){0,3}(?:[Ll]istening|running|started) (?:on|at) /,
  /^(?:\w{1,20} buildpack: |Picked up JAVA_|Setting JAVA_|Detected \d+ ?M|Recommending WEB_|Starting (?:php-fpm|httpd|nginx))/,
);

export function readAppLine(text: string): AppLine {
  const { stated, hasPrefix, message: whole } = readRecord(text);
  const message = whole.slice(0, HEAD_LENGTH).trimEnd();
  const as = (role: Role, title = message): AppLine => ({ role, title, stated, hasPrefix, message });

  if (OUTCOME.test(message) || (FAILED_STATUS.test(message) && isFailedRequest(message)))
    return as('outcome');
  if (ROUTINE.test(message) && stated !== 'error') return as('routine');
  if (FRAME.test(message)) return as('frame');
  if (OPENER.test(message)) return as('opener');
  // The start of an npm line reads as a level, and is not in the message.
  if (stated !== 'info' && NOTICE.test(text.startsWith('npm ') ? text : message)) return as('notice');

  const exception = leadingException(message, whole.slice(-TAIL_LENGTH));
  if (exception) return as('exception', exception);
  if (stated === 'info' || stated === 'warning')
    return as(message.startsWith('Error performing') ? 'notice' : 'plain');
  if (stated !== 'error' && WARNING.test(message)) return { ...as('plain'), stated: 'warning' };

  const unquoted = withoutQuoted(message);
  const inner = INNER_EXCEPTION.exec(stated ? message : unquoted);
  if (inner)
    return as('exception', titleOf(inner[1]!, message.slice(message.indexOf(inner[0]) + inner[0].length)));
  if (stated === 'error') return as(message ? 'error' : 'notice');
  return as(FAILURE_OPENING.test(unquoted) || FAILURE_PHRASE.test(unquoted) ? 'error' : 'plain');
}

export function levelOf({ role, stated }: AppLine): LogLevel {
  if (role === 'frame' || role === 'opener') return 'trace';
  return role === 'plain' || role === 'routine' ? (stated ?? 'info') : 'error';
}

function isFailedRequest(message: string): boolean {
  const fields = withoutQuoted(message);
  return FAILED_STATUS.test(fields) && REQUEST.test(fields);
}

function leadingException(message: string, tail: string): string | undefined {
  const place = RUBY_PLACE.exec(message)?.[0];
  const rubyClass = place && RUBY_CLASS.exec(tail);
  if (rubyClass) return titleOf(rubyClass[1]!, message.slice(place.length).replace(rubyClass[0], ''));

  const rest = message.replace(INTRODUCTION, '');
  const rails = RAILS_EXCEPTION.exec(rest);
  if (rails) return titleOf(rails[1]!, rails[2]!);
  const match = LEADING_EXCEPTION.exec(rest);
  const detail = match && rest.slice(match[0].length);
  if (!match || /^ ?(?:null|nil|None|undefined|false),?$/.test(detail!)) return undefined;
  // .NET puts an error's number in brackets, where Rails opens the message with one.
  const isNumbered = match[0].endsWith('(') && /^\w{1,12}\): /.test(detail!);
  return titleOf(match.findLast(Boolean)!, isNumbered ? `(${detail}` : detail!);
}

function titleOf(className: string, detail: string): string {
  const said = detail.trim().replace(/\):$/, '');
  return said ? `${className}: ${said}` : className;
}
