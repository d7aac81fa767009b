export default function NextPrayerCard() {
  return null;
}
