/** One pattern that matches wherever any of these does. It takes the flags of the first. */
export const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'), patterns[0]!.flags);

const QUOTED = /"(?:[^"\\]|\\.)*"?/g;

/** Quoted text is somebody's data, such as a request's path, and could pose as a field or an error. */
export const withoutQuoted = (text: string): string =>
  text.includes('"') ? text.replace(QUOTED, '""') : text;
