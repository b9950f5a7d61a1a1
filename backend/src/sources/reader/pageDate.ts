// The date of a page's prices. A wrong old one would make a bank stale, so a
// stamp that may be the page's own, such as "Last updated", is not enough.
import { CAIRO_TIME_ZONE, DAY, foldText } from '@rates/contract';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import type { Token } from './language/tokens';
import { placesOf } from './page/pieces';
import type { Sheet } from './page/sheet';

[customParseFormat, utc, timezone].forEach(plugin => dayjs.extend(plugin));

export interface DateHabits {
  /** 03/04 is known to be in April. */
  isDayFirst?: boolean;
  /** The prices' time is known to stand above them with no label. */
  isTimeUnlabelled?: boolean;
}

const RATES = '(?:exchange |currency )?(?:rates?|prices?)';
const LABEL = new RegExp(
  `(?:^|[.|] )(?:${[
    `${RATES} (?:for date|date|as (?:of|at|on)|(?:last )?updated(?: on| at)?)`,
    `(?:last|latest) update (?:to|of|for) (?:the )?${RATES}(?: was)?(?: on| at)?`,
    '(?:اخر تحديث (?:للاسعار|لاسعار (?:الصرف|العملات))|تاريخ (?:السعر|الاسعار)|اسعار (?:الصرف|العملات))(?: بتاريخ| في| ليوم)?',
  ].join('|')}) ?:? ?$`,
);
const STAMP =
  /(\d{1,4}[-/.]\d\d?[-/.]\d{2,4}|\d\d?[ -][a-z]{3,9},?[ -]\d{4})(?: (?:- )?(\d\d?):(\d\d)(?::(\d\d))? ?(pm|am|م|ص)?)?/;
/** How many pieces of text may stand between the date and the prices. */
const FARTHEST = 25;
/** Prices may be dated for the next working day, which Eid can put far off. */
const FARTHEST_AHEAD = 10 * DAY;

export function dateOfPrices(
  { pieces, figures }: Sheet,
  habits: DateHabits,
  now: number,
): number | null {
  const places = figures.map(figure => figure.at).sort((a, b) => a - b);
  const times: number[] = [];
  let next = 0;
  for (const at of placesOf(pieces, isAside)) {
    while ((places[next] ?? Infinity) < at) {
      next++;
    }
    const isAbove = (places[next] ?? Infinity) - at <= FARTHEST;
    const isBelow = at - (places[next - 1] ?? -Infinity) <= FARTHEST;
    if (!isAbove && !isBelow) {
      continue;
    }
    const line = foldText(pieces[at]?.text ?? '');
    const stamp = STAMP.exec(line);
    if (!stamp) {
      continue;
    }
    const lead =
      line.slice(0, stamp.index) ||
      foldText(pieces[at - 1]?.text.slice(-100) ?? '');
    const isKnownPlace = habits.isTimeUnlabelled && isAbove && stamp[4];
    if (isKnownPlace || LABEL.test(lead)) {
      times.push(...timesOf(stamp, habits));
    }
  }
  const likely = times.filter(time => time <= now + FARTHEST_AHEAD);
  // Of a day and a month that could be either way round, the later is safe.
  return likely.length > 0
    ? Math.min(
        now,
        likely.reduce((a, b) => Math.max(a, b)),
      )
    : null;
}

function isAside({ type }: Token): boolean {
  return type === 'aside';
}

function timesOf(stamp: RegExpExecArray, { isDayFirst }: DateHabits): number[] {
  const [, date = '', hour = 0, minute = 0, second = 0, half] = stamp;
  const isAfternoon = half === 'pm' || half === 'م';
  const hours = half
    ? (Number(hour) % 12) + (isAfternoon ? 12 : 0)
    : Number(hour);
  const words = date
    .replace(/\W+0?/g, ' ')
    .replace(/^0/, '')
    .replace(/([a-z])([a-z]{2})[a-z]*/, (_, a, b) => a.toUpperCase() + b);
  return [
    'D M YYYY',
    'YYYY M D',
    'D MMM YYYY',
    ...(isDayFirst ? [] : ['M D YYYY']),
  ]
    .map(format => dayjs.utc(words, format, true))
    .filter(day => day.isValid())
    .map(day => day.hour(hours).minute(Number(minute)).second(Number(second)))
    .map(time =>
      dayjs.tz(time.format('YYYY-MM-DD HH:mm:ss'), CAIRO_TIME_ZONE).valueOf(),
    );
}
