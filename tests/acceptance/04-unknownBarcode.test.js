import { screen } from '@testing-library/react-native';
import { openScanner, showBarcode } from '../app/scanner/scannerActions.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = setUpBackend();

test('4. A barcode that is not in the product table offers photo mode', async () => {
  const services = await openScanner(backend);

  await showBarcode(services, '2000000000060');

  expect(await screen.findByText('We don’t know this product yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Photograph the ingredients' })).toBeVisible();
});
