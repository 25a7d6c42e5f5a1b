import { BlockList, isIP } from 'node:net';

const NEARBY = new BlockList();
NEARBY.addSubnet('127.0.0.0', 8);
NEARBY.addSubnet('10.0.0.0', 8);
NEARBY.addSubnet('172.16.0.0', 12);
NEARBY.addSubnet('192.168.0.0', 16);
NEARBY.addAddress('::1', 'ipv6');
NEARBY.addSubnet('fc00::', 7, 'ipv6');

// Names that are reserved for one machine or one network, and never resolve on the internet.
const NEARBY_NAME = /(?:^|\.)localhost$|\.(?:local|internal|home\.arpa)$/;

function isNearby(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$/g, '');
  const family = isIP(host);
  return family
    ? NEARBY.check(host, family === 4
        ? 'ipv4'
        : 'ipv6')
    : NEARBY_NAME.test(host);
}

/** The handshake carries the hub's secret, so it crosses the internet only under TLS. */
export function checkServerUrl(text: string): URL {
  const url = URL.canParse(text)
    ? new URL(text)
    : null;
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:')
    throw new Error('Set SERVER_URL to the server\'s address, like https://porchlight.example.com.');
  if (url.protocol === 'http:' && !isNearby(url.hostname))
    throw new Error(`SERVER_URL must start with https://, as ${url.hostname} is not a loopback or private address.`);
  return url;
}
