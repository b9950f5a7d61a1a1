import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import * as quoteRow from '../../../src/components/prices/QuoteRow';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { renderApp, withDemo } from '../../support/renderApp';

const backend = withDemo({ empty: true });

const row = id => within(screen.getByTestId(`bank-${id}`));
const rows = () => screen.queryAllByTestId(/^bank-(?!list)/);

/** The list recycles its rows, so their order is that of their positions. */
function order() {
  const top = node => node.props.style?.top ?? top(node.parent);
  return rows()
    .sort((a, b) => top(a) - top(b))
    .map(node => node.props.testID.replace('bank-', ''));
}

async function open(currency) {
  await renderApp();
  fireEvent.press(await screen.findByTestId(`currency-${currency}`));
  await waitFor(() => expect(rows()).toHaveLength(32));
}

beforeAll(async () => {
  const { setQuote } = backend.demo;
  await setQuote('cbe', 'USD', 48.3, 48.31);
  await setQuote('cib', 'USD', 48.1, 48.35);
  await setQuote('banque-misr', 'USD', 48.2, 48.4);
  await setQuote('alexbank', 'USD', 48.2, 48.45);
  await setQuote('cib', 'JPY', 32.576, 32.9);
});

afterEach(() => jest.restoreAllMocks());

test('sorts four ways, with ties by name and unavailable banks last', async () => {
  await open('USD');
  const sorted = name => {
    fireEvent.press(screen.getByRole('tab', { name }));
    return order().slice(0, 4).join(' ');
  };
  expect(sorted('الأعلى شراءً')).toBe('cbe alexbank banque-misr cib');
  expect(sorted('الأقل شراءً')).toBe('cib alexbank banque-misr cbe');
  expect(sorted('الأعلى بيعًا')).toBe('alexbank banque-misr cib cbe');
  expect(sorted('الأقل بيعًا')).toBe('cbe cib banque-misr alexbank');
  expect(row(order()[4]).getByText('غير متاح')).toBeOnTheScreen();
});

test('marks the best of each side, ties included, and never the central bank', async () => {
  await open('USD');
  expect(screen.getAllByLabelText('شراء 48.20، الأفضل')).toHaveLength(2);
  expect(row('cib').getByLabelText('بيع 48.35، الأفضل')).toBeOnTheScreen();
  expect(row('cbe').queryByText('الأفضل')).toBeNull();
  expect(row('cbe').getByText(/استرشادي/)).toBeOnTheScreen();
});

test('an amount turns prices into totals, with yen per 100', async () => {
  await open('JPY');
  const field = screen.getByLabelText('المبلغ (JPY)');
  fireEvent.changeText(field, '١٠٬٠٠٠');
  expect(row('cib').getByText('3,257.60')).toBeOnTheScreen();
  expect(row('cib').getByText(/لكل 100 ين/)).toBeOnTheScreen();

  fireEvent.changeText(field, '10.000');
  expect(screen.getByText(/اكتب 10000 أو 10\./)).toBeOnTheScreen();
  expect(row('cib').queryByText('3,257.60')).toBeNull();
});

test('a bank is found by search, and opens its chart', async () => {
  await open('USD');
  fireEvent.changeText(screen.getByLabelText('ابحث عن بنك'), 'cib');
  expect(order()).toEqual(['cib']);
  fireEvent.press(screen.getByText('البنك التجاري الدولي'));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'RateChart',
    params: { bankId: 'cib', currency: 'USD' },
  });
});

test('a change draws only its own row, and its history is a tap away', async () => {
  await open('USD');
  const drawn = jest.spyOn(quoteRow, 'default');
  await backend.demo.setQuote('cib', 'JPY', 32.6, 32.9);
  await backend.demo.setQuote('cib', 'USD', 48.15, 48.35);
  fireEvent.press(await row('cib').findByLabelText('شراء 48.15، ارتفع 0.05'));

  const ids = new Set(drawn.mock.calls.map(([props]) => props.testID));
  expect([...ids].filter(id => id.startsWith('bank-'))).toEqual(['bank-cib']);
  expect(row('cib').getByText(/^شراء: كان 48\.10/)).toBeOnTheScreen();
  expect(row('cib').getByText(/^بيع: لم يتغيّر/)).toBeOnTheScreen();
});

test('rows keep their places under a finger, and their prices still change', async () => {
  await open('USD');
  fireEvent(screen.getByTestId('bank-cbe'), 'touchStart');
  await backend.demo.setQuote('cib', 'USD', 48.33, 48.35);
  await row('cib').findByText('48.33 ↑');
  expect(order().indexOf('cib')).toBe(3);
  fireEvent(screen.getByTestId('bank-cbe'), 'touchEnd');
  await waitFor(() => expect(order()[0]).toBe('cib'));
});
