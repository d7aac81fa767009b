const AMSTERDAM = { lat: 52.374, lng: 4.89 };

/** `answer` is the permission status after the user is asked. */
export function createFakeLocation({
  status = 'granted',
  answer = 'granted',
  position = AMSTERDAM,
} = {}) {
  const location = {
    status,
    position,
    requestCount: 0,
    getPermissionStatus: async () => location.status,
    async requestPermission() {
      location.requestCount += 1;
      location.status = answer;
      return answer;
    },
    getPosition: async () => location.position,
  };
  return location;
}
