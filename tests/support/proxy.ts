import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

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
  /** Holds traffic for this long in each direction. A new link first spends a round trip on its handshake. */
  delay(ms: number): void;
  /**
   * Passes this much a second in each direction, packet headers included, shared by all links. Up to 256 kB queue
   * for it, as on a mobile network. No packet is lost, and there is no slow start.
   */
  limit(kilobitsPerSecond: number): void;
  /** How many bytes the target has sent through on all links, without packet headers. */
  bytesReceived(): number;
  restore(): void;
  close(): Promise<void>;
}

const QUEUE_BYTES = 256 * 1024;
const PACKET_BYTES = 1400;
/** The headers of IPv4 and TCP, with timestamps. */
const HEADER_BYTES = 52;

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
  let bytesPerMs = Infinity;
  let bytesReceived = 0;
  const busyUntil = { up: 0, down: 0 };

  const reset = (link: Link): void =>
    link.ends.forEach((end) => (end.readyState === 'open' ? end.resetAndDestroy() : end.destroy()));

  function forward(link: Link, from: Socket, to: Socket, direction: 'up' | 'down'): void {
    const connectedAt = performance.now() + (direction === 'up' ? 2 * delayMs : 0);
    let queue = Promise.resolve();
    let queuedBytes = 0;
    const keepPace = (): void =>
      void (to.writableNeedDrain || (bytesPerMs < Infinity && queuedBytes > QUEUE_BYTES)
        ? from.pause()
        : from.resume());

    function inOrder(bytes: number, step: () => void): void {
      const now = performance.now();
      busyUntil[direction] = Math.max(now, busyUntil[direction]) + (bytes + HEADER_BYTES) / bytesPerMs;
      const waitMs = Math.max(busyUntil[direction], connectedAt) - now + delayMs;
      const due = waitMs > 0 ? sleep(waitMs, undefined, { ref: false }) : undefined;
      queuedBytes += bytes;
      queue = queue
        .then(() => due)
        .then(() => {
          queuedBytes -= bytes;
          if (!link.isDead) step();
          keepPace();
        });
    }

    from.on('data', (chunk: Buffer) => {
      if (direction === 'down' && cutsNextAnswer) {
        cutsNextAnswer = false;
        return reset(link);
      }
      const packetBytes = bytesPerMs < Infinity ? PACKET_BYTES : chunk.length;
      for (let start = 0; start < chunk.length; start += packetBytes) {
        const packet = chunk.subarray(start, start + packetBytes);
        inOrder(packet.length, () => {
          if (direction === 'down') bytesReceived += packet.length;
          if (to.writable) to.write(packet);
        });
      }
      keepPace();
    });
    to.on('drain', keepPace);
    from.on('error', () => {});
    from.on('close', (broke) => {
      inOrder(0, () => (broke ? to.destroy() : to.destroySoon()));
      if (to.destroyed) links.delete(link);
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'refuse') return void client.resetAndDestroy();
    const target = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    const link = { ends: [client, target], isDead: mode === 'blackhole' };
    links.add(link);
    forward(link, client, target, 'up');
    forward(link, target, client, 'down');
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
    limit: (kilobitsPerSecond) => void (bytesPerMs = kilobitsPerSecond / 8),
    bytesReceived: () => bytesReceived,
    restore() {
      mode = 'pass';
      bytesPerMs = Infinity;
      delayMs = busyUntil.up = busyUntil.down = 0;
    },
    async close() {
      links.forEach(reset);
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
