/** `npm run dev` passes the API's port to the bundler. */
export function getDevelopmentApiUrl(hostname) {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
