import { alertsForm } from '../../src/store/alertsSlice';

// As the first release writes it. Every later one must open it whole.
const VERSION_1 = {
  enabled: true,
  currencies: ['EUR', 'USD'],
  bankIds: ['cib'],
  quietStart: '23:00',
  quietEnd: '07:00',
  minMovePercent: 0.5,
  catchUp: true,
  instant: true,
  updatedAt: '2027-01-06T08:00:00.000Z',
};

it('opens version 1 whole', () => {
  expect(alertsForm.parse(VERSION_1, 1)).toEqual(VERSION_1);
});

it.each([
  { currencies: 'EUR' },
  { bankIds: [7] },
  { quietEnd: null },
  { minMovePercent: '1' },
])('refuses a record damaged by %j', damage => {
  expect(alertsForm.parse({ ...VERSION_1, ...damage }, 1)).toBeNull();
});
