import { setApiState } from '../openScene.js';

const EMAIL = 'member@mahalla.example';
const PROFILE_TAB = { route: 'Tabs', params: { screen: 'Profile' } };
const SIGN_IN = { route: 'SignIn' };

function prepareMember(options, overrides) {
  return async (backend) => ({
    ...options,
    user: await backend.createTestUser({ email: EMAIL, ...overrides }),
  });
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function submitEmail({ page }, email = EMAIL) {
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send me a link');
}

async function submitCode(page, code) {
  await page.getByLabel('Code from the mail').fill(code);
  await pressButton(page, 'Confirm and sign in');
}

async function openNameStep({ page, backend }) {
  await submitEmail({ page });
  await page.getByLabel('Code from the mail').waitFor();
  await submitCode(page, (await backend.readMailedCode(EMAIL)).code);
  await page.getByLabel('Display name').waitFor();
}

export const SCENES = [
  { name: 'sign-in', prepare: async () => SIGN_IN },
  {
    name: 'sign-in-providers',
    prepare: async () => ({ identity: { credentials: { apple: null, google: null } } }),
    async act({ page }) {
      await page.route('**/auth/providers', (route) =>
        route.fulfill({
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { items: ['apple', 'google'] },
        }),
      );
      await page.getByRole('tab', { name: 'Scanner' }).click();
      await page.getByText('Continue with Apple').waitFor();
    },
  },
  {
    name: 'sign-in-offline',
    prepare: async () => SIGN_IN,
    async act({ page, backend }) {
      await setApiState(page, backend, 'offline');
      await submitEmail({ page });
    },
  },
  {
    name: 'sign-in-expired',
    async prepare(backend) {
      const options = await prepareMember()(backend);
      return { ...SIGN_IN, user: { ...options.user, token: null } };
    },
  },
  {
    name: 'code-wrong',
    prepare: async () => SIGN_IN,
    async act({ page }) {
      await submitEmail({ page });
      await submitCode(page, '0000-0000-0000');
      await page.getByText('This code or link is wrong').waitFor();
    },
  },
  {
    name: 'link-not-requested',
    prepare: prepareMember({ ...SIGN_IN, params: { code: '0000-0000-0000' } }),
  },
  { name: 'name', prepare: async () => SIGN_IN, act: openNameStep },
  {
    name: 'name-invalid',
    prepare: async () => SIGN_IN,
    act: (context) => openNameStep(context).then(() => pressButton(context.page, 'Create account')),
  },
  { name: 'profile-guest', prepare: async () => PROFILE_TAB },
  {
    name: 'profile-moderator',
    prepare: prepareMember(PROFILE_TAB, { role: 'moderator', displayName: 'Sample moderator' }),
  },
  {
    name: 'profile-suspended',
    prepare: prepareMember(PROFILE_TAB, {
      displayName: 'Sample member with a very long name here',
      email: 'sample.member.with.a.long.address@mail.mahalla.example',
      suspendedAt: '2027-01-12T09:00:00Z',
      suspensionReason: 'Repeated advertising in reviews.',
    }),
  },
  {
    name: 'profile-end',
    prepare: prepareMember(PROFILE_TAB),
    act: ({ page }) => page.getByText('Delete account').scrollIntoViewIfNeeded(),
  },
  {
    name: 'language',
    prepare: async () => PROFILE_TAB,
    act: ({ page }) => pressButton(page, 'Language'),
  },
  {
    name: 'theme',
    prepare: async () => PROFILE_TAB,
    act: ({ page }) => pressButton(page, 'Theme'),
  },
  {
    name: 'sign-out',
    prepare: prepareMember(PROFILE_TAB),
    act: ({ page }) => pressButton(page, 'Sign out'),
  },
  { name: 'edit-name', prepare: prepareMember({ route: 'EditName' }) },
  { name: 'delete', prepare: prepareMember({ route: 'DeleteAccount' }) },
  {
    name: 'delete-confirmation',
    prepare: prepareMember({ route: 'DeleteAccount' }),
    act: ({ page }) => pressButton(page, 'Delete my account'),
  },
  { name: 'about', prepare: async () => ({ route: 'About' }) },
  {
    name: 'crash',
    async act({ page }) {
      await page.evaluate(() => {
        // React logs the error that it hands to the boundary.
        console.error = () => {};
        globalThis.preview.services.system.getTimeZone = () => {
          throw new Error('Sample rendering error');
        };
        globalThis.preview.navigationRef.navigate('Tabs', { screen: 'Profile' });
      });
      await page.getByRole('button', { name: 'Start again' }).waitFor();
    },
  },
];
