export default function ReviewsSection() {
  return null;
}
