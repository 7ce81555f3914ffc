/** How much output a console keeps for replay, in UTF-16 code units. */
export const BACKLOG_LIMIT = 1024 * 1024;

const BLOCK_LENGTH = 16 * 1024;
const MAX_LOOSE_PIECES = 256;

/** The newest output of a console, addressed by its offset in everything that the dyno ever printed. */
export class Backlog {
  #blocks: string[] = [];
  /** Output that has not filled a block yet. Joined now and then, since keystroke-sized strings are costly. */
  #pieces: string[] = [];
  #piecesStart = 0;
  #blocksStart = 0;
  #end = 0;

  get start(): number {
    return Math.max(0, this.#end - BACKLOG_LIMIT);
  }

  get end(): number {
    return this.#end;
  }

  append(text: string): void {
    this.#pieces.push(text);
    this.#end += text.length;
    if (this.#end - this.#piecesStart >= BLOCK_LENGTH) this.#sealBlock();
    else if (this.#pieces.length > MAX_LOOSE_PIECES) this.#pieces = [this.#pieces.join('')];
  }

  /** Everything kept from `offset` on. */
  since(offset: number): string {
    let missing = this.#end - Math.max(offset, this.start);
    let text = '';
    for (const parts of [this.#pieces, this.#blocks]) {
      for (let index = parts.length - 1; index >= 0 && missing > 0; index--) {
        const part = parts[index]!.slice(-missing);
        text = part + text;
        missing -= part.length;
      }
    }
    return text;
  }

  #sealBlock(): void {
    this.#blocks.push(this.#pieces.join(''));
    this.#pieces = [];
    this.#piecesStart = this.#end;
    while (this.#blocksStart + this.#blocks[0]!.length <= this.start) {
      this.#blocksStart += this.#blocks.shift()!.length;
    }
  }
}
