import PhotoRow from './PhotoRow.js';

export default function ReviewPhotos({ review }) {
  const { photos, authorName, isOwn, createdAt } = review;
  if (photos.length === 0) return null;
  return (
    <PhotoRow
      size={72}
      photos={photos.map((photo) => ({ ...photo, authorName, isOwn, createdAt }))}
    />
  );
}
