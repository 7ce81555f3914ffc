import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';

export interface DevPlan {
  /** The address that the app is given for the backend, and loads its script from. */
  host: string;
  backendEnv: Record<string, string>;
  expoArguments: string[];
}

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((found) => found ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Everything stays on loopback unless `--lan [address]` is given. Returns advice if the arguments are wrong. */
export function planDev(given: string[], ports: { backend: string; expo: string }): DevPlan | string {
  const [flag, address, ...rest] = given.flatMap((word) => word.split('='));
  if ((flag && flag !== '--lan') || rest.length > 0) return 'Usage: npm run dev [-- --lan [address]]';

  const host = flag ? (address ?? findLanAddress()) : '127.0.0.1';
  if (!host || !isIPv4(host)) return "Give this computer's IPv4 address: npm run dev -- --lan 192.168.1.20";

  const pages = [...new Set(['localhost', '127.0.0.1', host])].map((name) => `http://${name}:${ports.expo}`);
  return {
    host,
    backendEnv: {
      HOST: host,
      PORT: ports.backend,
      PUBLIC_URL: flag ? `http://${host}:${ports.backend}` : '',
      CORS_ORIGINS: pages.join(),
    },
    expoArguments: ['start', '--port', ports.expo, flag ? '--lan' : '--localhost'],
  };
}
