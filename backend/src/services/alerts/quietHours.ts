// Quiet hours go by the clock on a wall in Cairo, summer time included.
import {
  CAIRO_TIME_ZONE,
  HOUR,
  MINUTE,
  type AlertChoices,
} from '@rates/contract';
import { LRUCache } from 'lru-cache';

type QuietHours = Pick<AlertChoices, 'quietStart' | 'quietEnd'>;

const cairoClock = new Intl.DateTimeFormat('en', {
  timeZone: CAIRO_TIME_ZONE,
  hour: 'numeric',
  hourCycle: 'h23',
});

// Cairo is whole hours from UTC, so the slow formatter runs once an hour.
const cairoHours = new LRUCache<number, number>({
  max: 48,
  memoMethod: hour => Number(cairoClock.format(hour * HOUR)),
});

function minuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

export function isQuiet(hours: QuietHours, time: number): boolean {
  if (hours.quietStart === null || hours.quietEnd === null) {
    return false;
  }
  const start = minuteOfDay(hours.quietStart);
  const end = minuteOfDay(hours.quietEnd);
  const minute =
    cairoHours.memo(Math.floor(time / HOUR)) * 60 +
    Math.floor((time % HOUR) / MINUTE);
  return start < end
    ? minute >= start && minute < end
    : minute >= start || minute < end;
}

/**
 * The next moment at which quiet hours could end: their own minute past some
 * hour, or a whole hour, when the clocks may jump out of them.
 */
export function nextPossibleQuietEnd(hours: QuietHours, after: number): number {
  if (hours.quietEnd === null) {
    return Infinity;
  }
  const hour = after - (after % HOUR);
  const ownMinute = hour + (minuteOfDay(hours.quietEnd) % 60) * MINUTE;
  return ownMinute > after ? ownMinute : hour + HOUR;
}

/** When quiet hours last ended, from `since` to `now`, or else -Infinity. */
export function lastQuietEnd(
  hours: QuietHours,
  since: number,
  now: number,
): number {
  let last = -Infinity;
  let time = nextPossibleQuietEnd(hours, since - 1);
  for (; time <= now; time = nextPossibleQuietEnd(hours, time)) {
    if (isQuiet(hours, time - 1) && !isQuiet(hours, time)) {
      last = time;
    }
  }
  return last;
}
