export default function ConfirmHalalRow() {
  return null;
}
