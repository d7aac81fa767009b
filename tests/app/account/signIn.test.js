import { navigationRef } from '../../../src/navigation/navigationRef.js';
import { renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { signInByEmail } from '../../support/signIn.js';
import { pressTab } from '../../support/userActions.js';

const backend = setUpBackend();

it('returns a new member to the action that led to Sign-in', async () => {
  await renderApp(backend);
  await pressTab('Scanner');
  await signInByEmail(backend, 'new@mahalla.example');
  expect(navigationRef.getCurrentRoute().name).toBe('Scanner');
});
