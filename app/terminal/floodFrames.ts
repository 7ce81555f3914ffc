/** More output than this within one slow frame is a flood, which nobody can read. */
const FLOOD_LENGTH = 8 * 1024;
const SLOW_FRAME_MS = 125;

/** After this long with nothing left to parse a flood is over, and its end is drawn at once. */
const QUIET_MS = 10;

/**
 * Draws eight frames a second during a flood, which leaves the processor to the output and to Ctrl-C.
 * xterm.js has no setting for that, so its clock is slowed instead.
 * Returns what to call with each write's length, which in turn returns what to call once that write is parsed.
 */
export function slowFramesInFloods(): (length: number) => () => void {
  const requestFrame = window.requestAnimationFrame.bind(window);
  const held: FrameRequestCallback[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let quietTimer: typeof timer;
  let recentLength = 0;
  let unparsedLength = 0;

  window.requestAnimationFrame = (callback) =>
    recentLength > FLOOD_LENGTH ? -held.push(callback) : requestFrame(callback);

  function release(): void {
    clearTimeout(timer);
    timer = unparsedLength > 0 ? setTimeout(release, SLOW_FRAME_MS) : undefined;
    recentLength = unparsedLength;
    for (const callback of held.splice(0)) requestFrame(callback);
  }

  return (length) => {
    recentLength += length;
    unparsedLength += length;
    timer ??= setTimeout(release, SLOW_FRAME_MS);
    clearTimeout(quietTimer);
    return () => {
      unparsedLength -= length;
      if (unparsedLength === 0) quietTimer = setTimeout(release, QUIET_MS);
    };
  };
}
