import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { choiceProblems, DEFAULT_ALERT_CHOICES, parseClockTime } from '../src';

describe('parseClockTime', () => {
  it.each([
    ['07:00', '07:00'],
    ['7:00', '07:00'],
    ['7', '07:00'],
    ['21', '21:00'],
    ['730', '07:30'],
    ['2130', '21:30'],
    [' 21 : 30 ', '21:30'],
    ['21.30', '21:30'],
    ['٢١:٣٠', '21:30'],
    ['۷٫۰۵', '07:05'],
    ['\u200F٧:٠٠\u200F', '07:00'],
    ['٩:٣٠ م', '21:30'],
    ['9 مساءً', '21:00'],
    ['7 صباحاً', '07:00'],
    ['12 ص', '00:00'],
    ['12:15 PM', '12:15'],
    ['24:00', '00:00'],
  ])('reads %j as %s', (typed, time) => {
    expect(parseClockTime(typed)).toBe(time);
  });

  it.each([
    '',
    'night',
    '25:00',
    '24:01',
    '7:60',
    '7:5',
    '7.5',
    '7:',
    '-1:00',
    '13:00 ص',
    '0 pm',
    '7:00 x',
    '07:00:30',
    '12345',
  ])('refuses %j', typed => {
    expect(parseClockTime(typed)).toBeNull();
  });

  it('reads every minute of the day in either kind of digit', () => {
    const eastern = text => text.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);
    const two = number => String(number).padStart(2, '0');
    fc.assert(
      fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
        const time = `${two(hour)}:${two(minute)}`;
        expect(parseClockTime(time)).toBe(time);
        expect(parseClockTime(eastern(`${hour}:${two(minute)}`))).toBe(time);
        expect(parseClockTime(`${hour}${two(minute)}`)).toBe(time);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('choiceProblems', () => {
  const problemsOf = edits =>
    choiceProblems({ ...DEFAULT_ALERT_CHOICES, ...edits }).map(
      ({ field, code }) => `${field} ${code}`,
    );

  it.each([
    [{}],
    [{ currencies: [] }],
    [{ bankIds: ['cib'], minMovePercent: 0.5 }],
    [{ quietStart: '21:00', quietEnd: '٧:٠٠' }],
  ])('accepts %j', edits => {
    expect(problemsOf(edits)).toEqual([]);
  });

  it.each([
    [{ currencies: ['USD', 'k21'] }, 'currencies unknown-currency'],
    [{ bankIds: ['nowhere'] }, 'bankIds unknown-bank'],
    [{ quietStart: '21:00' }, 'quietEnd missing-time'],
    [{ quietStart: ' ', quietEnd: '07:00' }, 'quietStart missing-time'],
    [{ quietStart: '25:00', quietEnd: '07:00' }, 'quietStart bad-time'],
    [{ quietStart: '7:00', quietEnd: '07:00' }, 'quietEnd same-time'],
    [{ minMovePercent: -0.1 }, 'minMovePercent out-of-range'],
    [{ minMovePercent: 101 }, 'minMovePercent out-of-range'],
    [{ minMovePercent: NaN }, 'minMovePercent out-of-range'],
  ])('refuses %j', (edits, problem) => {
    expect(problemsOf(edits)).toEqual([problem]);
  });
});
