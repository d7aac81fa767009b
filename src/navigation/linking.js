/** Returns React Navigation's linking options for mahalla:// links and the server's HTTPS links. */
export function createLinking({ apiUrl, links }) {
  return {
    prefixes: ['mahalla://', apiUrl],
    config: {
      initialRouteName: 'Tabs',
      screens: { PlaceDetail: 'place/:placeId', SignIn: 'sign-in' },
    },
    // The sign-in code travels in the fragment, which browsers never send to the server.
    getInitialURL: async () => moveFragmentToQuery(await links.getInitialUrl()),
    subscribe: (listener) => links.subscribe((url) => listener(moveFragmentToQuery(url))),
  };
}

function moveFragmentToQuery(url) {
  return url?.replace('#', '?');
}
