/** The most text that is held back while one connection is joined to the next. */
export const MOST_HELD = 2 * 1024 * 1024;

/** Lines that wait in memory, with their total length, so that their holder can bound it. */
export class LineQueue {
  lines: string[] = [];
  size = 0;

  push(lines: readonly string[]): void {
    for (const line of lines) {
      this.lines.push(line);
      this.size += line.length;
    }
  }

  /** Drops the oldest lines until the rest fit, and returns how many went. */
  trimTo(size: number): number {
    let count = 0;
    while (this.size > size && count < this.lines.length - 1) this.size -= this.lines[count++]!.length;
    this.lines.splice(0, count);
    return count;
  }

  take(): string[] {
    const { lines } = this;
    this.lines = [];
    this.size = 0;
    return lines;
  }
}
