import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp, withDemo } from '../support/renderApp';

const backend = withDemo({ empty: true });

test('shows no gold price until one is read, then all five items', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'الذهب' }));
  await screen.findByText('لا توجد أسعار بعد');
  screen.unmount();

  await backend.demo.setGold('k21', 6300, 6335);
  await renderApp();
  const row = within(await screen.findByTestId('gold-k21'));
  expect(row.getByText('6,335.00')).toBeOnTheScreen();
  expect(row.queryByText(/[↑↓]/)).toBeNull();
  expect(screen.getAllByTestId(/^gold-/)).toHaveLength(5);
  expect(screen.getByTestId('gold-ounce')).toHaveTextContent(/محسوب/);

  fireEvent.press(screen.getByTestId('gold-k21'));
  expect(await screen.findByText('لا يوجد سجل كافٍ بعد')).toBeOnTheScreen();
});
