import { CURRENCY_CODES, DAY } from '@rates/contract';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { http } from '../../../src/api/client';
import { liveConnection } from '../../../src/api/liveConnection';
import { openBankRates } from '../../../src/navigation/navigationRef';
import {
  renderApp,
  setAppState,
  setNetwork,
  withDemo,
} from '../../support/renderApp';

const backend = withDemo({ empty: true });

const row = code => within(screen.getByTestId(`currency-${code}`));

afterEach(() => jest.restoreAllMocks());

// Each test builds on what the ones before it gave the stand-in.
test('says so when the server has no prices, until some arrive', async () => {
  await renderApp();
  await screen.findByText('لا توجد أسعار بعد');

  await backend.demo.setQuote('banque-misr', 'USD', 48.1, 48.2);
  await backend.demo.setQuote('cib', 'USD', 48.15, 48.25);
  await screen.findByText('البنك التجاري الدولي');
  expect(screen.getAllByTestId(/^currency-/)).toHaveLength(
    CURRENCY_CODES.length,
  );
});

test('without the central bank, a row has the best buyer and names it', async () => {
  await renderApp();
  await screen.findByText('أعلى البنوك شراءً');
  expect(row('USD').getByLabelText('شراء 48.15')).toBeOnTheScreen();
  expect(row('USD').getByText(/البنك التجاري الدولي/)).toBeOnTheScreen();
  expect(row('JPY').getByText('غير متاح')).toBeOnTheScreen();
  expect(row('JPY').getByText(/لكل 100 ين/)).toBeOnTheScreen();
});

test('the central bank fills the row but never the best-price card', async () => {
  await backend.demo.setQuote('cbe', 'USD', 48.1836, 48.3187);
  await renderApp();
  await screen.findByText(/^البنك المركزي · /);
  expect(row('USD').getByLabelText('شراء 48.1836')).toBeOnTheScreen();
  expect(screen.getByTestId('best-USD')).toHaveTextContent(/48\.15/);
});

test('searches, and offers a way out when nothing matches', async () => {
  await renderApp();
  const search = await screen.findByLabelText('ابحث عن عملة');
  fireEvent.changeText(search, 'استرلينى');
  expect(screen.getByTestId(/^currency-/)).toHaveTextContent(/GBP/);
  fireEvent.changeText(search, 'روبل');
  fireEvent.press(screen.getByText('امسح البحث'));
  expect(screen.getByTestId('currency-USD')).toBeOnTheScreen();
});

test('a page in place of prices is a toast, and the old prices stay', async () => {
  await renderApp();
  await screen.findByTestId('currency-USD');
  jest.spyOn(http, 'get').mockResolvedValue({ data: '<h1>Wi-Fi sign-in</h1>' });
  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
  expect(screen.getByTestId('toast')).toHaveTextContent(/خطأ في الخادم/);
  expect(row('USD').getByLabelText('شراء 48.1836')).toBeOnTheScreen();
});

test('the offline banner follows the network', async () => {
  await renderApp();
  await screen.findByTestId('currency-USD');
  await setNetwork(false);
  expect(screen.getByText(/^غير متصل — .*\d\d:\d\d$/)).toBeOnTheScreen();
  await setNetwork(true);
  expect(screen.queryByTestId('offline-banner')).toBeNull();
});

test('stops in the background, and catches up on return', async () => {
  await renderApp();
  await screen.findByTestId('currency-USD');
  await waitFor(() => expect(liveConnection.isOpen()).toBe(true));
  await setAppState('background');
  expect(liveConnection.isOpen()).toBe(false);
  await backend.demo.setQuote('cbe', 'USD', 48.2, 48.3187);
  expect(row('USD').getByLabelText('شراء 48.1836')).toBeOnTheScreen();
  await setAppState('active');
  await row('USD').findByLabelText('شراء 48.20، ارتفع 0.0164');
});

test('opens on the last tab', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'الذهب' }));
  screen.unmount();
  await renderApp();
  expect(screen.getByRole('tab', { name: 'الذهب' })).toBeSelected();
});

test('a notification tapped before launch opens its currency', async () => {
  openBankRates('EUR');
  await renderApp();
  expect(await screen.findByLabelText('المبلغ (EUR)')).toBeOnTheScreen();
});

test("goes stale by the server's clock, only where reads have stopped", async () => {
  await backend.demo.setFault('cbe', { status: 503 });
  await backend.demo.advanceClock(2 * DAY);
  await renderApp();
  await screen.findByTestId('currency-USD');
  expect(row('USD').getByText(/سعر قديم/)).toBeOnTheScreen();
  expect(screen.getByTestId('best-USD')).toHaveTextContent(/48\.15/);
});
