import { fieldsOf, parseObject } from './fields.ts';
import { anyOf, withoutQuoted } from './patterns.ts';

export type StatedLevel = 'info' | 'warning' | 'error';

/** An app's line, split into what its logger added and what the program said. */
export interface LogRecord {
  stated: StatedLevel | undefined;
  /** A time or a level stands before the message, so the line does not continue the one before it. */
  hasPrefix: boolean;
  message: string;
}

/** A level stands this near the start. Further on, such a word is part of the message. */
const PREFIX_LENGTH = 200;

const LEVEL = anyOf(
  /\b(TRACE|DEBUG|DBG|VERBOSE|INFO|INF|LOG|NOTICE|WARN(?:ING)?|WRN|ERROR|ERRO?|SEVERE|FATAL?|FTL|CRIT(?:ICAL)?|PANIC|ALERT|EMERG(?:ENCY)?)(?![\w=-]|[./][a-z])!?/,
  /[[<(](?:\w{0,20}:)? ?([Dd]ebug|[Ii]nfo|notice|[Ww]arn(?:ing)?|[Ee]rror|[Ff]atal|crit(?:ical)?|alert|emerg) ?[\]>)]/,
  /(?:^|[\d\]Z] {1,3}|[-|] )(debug|verbose|info|warn(?:ing)?|error|fatal|dbug|fail|crit)(?::(?! (?:null|undefined|false|true)\b)| {2}| [-|[])/,
  // Semantic Logger and glog write one letter.
  /^\d{4}-[\d-]{5} [\d:.]{8,20} ([DIWEF]) (?=\[\d)|^([IWEF])\d{4} [\d:.]{15} /,
);
const LEVEL_FIELD = /(?:^| )(?:level|lvl|severity|at)="?(\w+)/;

const TIME = /\d\d:\d\d:\d\d/;
const BRACKETED = /\[[^[\]]*\]?/g;
const PLAIN_WORD =
  /(?:^| )(?![AP]M\b|UTC\b|GMT\b|[A-Z][a-z]{2} {1,2}(?:[A-Z][a-z]{2} )?\d)[A-Za-z]{2,}(?= )/g;

/** What loggers put before a message: times, tags, process ids, and the name of the logger. */
const PREFIX = new RegExp(
  `^(?:${
    anyOf(
      /\s+|\| /,
      /\[(?![^\]]{0,120}(?:Error\b|Exception\b|Errno|stacktrace|cause\]|signal SIG|SQL:|parameters:))[^[\]]{0,120}\]:?/,
      /\d{4}[-/]\d\d[-/]\d\d[T ]\d\d:\d\d:\d\d[\d.,]{0,10}(?:Z| ?[+-]\d\d:?\d\d| UTC)?(?::| -)?/,
      /\d\d:\d\d:\d\d[\d.,]{0,10}(?: -)?/,
      /\(node:\d{1,9}\)/,
      /request_id=\S{1,200}/,
    ).source
  }){0,12}`,
);
const AFTER_LEVEL = new RegExp(
  `^(?:${
    anyOf(
      /:[\w.]{1,80}:(?![ :])/,
      /\/[\w-]{1,40}\]/,
      /[\s\]|)]/,
      /-- [\w.-]{0,40}:|-+ |:/,
      /\d{1,9} --- /,
      /\[ *[^[\]]{0,60}\] [\w.$[\]/]{1,80} +:(?: |$)/,
      /(?:pid|tid|jid|class|elapsed|bid|tags)=\S{1,200}|\d{4}-\d\d-\d\dT[\d:.]{8,20}Z/,
      /[A-Z][\w.]{1,200}\[\d{1,6}\]$/,
      /in \w{1,40}:/,
    ).source
  }){0,40}`,
);

export function readRecord(text: string): LogRecord {
  if (text.startsWith('{"')) return readJson(text);
  const head = text.slice(0, PREFIX_LENGTH);
  const field = head.includes('=') ? LEVEL_FIELD.exec(head) : null;
  const word = LEVEL.exec(head);
  if (field && field.index <= (word?.index ?? Infinity) && !isQuoted(head.slice(0, field.index))) {
    return readFields(text, levelOf(field[1]!));
  }
  const end = word ? word.index + word[0].length : 0;
  if (word && standsAsLevel(head.slice(0, word.index), word[0], head.slice(end, end + 2))) {
    const stated = levelOf(word.findLast(Boolean)!);
    return { stated, hasPrefix: true, message: text.slice(end).replace(AFTER_LEVEL, '').replace(PREFIX, '') };
  }
  const prefix = PREFIX.exec(text)![0];
  return { stated: undefined, hasPrefix: TIME.test(prefix), message: text.slice(prefix.length) };
}

const isQuoted = (before: string): boolean => before.split('"').length % 2 === 0;

/** "Sent 0 ERROR reports" has no level: a sentence leads up to the word, where a logger's fields would. */
function standsAsLevel(before: string, word: string, after: string): boolean {
  if (before === '') return true;
  // `PG::UndefinedTable: ERROR:` is an exception that quotes the database.
  if (isQuoted(before) || /(?:Error|Exception|::\w{1,60})[:)]? |'$/.test(before)) return false;
  const words = before.replace(BRACKETED, '').match(PLAIN_WORD)?.length ?? 0;
  const isSetOff = /[!:\]>)|[-]$/.test(word) || /^(?:[:\]|/]| [-|:[])/.test(after);
  return words <= (isSetOff ? 2 : Number(TIME.test(before) && !/[a-z] \d{1,9} $/.test(before)));
}

function levelOf(name: string): StatedLevel | undefined {
  // The numbers are those of pino and bunyan, and then Monolog.
  if (/^(?:err|fata|fail|ftl|crit|severe|d?panic|alert|emerg|[56]0$|[456]\d0$|[EF]$)/i.test(name))
    return 'error';
  if (/^(?:warn|wrn|40$|300$|W$)/i.test(name)) return 'warning';
  return 'info';
}

function readFields(text: string, stated: StatedLevel | undefined): LogRecord {
  if (stated === 'info') return { stated, hasPrefix: true, message: text };
  const fields = Object.fromEntries(fieldsOf(text));
  const said = [fields.msg ?? fields.message, fields.error ?? fields.err ?? fields.exception].filter(Boolean);
  return { stated, hasPrefix: true, message: said.join(': ') || withoutQuoted(text) };
}

/** Most JSON lines have none of these, and are not parsed. */
const JSON_HINT = /err|warn|fatal|crit|severe|panic|alert|emerg|exception|": ?"?(?:[456]0|[3-6]\d\d)\b/i;
const JSON_LEVEL_KEYS = [
  'level_name',
  'levelname',
  'level',
  'severity',
  'lvl',
  'log.level',
  '@level',
  '@l',
  'LogLevel',
];

const asObject = (value: unknown): Record<string, unknown> => Object(value);
const firstText = (...values: unknown[]): string | undefined =>
  values.find((value): value is string => typeof value === 'string' && value !== '');

function readJson(text: string): LogRecord {
  if (!JSON_HINT.test(text)) return { stated: 'info', hasPrefix: true, message: '' };
  // Heroku cuts a line at 10,000 bytes, and the level and message usually come before any nested value.
  const json = parseObject(text) ?? parseObject(`${leadingFields(text)}}`) ?? {};
  const level = [...JSON_LEVEL_KEYS.map((key) => json[key]), asObject(json.log).level].find(
    (value) => typeof value === 'string' || typeof value === 'number',
  );
  const stated = level === undefined ? undefined : levelOf(String(level));

  const thrown = json.err ?? json.error ?? json.exception ?? json.Exception ?? json['@x'];
  const { type, name, class: className, message: detail } = asObject(thrown);
  const said = firstText(json.msg, json.message, json.Message, json.event, json['@m'], json['@mt']);
  const kind = firstText(type, name, className, json['error.type']);
  const reason = firstText(detail, thrown, json['error.message']);
  const status = json.status ?? json.statusCode ?? json.status_code ?? asObject(json.res).statusCode;
  const isRequest = json.method ?? json.req ?? json.res ?? json.path ?? json.url;

  let message = [kind ?? said, reason ?? (kind && said)].filter(Boolean).join(': ');
  if (stated !== 'error') message = said ?? '';
  if (isRequest && Number(status) >= 500 && !reason) message = `Completed ${status}`;
  else if (isRequest && Number(status) >= 500) return { stated: 'error', hasPrefix: true, message: reason! };
  return { stated, hasPrefix: true, message: message.split('\n', 1)[0]! };
}

function leadingFields(text: string): string {
  return /^\{(?:"[^"]{1,80}": ?(?:"(?:[^"\\]|\\.)*"|[\w.+-]+), ?)*/
    .exec(text)![0]
    .trimEnd()
    .replace(/,$/, '');
}
