/** How much output a console keeps for replay, in UTF-16 code units. */
export const BACKLOG_LIMIT = 1024 * 1024;

const BLOCK_LENGTH = 16 * 1024;
const MAX_RECENT_WRITES = 256;

/** The newest output of a console, addressed by its offset in everything that the dyno ever printed. */
export class Backlog {
  #blocks: string[] = [];
  /** Output that has not filled a block yet. It is joined now and then, since keystroke-sized strings are costly. */
  #recentWrites: string[] = [];
  #recentStart = 0;
  #blocksStart = 0;
  #end = 0;

  get start(): number {
    return Math.max(0, this.#end - BACKLOG_LIMIT);
  }

  get end(): number {
    return this.#end;
  }

  append(text: string): void {
    this.#recentWrites.push(text);
    this.#end += text.length;
    if (this.#end - this.#recentStart >= BLOCK_LENGTH) this.#sealBlock();
    else if (this.#recentWrites.length > MAX_RECENT_WRITES)
      this.#recentWrites = [this.#recentWrites.join('')];
  }

  /** What is kept from `offset` on, up to `length` of it. */
  read(offset: number, length = Infinity): string {
    const from = Math.max(offset, this.start);
    let partStart = this.#end;
    let text = '';
    for (const parts of [this.#recentWrites, this.#blocks]) {
      for (let index = parts.length - 1; index >= 0 && partStart > from; index--) {
        const part = parts[index]!;
        partStart -= part.length;
        if (partStart < from + length)
          text = part.slice(Math.max(0, from - partStart), from + length - partStart) + text;
      }
    }
    return text;
  }

  #sealBlock(): void {
    this.#blocks.push(this.#recentWrites.join(''));
    this.#recentWrites = [];
    this.#recentStart = this.#end;
    while (this.#blocksStart + this.#blocks[0]!.length <= this.start) {
      this.#blocksStart += this.#blocks.shift()!.length;
    }
  }
}
