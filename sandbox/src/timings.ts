/** How long Heroku's slow steps take. `Infinity` waits for `finishTransitions()`. */
export interface Timings {
  /** Added to every HTTP call. */
  latencyMs: number;
  /** From starting to up or crashed, after a restart, a scale or a release. */
  dynoBootMs: number;
  releasePhaseMs: number;
  /** From creating a one-off dyno to its `rendezvous` line. */
  oneOffBootMs: number;
}

export const defaultTimings: Timings = {
  latencyMs: 0,
  dynoBootMs: 1500,
  releasePhaseMs: 1500,
  oneOffBootMs: 0,
};

export type Cancel = () => void;

/** Work that is due later, and that can be brought forward or dropped all at once. */
export class Schedule {
  readonly #pending = new Map<() => void, NodeJS.Timeout | undefined>();

  after(ms: number, work: () => void): Cancel {
    const cancel = (): void => {
      clearTimeout(this.#pending.get(run));
      this.#pending.delete(run);
    };
    const run = (): void => {
      cancel();
      work();
    };
    this.#pending.set(run, ms === Infinity ? undefined : setTimeout(run, ms));
    return cancel;
  }

  /** Work that this adds in turn stays pending. */
  runNow(): void {
    for (const run of [...this.#pending.keys()]) if (this.#pending.has(run)) run();
  }

  clear(): void {
    for (const timer of this.#pending.values()) clearTimeout(timer);
    this.#pending.clear();
  }
}
