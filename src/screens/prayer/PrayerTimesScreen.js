export default function PrayerTimesScreen() {
  return null;
}
