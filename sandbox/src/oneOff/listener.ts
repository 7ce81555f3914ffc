import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import { LOOPBACK } from '../http/server.ts';

/** A server that clients attach through. */
export interface Listener {
  port: number;
  close: () => void;
}

/** Listens on a free loopback port. Closing the listener also ends its connections. */
export async function listen(server: Server): Promise<Listener> {
  const connections = new Set<Socket>();
  server.on('connection', (connection) => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close() {
      server.close();
      for (const connection of connections) connection.destroy();
    },
  };
}
