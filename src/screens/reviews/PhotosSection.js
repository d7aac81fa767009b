export default function PhotosSection() {
  return null;
}
