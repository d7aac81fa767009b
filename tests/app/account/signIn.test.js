import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/navigationRef.js';
import { useSessionStore } from '../../../src/stores/sessionStore.js';
import { createTestServices, launchApp, renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { enterCode, isSignInOpen, requestMail, signInByEmail } from '../../support/signIn.js';
import { pressLabel, pressTab, pressText, typeText } from '../../support/userActions.js';

const EMAIL = 'member@mahalla.example';
const SIGNED_IN_MESSAGE = 'Signed in as Sample member';
const backend = setUpBackend();

function getRouteName() {
  return navigationRef.getCurrentRoute().name;
}

describe('by e-mail', () => {
  it('returns a new member to the action that led to Sign-in', async () => {
    await renderApp(backend);
    await pressTab('Scanner');
    await signInByEmail(backend, EMAIL);
    expect(getRouteName()).toBe('Scanner');
  });

  it('keeps the token in secure storage only', async () => {
    await backend.createTestUser({ email: EMAIL });
    const { secureStorage, storage } = await renderApp(backend, { route: 'SignIn' });
    await signInByEmail(backend, EMAIL);
    const { token } = useSessionStore.getState();
    expect(secureStorage.entries.get('session')).toContain(token);
    expect([...storage.entries.values()].join()).not.toContain(token);
  });

  it('accepts the right code in lower case after a wrong one', async () => {
    await backend.createTestUser({ email: EMAIL });
    await renderApp(backend, { route: 'SignIn' });
    const { code } = await requestMail(backend, EMAIL);
    await enterCode('0000-0000-0000');
    await screen.findByText(/This code or link is wrong/);
    await enterCode(code.toLowerCase());
    expect(await screen.findByText(SIGNED_IN_MESSAGE)).toBeOnTheScreen();
  });

  it('requests one mail when the Go key is pressed twice', async () => {
    const { httpAdapter } = await renderApp(backend, { route: 'SignIn' });
    httpAdapter.intercept = () => new Promise(() => {});
    await typeText('E-mail address', EMAIL);
    await act(async () => fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing'));
    await screen.findByRole('button', { name: 'Send me a link', busy: true });
    await act(async () => fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing'));
    expect(httpAdapter.requests.filter(({ url }) => url === '/auth/email-links')).toHaveLength(1);
  });

  it('does not register a member who has not agreed to the terms', async () => {
    await renderApp(backend, { route: 'SignIn' });
    await enterCode((await requestMail(backend, EMAIL)).code);
    await typeText('Display name', 'New member');
    await pressText('Create account');
    await screen.findByText('Tick this box to create your account.');
    expect(await backend.queryRows('SELECT display_name FROM users')).toEqual([
      { displayName: null },
    ]);
  });

  it('forgets the action when the guest leaves Sign-in', async () => {
    await backend.createTestUser({ email: EMAIL });
    const { links } = await renderApp(backend);
    await pressTab('Scanner');
    const { link } = await requestMail(backend, EMAIL);
    await pressLabel('Back');
    await act(async () => links.openUrl(link));
    await screen.findByText(SIGNED_IN_MESSAGE);
    expect(getRouteName()).toBe('Home');
  });
});

describe('by link', () => {
  it('signs in and resumes the action when this phone asked for the link', async () => {
    await backend.createTestUser({ email: EMAIL });
    const { links } = await renderApp(backend);
    await pressTab('Scanner');
    const { code } = await requestMail(backend, EMAIL);
    await act(async () => links.openUrl(`mahalla://sign-in?code=${code}`));
    await waitFor(() => expect(getRouteName()).toBe('Scanner'));
  });

  it('continues with the name when the link launches the closed app', async () => {
    const services = await renderApp(backend, { route: 'SignIn' });
    const { link } = await requestMail(backend, EMAIL);
    screen.unmount();
    await launchApp({ ...services, links: { ...services.links, getInitialUrl: async () => link } });
    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  it("never signs in to someone else's account", async () => {
    const { link } = await backend.requestSignInCode('stranger@mahalla.example');
    await renderApp(backend, { links: { initialUrl: link } });
    await screen.findByText(/This link was not requested on this phone/);
    await typeText('E-mail address', EMAIL);
    await pressText('Confirm and sign in');
    await screen.findByText(/was sent to another address/);
    expect(useSessionStore.getState().token).toBeNull();
  });
});

describe('after a 401', () => {
  async function saveNameWithExpiredSession() {
    const user = await backend.createTestUser({ email: EMAIL });
    const { httpAdapter } = await renderApp(backend, { user, route: 'EditName' });
    await typeText('Display name', 'Typed name');
    // The request at launch must not be the one that finds the session revoked.
    httpAdapter.intercept = async (config, send) => {
      if (config.method !== 'patch') return send();
      httpAdapter.intercept = (_config, sendNext) => sendNext();
      await backend.revokeAllSessions();
      return send();
    };
    await pressText('Save');
    await screen.findByText(/Your session has ended/);
  }

  function countUsersWithTypedName() {
    return backend.queryRows(`SELECT count(*) FROM users WHERE display_name = 'Typed name'`);
  }

  it('sends the kept input once the same member has signed in', async () => {
    await saveNameWithExpiredSession();
    await signInByEmail(backend, EMAIL);
    await screen.findByText('Your name is saved');
    expect(await countUsersWithTypedName()).toEqual([{ count: 1 }]);
  });

  it("drops the previous member's input when another member signs in", async () => {
    await saveNameWithExpiredSession();
    await signInByEmail(backend, 'other@mahalla.example');
    expect(getRouteName()).toBe('Home');
    expect(await countUsersWithTypedName()).toEqual([{ count: 0 }]);
  });
});

describe('with a provider', () => {
  it('offers only what the server has configured, and signs in with it', async () => {
    const { token, ...user } = await backend.createTestUser();
    const services = createTestServices(backend, {
      identity: { credentials: { apple: null, google: { identityToken: 'google-token' } } },
    });
    const responses = {
      '/auth/providers': { items: ['google'] },
      '/auth/sessions/google': { token, user },
    };
    services.httpAdapter.intercept = async ({ url }, send) =>
      responses[url] ? { status: 200, data: responses[url] } : send();
    await launchApp(services);
    await pressTab('Scanner');

    await screen.findByText('Continue with Google');
    expect(screen.queryByText('Continue with Apple')).not.toBeOnTheScreen();
    await pressText('Continue with Google');
    await waitFor(() => expect(isSignInOpen()).toBe(false));
    expect(getRouteName()).toBe('Scanner');
  });
});
