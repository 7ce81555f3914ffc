import { cleanText } from './ansi';
import { meaningOf, sourceOf } from './classify';
import type { LogLine } from './entry';

const FRAME =
  /^((\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.\d+)?(Z|[+-]\d\d:\d\d)) ([\w.-]+)\[([!-\\^-~]{1,80})\]:(?: |$)/;

export function clockTime(at: number): string {
  const date = new Date(at);
  return [date.getHours(), date.getMinutes(), date.getSeconds()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

let lastSecond = { stamp: '', at: undefined as number | undefined, time: '' };

/** Neighbouring lines mostly share their second. */
function readSecond(stamp: string): typeof lastSecond {
  if (stamp !== lastSecond.stamp) {
    const at = Date.parse(stamp);
    lastSecond = Number.isNaN(at) ? { stamp, at: undefined, time: '' } : { stamp, at, time: clockTime(at) };
  }
  return lastSecond;
}

export function parseLine(raw: string, id: number, receivedAt: number): LogLine {
  const [frame = '', timestamp = '', second = '', zone = '', origin = '', process = ''] =
    FRAME.exec(raw) ?? [];
  const { at, time } = readSecond(second + zone);
  const { text, coloured } = cleanText(raw.slice(frame.length));
  const source = sourceOf(origin, process);
  const { level, code, request } = meaningOf(source, text);
  return {
    kind: 'line',
    id,
    receivedAt,
    timestamp,
    at,
    time,
    origin,
    source,
    process,
    text,
    coloured,
    level,
    code,
    request,
  };
}
