import type { FastifyReply } from 'fastify';
import { HerokuError } from './errors.ts';

const DEFAULT_ROWS = 200;
const MAX_ROWS = 1000;

type SortKey = string | number;

/** The page of `rows` that the request's `Range` asks for. Sets the status and the range headers. */
export function pageOf<Row>(
  reply: FastifyReply,
  rows: Row[],
  sortKeys: Record<string, (row: Row) => SortKey>,
): Row[] {
  const range = reply.request.headers.range ?? 'id ..';
  const [, field = '', bracket, start, end] = /^\s*(\w+)\s*([[\]]?)(.*?)\.\.([^;]*)/.exec(range) ?? [];
  if (!Object.hasOwn(sortKeys, field)) {
    throw new HerokuError(416, 'requested_range_not_satisfiable', 'Invalid `Range` header.');
  }
  const keyOf = sortKeys[field]!;
  const max = Math.min(Number(/max=(\d+)/.exec(range)?.[1]) || DEFAULT_ROWS, MAX_ROWS);
  const order = /order=desc/.test(range) ? 'desc' : 'asc';
  const compare = (key: SortKey, bound: SortKey): number => {
    const other = typeof key === 'number' ? Number(bound) : bound;
    return (key < other ? -1 : key > other ? 1 : 0) * (order === 'desc' ? -1 : 1);
  };

  const inRange = rows
    .filter((row) => !start || compare(keyOf(row), start) >= (bracket === ']' ? 1 : 0))
    .filter((row) => !end?.trim() || compare(keyOf(row), end.trim()) <= 0)
    .sort((a, b) => compare(keyOf(a), keyOf(b)));
  const page = inRange.slice(0, max);

  reply.header('Accept-Ranges', Object.keys(sortKeys).join(', '));
  if (page.length === 0) return page;
  const last = keyOf(page.at(-1)!);
  reply.header('Content-Range', `${field} ${keyOf(page[0]!)}..${last}; max=${max}, order=${order}`);
  if (inRange.length > max) {
    reply.code(206).header('Next-Range', `${field} ]${last}..${end}; max=${max}, order=${order}`);
  }
  return page;
}
