import { DEFAULT_ALERT_CHOICES } from '@rates/contract';
import { differsFrom, draftOf, selectionOf } from '../../src/alerts/draft';

const SAVED = {
  ...DEFAULT_ALERT_CHOICES,
  quietStart: '22:00',
  quietEnd: '06:30',
  instant: false,
};

const edited = (changes: object) => ({ ...draftOf(SAVED), ...changes });

it.each([
  {},
  { currencies: ['SAR', 'USD', 'EUR'] },
  { quietStart: '١٠ م', quietEnd: '6.30' },
])('sees no edit in %j', changes => {
  expect(differsFrom(edited(changes), SAVED)).toBe(false);
});

it.each([
  { currencies: ['USD'] },
  { bankIds: ['cib'] },
  { quiet: false },
  { quietEnd: 'soon' },
  { minMovePercent: 0.5 },
  { catchUp: true },
  { instant: true },
])('sees an edit in %j', changes => {
  expect(differsFrom(edited(changes), SAVED)).toBe(true);
});

it('never saves the master switch, or times that are switched off', () => {
  const selection = selectionOf(edited({ quiet: false, quietEnd: 'soon' }));
  expect(selection).toMatchObject({ quietStart: null, quietEnd: null });
  expect(selection).not.toHaveProperty('enabled');
});
