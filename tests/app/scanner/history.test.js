import { act, screen } from '@testing-library/react-native';
import { useSettingsStore } from '../../../src/stores/settingsStore.js';
import { renderApp } from '../../support/renderApp.js';
import { setUpBackend } from '../../support/setUpBackend.js';
import { pressLabel, pressText } from '../../support/userActions.js';

const backend = setUpBackend();

async function openHistory(...scans) {
  const user = await backend.createTestUser();
  for (const scan of scans) await backend.createTestScan(user, scan);
  await renderApp(backend, { user, route: 'ScanHistory' });
}

it('shows the reasons of an earlier scan in the current language', async () => {
  await openHistory({ productName: 'Sample ham', ingredientsText: 'Pork' });
  await pressText('Sample ham');
  await screen.findByText('Comes from pigs.');
  await act(async () => useSettingsStore.setState({ language: 'nl' }));
  expect(await screen.findByText(/varken/)).toBeVisible();
});

it('marks an AI assessment', async () => {
  const item = { ingredient: 'quenepa', verdict: 'ok', reasonCode: 'plant', concernGroups: [] };
  await openHistory({ ingredientsText: 'Salt', extraItems: [{ ...item, isAiAssessed: true }] });
  await pressText('Sample fruit gums');
  expect(await screen.findByText('AI assessment')).toBeVisible();
});

it('does not sum up a product with a trace of pork as free of concerns', async () => {
  await openHistory({ ingredientsText: 'Potatoes. May contain traces of pork.' });
  expect(await screen.findByText('Possible traces of concern')).toBeVisible();
});

it('deletes a scan after asking', async () => {
  await openHistory({ productName: 'Sample ham' });
  await pressLabel('Delete Sample ham');
  await pressText('Delete');
  expect(await screen.findByText('No scans yet')).toBeVisible();
});

it('deletes the whole history after asking', async () => {
  await openHistory({}, {});
  await pressLabel('Delete all scans');
  await pressText('Delete');
  expect(await screen.findByText('No scans yet')).toBeVisible();
});
