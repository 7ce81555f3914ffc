/**
 * Shares the process between many busy streams and the calls that someone is waiting on. Only so many turns are
 * given each millisecond, in the order asked. A stream that has to wait finds more to read when its turn comes,
 * so the busier the process is, the less each line costs.
 */
export class Turns {
  readonly #perTick: number;
  readonly #waiting: (() => void)[] = [];
  #left: number;
  #tick?: NodeJS.Timeout;

  constructor(perMillisecond: number) {
    this.#perTick = this.#left = perMillisecond;
  }

  /** Runs the work at once if a turn is free, and otherwise when its turn comes. */
  run(work: () => void): void {
    this.#tick ??= setTimeout(() => this.#refill(), 1);
    if (this.#left === 0) return void this.#waiting.push(work);
    this.#left -= 1;
    work();
  }

  #refill(): void {
    const due = this.#waiting.splice(0, this.#perTick);
    this.#left = this.#perTick - due.length;
    this.#tick = due.length > 0 ? this.#tick!.refresh() : undefined;
    for (const work of due) work();
  }
}
