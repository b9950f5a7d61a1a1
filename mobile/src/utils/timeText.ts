// Times as text, always in Cairo. `now` is the server's: see `selectNow`.
import { CAIRO_TIME_ZONE, DAY, HOUR } from '@rates/contract';
import { common } from '../i18n/ar/common';

let cairoHour: Intl.DateTimeFormat | undefined;
// Intl is slow on phones, and Cairo's offset changes only on the hour.
const offsetByHour = new Map<number, number>();

/** A date whose UTC fields read as Cairo's wall clock. */
function inCairo(time: number): Date {
  const hour = Math.floor(time / HOUR);
  let offset = offsetByHour.get(hour);
  if (offset === undefined) {
    cairoHour ??= new Intl.DateTimeFormat('en-GB', {
      timeZone: CAIRO_TIME_ZONE,
      hour: 'numeric',
      hour12: false,
    });
    const localHour = parseInt(cairoHour.format(time), 10);
    offset = ((localHour - (hour % 24) + 24) % 24) * HOUR;
    offsetByHour.set(hour, offset);
  }
  return new Date(time + offset);
}

function daysBefore(time: number, now: number): number {
  const dayOf = (moment: number) => Math.floor(inCairo(moment).getTime() / DAY);
  return dayOf(now) - dayOf(time);
}

/** 09:05 */
export function clockText(time: number): string {
  return inCairo(time).toISOString().slice(11, 16);
}

/** Day and month, and the year if it is not this one. */
function dateText(time: number, now: number): string {
  const date = inCairo(time);
  const year = date.getUTCFullYear();
  const text = `${date.getUTCDate()} ${common.months[date.getUTCMonth()]}`;
  return year === inCairo(now).getUTCFullYear() ? text : `${text} ${year}`;
}

/** "Today", "yesterday" or the date. */
export function dayText(time: number, now: number): string {
  const recent = [common.today, common.yesterday][daysBefore(time, now)];
  return recent ?? dateText(time, now);
}

/** The time of day, led by its day unless that is today. */
export function momentText(time: number, now: number): string {
  return daysBefore(time, now) === 0
    ? clockText(time)
    : `${dayText(time, now)} ${clockText(time)}`;
}
