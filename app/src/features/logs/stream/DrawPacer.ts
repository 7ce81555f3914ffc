const LONGEST_REST_MS = 250;

/**
 * Draws at most once a frame, and then rests for as long as that took. So however slow the device, a flood
 * leaves half of its time for touches and for reading the socket.
 */
export class DrawPacer {
  private frame: number | undefined;
  private restUntil = 0;

  constructor(private readonly draw: () => void) {}

  request(): void {
    this.frame ??= requestAnimationFrame(() => {
      this.frame = undefined;
      const started = performance.now();
      if (started < this.restUntil) return this.request();
      this.draw();
      // The timer runs once the frame has been laid out and painted.
      setTimeout(() => {
        const now = performance.now();
        this.restUntil = now + Math.min(now - started, LONGEST_REST_MS);
      });
    });
  }

  cancel(): void {
    if (this.frame !== undefined) cancelAnimationFrame(this.frame);
    this.frame = undefined;
  }
}
