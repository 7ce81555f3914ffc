import type { RoutedRequest } from '../entries.ts';

/** A segment that is a number, or is long and holds a digit, names a record and not a route. */
const RECORD_SEGMENT = /\/(?:\d+|(?=[^/\d]*\d)[\w-]{12,})(?=[/.]|$)/g;

/** Such as `GET /orders/:id`. */
export const routeOf = ({ method, path }: RoutedRequest): string =>
  `${method} ${path.replace(RECORD_SEGMENT, '/:id')}`.trim();
