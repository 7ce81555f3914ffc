/* eslint-disable no-control-regex -- this file reads terminal escapes */
import { CURSOR_QUERY, isInteractiveCommand, leavesLineInUse } from '@heroku-management/contract';

/** Only the end of the output shows whether a prompt is back, so a flood costs no more than this much of it. */
const TAIL_LENGTH = 1024;
const MAX_PROMPT_LENGTH = 200;

const PASTE_MODE = { on: '\x1b[?2004h', off: '\x1b[?2004l' };
const FULL_SCREEN = { on: '\x1b[?1049h', off: '\x1b[?1049l' };
const HIDDEN_CURSOR = { on: '\x1b[?25l', off: '\x1b[?25h' };

/** One key may answer a question such as "Press any key" or "Sure? [Y/n]". */
const ONE_KEY_QUESTION = /\b(any|a) key\b|[[(][a-z]([/,|][a-z?])+[\])]/i;

/** Ruby's line editor draws this character as it starts, and asks for the cursor to learn how wide it is. */
const RELINE_PROBE = `▽${CURSOR_QUERY}`;

/** A control sequence with its count and letter, another escape or control character, or a run of text. */
const TOKEN = /\x1b\[(\d*)[\d;?]*([@-~])|\x1b\][^\x07\x1b]*\x07?|\x1b.|[\0-\x1f]|([^\0-\x1f]+)/g;
const UNFINISHED_ESCAPE = /\x1b(\[[\d;?]{0,32})?$/;

/** What the terminal sends by itself, in answer to a query. */
const TERMINAL_REPLY = /\x1b\[[\d;?>]*[Rcn]/g;
const CURSOR_REPORT = /\x1b\[\d+;\d+R/;

/** Return, Ctrl-C and Ctrl-D each make the program leave its prompt. */
const LEAVES_PROMPT = /[\r\n\x03\x04]/;

/** How a prompt ends, also in the middle of a statement or a string. A question such as `Sure? [y/N]` does not. */
const ANY_PROMPT = /([>$#%*"'`/❯»]|\d\]|^\.\.\.)$/;
const FIRST_PROMPT = /[>$#❯»] $/;

/** These programs give no sign that they wait, but name themselves as they start. */
const BANNERS: [banner: RegExp, prompt: RegExp][] = [
  [/^Python \d.* on \w+$/, /^(>>>|\.\.\.)$/],
  [/^Welcome to Node\.js/, /^(>|\||\.{3,})$/],
];

/** Matches a prompt again when its counters, the context in its brackets and its last mark have changed. */
function patternFor(prompt: string): RegExp {
  const stem = prompt
    .slice(0, -1)
    .replace(/\W/g, '\\$&')
    .replace(/\d+/g, '\\d+')
    .replace(/\\\(.*\\\)/, '\\(.*\\)');
  return new RegExp(`^${stem}${stem.length > 1 ? '[^\\w\\s]' : `\\${prompt.at(-1)}`}$`);
}

/** Whether a mode is on after `text`, which may not mention it. */
function modeAfter(text: string, { on, off }: typeof PASTE_MODE, before: boolean): boolean {
  const onAt = text.includes(on) ? text.lastIndexOf(on) : -1;
  return (onAt >= 0 || before) && !text.includes(off, onAt);
}

/**
 * Tells from a terminal's traffic whether the program's own prompt is back. A line editor says so by turning
 * bracketed paste on. For other programs the prompt is learned, and then recognised. Any other output is a job.
 */
export class PromptWatcher {
  #unfinishedEscape = '';
  /** The last row that was given any text, and how far below it the cursor is now. */
  #row = '';
  #rowsBelow = 0;
  #atRowStart = true;
  #pasteMode = false;
  #fullScreen = false;
  #hiddenCursor = false;
  #bannerPrompt: RegExp | undefined;
  #learnedPrompt: RegExp | undefined;
  readonly #isInteractiveCommand: boolean;
  /** The next row that ends like a prompt is one. */
  #learnsPrompt: boolean;
  /** Ruby's older line editor runs. It asks for the cursor before each prompt, and waits for the answer. */
  #usesReline = false;
  #awaitsCursor = false;
  #atPrompt = false;
  #lineInUse = false;
  #typedAhead = false;
  /** Set once the prompt is certain, so that typing and redrawing do not hide it. */
  #staysAtPrompt = false;

  constructor(command: string) {
    this.#learnsPrompt = this.#isInteractiveCommand = isInteractiveCommand(command);
  }

  /** No command is running. A half-typed line or an unfinished statement counts as a prompt. */
  get atPrompt(): boolean {
    // With no line editor, lines are echoed as they arrive, so the prompt before a silent one looks like the last.
    const hasEditor = this.#pasteMode || this.#usesReline || this.#bannerPrompt !== undefined;
    return this.#atPrompt && (hasEditor || !this.#typedAhead);
  }

  /** Lines were sent that the program may not have read yet, as in a paste. */
  get typedAhead(): boolean {
    return this.#typedAhead;
  }

  get lineInUse(): boolean {
    return this.#lineInUse;
  }

  get awaitsCursor(): boolean {
    return this.#awaitsCursor;
  }

  /** The program seems to act on every single key, so any byte that it is sent could set something off. */
  get readsEveryKey(): boolean {
    const asksForKey = this.#rowsBelow <= 1 && ONE_KEY_QUESTION.test(this.#row);
    return this.#pasteMode || this.#fullScreen || this.#hiddenCursor || this.#awaitsCursor || asksForKey;
  }

  sawOutput(output: string): void {
    const text = this.#unfinishedEscape + output;
    this.#unfinishedEscape = UNFINISHED_ESCAPE.exec(text.slice(-40))?.[0] ?? '';
    if (text.includes(PASTE_MODE.off)) this.#staysAtPrompt = false;
    this.#pasteMode = modeAfter(text, PASTE_MODE, this.#pasteMode);
    this.#fullScreen = modeAfter(text, FULL_SCREEN, this.#fullScreen);
    this.#hiddenCursor = modeAfter(text, HIDDEN_CURSOR, this.#hiddenCursor);
    this.#awaitsCursor = text.endsWith(CURSOR_QUERY);
    this.#draw(text.slice(-TAIL_LENGTH, text.length - this.#unfinishedEscape.length));

    const isRowInUse = this.#rowsBelow === 0 && this.#row.length <= MAX_PROMPT_LENGTH;
    const row = isRowInUse ? this.#row.trimEnd() : '';
    const showsPrompt = this.#pasteMode ? this.#editorWaits(row) : this.#recognises(row);
    this.#staysAtPrompt ||= showsPrompt && this.#pasteMode;
    this.#atPrompt = showsPrompt || this.#staysAtPrompt;
  }

  sawInput(input: string): void {
    if (CURSOR_REPORT.test(input)) this.#awaitsCursor = false;
    const keys = input.replace(TERMINAL_REPLY, '');
    if (keys !== '') this.#lineInUse = leavesLineInUse(keys);
    if (LEAVES_PROMPT.test(keys)) {
      // Ctrl-C makes the terminal discard the input that is waiting.
      this.#typedAhead = !keys.endsWith('\x03') && (!this.#atPrompt || /[\r\n]./s.test(keys));
      this.#row = '';
      this.#atPrompt = this.#staysAtPrompt = this.#learnsPrompt = false;
    } else if (keys !== '' && this.#atPrompt && !this.#awaitsCursor) {
      this.#staysAtPrompt = true;
    }
  }

  #editorWaits(row: string): boolean {
    // A shell has taken over from whichever program these described.
    this.#bannerPrompt = this.#learnedPrompt = undefined;
    this.#learnsPrompt = this.#usesReline = false;
    return !this.#fullScreen && ANY_PROMPT.test(row);
  }

  #recognises(row: string): boolean {
    if (this.#usesReline && this.#awaitsCursor) return this.#isInteractiveCommand || !!this.#learnedPrompt;
    return (
      this.#row.endsWith(' ') && [this.#bannerPrompt, this.#learnedPrompt].some((prompt) => prompt?.test(row))
    );
  }

  /** Follows just enough of the cursor's movement to know what the row under it holds. */
  #draw(text: string): void {
    for (const [token, count, letter, printed] of text.matchAll(TOKEN)) {
      if (printed !== undefined) this.#print(printed);
      else if (token === '\n') this.#endRow();
      else if (token === '\r' || (letter === 'G' && Number(count) <= 1)) this.#atRowStart = true;
      else if (letter === 'B' || letter === 'S') this.#rowsBelow += Number(count) || 1;
      else if (letter === 'A') this.#rowsBelow -= Number(count) || 1;
      else if (token === CURSOR_QUERY && (this.#row + token).endsWith(RELINE_PROBE))
        this.#usesReline = this.#learnsPrompt = true;
    }
  }

  #print(text: string): void {
    const isNewRow = this.#atRowStart || this.#rowsBelow !== 0;
    // Blanks on other rows only wipe a completion menu.
    if (isNewRow && text.trim() === '') return;
    this.#row = (isNewRow ? text : this.#row + text).slice(-TAIL_LENGTH);
    this.#rowsBelow = 0;
    this.#atRowStart = false;
    if (this.#learnsPrompt && FIRST_PROMPT.test(this.#row)) {
      this.#learnedPrompt = patternFor(this.#row.trimEnd());
      this.#learnsPrompt = false;
    }
  }

  #endRow(): void {
    this.#rowsBelow += 1;
    this.#bannerPrompt = BANNERS.find(([banner]) => banner.test(this.#row))?.[1] ?? this.#bannerPrompt;
  }
}
