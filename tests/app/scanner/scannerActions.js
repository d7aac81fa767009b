import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp.js';
import { pressTab, pressText } from '../../support/userActions.js';

export const VIEWFINDER_HINT = 'Hold the barcode in the frame';

/** Launches the app on the Scanner tab, as `options.user` or a new member. */
export async function openScanner(backend, options = {}) {
  const services = await renderApp(backend, { user: await backend.createTestUser(), ...options });
  await pressTab('Scanner');
  return services;
}

export async function showBarcode({ camera }, barcode) {
  await screen.findByText(VIEWFINDER_HINT);
  await act(async () => camera.showBarcode(barcode));
}

/** Takes a photo of a label with `text` in photo mode, which opens the crop step. */
export async function photographLabel(backend, { imagePicker }, text) {
  await backend.warmUpLabelRecognizer();
  const photo = await backend.createTestLabelPhoto(text);
  imagePicker.files.push(photo);
  await pressText('Photograph the ingredients');
  return photo;
}
