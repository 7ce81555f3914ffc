import { once } from 'node:events';
import { FrameClient, type FrameClientOptions } from './frameClient.ts';

export interface Reply {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests look into answers of every shape
  body: any;
}

/** Calls a backend as the app does. It never throws for a status. */
export class Client {
  readonly url: string;
  readonly token?: string;

  constructor(url: string, token?: string) {
    this.url = url;
    this.token = token;
  }

  /** The same session at another address, such as a proxy or a second instance. */
  at(url: string): Client {
    return new Client(url, this.token);
  }

  async signIn(credentials: { apiKey: string } | { email: string; password: string }): Promise<Client> {
    const { body } = await this.post('/session', credentials);
    if (!body.token) throw new Error(`Sign-in gave no session: ${JSON.stringify(body)}`);
    return new Client(this.url, body.token);
  }

  async call(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
      redirect: 'manual',
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  get(path: string, headers?: Record<string, string>): Promise<Reply> {
    return this.call('GET', path, undefined, headers);
  }

  post(path: string, body?: unknown, headers?: Record<string, string>): Promise<Reply> {
    return this.call('POST', path, body, headers);
  }

  patch(path: string, body: unknown, headers?: Record<string, string>): Promise<Reply> {
    return this.call('PATCH', path, body, headers);
  }

  delete(path: string, headers?: Record<string, string>): Promise<Reply> {
    return this.call('DELETE', path, undefined, headers);
  }

  async socket(path: string, options?: FrameClientOptions): Promise<FrameClient> {
    const socket = new FrameClient(this.url + path, this.token, options);
    await once(socket.ws, 'open');
    return socket;
  }
}
