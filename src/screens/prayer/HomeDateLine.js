export default function HomeDateLine() {
  return null;
}
