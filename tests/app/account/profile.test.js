import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/navigationRef.js';
import { useSessionStore } from '../../../src/stores/sessionStore.js';
import { createNetworkError } from '../../support/createTestHttpAdapter.js';
import { createTestServices, launchApp, renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressTab, pressText } from '../../support/userActions.js';

const GUEST_TITLE = 'Join your neighbours';
const backend = setUpBackend();

async function openProfile(options) {
  const services = await renderApp(backend, options);
  await pressTab('Profile');
  return services;
}

async function signOut() {
  await pressText('Sign out');
  await pressText('Yes, sign out');
  await screen.findByText(GUEST_TITLE);
}

it('lets a guest change the language without an account request', async () => {
  const { httpAdapter } = await openProfile();
  await pressText('Language');
  await pressText('Nederlands');
  expect(await screen.findByText('Instellingen')).toBeOnTheScreen();
  expect(httpAdapter.requests.filter(({ url }) => /^\/(me|auth)/.test(url))).toEqual([]);
});

it("sends a member's language to the server", async () => {
  await openProfile({ user: await backend.createTestUser() });
  await pressText('Language');
  await pressText('Deutsch');
  await waitFor(() => expect(useSessionStore.getState().user.locale).toBe('de'));
  expect(await backend.queryRows('SELECT locale FROM users')).toEqual([{ locale: 'de' }]);
});

it('shows a suspension and its reason that the phone did not know of', async () => {
  const user = await backend.createTestUser();
  await backend.queryRows(`UPDATE users SET suspended_at = now(), suspension_reason = 'Spam'`);
  await openProfile({ user });
  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
  expect(screen.getByText('Spam')).toBeOnTheScreen();
});

it('removes the member from the phone and revokes the session on sign-out', async () => {
  const user = await backend.createTestUser();
  const { storage, secureStorage } = await openProfile({
    user,
    stores: { 'recent-searches': { queries: ['private query'] } },
  });
  await signOut();
  const savedText = [...storage.entries.values(), ...secureStorage.entries.values()].join();
  for (const text of [user.token, user.email, 'private query']) {
    expect(savedText).not.toContain(text);
  }
  await waitFor(async () => expect(await backend.queryRows('SELECT FROM sessions')).toEqual([]));
});

it('signs out without a connection', async () => {
  await openProfile({ user: await backend.createTestUser(), network: { isConnected: false } });
  await signOut();
  expect(useSessionStore.getState()).toEqual({ token: null, user: null });
});

it('shares the export as a JSON file', async () => {
  const user = await backend.createTestUser();
  const { files } = await openProfile({ user });
  await pressText('Export my data');
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  expect(files.sharedFiles[0]).toMatchObject({
    name: 'mahalla-2027-01-13.json',
    data: { account: { email: user.email } },
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressText('Delete account');
    await pressText('Delete my account');
    await pressText('Delete for good');
  }

  it('ends on the Profile of a guest', async () => {
    await openProfile({ user: await backend.createTestUser() });
    await confirmDeletion();
    await screen.findByText('Your account has been deleted');
    expect(navigationRef.getCurrentRoute().name).toBe('Profile');
    expect(screen.getByText(GUEST_TITLE)).toBeOnTheScreen();
    expect(await backend.queryRows('SELECT FROM users')).toEqual([]);
  });

  it('keeps the member signed in when the request fails', async () => {
    const user = await backend.createTestUser();
    const { httpAdapter } = await openProfile({ user });
    httpAdapter.intercept = ({ method }, send) =>
      method === 'delete' ? Promise.reject(createNetworkError()) : send();
    await confirmDeletion();
    await screen.findByText(/We can’t reach Mahalla/);
    expect(useSessionStore.getState().token).toBe(user.token);
  });
});

describe('crash reports', () => {
  it('follow the switch', async () => {
    const { crashReporter } = await openProfile();
    expect(crashReporter.isEnabled).toBe(true);
    await act(async () =>
      fireEvent(screen.getByLabelText('Send crash reports'), 'valueChange', false),
    );
    expect(crashReporter.isEnabled).toBe(false);
  });

  it('include a rendering error, after which the app can start again', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = createTestServices(backend);
    await launchApp(services);
    const error = new Error('getTimeZone failed');
    const getTimeZone = jest.spyOn(services.system, 'getTimeZone').mockImplementation(() => {
      throw error;
    });
    await pressTab('Profile');
    await screen.findByText('Something went wrong');
    expect(services.crashReporter.errors).toContain(error);

    getTimeZone.mockRestore();
    consoleError.mockRestore();
    await pressText('Start again');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
