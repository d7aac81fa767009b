import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { LIMITS } from '../../domain/limits.js';
import { createPickedFile } from './pickedFile.js';

const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: false };

export const imagePicker = {
  /**
   * `source` is 'camera' or 'library'. Resolves to `{ status: 'picked', image }` with the
   * full-size `{ uri, width, height }`, or to the status 'cancelled' or 'denied'.
   */
  async pickImage(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { canceled, assets } = await launchPicker(PICKER_OPTIONS);
    if (canceled) return { status: 'cancelled' };
    const [{ uri, width, height }] = assets;
    return { status: 'picked', image: { uri, width, height } };
  },

  /**
   * Resolves to a PickedFile: a JPEG of at most 1,600 px, without metadata. `crop` is
   * `{ originX, originY, width, height }` in the pixels of `image`.
   */
  async prepareUpload(image, crop) {
    const context = ImageManipulator.manipulate(image.uri);
    if (crop) context.crop(crop);
    const { width, height } = crop ?? image;
    if (Math.max(width, height) > LIMITS.photoEdgePixels) {
      context.resize({ [width >= height ? 'width' : 'height']: LIMITS.photoEdgePixels });
    }
    const rendering = await context.renderAsync();
    try {
      const saved = await rendering.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return createPickedFile({
        uri: saved.uri,
        name: 'photo.jpg',
        type: 'image/jpeg',
        width: saved.width,
        height: saved.height,
      });
    } finally {
      rendering.release();
      context.release();
    }
  },
};
