import { screen } from '@testing-library/react-native';
import { createTimeoutError } from '../../support/createTestHttpAdapter.js';
import { renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressText, typeText } from '../../support/userActions.js';

const backend = setUpBackend();

function openPlaceScreen(route, place, user, options) {
  return renderApp(backend, { user, route, params: { placeId: place.id }, ...options });
}

describe('claiming a place', () => {
  async function fillInClaim(place, fileOverrides) {
    const services = await openPlaceScreen('ClaimPlace', place, await backend.createTestUser(), {
      documentPicker: { files: [{ ...(await backend.createTestPdf()), ...fileOverrides }] },
    });
    await pressText('Manager');
    await pressText('Add a photo or PDF');
    await pressText('Choose a PDF');
    await screen.findByText('proof.pdf');
    return services;
  }

  it('ends in the pending state, with one claim although a response was lost', async () => {
    const { httpAdapter } = await fillInClaim(await backend.createTestPlace());
    httpAdapter.intercept = async (config, send) => {
      const response = await send();
      if (config.url.endsWith('/claims')) throw createTimeoutError();
      return response;
    };
    await pressText('Send claim');
    await screen.findByText('That took too long. Please try again.');

    httpAdapter.intercept = (_config, send) => send();
    await pressText('Try again');

    expect(await screen.findByText('Your claim was sent')).toBeOnTheScreen();
    expect(await screen.findByText('Your claim is pending')).toBeOnTheScreen();
    expect(await backend.queryRows('SELECT role FROM claims')).toEqual([{ role: 'manager' }]);
  });

  it('explains that someone else claimed the place first', async () => {
    const place = await backend.createTestPlace();
    await fillInClaim(place);
    await backend.addMemberClaim(place, await backend.createTestUser());
    await pressText('Send claim');
    expect(await screen.findByText('Another claim is pending')).toBeOnTheScreen();
  });

  it('refuses a PDF of more than 8 MB without uploading it', async () => {
    await fillInClaim(await backend.createTestPlace(), { size: 8 * 1024 * 1024 + 1 });
    await pressText('Send claim');
    expect(await screen.findByText(/A file can be up to 8 MB/)).toBeOnTheScreen();
    expect(await backend.queryRows('SELECT key FROM media')).toEqual([]);
  });

  it('asks for the role and the proof', async () => {
    const place = await backend.createTestPlace();
    await openPlaceScreen('ClaimPlace', place, await backend.createTestUser());
    await pressText('Send claim');
    expect(await screen.findByText('Choose your role.')).toBeOnTheScreen();
    expect(screen.getByText('Add a file to continue.')).toBeOnTheScreen();
  });
});

describe('the owner dashboard', () => {
  it('leads from a rejected claim to the form, with the reason', async () => {
    const [place, user] = [await backend.createTestPlace(), await backend.createTestUser()];
    await backend.addMemberClaim(place, user, { status: 'rejected', decisionReason: 'Too blurry' });
    await renderApp(backend, { user, route: 'OwnerDashboard' });
    await pressText('Not approved');
    expect(await screen.findByText('Send claim')).toBeOnTheScreen();
    expect(screen.getByText('Too blurry')).toBeOnTheScreen();
  });

  it('leads from an unanswered review to its reply, and then has nothing left', async () => {
    const { place, owner } = await backend.createOwnedPlace();
    await backend.addReview(place);
    await renderApp(backend, { user: owner, route: 'OwnerDashboard' });
    await pressText('1 unanswered review');
    await pressText('Reply');
    await typeText('Your reply', 'Thank you.');
    await pressText('Publish reply');
    await screen.findByText('Nothing left to answer');
    await pressLabel('Back');
    expect(await screen.findByText('Everything is up to date')).toBeOnTheScreen();
  });

  it('leads from an expiring certificate to a renewal that waits for verification', async () => {
    const { place, owner } = await backend.createOwnedPlace();
    await backend.addCertificate(place, { validUntil: '2027-01-20' });
    const imagePicker = { files: [await backend.createTestImage()] };
    await renderApp(backend, { user: owner, route: 'OwnerDashboard', imagePicker });
    await pressText('Certificate expires on 20 Jan');
    await pressText('Send a new certificate');
    await pressText('Choose a date');
    await typeText('YYYY-MM-DD', '2028-01-20');
    await pressText('Add a photo');
    await pressText('Take a photo');
    await screen.findByText('Photo added');
    await pressText('Send for verification');
    expect(await screen.findByText('Waiting for verification')).toBeOnTheScreen();
    expect(screen.getByText('Valid until 20 Jan 2028')).toBeOnTheScreen();
  });
});

it('shows a reply from another phone and keeps the typed one', async () => {
  const { place, owner } = await backend.createOwnedPlace();
  await backend.addReview(place);
  await openPlaceScreen('ReviewInbox', place, owner);
  await pressText('Reply');
  await typeText('Your reply', 'From this phone');
  await backend.queryRows("UPDATE reviews SET owner_reply = 'From elsewhere', reply_at = now()");
  await pressText('Publish reply');
  expect(await screen.findByText('From elsewhere')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('From this phone')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Update reply' })).toBeOnTheScreen();
});

it('shows a member the verified certificate with its photo', async () => {
  const { place, owner } = await backend.createOwnedPlace();
  const { key } = await backend.createTestMedia(owner, { purpose: 'certificate' });
  await backend.addCertificate(place, { imageKey: key });
  await openPlaceScreen('Certificate', place, await backend.createTestUser());
  expect(await screen.findByText('Valid until 30 Jun 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of the certificate')).toBeOnTheScreen();
});
