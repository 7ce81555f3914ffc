/** The rest after a draw is this many times what the draw took. Less shows newer lines, and answers a touch later. */
const REST_FACTOR = 2;
const LONGEST_REST_MS = 250;

/** Calls back once the next frame has been laid out and painted, with how long that took. */
function afterNextFrame(painted: (frameMs: number) => void): void {
  requestAnimationFrame(() => {
    const started = performance.now();
    setTimeout(() => painted(performance.now() - started));
  });
}

/**
 * Draws at once, and not again until that has been painted and a rest has followed. So however slow the device, a
 * flood leaves it time for touches and for reading the socket.
 */
export class DrawPacer {
  private wanted = false;
  private resting = false;

  constructor(private readonly draw: () => void) {}

  request(): void {
    this.wanted = true;
    if (!this.resting) this.drawAndRest();
  }

  cancel(): void {
    this.wanted = false;
  }

  private drawAndRest(): void {
    this.resting = true;
    this.wanted = false;
    const started = performance.now();
    this.draw();
    let renderMs = 0;
    // React renders in a microtask that the draw has just queued.
    queueMicrotask(() => (renderMs = performance.now() - started));
    afterNextFrame((frameMs) => {
      const restMs = Math.min((renderMs + frameMs) * REST_FACTOR, LONGEST_REST_MS);
      // Rendering just after a frame leaves the whole of the next one for layout and paint.
      setTimeout(() => afterNextFrame(() => this.wake()), restMs);
    });
  }

  private wake(): void {
    this.resting = false;
    if (this.wanted) this.drawAndRest();
  }
}
