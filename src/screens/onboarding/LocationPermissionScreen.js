export default function LocationPermissionScreen() {
  return null;
}
