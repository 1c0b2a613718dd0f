import { isIPv4 } from 'node:net';
import type { AddressPolicy } from '../functions/src/http/addressPolicy';

/**
 * Allows loopback and, when given, this machine's `localAddress` on the local network. Any hostname but
 * `localhost` is refused before DNS resolution, so development traffic never leaves the machine.
 */
export function createLoopbackAddressPolicy(localAddress?: string): AddressPolicy {
  return {
    isHostnameAllowed: (hostname) => hostname === 'localhost',
    isAddressAllowed: (address) =>
      address === localAddress || address === '::1' || (isIPv4(address) && address.startsWith('127.')),
  };
}

export const loopbackAddressPolicy = createLoopbackAddressPolicy();
