// Each picker hands out its `files` in order, then cancels. A file is `{ base64, name, type }`,
// and an image also has `width` and `height`.

export function createFakePickedFile({
  base64,
  name = 'photo.jpg',
  type = 'image/jpeg',
  ...dimensions
}) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const formPart = new File([bytes], name, { type });
  return {
    uri: `data:${type};base64,${base64}`,
    name,
    type,
    size: bytes.length,
    ...dimensions,
    formPart,
  };
}

export function createFakeImagePicker({ files = [], isDenied = false } = {}) {
  const filesByUri = new Map();
  const imagePicker = {
    files: [...files],
    crops: [],
    async pickImage(source) {
      if (isDenied && source === 'camera') return { status: 'denied' };
      const file = imagePicker.files.shift();
      if (!file) return { status: 'cancelled' };
      const { uri, width, height } = createFakePickedFile(file);
      filesByUri.set(uri, file);
      return { status: 'picked', image: { uri, width, height } };
    },
    async prepareUpload(image, crop) {
      if (crop) imagePicker.crops.push(crop);
      return createFakePickedFile(filesByUri.get(image.uri));
    },
  };
  return imagePicker;
}

export function createFakeDocumentPicker({ files = [] } = {}) {
  const documentPicker = {
    files: [...files],
    async pickDocument() {
      const file = documentPicker.files.shift();
      return file ? createFakePickedFile(file) : null;
    },
  };
  return documentPicker;
}
