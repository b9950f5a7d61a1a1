// What a notification says. The settings screen previews the same words.
import {
  bankOf,
  currencyOf,
  SIDES,
  toTicks,
  type CurrencyCode,
  type Direction,
  type RateAlert,
  type Side,
} from '@rates/contract';
import { t } from '../i18n';
import { dotted, isolateLtr } from '../utils/bidi';
import { priceText } from '../utils/priceText';
import { momentText } from '../utils/timeText';

interface AlertText {
  title: string;
  lines: string[];
}

const FEMININE: readonly CurrencyCode[] = ['DKK', 'NOK', 'SEK'];

function ticksOf(alert: RateAlert, side: Side) {
  return {
    price: toTicks(alert[side]),
    previous: toTicks(side === 'buy' ? alert.prevBuy : alert.prevSell),
  };
}

function moveOf(alert: RateAlert, side: Side): Direction {
  const { price, previous } = ticksOf(alert, side);
  if (price === previous) {
    return 'flat';
  }
  return price > previous ? 'up' : 'down';
}

/** `mixed` when the two sides moved in opposite ways. */
function trendOf(alert: RateAlert): 'up' | 'down' | 'mixed' {
  const moves = SIDES.map(side => moveOf(alert, side));
  if (moves.includes('up') === moves.includes('down')) {
    return 'mixed';
  }
  return moves.includes('up') ? 'up' : 'down';
}

function titleOf(alert: RateAlert): string {
  const names = {
    currency: t(`alerts.notification.currency.${alert.currencyCode}`),
    bank: bankOf(alert.bankId).nameAr,
  };
  if (alert.reason === 'test') {
    return t('alerts.notification.test', names);
  }
  const gender = FEMININE.includes(alert.currencyCode)
    ? 'feminine'
    : 'masculine';
  const headline = t(`alerts.notification.${gender}.${trendOf(alert)}`, names);
  return alert.reason === 'catch-up'
    ? t('alerts.notification.catchUp', { headline })
    : headline;
}

function sideText(alert: RateAlert, side: Side): string {
  const { price, previous } = ticksOf(alert, side);
  const move = moveOf(alert, side);
  // The title has already said which way, unless the sides disagree.
  const wording =
    move === 'flat' || trendOf(alert) === 'mixed' ? move : 'moved';
  return t(`alerts.notification.${side}.${wording}`, {
    price: isolateLtr(priceText(price)),
    previous: isolateLtr(priceText(previous)),
  });
}

function pricesLine(alert: RateAlert, now: number): string {
  const prices = dotted(
    ...SIDES.map(side => sideText(alert, side)),
    momentText(Date.parse(alert.at), now).replace(/\d+:\d+/, isolateLtr),
  );
  // These lead the line, so that a tray which cuts it short still shows them.
  const terms = [
    alert.kind === 'transfer' && t('alerts.notification.transfer'),
    currencyOf(alert.currencyCode).unit === 100 && t('prices.perHundredYen'),
  ].filter(Boolean);
  return terms.length > 0 ? `${terms.join(' ')}: ${prices}` : prices;
}

export function alertText(alert: RateAlert, now: number): AlertText {
  const lines = [pricesLine(alert, now)];
  if (alert.reason === 'test') {
    lines.push(t('alerts.notification.testNote'));
  } else if (alert.otherBanks > 0) {
    lines.push(
      t('alerts.notification.otherBanks', { count: alert.otherBanks }),
    );
  }
  return { title: titleOf(alert), lines };
}
