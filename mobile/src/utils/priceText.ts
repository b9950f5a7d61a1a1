// Prices as text, by integer arithmetic: Intl's output varies between phones.
import { TICKS_PER_POUND, type Ticks } from '@rates/contract';
import { isolateLtr } from './bidi';

export function groupThousands(whole: number | bigint): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Two decimals, or four where two would hide a digit: 48.10, 48.1250. */
export function priceText(price: Ticks): string {
  const decimals = String(price % TICKS_PER_POUND).padStart(4, '0');
  const pounds = groupThousands(Math.floor(price / TICKS_PER_POUND));
  return `${pounds}.${decimals.replace(/00$/, '')}`;
}

/** A signed difference that is safe inside Arabic text: +0.15, −0.02. */
export function moveText(move: Ticks): string {
  return isolateLtr(`${move < 0 ? '−' : '+'}${priceText(Math.abs(move))}`);
}
