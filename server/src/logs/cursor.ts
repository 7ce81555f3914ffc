/** A place in a log, known by the hashes of the lines that lead up to it. */
export interface Place {
  /** How many lines the digest covers. Zero where the lines repeat so much that no number would do. */
  span: number;
  digest: number;
  lastLine: number;
}

/** Is never found, so going on from it shows a gap. */
export const NOWHERE: Place = { span: 0, digest: 0, lastLine: 0 };

const CURSOR = /^1\.(\d{1,4})\.(\d{1,10})\.(\d{1,10})$/;

export function toCursor({ span, digest, lastLine }: Place): string {
  return `1.${span}.${digest}.${lastLine}`;
}

export function fromCursor(cursor: string): Place {
  const match = CURSOR.exec(cursor);
  if (!match) return NOWHERE;
  return { span: Number(match[1]), digest: Number(match[2]), lastLine: Number(match[3]) };
}
