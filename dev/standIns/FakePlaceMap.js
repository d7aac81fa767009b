export default function FakePlaceMap() {
  return null;
}
