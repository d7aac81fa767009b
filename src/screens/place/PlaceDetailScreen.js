export default function PlaceDetailScreen() {
  return null;
}
