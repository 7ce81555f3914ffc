import type { TerminalSize } from './messages';

export const FONT_FAMILY = '"Terminal Mono", monospace';
export const LINE_HEIGHT = 1.05;

/** Below this a prompt leaves no room to type, so a narrower view pans instead. */
const MIN_COLS = 30;
const MAX_CELLS = 1000;

/** How far the type shrinks to keep every column in a narrower view. Past that the view pans. */
const MIN_SCALE = 0.7;

export interface Cell {
  width: number;
  height: number;
}

/** The rows fill the view when it is at its tallest, since the device may be turned later. */
export function sizeFor(view: { width: number; longestSide: number }, cell: Cell): TerminalSize {
  const clamp = (count: number, least: number): number =>
    Math.min(MAX_CELLS, Math.max(least, Math.floor(count)));
  return {
    cols: clamp(view.width / cell.width, MIN_COLS),
    rows: clamp(view.longestSide / cell.height, 24),
  };
}

export function scaleToFit(viewWidth: number, textWidth: number): number {
  return Math.min(1, Math.max(MIN_SCALE, viewWidth / textWidth));
}
