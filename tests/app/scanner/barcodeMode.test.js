import { act, screen, waitFor } from '@testing-library/react-native';
import { createTimeoutError } from '../../support/createTestHttpAdapter.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressTab, pressText, typeText } from '../../support/userActions.js';
import { openScanner, showBarcode, VIEWFINDER_HINT } from './scannerActions.js';

const BARCODE = '2000000000015';
const HEADLINE = '1 ingredient of concern';
const backend = setUpBackend();

beforeEach(() => backend.createTestProduct({ barcode: BARCODE }));

function isScanRequest({ method, url }) {
  return method === 'post' && url === '/scans';
}

it('makes one request for a barcode that stays in view, also after the result', async () => {
  const services = await openScanner(backend);
  await screen.findByText(VIEWFINDER_HINT);
  await act(async () => [1, 2, 3].forEach(() => services.camera.showBarcode(BARCODE)));
  await screen.findByText(HEADLINE);
  await pressText('Scan another product');
  await showBarcode(services, BARCODE);

  await screen.findByText('29 of 30 scans left today');
  expect(services.httpAdapter.requests.filter(isScanRequest)).toHaveLength(1);
  expect(services.haptics.events).toEqual(['tick']);
});

it('switches the camera and its torch off when the tab loses focus', async () => {
  const { camera } = await openScanner(backend);
  await pressLabel('Torch');
  expect(camera.getPreview()).toEqual({ isTorchOn: true });
  await pressTab('Home');
  await waitFor(() => expect(camera.getPreview()).toBeNull());
});

it('explains the camera permission before it asks', async () => {
  const { camera } = await openScanner(backend, { camera: { status: 'undetermined' } });
  await screen.findByText('Scan with your camera');
  expect(camera.status).toBe('undetermined');
  await pressText('Continue');
  expect(await screen.findByText(VIEWFINDER_HINT)).toBeVisible();
});

it('starts the camera once a denied permission is granted in the settings', async () => {
  const { camera, system } = await openScanner(backend, { camera: { status: 'denied' } });
  await pressText('Open settings');
  expect(system.settingsOpenCount).toBe(1);
  camera.status = 'granted';
  await act(async () => system.enterForeground());
  expect(await screen.findByText(VIEWFINDER_HINT)).toBeVisible();
});

it('checks a typed barcode once its check digit is right', async () => {
  await openScanner(backend, { camera: { isBroken: true } });
  await pressText('Type the barcode');
  await typeText('Barcode number', '2000000000016');
  await pressText('Check product');
  await screen.findByText('That isn’t a valid barcode. Check the digits.');
  await typeText('Barcode number', BARCODE);
  await pressText('Check product');
  expect(await screen.findByText(HEADLINE)).toBeVisible();
});

it('counts a scan once when its response is lost and the member retries', async () => {
  const services = await openScanner(backend);
  services.httpAdapter.intercept = async (config, send) => {
    const response = await send();
    const isFirstScan = services.httpAdapter.requests.find(isScanRequest) === config;
    if (isFirstScan) throw createTimeoutError();
    return response;
  };
  await showBarcode(services, BARCODE);
  await pressText('Try again');
  await screen.findByText(HEADLINE);
  expect(await backend.queryRows('SELECT scan_count FROM scan_counts')).toEqual([{ scanCount: 1 }]);
});

it('says when the scans reset once the server refuses one', async () => {
  const user = await backend.createTestUser();
  const services = await openScanner(backend, { user });
  await screen.findByText('30 of 30 scans left today');
  await backend.setRemainingScanCount(user, 0);
  await showBarcode(services, BARCODE);
  expect(await screen.findByText(/You get 30 new scans at 00:00/)).toBeVisible();
});
