import { useState } from 'react';
import Row from '../../components/Row.js';
import PhotoThumbnail from './PhotoThumbnail.js';
import PlacePhotoViewer from './PlacePhotoViewer.js';

/** Thumbnails of `size` points, with their viewer. Only the first `visibleCount` get a thumbnail. */
export default function PhotoRow({ photos, size, visibleCount = photos.length }) {
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <>
      <Row isWrapping>
        {photos.slice(0, visibleCount).map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            size={size}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </Row>
      <PlacePhotoViewer photos={photos} openIndex={openIndex} onClose={() => setOpenIndex(null)} />
    </>
  );
}
