// This import comes first, so that its listener is ahead of xterm.js's.
import { listen, post } from './bridge';
import { Unicode11Addon } from '@xterm/addon-unicode11';
import { Terminal, type IBufferCell, type ITheme } from '@xterm/xterm';
import { transcript } from './bufferText';
import type { TerminalLook, TerminalSize, ToPage } from './messages';
import { FONT_FAMILY, LINE_HEIGHT, scaleToFit, sizeFor, type Cell } from './sizing';
import { TextLayer } from './TextLayer';
import { PADDING, Viewport } from './Viewport';

/** Rows of ordinary length fill about half of their cells, so this holds what the backend keeps. */
const SCROLLBACK_CELLS = 2 * 1024 * 1024;
const ANSI_NAMES = ['Black', 'Red', 'Green', 'Yellow', 'Blue', 'Magenta', 'Cyan', 'White'];

/** A full reset, then a visit to the alternate screen: xterm.js otherwise draws no cursor until it is focused. */
const RESET = '\x1bc\x1b[?1047h\x1b[?1047l';

const element = (id: string): HTMLElement => document.getElementById(id)!;
const scroller = element('scroller');
const missingNote = element('missing');

const terminal = new Terminal({
  allowProposedApi: true,
  cursorInactiveStyle: 'block',
  fontFamily: FONT_FAMILY,
  lineHeight: LINE_HEIGHT,
  linkHandler: { activate: () => {} },
  minimumContrastRatio: 4.5,
  scrollOnEraseInDisplay: true,
});
// A program may clear the screen, but not the scrollback, which may hold the only copy of a result.
terminal.parser.registerCsiHandler({ final: 'J' }, ([what]) => what === 3);
// irb 1.4 scrolls with this sequence, for which xterm.js would delete the top rows. Only its private core can move
// them into the scrollback.
terminal.parser.registerCsiHandler({ final: 'S' }, ([count]) => {
  const { _core: core } = terminal as unknown as { _core: { scroll(blank: IBufferCell): void } };
  for (let left = Math.min(Number(count) || 1, terminal.rows); left > 0; left--)
    core.scroll(terminal.buffer.active.getNullCell());
  return true;
});
// Ruby's line editor counts an emoji as two columns, and xterm.js's default tables as one.
terminal.loadAddon(new Unicode11Addon());
terminal.unicode.activeVersion = '11';

const textLayer = new TextLayer(element('text'), terminal, () => viewport.firstVisibleRow);
const viewport: Viewport = new Viewport(
  { scroller, content: element('content'), screen: element('screen') },
  terminal,
  {
    moved: () => textLayer.refreshWhenQuiet(),
    followingChanged: (following) => post({ type: 'following', following }),
  },
);

let chosenFontSize: number | undefined;
/** How wide the columns were at the type size that they were opened with. */
let openedWidth = 0;
/** This never shrinks, so that an open keyboard does not reduce a new dyno's rows. */
let longestSide = 0;
let answersQueries = false;
let reportedModes = '';

function cellAt(fontSize: number): Cell {
  const ruler = element('ruler');
  ruler.style.fontSize = `${fontSize}px`;
  const { width, height } = ruler.getBoundingClientRect();
  return { width: width / ruler.textContent.length, height: height * LINE_HEIGHT };
}

function fit(): void {
  const width = scroller.clientWidth - 2 * PADDING;
  if (chosenFontSize === undefined || width <= 0) return;
  longestSide = Math.max(longestSide, scroller.clientWidth, scroller.clientHeight);
  const size = sizeFor({ width, longestSide }, cellAt(chosenFontSize));
  post({ type: 'measured', size: { ...size, fontSize: chosenFontSize } });

  const fontSize = Math.floor(chosenFontSize * scaleToFit(width, openedWidth) * 10) / 10;
  terminal.options.fontSize = fontSize;
  element('content').style.fontSize = `${fontSize}px`;
  viewport.update();
}

function applyLook({ fontSize, colors }: TerminalLook): void {
  const { background, foreground, cursor, selection, ansi } = colors;
  const named = ANSI_NAMES.flatMap((name, index) => [
    [name.toLowerCase(), ansi[index]],
    [`bright${name}`, ansi[index]],
  ]);
  const theme: ITheme = { background, foreground, cursor, cursorAccent: background };
  terminal.options.theme = { ...theme, ...Object.fromEntries(named) };
  for (const [name, color] of Object.entries({ background, foreground, selection }))
    document.documentElement.style.setProperty(`--${name}`, color);
  chosenFontSize = fontSize;
  fit();
}

function write(data: string, replay: boolean, written?: () => void): void {
  // Writes are parsed later and in order, so the switch has to wait in the same queue.
  terminal.write('', () => (answersQueries = !replay));
  terminal.write(data, written);
}

function open({ cols, rows, fontSize }: TerminalSize): void {
  write(RESET, true, () => {
    terminal.options.scrollback = Math.floor(SCROLLBACK_CELLS / cols);
    terminal.resize(cols, rows);
    openedWidth = cols * cellAt(fontSize ?? chosenFontSize ?? 0).width;
    textLayer.clear();
    viewport.follow();
    fit();
  });
}

const hasDroppedRows = (): boolean => terminal.buffer.normal.baseY >= terminal.options.scrollback!;

function reportModes(): void {
  const modes = {
    bracketedPaste: terminal.modes.bracketedPasteMode,
    applicationCursor: terminal.modes.applicationCursorKeysMode,
  };
  if (JSON.stringify(modes) === reportedModes) return;
  reportedModes = JSON.stringify(modes);
  post({ type: 'modes', modes });
}

function handle(message: ToPage): void {
  switch (message.type) {
    case 'look':
      return applyLook(message.look);
    case 'open':
      return open(message.size);
    case 'write': {
      const { data, replay, offset } = message;
      return write(data, replay, () => offset !== undefined && post({ type: 'drawn', offset }));
    }
    case 'follow':
      return viewport.follow();
    case 'transcript':
      // Output that has arrived may not have been parsed yet.
      return terminal.write('', () => {
        const note = hasDroppedRows() ? `[${missingNote.textContent}]\n` : '';
        post({ type: 'transcript', text: note + transcript(terminal.buffer.normal) });
      });
  }
}

// xterm.js measures its cell once, so the font has to be there first.
void document.fonts.load(`12px ${FONT_FAMILY}`).then(() => {
  terminal.open(element('screen'));
  terminal.textarea?.remove();
  terminal.onData((data) => answersQueries && post({ type: 'reply', data }));
  terminal.onWriteParsed(reportModes);
  terminal.onWriteParsed(() => (missingNote.hidden = !hasDroppedRows()));
  new ResizeObserver(fit).observe(scroller);
  listen(handle);
  post({ type: 'loaded' });
});
