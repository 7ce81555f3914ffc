import type { Terminal } from '@xterm/xterm';

interface Internals {
  _core: { _viewport?: { dispose(): void }; screenElement: HTMLElement };
}

/**
 * Removes xterm.js's scroller, whose job `Viewport` does. It would update its scrollbar for every row of output, which
 * is a quarter of the cost of a flood. No option does this, so check it when xterm.js is upgraded.
 */
export function removeOwnScrolling(terminal: Terminal): void {
  const core = (terminal as unknown as Internals)._core;
  core._viewport?.dispose();
  core._viewport = undefined;
  terminal.element?.append(core.screenElement);
}
