import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { setUpBackend } from '../support/setUpBackend.js';
import { pressTab, pressText } from '../support/userActions.js';

const backend = setUpBackend();

it('11. Language set to Arabic: the layout mirrors and all labels are in Arabic', async () => {
  await backend.createTestPlace({ nameAr: 'مسجد النور', category: 'mosque', address: '' });
  await renderApp(backend, { city: null });

  await pressText('العربية');
  await pressText('متابعة');
  await pressText('استخدام موقعي');
  await screen.findByText('مسجد النور');

  expect(screen.getByTestId('app-root')).toHaveStyle({ direction: 'rtl' });
  for (const tabName of ['الرئيسية', 'البحث', 'الصلاة']) {
    await pressTab(tabName);
    expect(screen.queryAllByText(/[a-z]/i)).toEqual([]);
    expect(screen.queryAllByLabelText(/[a-z]/i)).toEqual([]);
  }
});
