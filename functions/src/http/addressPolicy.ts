import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { ForbiddenAddressError } from './errors';

export interface AddressPolicy {
  /** Called before DNS resolution, for hosts that are not IP literals. */
  isHostnameAllowed(hostname: string): boolean;
  /** Called for an IP literal, and for every address that a hostname resolves to. */
  isAddressAllowed(address: string): boolean;
}

const GLOBAL_UNICAST_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');
const LOCAL_HOSTNAME_PATTERN = /^[^.]*\.?$|\.(localhost|local|internal)\.?$/;

export const publicAddressPolicy: AddressPolicy = {
  isHostnameAllowed: (hostname) => !LOCAL_HOSTNAME_PATTERN.test(hostname),
  isAddressAllowed(address) {
    if (!ipaddr.isValid(address)) return false;
    const parsedAddress = ipaddr.process(address);
    if (parsedAddress.range() !== 'unicast') return false;
    return parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_UNICAST_IPV6_RANGE);
  },
};

export function assertHttpProtocol({ protocol }: URL): void {
  if (protocol !== 'http:' && protocol !== 'https:') {
    throw new ForbiddenAddressError(`URL protocol=${protocol} is not http: or https:`);
  }
}

/** Checks everything that is known before DNS resolution. Sockets skip `lookup` for IP literals. */
export function assertUrlAllowed(url: URL, policy: AddressPolicy): void {
  assertHttpProtocol(url);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const isAllowed = isIP(host) ? policy.isAddressAllowed(host) : policy.isHostnameAllowed(host);
  if (!isAllowed) throw new ForbiddenAddressError(`The address policy refuses host=${host}`);
}

/** The socket connects to the addresses that were checked, so DNS rebinding cannot bypass the policy. */
export function createGuardedLookup(policy: AddressPolicy): LookupFunction {
  return (hostname, options, callback) => {
    lookup(hostname, options, (error, result, family) => {
      if (error) return callback(error, result, family);
      const addresses = typeof result === 'string' ? [result] : result.map(({ address }) => address);
      const refusedAddress = addresses.find((address) => !policy.isAddressAllowed(address));
      if (!refusedAddress) return callback(null, result, family);
      const message = `The address policy refuses address=${refusedAddress} of host=${hostname}`;
      callback(new ForbiddenAddressError(message), []);
    });
  };
}
