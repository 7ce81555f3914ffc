import type { LogLine } from '../entries.ts';

export type Field = [name: string, value: string];

const PAIR = /(?:^|\s)([\w#.-]+)=("(?:[^"\\]|\\.)*"?|\S*)/g;
const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const REQUEST_ID = new RegExp(
  `\\b(?:request[_-]?id|req_?id)"? ?(?:=>|[=:]) ?"?([\\w+/=-]{8,200})|\\[(${UUID})\\]`,
  'i',
);

/** The `name=value` pairs of a line that is mostly made of them, as the router's and the metrics' are. */
export function fieldsOf(text: string): Field[] {
  const pairs = [...text.matchAll(PAIR)];
  const covered = pairs.reduce((sum, [pair]) => sum + pair.length, 0);
  if (pairs.length < 3 || covered < text.length / 2) return [];
  return pairs.map(([, name = '', value = '']) => [name, value.replace(/^"(.*)"$/, '$1')]);
}

const JSON_TOKEN = /"(?:[^"\\]|\\.)*"|\{\s*\}|\[\s*\]|[{}[\],:]|[^\s"{}[\],:]+/g;
const DEEPEST_INDENT = 12;

/** The line's own tokens are laid out, since parsing and printing would round large ids and reorder keys. */
export function indentedJson(text: string): string | undefined {
  const json = text.slice(Math.max(0, text.indexOf('{')));
  if (!parseObject(json)) return undefined;
  let depth = 0;
  const newLine = (change: number): string => `\n${'  '.repeat(Math.min((depth += change), DEEPEST_INDENT))}`;
  const laidOut = json.match(JSON_TOKEN)!.map((token) => {
    if (token === '{' || token === '[') return token + newLine(1);
    if (token === '}' || token === ']') return newLine(-1) + token;
    if (token === ',') return token + newLine(0);
    return token === ':' ? ': ' : token;
  });
  return laidOut.join('');
}

export function parseObject(json: string): Record<string, unknown> | undefined {
  try {
    return json.startsWith('{') ? JSON.parse(json) : undefined;
  } catch {
    return undefined;
  }
}

export function requestIdOf({ source, text }: LogLine): string | undefined {
  // The router's id follows the path, which could hold a `request_id=` of its own.
  if (source === 'router') return / request_id=([^\s"]+)/.exec(text)?.[1];
  const match = REQUEST_ID.exec(text);
  return match?.[1] ?? match?.[2];
}
