/**
 * Acks run ahead of what is drawn, so that the terminal never idles for a round trip. The lead is what this device
 * draws in this time, so it delays the answer to Ctrl-C by no more than that.
 */
const LEAD_MS = 60;
const MIN_LEAD = 32 * 1024;
const MAX_LEAD = 1024 * 1024;

/** This is much smaller than the backend's window, but large enough that typing sends no acks. */
const ACK_STEP = 32 * 1024;

/** Decides when to tell the backend that the terminal can take more. */
export class AckPacer {
  private receivedOffset = 0;
  private drawnOffset = 0;
  private ackedOffset = 0;
  private lead = MIN_LEAD;
  private sample = { at: Date.now(), offset: 0 };

  drawn(offset: number): void {
    this.drawnOffset = offset;
    const elapsed = Date.now() - this.sample.at;
    if (elapsed < LEAD_MS) return;
    const perLead = ((offset - this.sample.offset) * LEAD_MS) / elapsed;
    this.lead = Math.min(MAX_LEAD, Math.max(MIN_LEAD, Math.round(perLead)));
    this.sample = { at: Date.now(), offset };
  }

  /** The offset to acknowledge now, if any. */
  next(received: number): number | undefined {
    // Time spent waiting for output says nothing of how fast this device draws.
    if (this.drawnOffset >= this.receivedOffset && Date.now() - this.sample.at >= LEAD_MS) {
      this.sample = { at: Date.now(), offset: this.drawnOffset };
    }
    this.receivedOffset = received;
    const offset = Math.min(received, this.drawnOffset + this.lead);
    if (offset - this.ackedOffset < ACK_STEP) return undefined;
    return (this.ackedOffset = offset);
  }
}
