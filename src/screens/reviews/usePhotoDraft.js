import { useState } from 'react';
import { uploadMedia } from '../../api/media.js';
import { useServices } from '../../hooks/useServices.js';

/**
 * The photos of a form: `savedPhotos` from the server, minus the removed and plus the picked ones.
 * Each item of `photos` is `{ id, key, file }`; a picked photo has no `key` until it is uploaded.
 */
export function usePhotoDraft(savedPhotos = []) {
  const { system } = useServices();
  const [pickedPhotos, setPickedPhotos] = useState([]);
  const [removedKeys, setRemovedKeys] = useState([]);
  const [progress, setProgress] = useState(null);

  // After a lost response, a picked photo can already be among the saved ones.
  const excludedKeys = [...removedKeys, ...pickedPhotos.map((photo) => photo.key)];
  const photos = [...savedPhotos.filter(({ key }) => !excludedKeys.includes(key)), ...pickedPhotos];

  function addFile(file) {
    const photo = { id: system.createUuid(), file };
    setPickedPhotos((current) => [...current, photo]);
  }

  function removePhoto({ id, key }) {
    setPickedPhotos((current) => current.filter((photo) => photo.id !== id));
    if (key) setRemovedKeys((current) => [...current, key]);
  }

  async function uploadPhoto({ id, file }, onProgress) {
    const { key } = await uploadMedia(file, { idempotencyKey: id, onProgress });
    setPickedPhotos((current) =>
      current.map((photo) => (photo.id === id ? { ...photo, key } : photo)),
    );
    return key;
  }

  /** Uploads what has no key yet, so a retry resumes where it failed. Resolves to all keys. */
  async function uploadPhotos() {
    const keys = [];
    try {
      for (const [index, photo] of photos.entries()) {
        const reportProgress = (fraction) => setProgress((index + fraction) / photos.length);
        if (!photo.key) reportProgress(0);
        keys.push(photo.key ?? (await uploadPhoto(photo, reportProgress)));
      }
    } finally {
      setProgress(null);
    }
    return keys;
  }

  return {
    photos,
    /** From 0 to 1 during an upload, and otherwise null. */
    progress,
    hasChanges: pickedPhotos.length > 0 || removedKeys.length > 0,
    addFile,
    removePhoto,
    uploadPhotos,
  };
}
