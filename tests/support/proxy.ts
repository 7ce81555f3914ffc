import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface LinkProxy {
  /** The target's URL, with the proxy's port. */
  url: string;
  port: number;
  /** Resets every open link. New ones work. */
  cut(): void;
  /** Lets the next request through, and resets its link when the answer begins. */
  cutNextAnswer(): void;
  /** Swallows all traffic, closes included, on open links for good and on new ones until `restore`. */
  blackhole(): void;
  /** Resets every open link, and every new one until `restore`. */
  refuse(): void;
  /** Holds traffic for this long in each direction. */
  delay(ms: number): void;
  restore(): void;
  close(): Promise<void>;
}

interface Link {
  ends: Socket[];
  isDead: boolean;
}

/** A TCP proxy on loopback, in front of a server on loopback, whose links can go bad as a phone's do. */
export async function startProxy(targetUrl: string): Promise<LinkProxy> {
  const url = new URL(targetUrl);
  const targetPort = Number(url.port);
  const links = new Set<Link>();
  let mode: 'pass' | 'blackhole' | 'refuse' = 'pass';
  let delayMs = 0;
  let cutsNextAnswer = false;

  const reset = (link: Link): void =>
    link.ends.forEach((end) => (end.readyState === 'open' ? end.resetAndDestroy() : end.destroy()));

  function forward(link: Link, from: Socket, to: Socket, isAnswer: boolean): void {
    let queue = Promise.resolve();
    const inOrder = (step: () => void): void => {
      const due = delayMs > 0 ? new Promise<void>((resolve) => setTimeout(resolve, delayMs)) : undefined;
      queue = queue.then(() => due).then(() => void (link.isDead || step()));
    };
    from.on('data', (chunk) => {
      if (isAnswer && cutsNextAnswer) {
        cutsNextAnswer = false;
        reset(link);
      } else inOrder(() => to.writable && !to.write(chunk) && from.pause());
    });
    to.on('drain', () => from.resume());
    from.on('error', () => {});
    from.on('close', (broke) => {
      inOrder(() => (broke ? to.destroy() : to.destroySoon()));
      if (to.destroyed) links.delete(link);
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'refuse') return void client.resetAndDestroy();
    const target = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    const link = { ends: [client, target], isDead: mode === 'blackhole' };
    links.add(link);
    forward(link, client, target, false);
    forward(link, target, client, true);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  url.port = String(port);

  return {
    url: url.href.replace(/\/$/, ''),
    port,
    cut: () => links.forEach(reset),
    cutNextAnswer: () => void (cutsNextAnswer = true),
    blackhole() {
      mode = 'blackhole';
      links.forEach((link) => (link.isDead = true));
    },
    refuse() {
      mode = 'refuse';
      links.forEach(reset);
    },
    delay: (ms) => void (delayMs = ms),
    restore() {
      mode = 'pass';
      delayMs = 0;
    },
    async close() {
      links.forEach(reset);
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
