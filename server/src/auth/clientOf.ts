import ipaddr from 'ipaddr.js';

/** Who a rate limit counts against. One IPv6 subscriber holds a whole /64, so all of it is one client. */
export function clientOf({ ip }: { ip: string }): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
