const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

/**
 * Returns what identifies a client for rate limits: its IPv4 address, or the /64 network of its
 * IPv6 address, since one subscriber can use any address in that network.
 */
export function getClientNetwork(ipAddress = '') {
  if (ipAddress.includes('.')) return ipAddress.replace(/^::ffff:/i, '');
  const [head, tail = []] = ipAddress.split('::').map((part) => part.match(/[^:]+/g) ?? []);
  const groups = [...head, ...Array(IPV6_GROUP_COUNT).fill('0')];
  groups.splice(IPV6_GROUP_COUNT - tail.length, tail.length, ...tail);
  return groups.slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}
