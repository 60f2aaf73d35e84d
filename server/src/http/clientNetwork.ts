import ipaddr from 'ipaddr.js';

/**
 * Returns the rate-limit key for a client address: an IPv4 address itself, or the /64 network of an
 * IPv6 address, because one subscriber can use every address in it.
 */
export function getClientNetwork(ip = ''): string {
  // Some proxies append the client's port, which changes with every connection.
  const host = /^\[(.+)\]:\d+$/.exec(ip)?.[1] ?? /^([\d.]+):\d+$/.exec(ip)?.[1] ?? ip;
  if (!ipaddr.isValid(host)) return 'unknown';
  const address = ipaddr.process(host);
  return address instanceof ipaddr.IPv6
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString()
    : address.toString();
}
