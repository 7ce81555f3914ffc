/** More output than this within one slow frame is a flood, which nobody can read. */
const FLOOD_LENGTH = 8 * 1024;
const SLOW_FRAME_MS = 100;

/** After this long with no output a flood is over, and its end is drawn at once. */
const QUIET_MS = 15;

/**
 * Draws ten frames a second during a flood, which leaves the processor to the output and to Ctrl-C.
 * xterm.js has no setting for that, so its clock is slowed instead. Returns what to tell of each write's length.
 */
export function slowFramesInFloods(): (length: number) => void {
  const requestFrame = window.requestAnimationFrame.bind(window);
  const held: FrameRequestCallback[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let quietTimer: typeof timer;
  let recentLength = 0;

  window.requestAnimationFrame = (callback) =>
    recentLength > FLOOD_LENGTH ? -held.push(callback) : requestFrame(callback);

  function release(): void {
    clearTimeout(timer);
    timer = undefined;
    recentLength = 0;
    for (const callback of held.splice(0)) requestFrame(callback);
  }

  return (length) => {
    recentLength += length;
    timer ??= setTimeout(release, SLOW_FRAME_MS);
    clearTimeout(quietTimer);
    quietTimer = setTimeout(release, QUIET_MS);
  };
}
