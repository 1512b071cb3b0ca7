import { BlockList, isIP, isIPv6 } from 'node:net';
import os from 'node:os';

type AddressTest = (address: string) => boolean;

const familyOf = (address: string): 'ipv4' | 'ipv6' => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** Takes addresses and CIDR ranges, and throws on anything else. */
export function addressesIn(ranges: string[]): AddressTest {
  const list = new BlockList();
  for (const range of ranges) {
    const [address = '', prefix] = range.split('/');
    if (prefix === undefined) list.addAddress(address, familyOf(address));
    else list.addSubnet(address, Number.parseInt(prefix), familyOf(address));
  }
  return (address) => isIP(address) !== 0 && list.check(address, familyOf(address));
}

export const isLoopbackAddress = addressesIn(['127.0.0.0/8', '::1']);

/** `hostname` is a URL's, so an IPv6 address has its brackets. */
export function isLoopbackHost(hostname: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(hostname) || isLoopbackAddress(hostname);
}

export function lanAddresses(): string[] {
  return Object.values(os.networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}
