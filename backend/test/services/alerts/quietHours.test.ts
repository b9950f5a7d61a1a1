import { DAY, HOUR, MINUTE } from '@rates/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isQuiet, lastQuietEnd } from '../../../src/services/alerts/quietHours';

const at = Date.parse;
const hours = (quietStart, quietEnd) => ({ quietStart, quietEnd });

describe('quiet hours', () => {
  it('include their start and not their end', () => {
    const lunch = hours('13:15', '14:45');
    expect(isQuiet(lunch, at('2027-01-10T13:14:59.999+02:00'))).toBe(false);
    expect(isQuiet(lunch, at('2027-01-10T13:15:00.000+02:00'))).toBe(true);
    expect(isQuiet(lunch, at('2027-01-10T14:44:59.999+02:00'))).toBe(true);
    expect(isQuiet(lunch, at('2027-01-10T14:45:00.000+02:00'))).toBe(false);
  });

  it('end when the clocks jump over their end', () => {
    const jump = at('2027-04-30T01:00+03:00');
    expect(
      lastQuietEnd(hours('22:00', '00:30'), jump - HOUR, jump + HOUR),
    ).toBe(jump);
  });

  it('end twice in the hour that happens twice', () => {
    const evening = hours('20:00', '23:30');
    const since = at('2027-10-28T20:00+03:00');
    for (const end of ['2027-10-28T23:30+03:00', '2027-10-28T23:30+02:00']) {
      expect(lastQuietEnd(evening, since, at(end) + MINUTE)).toBe(at(end));
    }
  });

  it('agree with a clock read minute by minute, across both changes', () => {
    const wall = new Intl.DateTimeFormat('en-GB', {
      timeZone: 'Africa/Cairo',
      timeStyle: 'short',
    });
    const clockTime = fc
      .nat(24 * 60 - 1)
      .map(minute => new Date(minute * MINUTE).toISOString().slice(11, 16));
    const days = fc.constantFrom('2027-04-29T12:00Z', '2027-10-28T12:00Z');
    fc.assert(
      fc.property(clockTime, clockTime, days, (start, end, day) => {
        fc.pre(start !== end);
        const quiet = hours(start, end);
        let lastEnd = -Infinity;
        let wasQuiet = false;
        for (let time = at(day); time <= at(day) + DAY; time += MINUTE) {
          const shown = wall.format(time);
          const expected = (shown >= start === shown < end) === start < end;
          if (isQuiet(quiet, time) !== expected) {
            expect.fail(`wrong at ${new Date(time).toISOString()}`);
          }
          lastEnd = wasQuiet && !expected ? time : lastEnd;
          wasQuiet = expected;
        }
        expect(lastQuietEnd(quiet, at(day) + 1, at(day) + DAY)).toBe(lastEnd);
      }),
      { seed: 7, numRuns: 80 },
    );
  });
});
