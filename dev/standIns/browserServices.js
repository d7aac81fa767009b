import { documentPicker } from '../../src/platform/documentPicker.js';
import { imagePicker } from '../../src/platform/imagePicker.js';
import { network } from '../../src/platform/network.js';

// A browser's FormData needs the bytes, where React Native takes a URI.
async function attachBytes(file) {
  const blob = await (await fetch(file.uri)).blob();
  return { ...file, formPart: new File([blob], file.name, { type: file.type }) };
}

/** What a browser can really do, for a developer who uses the preview by hand. */
export function createBrowserServices(standIns) {
  return {
    network,
    system: {
      ...standIns.system,
      getLanguages: () => navigator.languages.map((tag) => tag.split('-')[0]),
      openUrl: async (url) => Boolean(window.open(url)),
    },
    imagePicker: {
      pickImage: imagePicker.pickImage,
      prepareUpload: async (image, crop) =>
        attachBytes(await imagePicker.prepareUpload(image, crop)),
    },
    documentPicker: {
      async pickDocument(mimeTypes) {
        const file = await documentPicker.pickDocument(mimeTypes);
        return file && attachBytes(file);
      },
    },
  };
}
