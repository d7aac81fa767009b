export default function MosqueTimesSection() {
  return null;
}
