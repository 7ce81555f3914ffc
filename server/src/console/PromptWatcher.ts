import { stripVTControlCharacters } from 'node:util';
import { CURSOR_QUERY } from '@heroku-management/contract';

/** Room for a coloured prompt. Only how the line ends matters, so a longer one loses nothing. */
const TAIL_LENGTH = 1024;

// eslint-disable-next-line no-control-regex
const CURSOR_REPORT = /\x1b\[\d+;\d+R/;

/** Tells from a terminal's traffic whether its program waits at a prompt. When unsure, it says busy. */
export class PromptWatcher {
  #lastLine = '';
  #atPrompt = false;
  #editing = false;
  #awaitsCursor = false;

  /** Nothing is lost if the program is stopped now. */
  get atPrompt(): boolean {
    return this.#atPrompt;
  }

  /** What to tell the user: a line that is half typed at a prompt is no running command. */
  get busy(): boolean {
    return !this.#atPrompt && !this.#editing;
  }

  get awaitsCursor(): boolean {
    return this.#awaitsCursor;
  }

  sawOutput(text: string): void {
    const lineStart = text.lastIndexOf('\n') + 1;
    if (lineStart > 0) this.#editing = false;
    this.#lastLine = (lineStart > 0 ? text.slice(lineStart) : this.#lastLine + text).slice(-TAIL_LENGTH);
    this.#atPrompt = /[>$#]$/.test(stripVTControlCharacters(this.#lastLine).trimEnd());
    this.#awaitsCursor = this.#lastLine.endsWith(CURSOR_QUERY);
  }

  sawInput(text: string): void {
    if (CURSOR_REPORT.test(text)) this.#awaitsCursor = false;
    if (/[\r\n]/.test(text)) {
      // Forget the prompt, or escapes that follow with no echo would bring it back.
      this.#lastLine = '';
      this.#atPrompt = false;
      this.#editing = false;
    } else if (this.#atPrompt) {
      this.#editing = true;
    }
  }
}
