import { fireEvent, screen } from '@testing-library/react-native';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressText, typeText } from '../../support/userActions.js';
import { openScanner, photographLabel, showBarcode } from './scannerActions.js';

const LABEL_TEXT = 'Ingredients: sugar, water,\ncitric acid, salt.';
const UNKNOWN_BARCODE = '2000000000060';
const backend = setUpBackend();

function createTouchEvent(timestamp, x, y) {
  const touch = {
    touchActive: true,
    currentTimeStamp: timestamp,
    currentPageX: x,
    currentPageY: y,
    previousPageX: 0,
    previousPageY: 0,
  };
  const touchHistory = {
    touchBank: [touch],
    numberActiveTouches: 1,
    indexOfSingleActiveTouch: 0,
    mostRecentTimeStamp: timestamp,
  };
  return { touchHistory };
}

it('crops the photo to the dragged frame', async () => {
  const services = await openScanner(backend);
  await pressText('Photo');
  const { width, height } = await photographLabel(backend, services, LABEL_TEXT);
  // With the margin for its handles, the photo is then shown at its own size.
  fireEvent(await screen.findByLabelText('Your photo of the label'), 'layout', {
    nativeEvent: { layout: { width: width + 44, height: height + 44 } },
  });
  const handle = screen.getByTestId('crop-handle-minX-minY');
  fireEvent(handle, 'responderGrant', createTouchEvent(1, 0, 0));
  fireEvent(handle, 'responderMove', createTouchEvent(2, 30, 20));
  await pressText('Check ingredients');

  await screen.findByText('No concerns found');
  expect(services.imagePicker.crops).toEqual([
    { originX: 30, originY: 20, width: width - 30, height: height - 20 },
  ]);
});

it('asks for a better photo when no list can be read', async () => {
  const services = await openScanner(backend);
  await pressText('Photo');
  await photographLabel(backend, services, 'Fresh tomatoes');
  await pressText('Use the whole photo');
  expect(await screen.findByText(/We couldn’t read an ingredient list/)).toBeVisible();
});

it('checks the corrected text again and submits it for the unknown barcode', async () => {
  const services = await openScanner(backend);
  await showBarcode(services, UNKNOWN_BARCODE);
  await photographLabel(backend, services, LABEL_TEXT);
  await pressText('Check ingredients');
  await screen.findByText(LABEL_TEXT);
  await pressText('Correct the text');
  await typeText('Ingredient list', 'Sugar, water, rum');
  await pressText('Check again');

  expect(await screen.findByText('1 ingredient of concern')).toBeVisible();
  expect(
    await backend.queryRows('SELECT barcode, ingredients_text FROM product_submissions'),
  ).toEqual([{ barcode: UNKNOWN_BARCODE, ingredientsText: 'Sugar, water, rum' }]);
});

it('offers the settings when the camera is denied', async () => {
  const { system } = await openScanner(backend, { imagePicker: { isDenied: true } });
  await pressText('Photo');
  await pressText('Photograph the ingredients');
  await pressText('Open settings');
  expect(system.settingsOpenCount).toBe(1);
});
