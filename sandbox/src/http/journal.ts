import { matches, type ReceivedRequest, type RequestPattern } from './faults.ts';

/** A demo may run for days, so only the newest requests are kept. */
const MAX_ENTRIES = 50_000;

/** The requests that reached the sandbox, oldest first, whatever became of them. */
export class Journal {
  #requests: ReceivedRequest[] = [];

  record(request: ReceivedRequest): void {
    if (this.#requests.push(request) > MAX_ENTRIES) this.#requests.splice(0, MAX_ENTRIES / 10);
  }

  list(pattern: RequestPattern = {}): ReceivedRequest[] {
    return this.#requests.filter((request) => matches(pattern, request));
  }

  count(pattern: RequestPattern = {}): number {
    return this.list(pattern).length;
  }

  clear(): void {
    this.#requests = [];
  }
}
