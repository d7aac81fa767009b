import { screen } from '@testing-library/react-native';
import { createReply } from '../../src/api/ownership.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { pressText, typeText } from '../support/userActions.js';

const backend = setUpBackend();

it('10. shows the reply under the review, refuses a second one and allows an edit', async () => {
  const { place, owner } = await backend.createOwnedPlace();
  const review = await backend.addReview(place);
  await renderApp(backend, { user: owner, route: 'ManagePlace', params: { placeId: place.id } });

  await pressText('Review inbox');
  await pressText('Reply');
  await typeText('Your reply', 'Thank you for coming.');
  await pressText('Publish reply');
  expect(await screen.findByText('Thank you for coming.')).toBeOnTheScreen();

  expect(screen.queryByText('Reply')).not.toBeOnTheScreen();
  await expect(createReply(review.id, 'A second reply.', {})).rejects.toMatchObject({
    status: 409,
    code: 'reply_exists',
  });

  await pressText('Edit reply');
  await typeText('Your reply', 'Thank you, you are always welcome.');
  await pressText('Update reply');
  await screen.findByText('Thank you, you are always welcome.');

  await navigateTo('PlaceDetail', { placeId: place.id });
  expect(await screen.findByText('Thank you, you are always welcome.')).toBeOnTheScreen();
  expect(screen.queryByText('Thank you for coming.')).not.toBeOnTheScreen();
});
