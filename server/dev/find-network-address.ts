import { networkInterfaces } from 'node:os';

/** This computer's address on the local network, so that links also open on a phone. */
export function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}
