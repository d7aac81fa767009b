export default function PlaceMap() {
  return null;
}
