export default function CityPickerScreen() {
  return null;
}
