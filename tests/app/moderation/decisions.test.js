import { screen, waitFor } from '@testing-library/react-native';
import { createTimeoutError } from '../../support/createTestHttpAdapter.js';
import { renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressText, typeText } from '../../support/userActions.js';
import { movePin, pressButton, submitWithReason, waitForFormToClose } from './moderatorActions.js';

const backend = setUpBackend();

let place;
let member;
beforeEach(async () => {
  place = await backend.createTestPlace();
  member = await backend.createTestUser();
});

async function openAsModerator(route, params) {
  return renderApp(backend, { user: await backend.createTestModerator(), route, params });
}

function openQueue(queue) {
  return openAsModerator('ModerationQueue', { queue });
}

describe('queues', () => {
  it("opens a claim's PDF with the moderator's session", async () => {
    const upload = { purpose: 'proof', contentType: 'application/pdf' };
    const { key } = await backend.createTestMedia(member, upload);
    await backend.addMemberClaim(place, member, { proofKey: key });
    const { files } = await openQueue('claims');
    await pressText('Open the proof (PDF)');
    await waitFor(() =>
      expect(files.openedFiles).toMatchObject([
        { uri: `${backend.url}/media/${key}`, headers: { Authorization: expect.any(String) } },
      ]),
    );
  });

  it("offers no decision on the moderator's own claim", async () => {
    const user = await backend.createTestModerator();
    await backend.addMemberClaim(place, user);
    await renderApp(backend, { user, route: 'ModerationQueue', params: { queue: 'claims' } });
    await screen.findByText(/another moderator has to decide/);
    expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
  });

  it('asks for the reason of a rejection', async () => {
    await backend.addMemberClaim(place, member);
    await openQueue('claims');
    await pressText('Reject');
    await pressButton('Reject claim');
    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  });

  it("sends a ready-made reason in the member's language", async () => {
    await backend.addMemberClaim(place, await backend.createTestUser({ locale: 'nl' }));
    await openQueue('claims');
    await pressText('Reject');
    await submitWithReason('Reject claim', 'The document can’t be read');
    expect(await backend.queryRows('SELECT decision_reason FROM claims')).toEqual([
      { decisionReason: 'Het document is onleesbaar' },
    ]);
  });

  it('explains that another moderator was first, and drops the item', async () => {
    const claim = await backend.addMemberClaim(place, member);
    await openQueue('claims');
    await pressText('Approve');
    await backend.submitTestDecision(
      await backend.createTestModerator(),
      `claims/${claim.id}/decisions`,
      { action: 'reject_claim', reason: 'No proof' },
    );
    await pressButton('Approve claim');
    await screen.findByText(/A moderator has already decided this/);
    await pressText('Go back');
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('records one decision although a response was lost', async () => {
    await backend.addProductSubmission(member);
    const { httpAdapter } = await openQueue('products');
    await pressText('Check and add');
    httpAdapter.intercept = async (config, send) => {
      const response = await send();
      if (config.method === 'post') throw createTimeoutError();
      return response;
    };
    await pressButton('Add product');
    await screen.findByText('That took too long. Please try again.');
    httpAdapter.intercept = (_config, send) => send();
    await pressText('Try again');
    await screen.findByText('Product added');
    expect(await backend.queryRows('SELECT id FROM moderation_decisions')).toHaveLength(1);
  });

  it('warns before "not halal" is upheld, and then clears the certificate', async () => {
    await backend.addCertificate(place);
    await backend.addMemberReport(place, member, { reason: 'not_halal' });
    await openQueue('reports');
    await pressText('Uphold');
    await screen.findByText(/loses its certificate and all confirmations/);
    await submitWithReason('Uphold report', 'We checked, and this is right');
    expect(await backend.queryRows('SELECT status FROM certificates')).toEqual([
      { status: 'revoked' },
    ]);
  });

  it("suspends a flagged review's author", async () => {
    const review = await backend.addReview(place, { userId: member.id });
    await backend.addContentFlag({ reviewId: review.id }, await backend.createTestUser());
    await openQueue('flags');
    await pressLabel('Options: Sample member');
    await pressText('Suspend member');
    await submitWithReason('Suspend member', 'Broke the rules repeatedly');
    expect(await screen.findByText(/^Suspended · /)).toBeOnTheScreen();
  });
});

describe('records', () => {
  it('lifts a suspension and shows that in the log', async () => {
    await backend.createTestUser({ suspendedAt: '2027-01-01', suspensionReason: 'Spam' });
    await openAsModerator('Moderation');
    await pressText('Suspended members');
    await pressText('Lift suspension');
    await submitWithReason('Lift suspension', 'The earlier decision was a mistake');
    await pressLabel('Back');
    await pressText('Decision log');
    expect(await screen.findByText('13 Jan 2027 · 13:40')).toBeOnTheScreen();
    expect(screen.getByText('Sample moderator')).toBeOnTheScreen();
    expect(screen.getByText('The earlier decision was a mistake')).toBeOnTheScreen();
  });

  it('finds a hidden place and reopens it', async () => {
    await backend.createTestPlace({ name: 'Bakkerij Atlas', status: 'hidden' });
    await openAsModerator('UnlistedPlaces');
    await pressText('Bakkerij Atlas');
    await pressText('Reopen place');
    await submitWithReason('Reopen place', 'It is open again');
    expect(await screen.findByText('Listed')).toBeOnTheScreen();
  });
});

describe('a place', () => {
  const openPlace = () => openAsModerator('ModeratePlace', { placeId: place.id });

  it('hides a review that nobody flagged, and shows it again', async () => {
    const review = await backend.addReview(place);
    await openPlace();
    await pressText('Hide a review or show it again');
    await pressText('Hide review');
    await submitWithReason('Hide review', 'Spam or advertising');
    await screen.findByText('Nothing has been published');
    await pressText('Hidden');
    await pressText('Show review again');
    await submitWithReason('Show review again', 'Follows the rules');
    await pressText('Visible');
    expect(await screen.findByText(review.text)).toBeOnTheScreen();
  });

  it('keeps both changes when a correction is saved again after a stale save', async () => {
    await openPlace();
    await pressText('Name and location');
    await typeText('Name of the place', 'Sofra Anadolu');
    await movePin({ lat: 52.38, lng: 4.9 });
    await backend.saveConcurrentEdit(place, { address: 'Dam 1' });
    await pressButton('Correct listing');
    await pressText('Load the latest version');
    await screen.findByDisplayValue('Dam 1');
    await pressButton('Correct listing');
    await waitForFormToClose();
    expect(await backend.queryRows('SELECT name, address, lat, lng FROM places')).toEqual([
      { name: 'Sofra Anadolu', address: 'Dam 1', lat: 52.38, lng: 4.9 },
    ]);
  });

  it('merges into a likely duplicate and leads there', async () => {
    await backend.createTestPlace({ name: 'Sofra Anadolu', address: 'Dam 1', metersNorth: 40 });
    await openPlace();
    await pressText('Merge duplicate');
    await pressText('Sofra Anadolu');
    await submitWithReason('Merge duplicate', 'Already listed');
    await pressText('Open that place');
    expect(await screen.findByText('Dam 1 · Amsterdam')).toBeOnTheScreen();
  });

  it('revokes the ownership', async () => {
    await backend.createTestOwner(place);
    await openPlace();
    await pressText('Revoke ownership');
    await submitWithReason('Revoke ownership', 'No longer manages this place');
    expect(await backend.queryRows('SELECT owner_id FROM places')).toEqual([{ ownerId: null }]);
  });
});
