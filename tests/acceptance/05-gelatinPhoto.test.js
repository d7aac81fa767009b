import { screen, within } from '@testing-library/react-native';
import { openScanner, photographLabel } from '../app/scanner/scannerActions.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { pressText } from '../support/userActions.js';

const backend = setUpBackend();

test('5. A photographed list with gelatin marks it as a concern, under the guidance banner', async () => {
  const services = await openScanner(backend);

  await pressText('Photo');
  await photographLabel(backend, services, 'Ingredients: sugar, gelatin,\nwater, citric acid.');
  await pressText('Check ingredients');

  expect(await screen.findByText('1 ingredient of concern')).toBeVisible();
  const concerns = within(screen.getByLabelText('Concern'));
  expect(concerns.getByText('gelatin')).toBeVisible();
  expect(concerns.getByText(/made from pigs or cattle/)).toBeVisible();
  expect(screen.getByText('Guidance, not certification')).toBeVisible();
});
