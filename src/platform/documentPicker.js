import { getDocumentAsync } from 'expo-document-picker';
import { createPickedFile } from './pickedFile.js';

export const documentPicker = {
  /** Resolves to a PickedFile of one of `mimeTypes`, or null when the user cancels. */
  async pickDocument(mimeTypes) {
    const { canceled, assets } = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const [{ uri, name, size, mimeType = 'application/octet-stream' }] = assets;
    return createPickedFile({ uri, name, size, type: mimeType });
  },
};
