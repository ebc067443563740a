import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

export type Network = {
  bindAddress: string;
  /** The address that clients connect to. */
  publicAddress: string;
  expoHost: 'localhost' | 'lan';
};

export const LOOPBACK_NETWORK: Network = {
  bindAddress: '127.0.0.1',
  publicAddress: '127.0.0.1',
  expoHost: 'localhost',
};

export function getLanNetwork(): Network {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address; found none');
  return { bindAddress: '0.0.0.0', publicAddress: lanInterface.address, expoHost: 'lan' };
}

/** Returns `preferredPort` if nothing listens on it, and otherwise a port that the system chooses. */
export async function findAvailablePort(preferredPort: number): Promise<number> {
  const server = createServer().listen(preferredPort, LOOPBACK_NETWORK.bindAddress);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return findAvailablePort(0);
    throw error;
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
