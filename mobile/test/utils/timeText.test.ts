import fc from 'fast-check';
import { clockText, momentText } from '../../src/utils/timeText';

const at = Date.parse;

test.each([
  ['2027-01-06T07:05Z', '2027-01-06T21:59Z', '09:05'],
  ['2027-01-06T21:59Z', '2027-01-06T22:00Z', 'أمس 23:59'],
  ['2027-01-06T22:00Z', '2027-01-07T08:00Z', '00:00'],
  ['2027-01-03T10:00Z', '2027-01-06T10:00Z', '3 يناير 12:00'],
  ['2026-07-01T10:00Z', '2027-01-06T10:00Z', '1 يوليو 2026 13:00'],
])('%s, seen at %s, is "%s" in Cairo', (time, now, text) => {
  expect(momentText(at(time), at(now))).toBe(text);
});

test("agrees with the time zone database through Cairo's summer time", () => {
  const reference = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Africa/Cairo',
    timeStyle: 'short',
  });
  const nearSwitch = fc
    .tuple(
      fc.constantFrom(at('2026-04-23T22:00Z'), at('2026-10-29T21:00Z')),
      fc.integer({ min: -9e6, max: 9e6 }),
    )
    .map(([moment, offset]) => moment + offset);
  const anyTime = fc.integer({ min: at('2022-01-01'), max: at('2030-01-01') });
  fc.assert(
    fc.property(fc.oneof(nearSwitch, anyTime), time => {
      expect(clockText(time)).toBe(reference.format(time));
    }),
    { seed: 2026, numRuns: 500 },
  );
});
