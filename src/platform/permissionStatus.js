/** Converts an Expo permission to 'granted', 'undetermined' (the system can still ask) or 'denied'. */
export function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
