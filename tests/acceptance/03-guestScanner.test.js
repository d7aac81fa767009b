import { screen } from '@testing-library/react-native';
import { VIEWFINDER_HINT } from '../app/scanner/scannerActions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { isSignInOpen, signInByEmail } from '../support/signIn.js';
import { pressTab } from '../support/userActions.js';

const backend = setUpBackend();

test('3. A guest who taps Scanner gets Sign-in, and returns to the Scanner afterwards', async () => {
  await renderApp(backend);

  await pressTab('Scanner');
  expect(isSignInOpen()).toBe(true);
  await signInByEmail(backend, 'guest@mahalla.example');

  expect(await screen.findByText(VIEWFINDER_HINT)).toBeVisible();
  expect(await screen.findByText('30 of 30 scans left today')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Scanner' })).toBeSelected();
});
