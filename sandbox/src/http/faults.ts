import { request as httpRequest, type ServerResponse } from 'node:http';
import { Schedule } from '../timings.ts';

export interface RequestPattern {
  method?: string;
  /** A whole path with no query, where `*` stands for one segment. An app's name also matches its id. */
  path?: string | RegExp;
}

type Effect =
  | { kind: 'error'; status: number; body?: unknown; headers?: Record<string, string> }
  | { kind: 'html'; status?: number }
  | { kind: 'delay'; ms: number }
  /** Another sandbox's API answers, so that one Heroku can be spread over processes. */
  | { kind: 'relay'; to: string }
  /** `hold` waits for `release()`. `unknownFields` adds fields to every object of the real answer. */
  | { kind: 'hang' | 'hangMidBody' | 'reset' | 'brokenJson' | 'unknownFields' | 'hold' };

export type Fault = RequestPattern &
  Effect & {
    /** How many requests it strikes: 1 unless told, `Infinity` for all. */
    times?: number;
    /** Lets the request take effect first, so that only its answer suffers. */
    afterApplying?: boolean;
  };

export interface ReceivedRequest {
  method: string;
  /** With no query, and with an app's id replaced by its name. */
  path: string;
  /** As it was sent. */
  url: string;
  headers: Record<string, string | string[] | undefined>;
  body: unknown;
  /** Set once the whole answer is sent. */
  status?: number;
}

export function matches({ method, path }: RequestPattern, request: ReceivedRequest): boolean {
  if (method && method.toUpperCase() !== request.method) return false;
  if (path === undefined) return true;
  const pattern =
    typeof path === 'string' ? new RegExp(`^${path.split('*').map(RegExp.escape).join('[^/]+')}$`) : path;
  return pattern.test(request.path) || pattern.test(request.url);
}

export function withUnknownFields(json: string): string {
  return JSON.stringify(
    JSON.parse(json, (_key, value: unknown) =>
      value && typeof value === 'object' && !Array.isArray(value)
        ? { ...value, added_next_year: [null, 'surprise', { depth: 2 }] }
        : value,
    ),
  );
}

const jsonType = { 'content-type': 'application/json' };
const halfAnAnswer = '{"id":"01234567-89ab-cdef-0123-456789abcdef","name":"exam';

function relay(origin: string, body: unknown, response: ServerResponse): void {
  const { method, url, headers } = response.req;
  const text = JSON.stringify(body);
  httpRequest(origin + url, { method, headers: { ...headers, 'content-length': Buffer.byteLength(text) } })
    .on('response', (answer) => answer.pipe(response.writeHead(answer.statusCode!, answer.headers)))
    .on('error', () => response.destroy())
    .end(text);
}

/** Failures that a test has scripted. The oldest that matches a request strikes it. */
export class Faults {
  #scripted: { fault: Fault; timesLeft: number }[] = [];
  #held: (() => void)[] = [];
  readonly #delays = new Schedule();

  add(fault: Fault): void {
    this.#scripted.push({ fault, timesLeft: fault.times ?? 1 });
  }

  /** How many requests a `hold` is keeping. */
  held(): number {
    return this.#held.length;
  }

  release(): void {
    for (const proceed of this.#held.splice(0)) proceed();
  }

  /** Forgets every fault, and lets held and delayed requests go on. */
  clear(): void {
    this.#scripted = [];
    this.#delays.runNow();
    this.release();
  }

  close(): void {
    this.#delays.clear();
  }

  take(request: ReceivedRequest): Fault | undefined {
    const entry = this.#scripted.find(({ fault, timesLeft }) => timesLeft > 0 && matches(fault, request));
    if (entry) entry.timesLeft -= 1;
    return entry?.fault;
  }

  /** Answers in Heroku's place, or calls `proceed` when the real answer may go on. */
  strike(fault: Fault, body: unknown, response: ServerResponse, proceed: () => void): void {
    switch (fault.kind) {
      case 'error': {
        const error = fault.body ?? { id: 'internal_server_error', message: 'Internal server error.' };
        response.writeHead(fault.status, { ...jsonType, ...fault.headers }).end(JSON.stringify(error));
        break;
      }
      case 'html':
        response
          .writeHead(fault.status ?? 503, { 'content-type': 'text/html' })
          .end('<!DOCTYPE html><html><body><h1>Service Unavailable</h1></body></html>');
        break;
      case 'brokenJson':
        response.writeHead(200, jsonType).end(halfAnAnswer);
        break;
      case 'hangMidBody':
        response.writeHead(200, jsonType).write(halfAnAnswer);
        break;
      case 'hang':
        break;
      case 'reset':
        response.socket?.resetAndDestroy();
        break;
      case 'delay':
        this.#delays.after(fault.ms, proceed);
        break;
      case 'relay':
        relay(fault.to, body, response);
        break;
      case 'hold':
        this.#held.push(proceed);
        break;
      case 'unknownFields':
        proceed();
    }
  }
}
