/** Returns the URL that opens the phone's map app with a route to `place`. */
export function getDirectionsUrl({ lat, lng }, name, platform) {
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}`;
  // The label is delimited by parentheses, which encodeURIComponent leaves alone.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

export function getPhoneUrl(phone) {
  // '+31 (0)20' names the trunk prefix that an international call leaves out.
  return `tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

export function formatFullAddress({ address, city }) {
  return [address, city].filter(Boolean).join(', ');
}
